import { termFinds } from '@pet-friends/core/slips';
import { KIND_WORDS, type VenueKind } from '@pet-friends/core/venue-text';
import type { Tile } from './cell';
import { GONE, TRAITS } from './rows';
import type { Pool, Traits } from './shared-parts';
import { FOUND, IN_NAME } from './word-index';

const KINDS = Object.keys(KIND_WORDS) as VenueKind[];

interface Term {
  text: string;
  /** The kinds of place that it names. */
  kinds: VenueKind[];
}

// A search never waits, so all of them can share these.
let termFlags = new Uint8Array(0);
let readingFlags = termFlags;
let matchFlags = termFlags;

/** core's `matchText`, for a whole tile at a time. */
export class TextMatcher {
  private readonly readings: Term[][];

  constructor(
    readings: string[][],
    private readonly isForgiving: boolean,
    private readonly traits: Pool<Traits>,
  ) {
    const termOf = (text: string): Term => ({
      text,
      kinds: KINDS.filter((kind) =>
        KIND_WORDS[kind].some((word) => termFinds(text, word, isForgiving)),
      ),
    });
    // A term that names no kind can rule out a whole tile, so those go first.
    this.readings = readings.map((terms) =>
      terms.map(termOf).sort((a, b) => a.kinds.length - b.kinds.length),
    );
  }

  /** Each row's `FOUND` and `IN_NAME` flags, good until the next call; undefined if none matches. */
  match(tile: Tile): Uint8Array | undefined {
    const { count } = tile.rows;
    if (matchFlags.length < count) {
      termFlags = new Uint8Array(count);
      readingFlags = new Uint8Array(count);
      matchFlags = new Uint8Array(count);
    }
    let isFound = false;
    for (const terms of this.readings) {
      if (!terms.every((term, index) => this.narrow(tile, term, index === 0))) continue;
      for (let row = 0; row < count; row += 1) {
        matchFlags[row] =
          (readingFlags[row] as number) | (isFound ? (matchFlags[row] as number) : 0);
      }
      isFound = true;
    }
    return isFound ? matchFlags : undefined;
  }

  /** Keeps in `readingFlags` the rows that also meet this term, and says whether any is left. */
  private narrow(tile: Tile, { text, kinds }: Term, isFirst: boolean): boolean {
    const { rows } = tile;
    termFlags.fill(0, 0, rows.count);
    if (!tile.words().mark(text, this.isForgiving, termFlags) && kinds.length === 0) return false;
    let left = 0;
    for (let row = 0; row < rows.count; row += 1) {
      const before = isFirst ? FOUND : (readingFlags[row] as number);
      let flags = before && (termFlags[row] as number);
      if (before && !flags && kinds.length > 0) {
        const traitsId = rows.get(row, TRAITS);
        if (traitsId !== GONE && kinds.includes(this.traits.get(traitsId).kind)) flags = FOUND;
      }
      readingFlags[row] = flags && flags | (before & IN_NAME);
      left |= flags;
    }
    return left !== 0;
  }
}
