import type { Criteria } from '@pet-friends/core/criteria';
import { metresTo } from '@pet-friends/core/outline';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import { FOUND, matchText, type Wordlist } from '@pet-friends/core/venue-text';
import type { Tile, TileVisitor } from './cell';
import type { Collector } from './collectors';
import type { Holdings } from './holdings';
import { EXTENT, GONE, HOURS, TRAITS, type Rows } from './rows';
import type { Pools } from './shared-parts';
import { millimetresOf, pointOf, positionOf, reachOf, widened, type Point } from './sphere';

/** Marks an answer of `Criteria.needs`, above all its flags. */
const ASKED = 128;

// By traits id; 0 until asked. A search never waits, so all of them can share it.
let knownNeeds = new Uint8Array(0);

class TileWords implements Wordlist {
  readonly count: number;

  constructor(
    private readonly tile: Tile,
    private readonly pools: Pools,
  ) {
    this.count = tile.rows.count;
  }

  mark(term: string, isForgiving: boolean, flags: Uint8Array): boolean {
    return this.tile.words().mark(term, isForgiving, flags);
  }

  kindAt(row: number): VenueKind | undefined {
    const traitsId = this.tile.rows.get(row, TRAITS);
    return traitsId === GONE ? undefined : this.pools.traits.get(traitsId).traits.kind;
  }
}

class Scan implements TileVisitor {
  reach: number;
  readonly origin: Point;

  constructor(
    private readonly pools: Pools,
    private readonly criteria: Criteria,
    private readonly collector: Collector,
  ) {
    this.origin = pointOf(criteria.from);
    this.reach = reachOf(criteria.radius * 1000);
    if (knownNeeds.length <= pools.traits.lastId) {
      knownNeeds = new Uint8Array(pools.traits.lastId + 1);
    }
    knownNeeds.fill(0)[GONE] = ASKED;
  }

  visit(tile: Tile): void {
    const { readings } = this.criteria;
    const matches = readings && matchText(new TileWords(tile, this.pools), readings);
    if (readings && !matches) return;
    const { rows, extentM } = tile;
    const { points, count } = rows;
    const [x, y, z] = this.origin;
    for (let row = 0; row < count; row += 1) {
      const match = matches ? (matches[row] as number) : FOUND;
      if (match === 0) continue;
      const dx = (points[row * 3] as number) - x;
      const dy = (points[row * 3 + 1] as number) - y;
      const dz = (points[row * 3 + 2] as number) - z;
      const squaredChord = dx * dx + dy * dy + dz * dz;
      if (squaredChord > widened(this.reach, extentM && rows.get(row, EXTENT))) continue;
      const flags = match & this.needs(rows.get(row, TRAITS));
      if (flags !== 0) this.offer(rows, row, squaredChord, flags);
    }
  }

  private needs(traitsId: number): number {
    const { criteria, pools } = this;
    return (knownNeeds[traitsId] ||=
      ASKED | criteria.needs(pools.traits.get(traitsId).at(criteria.at).traits));
  }

  /** The dear tests, for a venue that has passed the cheap ones. */
  private offer(rows: Rows, row: number, squaredChord: number, flags: number): void {
    const { collector, pools } = this;
    const { from, radius, at, hoursPass } = this.criteria;
    if (hoursPass) {
      const state = pools.hours.get(rows.get(row, HOURS)).stateAt(at);
      if (!hoursPass(state, pools.traits.get(rows.get(row, TRAITS)).traits, flags)) return;
    }
    const millimetres =
      rows.get(row, EXTENT) === 0
        ? millimetresOf(squaredChord)
        : Math.round(
            1000 *
              metresTo({ ...positionOf(rows.pointAt(row)), outline: rows.outlineAt(row) }, from),
          );
    if (millimetres > radius * 1000) return;
    collector.take(rows, row, millimetres);
    if (collector.farthest < radius * 1000) this.reach = reachOf(collector.farthest);
  }
}

/** Hands a collector the venues that meet the criteria, for as far as it wants them. */
export function scan<C extends Collector>(holdings: Holdings, criteria: Criteria, collector: C): C {
  const visitor = new Scan(holdings, criteria, collector);
  holdings.globe.visitFrom(visitor.origin, visitor);
  return collector;
}
