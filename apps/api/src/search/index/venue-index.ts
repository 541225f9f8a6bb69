import { setImmediate } from 'node:timers/promises';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { Cell } from './cell';
import { entryOf } from './entries';
import { GONE, NUMBER, TRAITS } from './rows';
import { Pool, type Pools } from './shared-parts';

/** How long an update may keep searches waiting. */
const SLICE_MS = 4;

/** The new venues of some leaves, gathered out of sight of searches. */
interface Update {
  drafts: Map<Cell, Cell>;
  /** By venue number. */
  isTaken: boolean[];
  sliceEnd: number;
}

function growTo<Value>(list: Value[], index: number, filler: Value): void {
  // Without holes the list stays a flat array, however far apart the numbers arrive.
  while (list.length <= index) list.push(filler);
}

async function letOthersRun(update: Update): Promise<void> {
  await setImmediate();
  update.sliceEnd = performance.now() + SLICE_MS;
}

/** Every active venue, in tiles of a few hundred neighbours. A change touches only its own tile. */
export class VenueIndex {
  readonly root = new Cell();
  readonly pools: Pools = { traits: new Pool(), hours: new Pool() };
  /** By venue number. */
  private readonly homes: (Cell | undefined)[] = [];

  /** Takes in new, changed and closed venues. Searches go on meanwhile; other updates must wait. */
  async update(pages: AsyncIterable<StoredVenue[]>): Promise<void> {
    const update: Update = {
      drafts: new Map(),
      isTaken: [],
      sliceEnd: performance.now() + SLICE_MS,
    };
    for await (const page of pages) {
      for (const venue of page) {
        if (performance.now() > update.sliceEnd) await letOthersRun(update);
        this.take(venue, update);
      }
    }
    for (const [leaf, draft] of update.drafts) await this.publish(leaf, draft, update);
  }

  private take(venue: StoredVenue, { drafts, isTaken }: Update): void {
    const { number } = venue;
    growTo(this.homes, number, undefined);
    growTo(isTaken, number, false);
    if (isTaken[number]) return;
    const entry = venue.status === 'active' ? entryOf(venue, this.pools) : undefined;
    const leaf = entry && this.root.leafAt(entry.point);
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
    const draft = drafts.get(leaf) ?? leaf.draft();
    drafts.set(leaf, draft);
    draft.add(entry);
  }

  private async publish(leaf: Cell, draft: Cell, update: Update): Promise<void> {
    const old = leaf.tile?.rows;
    for (let row = 0; old && row < old.count; row += 1) {
      const stays = old.get(row, TRAITS) !== GONE && !update.isTaken[old.get(row, NUMBER)];
      if (stays) draft.copyFrom(old, row);
    }
    for (const part of draft.leaves()) {
      if (performance.now() > update.sliceEnd) await letOthersRun(update);
      part.seal();
      const rows = part.tile?.rows;
      const home = part === draft ? leaf : part;
      for (let row = 0; rows && row < rows.count; row += 1)
        this.homes[rows.get(row, NUMBER)] = home;
    }
    leaf.adopt(draft);
    update.drafts.delete(leaf);
  }
}
