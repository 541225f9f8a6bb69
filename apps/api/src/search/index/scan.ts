import type { LatLon } from '@pet-friends/core/distance';
import type { Tile, TileVisitor } from './cell';
import type { Collector } from './collectors';
import { GONE, HOURS, TRAITS } from './rows';
import type { Pools, SharedHours, Traits } from './shared-parts';
import { millimetresOf, pointOf, reachOf, type Point } from './sphere';
import type { TextMatcher } from './text-matcher';
import type { VenueIndex } from './venue-index';
import { FOUND, IN_NAME } from './word-index';

/** What venues of some traits need in order to be listed, as flags of the text match. */
export const NEEDS = { nothingMore: FOUND, nameMatch: IN_NAME, never: 4 } as const;

export interface Criteria {
  from: LatLon;
  radius: number;
  /** Asked once for each distinct set of traits. */
  needs(traits: Traits): (typeof NEEDS)[keyof typeof NEEDS];
  /** Asked last, being the dearest test. */
  passes?: (hours: SharedHours, traits: Traits) => boolean;
  text?: TextMatcher;
}

// By traits id; 0 until asked. A search never waits, so all of them can share it.
let knownNeeds = new Uint8Array(0);

class Scan implements TileVisitor {
  reach: number;
  readonly origin: Point;
  private readonly radiusMm: number;

  constructor(
    private readonly pools: Pools,
    private readonly criteria: Criteria,
    private readonly collector: Collector,
  ) {
    this.origin = pointOf(criteria.from);
    this.radiusMm = criteria.radius * 1000;
    this.reach = reachOf(this.radiusMm);
    if (knownNeeds.length <= pools.traits.lastId)
      knownNeeds = new Uint8Array(pools.traits.lastId + 1);
    knownNeeds.fill(0)[GONE] = NEEDS.never;
  }

  visit(tile: Tile): void {
    const { criteria, collector, pools, radiusMm } = this;
    const matches = criteria.text?.match(tile);
    if (criteria.text && !matches) return;
    const { rows } = tile;
    const { points, count } = rows;
    const [x, y, z] = this.origin;
    for (let row = 0; row < count; row += 1) {
      const match = matches ? (matches[row] as number) : FOUND;
      if (match === 0) continue;
      const dx = (points[row * 3] as number) - x;
      const dy = (points[row * 3 + 1] as number) - y;
      const dz = (points[row * 3 + 2] as number) - z;
      const squaredChord = dx * dx + dy * dy + dz * dz;
      if (squaredChord > this.reach) continue;
      const traitsId = rows.get(row, TRAITS);
      if (!(match & (knownNeeds[traitsId] ||= criteria.needs(pools.traits.get(traitsId)))))
        continue;
      const millimetres = millimetresOf(squaredChord);
      if (millimetres > radiusMm) continue;
      if (
        criteria.passes?.(pools.hours.get(rows.get(row, HOURS)), pools.traits.get(traitsId)) ===
        false
      )
        continue;
      collector.take(rows, row, millimetres);
      if (collector.farthest < radiusMm) this.reach = reachOf(collector.farthest);
    }
  }
}

/** Hands a collector the venues that meet the criteria, for as far as it wants them. */
export function scan<C extends Collector>(index: VenueIndex, criteria: Criteria, collector: C): C {
  const visitor = new Scan(index.pools, criteria, collector);
  index.globe.visitFrom(visitor.origin, visitor);
  return collector;
}
