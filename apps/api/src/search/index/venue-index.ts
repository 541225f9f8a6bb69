import { setImmediate } from 'node:timers/promises';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { Cell } from './cell';
import { entryOf } from './entries';
import { Globe } from './globe';
import { GONE, mostBytesOf, NUMBER, Rows, TRAITS, type Entry, type RowRef } from './rows';
import { Pool, type Pools } from './shared-parts';

/** How long an update may keep searches waiting. */
const SLICE_MS = 4;
const MOST_BATCH_ROWS = 256;
const USUAL_ROW_BYTES = 200;

/** The new venues of some leaves, gathered out of sight of searches. */
interface Update {
  arrivals: Map<Cell, Rows[]>;
  /** By venue number. */
  isTaken: boolean[];
  sliceEnd: number;
}

function growTo<Value>(list: Value[], index: number, filler: Value): void {
  // Without holes the list stays a flat array, however far apart the numbers arrive.
  while (list.length <= index) list.push(filler);
}

/** Batches grow, so that a village wastes little room and a city needs few of them. */
function addTo(batches: Rows[], entry: Entry): void {
  if (batches.at(-1)?.add(entry)) return;
  const capacity = Math.min(MOST_BATCH_ROWS, 4 * (batches.length + 1));
  const batch = new Rows(capacity, capacity * USUAL_ROW_BYTES + mostBytesOf(entry));
  batch.add(entry);
  batches.push(batch);
}

function collectRows(rows: Rows, into: RowRef[], isReplaced: boolean[] = []): void {
  for (let row = 0; row < rows.count; row += 1) {
    if (rows.get(row, TRAITS) !== GONE && !isReplaced[rows.get(row, NUMBER)])
      into.push({ rows, row });
  }
}

async function letOthersRun(update: Update): Promise<void> {
  await setImmediate();
  update.sliceEnd = performance.now() + SLICE_MS;
}

/** Every active venue, in tiles of a few hundred neighbours. A change touches only its own tile. */
export class VenueIndex {
  readonly globe = new Globe();
  readonly pools: Pools = { traits: new Pool(), hours: new Pool() };
  /** By venue number. */
  private readonly homes: (Cell | undefined)[] = [];

  /** Takes in new, changed and closed venues. Searches go on meanwhile; other updates must wait. */
  async update(pages: AsyncIterable<StoredVenue[]>): Promise<void> {
    const update: Update = {
      arrivals: new Map(),
      isTaken: [],
      sliceEnd: performance.now() + SLICE_MS,
    };
    let count = 0;
    for await (const page of pages) {
      for (const venue of page) {
        if (++count % 64 === 0 && performance.now() > update.sliceEnd) await letOthersRun(update);
        this.take(venue, update);
      }
    }
    for (const [leaf, batches] of update.arrivals) await this.publish(leaf, batches, update);
  }

  private take(venue: StoredVenue, { arrivals, isTaken }: Update): void {
    const { number } = venue;
    growTo(this.homes, number, undefined);
    growTo(isTaken, number, false);
    if (isTaken[number]) return;
    const entry = venue.status === 'active' ? entryOf(venue, this.pools) : undefined;
    const leaf = entry && this.globe.leafAt(entry.point);
    const home = this.homes[number];
    const rows = home?.tile?.rows;
    const row = rows?.rowOf(number) ?? -1;
    if (rows && row >= 0) {
      if (entry && rows.amend(row, entry)) return;
      // Within one tile the old row serves until the new one replaces it.
      if (home !== leaf) rows.set(row, TRAITS, GONE);
    }
    if (!entry || !leaf) return;
    isTaken[number] = true;
    let batches = arrivals.get(leaf);
    if (!batches) arrivals.set(leaf, (batches = []));
    addTo(batches, entry);
  }

  private async publish(leaf: Cell, batches: Rows[], update: Update): Promise<void> {
    const refs: RowRef[] = [];
    if (leaf.tile) collectRows(leaf.tile.rows, refs, update.isTaken);
    for (const batch of batches.splice(0)) collectRows(batch, refs);
    const draft = new Cell();
    for (const part of draft.fill(refs)) {
      const rows = part.tile?.rows;
      const home = part === draft ? leaf : part;
      for (let row = 0; rows && row < rows.count; row += 1)
        this.homes[rows.get(row, NUMBER)] = home;
      if (performance.now() > update.sliceEnd) await letOthersRun(update);
    }
    leaf.adopt(draft);
  }
}
