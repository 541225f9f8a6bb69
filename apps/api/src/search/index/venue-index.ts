import type { StoredVenue } from '@/services/venues/stored-venue';
import { Cell, type Tile } from './cell';
import { entryOf } from './entries';
import { Globe } from './globe';
import { GONE, NUMBER, Rows, TRAITS, type Entry, type RowRef } from './rows';
import { Pool, type Pools } from './shared-parts';
import { takeBreaks } from './breaks';
import { Shelf } from './shelf';

const MOST_BATCH_ROWS = 1024;

/** The new venues of some leaves, gathered out of sight of searches. */
interface Update {
  arrivals: Map<Cell, Rows[]>;
  /** By venue number. */
  isTaken: boolean[];
}

function growTo<Value>(list: Value[], index: number, filler: Value): void {
  // Without holes the list stays a flat array, however far apart the numbers arrive.
  while (list.length <= index) list.push(filler);
}

/** Batches grow, so that a village wastes little room and a city needs few of them. */
function addTo(batches: Rows[], entry: Entry, shelf: Shelf): void {
  let batch = batches.at(-1);
  if (!batch || batch.isFull) {
    batch = new Rows(Math.min(MOST_BATCH_ROWS, 16 * (batches.length + 1)), shelf);
    batches.push(batch);
  }
  batch.add(entry);
}

function collectRows(rows: Rows, into: RowRef[], isReplaced: boolean[] = []): void {
  for (let row = 0; row < rows.count; row += 1) {
    if (rows.get(row, TRAITS) !== GONE && !isReplaced[rows.get(row, NUMBER)])
      into.push({ rows, row });
  }
}

/** Every active venue, in tiles of a few hundred neighbours. A change touches only its own tile. */
export class VenueIndex {
  readonly globe = new Globe();
  readonly pools: Pools = { traits: new Pool(), hours: new Pool() };
  private readonly breakIfDue = takeBreaks();
  private readonly newTiles: Tile[] = [];
  private isPreparing = false;
  private readonly shelf = new Shelf();
  /** By venue number. */
  private readonly homes: (Cell | undefined)[] = [];

  /** Takes in new, changed and closed venues. Searches go on meanwhile; other updates must wait. */
  async update(pages: AsyncIterable<StoredVenue[]>): Promise<void> {
    const update: Update = { arrivals: new Map(), isTaken: [] };
    let count = 0;
    for await (const page of pages) {
      for (const venue of page) {
        if (++count % 64 === 0) await this.breakIfDue();
        this.take(venue, update);
      }
    }
    for (const [leaf, batches] of update.arrivals) await this.publish(leaf, batches, update);
  }

  /** Builds the word indexes of new tiles, so that the first text search there need not. */
  async prepareWords(signal: AbortSignal): Promise<void> {
    if (this.isPreparing) return;
    this.isPreparing = true;
    while (this.newTiles.length > 0 && !signal.aborted) {
      this.newTiles.pop()?.words();
      await this.breakIfDue();
    }
    this.isPreparing = false;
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
    addTo(batches, entry, this.shelf);
  }

  private async publish(leaf: Cell, batches: Rows[], update: Update): Promise<void> {
    const refs: RowRef[] = [];
    if (leaf.tile) collectRows(leaf.tile.rows, refs, update.isTaken);
    for (const batch of batches.splice(0)) collectRows(batch, refs);
    const draft = new Cell();
    for (const part of draft.fill(refs, this.shelf)) {
      const rows = part.tile?.rows;
      if (part.tile) this.newTiles.push(part.tile);
      const home = part === draft ? leaf : part;
      for (let row = 0; rows && row < rows.count; row += 1)
        this.homes[rows.get(row, NUMBER)] = home;
      await this.breakIfDue();
    }
    leaf.adopt(draft);
  }
}
