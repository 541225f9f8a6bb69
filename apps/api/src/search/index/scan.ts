import type { Criteria } from '@pet-friends/core/criteria';
import { metresTo } from '@pet-friends/core/outline';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import { FOUND, matchText, type Wordlist } from '@pet-friends/core/venue-text';
import type { TileVisitor } from './cell';
import type { Collector } from './collectors';
import type { Holdings } from './holdings';
import { EXTENT, GONE, HOURS, TRAITS, type Rows } from './rows';
import { millimetresOf, pointOf, positionOf, reachOf, widened, type Point } from './sphere';
import type { Tile } from './tile';
import type { TraitsTable } from './traits-table';

/** Marks an answer of `Criteria.needs`, above all its flags. */
const ASKED = 128;

// A tile's blocks within reach, nearest first. A search never waits, so all of them can share these.
const blockOrder: number[] = [];
const blockGaps: number[] = [];

class TileWords implements Wordlist {
  readonly count: number;

  constructor(
    private readonly tile: Tile,
    private readonly traits: TraitsTable,
  ) {
    this.count = tile.rows.count;
  }

  mark(term: string, isForgiving: boolean, flags: Uint8Array): boolean {
    return this.tile.words().mark(term, isForgiving, flags);
  }

  kindAt(row: number): VenueKind | undefined {
    const traitsId = this.tile.rows.get(row, TRAITS);
    return traitsId === GONE ? undefined : this.traits.kindOf(traitsId);
  }
}

class Scan implements TileVisitor {
  reach: number;
  readonly origin: Point;
  /** By traits id; 0 until asked. */
  private readonly knownNeeds: Uint8Array;

  constructor(
    private readonly holdings: Holdings,
    private readonly criteria: Criteria,
    private readonly collector: Collector,
  ) {
    this.origin = pointOf(criteria.from);
    this.reach = reachOf(criteria.radius * 1000);
    this.knownNeeds = holdings.notesByTraits(criteria.needsKey);
    this.knownNeeds[GONE] = ASKED;
  }

  visit(tile: Tile): void {
    const { readings } = this.criteria;
    const matches = readings && matchText(new TileWords(tile, this.holdings.traits), readings);
    if (readings && !matches) return;
    const count = this.orderBlocks(tile);
    for (let at = 0; at < count && (blockGaps[at] as number) <= Math.sqrt(this.reach); at += 1) {
      this.visitBlock(tile, blockOrder[at] as number, matches);
    }
  }

  /** Returns how many are within reach. */
  private orderBlocks(tile: Tile): number {
    const mostGap = Math.sqrt(this.reach);
    let count = 0;
    for (let block = 0; block < tile.blockCount; block += 1) {
      const gap = tile.gapTo(block, this.origin);
      if (gap > mostGap) continue;
      let at = count++;
      for (; at > 0 && (blockGaps[at - 1] as number) > gap; at -= 1) {
        blockGaps[at] = blockGaps[at - 1] as number;
        blockOrder[at] = blockOrder[at - 1] as number;
      }
      blockGaps[at] = gap;
      blockOrder[at] = block;
    }
    return count;
  }

  private visitBlock(tile: Tile, block: number, matches: Uint8Array | undefined): void {
    const { rows, extentM } = tile;
    const { origin, knownNeeds } = this;
    for (let row = tile.startOf(block), end = tile.startOf(block + 1); row < end; row += 1) {
      const match = matches ? (matches[row] as number) : FOUND;
      if (match === 0) continue;
      const traitsId = rows.get(row, TRAITS);
      const flags = match & (knownNeeds[traitsId] || this.askNeeds(traitsId));
      if (flags === 0) continue;
      const squaredChord = rows.squaredChord(row, origin);
      const ownExtentM = extentM && rows.get(row, EXTENT);
      if (squaredChord > widened(this.reach, ownExtentM) || !this.hoursPass(rows, row, flags))
        continue;
      this.offer(rows, row, ownExtentM ? this.toEdge(rows, row) : millimetresOf(squaredChord));
    }
  }

  private askNeeds(traitsId: number): number {
    const { criteria, holdings } = this;
    const traits = holdings.traits.at(traitsId, criteria.at);
    const needs = criteria.needs(traits);
    // The next search may be for another season.
    if (!traits.dogSeasons) this.knownNeeds[traitsId] = ASKED | needs;
    return needs;
  }

  private hoursPass(rows: Rows, row: number, flags: number): boolean {
    const { at, hoursPass } = this.criteria;
    if (!hoursPass) return true;
    const state = this.holdings.hours.stateAt(rows.get(row, HOURS), at);
    return hoursPass(state, this.holdings.traits.get(rows.get(row, TRAITS)), flags);
  }

  /** In millimetres. */
  private toEdge(rows: Rows, row: number): number {
    const venue = { ...positionOf(rows.pointAt(row)), outline: rows.outlineAt(row) };
    return Math.round(1000 * metresTo(venue, this.criteria.from));
  }

  private offer(rows: Rows, row: number, millimetres: number): void {
    const { collector } = this;
    const { radius } = this.criteria;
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
