import { LRUCache } from 'lru-cache';
import { MOST_SCHEDULES } from '../hours/venue-hours';
import { entryOf, type VenueChange } from '../packed-venue';
import { takeBreaks } from './breaks';
import { Cell } from './cell';
import { Census } from './census';
import { Globe } from './globe';
import { HoursTable } from './hours-table';
import { CHAIN, GONE, NUMBER, Rows, TRAITS, type Entry, type RowRef } from './rows';
import { TextStore } from './text-store';
import type { Tile } from './tile';
import { TraitsTable } from './traits-table';

const MOST_BATCH_ROWS = 1024;
const MOST_NOTED_FILTERS = 1000;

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
function addTo(batches: Rows[], entry: Entry, texts: TextStore): void {
  let batch = batches.at(-1);
  if (!batch || batch.isFull) {
    batch = new Rows(Math.min(MOST_BATCH_ROWS, 16 * (batches.length + 1)), texts);
    batches.push(batch);
  }
  batch.add(entry);
}

function liveRowsOf(rows: Rows): RowRef[] {
  const refs: RowRef[] = [];
  for (let row = 0; row < rows.count; row += 1) if (!rows.isGone(row)) refs.push({ rows, row });
  return refs;
}

/** Every active venue, in tiles of a few hundred neighbours. A change touches only its own tile. */
export class Holdings {
  readonly globe = new Globe();
  readonly traits = new TraitsTable();
  readonly hours = new HoursTable();
  readonly census = new Census();
  private readonly breakIfDue = takeBreaks();
  private readonly newTiles: Tile[] = [];
  private preparedHours = 0;
  private isPreparing = false;
  private readonly texts = new TextStore();
  /** By venue number. */
  private readonly homes: (Cell | undefined)[] = [];
  private readonly notes = new LRUCache<string, Uint8Array>({ max: MOST_NOTED_FILTERS });

  /** A byte for each traits id, which starts at 0 and is kept for later callers with the same key. */
  notesByTraits(key: string | undefined): Uint8Array {
    const kept = key === undefined ? undefined : this.notes.get(key);
    if (kept && kept.length > this.traits.lastId) return kept;
    const fresh = new Uint8Array(this.traits.lastId + 1);
    if (key !== undefined) this.notes.set(key, fresh);
    return fresh;
  }

  async update(pages: AsyncIterable<VenueChange[]>): Promise<void> {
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

  /** Reads new opening hours, and builds the word indexes of new tiles. */
  async prepare(signal: AbortSignal): Promise<void> {
    if (this.isPreparing) return;
    this.isPreparing = true;
    while (!signal.aborted && this.prepareNext()) await this.breakIfDue();
    this.isPreparing = false;
  }

  /** False if nothing was left to do. */
  private prepareNext(): boolean {
    const { distinct } = this.hours;
    // More hours than stay read would only push each other out.
    if (this.preparedHours < distinct.length && distinct.length <= MOST_SCHEDULES) {
      distinct[this.preparedHours++]?.schedule();
      return true;
    }
    return this.newTiles.pop()?.words() !== undefined;
  }

  private take(venue: VenueChange, { arrivals, isTaken }: Update): void {
    const [number] = venue;
    growTo(this.homes, number, undefined);
    growTo(isTaken, number, false);
    if (isTaken[number]) return;
    const entry = venue.length === 1 ? undefined : entryOf(venue, this);
    const leaf = entry && this.globe.leafFor(entry.point, entry.extentM);
    const home = this.homes[number];
    const rows = home?.tile?.rows;
    const row = rows?.rowOf(number) ?? -1;
    if (rows && row >= 0) {
      this.count({ rows, row }, -1);
      const isAmended = entry && rows.amend(row, entry);
      // Within one tile the old row serves until the new one replaces it.
      if (home === leaf) this.count({ rows, row }, 1);
      else rows.set(row, TRAITS, GONE);
      if (isAmended) return;
    }
    if (!entry || !leaf) return;
    isTaken[number] = true;
    let batches = arrivals.get(leaf);
    if (!batches) arrivals.set(leaf, (batches = []));
    addTo(batches, entry, this.texts);
  }

  private count({ rows, row }: RowRef, count: 1 | -1): void {
    this.census.add(rows.get(row, CHAIN), this.traits.get(rows.get(row, TRAITS)), count);
  }

  private async publish(leaf: Cell, batches: Rows[], update: Update): Promise<void> {
    const refs: RowRef[] = [];
    for (const ref of leaf.tile ? liveRowsOf(leaf.tile.rows) : []) {
      if (update.isTaken[ref.rows.get(ref.row, NUMBER)]) this.count(ref, -1);
      else refs.push(ref);
    }
    for (const batch of batches.splice(0)) {
      for (const ref of liveRowsOf(batch)) {
        this.count(ref, 1);
        refs.push(ref);
      }
    }
    const draft = new Cell();
    for (const part of draft.fill(refs, this.texts)) {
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
