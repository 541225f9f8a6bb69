import type { Outline } from '@pet-friends/core/outline';
import type Sqlite from 'better-sqlite3';
import { unionOf } from '@/city-map/geometry';
import type { KnownVenues } from './known-venues';
import { FILE_ORIGIN, isOsmId, osmIdOf, overlay, TWIN_ORIGIN, type Listing } from './listings';
import type { FileScope, ListChoice } from './lists';
import { areSeparateRuns, markOf, type Match, type RowMatch } from './venue-matcher';

/** Of an element that is gone, a file gives no details. */
type Incoming = Listing | (Omit<Listing, 'details'> & { isGone: true; details?: undefined });

/** What an import has to say of one venue. */
export interface News {
  /** In the order of the files. */
  listings: Incoming[];
  /** The lists that held it, and no longer do. */
  droppedFrom: string[];
}

export interface FileOutcome {
  venueCount: number;
  /** An earlier list has its source's name, but the file holds too little of it to be its update. */
  isAnotherList: boolean;
}

/** Sorts the rows of an import's files by the venue that each is about. */
export class Intake {
  /** New venues are numbered from here, with gaps, until they are stored. */
  readonly firstNewNumber: number;
  newVenueCount = 0;
  /** By venue number, the last of this import's files to list it. */
  private readonly listedBy: (number | undefined)[];
  /** The list of each file that has ended. */
  private readonly fileLists: string[] = [];
  /** The present file's new venues that have the row id of a known one. */
  private claims: (RowMatch & { newNumber: number })[] = [];
  /** The known venues that such new ones turned out to be. */
  private readonly renumbered = new Map<number, number>();
  private goneNumbers = new Set<number>();
  private venueCount = 0;
  private scope: FileScope = { osmKinds: new Set() };
  private readonly sql;

  constructor(
    scratch: Sqlite.Database,
    private readonly known: KnownVenues,
  ) {
    this.firstNewNumber = known.highestNumber + 1;
    this.listedBy = Array.from({ length: this.firstNewNumber });
    scratch.exec(`
      create table news (number, file, type, json);
      create index news_by_venue on news (number, file);
    `);
    const ofRow = `number = ? and file = ? and type = 'row'`;
    this.sql = {
      insert: scratch.prepare<[number, number, 'row' | 'other' | 'drop' | 'none', string]>(
        'insert into news values (?, ?, ?, ?)',
      ),
      select: scratch.prepare<[number, number], string>(`select json from news where ${ofRow}`),
      replace: scratch.prepare(`update news set json = ? where ${ofRow}`),
      renumber: scratch.prepare('update news set number = ? where number = ?'),
      inRange: scratch.prepare<[number, number], [number, number, string, string]>(
        'select * from news where number between ? and ? order by number, file',
      ),
    };
    this.sql.select.pluck();
    this.sql.inRange.raw();
  }

  private get file(): number {
    return this.fileLists.length;
  }

  private rowOf(number: number): Listing {
    return JSON.parse(this.sql.select.get(number, this.file) as string) as Listing;
  }

  private numberOf({ number }: Match): number {
    return this.renumbered.get(number) ?? number;
  }

  private fillGapsOf(number: number, repeat: Listing): void {
    const first = this.rowOf(number);
    const filled: Listing = { ...first, details: overlay(repeat.details, first.details) };
    this.sql.replace.run(JSON.stringify(filled), number, this.file);
  }

  private widenScope({ origin, details: { kind, lat, lon } }: Listing): void {
    this.scope.bounds = unionOf(this.scope.bounds, [lon, lat, lon, lat]);
    if (isOsmId(origin)) this.scope.osmKinds.add(kind);
  }

  /** False if the import already had a row for the same venue. */
  add(listing: Listing, outline?: Outline): boolean {
    const { file, listedBy } = this;
    const { matcher } = this.known;
    this.widenScope(listing);
    const mark = markOf(listing.details, osmIdOf(listing), outline);
    const matches = matcher.matchesOf(mark);
    // Repeats are settled within the file, so they come out the same whatever is stored already.
    const repeated = matches.find(
      (match) => match.file === file && !areSeparateRuns(this.rowOf(match.number), listing),
    );
    if (repeated) {
      this.fillGapsOf(repeated.number, listing);
      // Where the repeat was stored as a venue of its own, that one goes.
      if (listing.origin === mark.osmId) this.addGone(listing.origin);
      return false;
    }
    const free = matches.map((match) => this.numberOf(match)).find((at) => listedBy[at] !== file);
    const number = free ?? listedBy.length;
    if (free === undefined) {
      this.newVenueCount += 1;
      const rows = listing.rowId === undefined ? [] : matcher.matchesOfRow(mark, listing.rowId);
      this.claims.push(...rows.map((row) => ({ ...row, newNumber: number })));
    }
    const isFirstRow = listedBy[number] === undefined;
    listedBy[number] = file;
    this.venueCount += 1;
    matcher.remember(mark, { number, file });
    this.sql.insert.run(number, file, 'row', JSON.stringify(listing));
    return isFirstRow;
  }

  addGone(origin: string): void {
    const numbers = this.known.matcher.matchesOfOsmId(origin).map((match) => this.numberOf(match));
    const number = numbers.find((at) => this.listedBy[at] !== this.file);
    if (number === undefined) return;
    this.goneNumbers.add(number);
    this.sql.insert.run(number, this.file, 'other', JSON.stringify({ origin, isGone: true }));
  }

  /** Has a venue looked at again, though no file speaks of it. */
  revisit(number: number): void {
    this.sql.insert.run(number, this.file, 'none', '');
  }

  private settleClaims(replaced: ListChoice['replaced']): void {
    for (const claim of this.claims) {
      const isTaken = this.listedBy[claim.number] === this.file;
      if (!replaced.has(claim.list) || isTaken || this.renumbered.has(claim.newNumber)) continue;
      this.sql.renumber.run(claim.number, claim.newNumber);
      this.renumbered.set(claim.newNumber, claim.number);
      this.listedBy[claim.number] = this.file;
      this.newVenueCount -= 1;
    }
  }

  /** What the file lists of merged venues counts for those that they became. Returns these. */
  private passOnTwins(): Set<number> {
    const served = new Set<number>();
    for (const [twin, kept] of this.known.twins) {
      if (this.listedBy[twin] !== this.file) continue;
      const row = this.rowOf(twin);
      const listing = { origin: TWIN_ORIGIN + twin, osmId: osmIdOf(row), details: row.details };
      this.sql.insert.run(kept, this.file, 'other', JSON.stringify(listing));
      served.add(kept);
    }
    return served;
  }

  /** Only the whole file shows which list it updates, and so what its row ids mean. */
  endFile(source: string): FileOutcome {
    const { file, venueCount } = this;
    const isListed = (number: number): boolean => this.listedBy[number] === file;
    const sure = this.claims.filter(({ isSure }) => isSure);
    const claimed = new Set(sure.map(({ number, list }) => `${number} ${list}`));
    const { list, replaced } = this.known.lists.choose(
      source,
      this.scope,
      (number, candidate) =>
        isListed(number) || this.goneNumbers.has(number) || claimed.has(`${number} ${candidate}`),
    );
    this.settleClaims(replaced);
    const served = this.passOnTwins();
    for (const [earlier, numbers] of replaced) {
      for (const number of numbers) {
        const isKept = earlier === list && (isListed(number) || served.has(number));
        if (!isKept) this.sql.insert.run(number, file, 'drop', earlier);
      }
    }
    this.fileLists.push(list);
    [this.claims, this.goneNumbers, this.venueCount] = [[], new Set(), 0];
    this.scope = { osmKinds: new Set() };
    return { venueCount, isAnotherList: replaced.size === 0 && list !== source };
  }

  /** Each venue's news, by its number, a page of venues at a time. */
  *pages(size: number): Generator<Map<number, News>> {
    for (let first = 1; first < this.listedBy.length; first += size) {
      const page = new Map<number, News>();
      for (const [number, file, type, json] of this.sql.inRange.all(first, first + size - 1)) {
        const news = page.get(number) ?? { listings: [], droppedFrom: [] };
        page.set(number, news);
        if (type === 'drop') news.droppedFrom.push(json);
        if (type === 'drop' || type === 'none') continue;
        const listing = JSON.parse(json) as Incoming;
        const list = this.fileLists[file] as string;
        if (listing.origin === FILE_ORIGIN) listing.origin += list;
        if (!listing.isGone) listing.lists = [list];
        news.listings.push(listing);
      }
      if (page.size > 0) yield page;
    }
  }
}
