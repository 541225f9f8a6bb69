import type Sqlite from 'better-sqlite3';
import { overlay, type Listing } from './listings';
import type { VenueMatcher } from './venue-matcher';

/** New venues are numbered from here until they are stored. */
export const FIRST_NEW_NUMBER = 2 ** 40;

/** What the files say of one venue. Where it is gone, they give no details. */
export type Word = Listing | { origin: string; isGone: true; details?: undefined };

export interface Intake {
  /** False if the import already had a row for the same venue. */
  add(listing: Listing, file: number): boolean;
  addGone(osmId: string, file: number): void;
  newVenueCount(): number;
  /** Each venue's words, in the order of the files, a page of venues at a time. */
  pages(size: number): Generator<Map<number, Word[]>>;
}

/** Sorts the rows of an import's files by the venue that each is about. */
export function createIntake(scratch: Sqlite.Database, matcher: VenueMatcher): Intake {
  scratch.exec(
    'create table words (number, file, word); create index by_venue on words (number, file)',
  );
  const insert = scratch.prepare('insert into words values (?, ?, ?)');
  const replace = scratch.prepare('update words set word = ? where rowid = ?');
  const lastWordOn = scratch.prepare<[number], { rowid: number; file: number; word: string }>(
    `select rowid, file, word from words where number = ? and word ->> 'isGone' is null
     order by file desc limit 1`,
  );
  const pageAfter = scratch.prepare<[number, number], { number: number; word: string }>(`
    select number, word from words
    where number in (select distinct number from words where number > ? order by number limit ?)
    order by number, file
  `);
  let newVenues = 0;

  function fillGapsOf(number: number, repeat: Listing): void {
    const row = lastWordOn.get(number);
    if (!row) return;
    const first = JSON.parse(row.word) as Listing;
    const filled: Listing = { ...first, details: overlay(repeat.details, first.details) };
    replace.run(JSON.stringify(filled), row.rowid);
  }

  return {
    add(listing, file) {
      const matches = matcher.matchesOf(listing);
      // Repeats are settled within the file, so they come out the same whatever is stored already.
      const repeated = matches.find((match) => match.file === file);
      if (repeated) {
        fillGapsOf(repeated.number, listing);
        return false;
      }
      const known = matches.find(({ number }) => lastWordOn.get(number)?.file !== file);
      const isFirstWord = !known || !lastWordOn.get(known.number);
      const number = known?.number ?? FIRST_NEW_NUMBER + newVenues++;
      matcher.remember(listing, { number, file });
      insert.run(number, file, JSON.stringify(listing));
      return isFirstWord;
    },
    addGone(origin, file) {
      const known = matcher.matchesOfOsmId(origin).find((match) => match.file !== file);
      if (known) insert.run(known.number, file, JSON.stringify({ origin, isGone: true }));
    },
    newVenueCount: () => newVenues,
    *pages(size) {
      for (let after = 0; ;) {
        const page = new Map<number, Word[]>();
        for (const { number, word } of pageAfter.all(after, size)) {
          page.set(number, [...(page.get(number) ?? []), JSON.parse(word) as Word]);
          after = number;
        }
        if (page.size === 0) return;
        yield page;
      }
    },
  };
}
