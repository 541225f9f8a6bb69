import type Sqlite from 'better-sqlite3';
import { overlay, type Listing } from './listings';
import type { Match, VenueMatcher } from './venue-matcher';

/** What a file says of one venue. Where it is gone, the file gives no details. */
export type Word = Listing | { origin: string; isGone: true; details?: undefined };

export interface Intake {
  /** New venues are numbered from here until they are stored. */
  firstNewNumber: number;
  newVenueCount(): number;
  /** False if the import already had a row for the same venue. */
  add(listing: Listing, file: number): boolean;
  addGone(osmId: string, file: number): void;
  /** Each venue's words, in the order of the files, a page of venues at a time. */
  pages(size: number): Generator<Map<number, Word[]>>;
}

/** Sorts the rows of an import's files by the venue that each is about. */
export function createIntake(
  scratch: Sqlite.Database,
  matcher: VenueMatcher,
  firstNewNumber: number,
): Intake {
  scratch.exec(`
    create table words (number, file, is_gone, word);
    create index words_by_venue on words (number, file);
  `);
  const insert = scratch.prepare('insert into words values (?, ?, ?, ?)');
  const ofListing = 'number = ? and file = ? and not is_gone';
  const select = scratch.prepare(`select word from words where ${ofListing}`).pluck();
  const replace = scratch.prepare(`update words set word = ? where ${ofListing}`);
  const inRange = scratch
    .prepare<[number, number], [number, string]>(
      'select number, word from words where number between ? and ? order by number, file',
    )
    .raw();
  /** By venue number, the last of this import's files to list it. */
  const listedBy = Array.from<number | undefined>({ length: firstNewNumber });

  function fillGapsOf(number: number, file: number, repeat: Listing): void {
    const first = JSON.parse(select.get(number, file) as string) as Listing;
    const filled: Listing = { ...first, details: overlay(repeat.details, first.details) };
    replace.run(JSON.stringify(filled), number, file);
  }

  return {
    firstNewNumber,
    newVenueCount: () => listedBy.length - firstNewNumber,
    add(listing, file) {
      const matches = matcher.matchesOf(listing);
      // Repeats are settled within the file, so they come out the same whatever is stored already.
      const repeated = matches.find((match) => match.file === file);
      if (repeated) {
        fillGapsOf(repeated.number, file, listing);
        return false;
      }
      const isFree = ({ number }: Match): boolean => listedBy[number] !== file;
      const known = matches.find(isFree) ?? matcher.matchesOfRowId(listing).find(isFree);
      const number = known?.number ?? listedBy.length;
      const isFirstWord = listedBy[number] === undefined;
      listedBy[number] = file;
      matcher.remember(listing, { number, file });
      insert.run(number, file, 0, JSON.stringify(listing));
      return isFirstWord;
    },
    addGone(origin, file) {
      const known = matcher.matchesOfOsmId(origin).find((match) => match.file !== file);
      if (known) insert.run(known.number, file, 1, JSON.stringify({ origin, isGone: true }));
    },
    *pages(size) {
      for (let first = 1; first < listedBy.length; first += size) {
        const page = new Map<number, Word[]>();
        for (const [number, word] of inRange.all(first, first + size - 1)) {
          page.set(number, [...(page.get(number) ?? []), JSON.parse(word) as Word]);
        }
        if (page.size > 0) yield page;
      }
    },
  };
}
