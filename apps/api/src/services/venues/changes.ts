import type { Db } from '@/db/database';
import { readVenuesByNumber, VENUE_PAGE_SIZE } from './read-venues';
import type { StoredVenue } from './stored-venue';

/** Rises with every change to any venue. Every change up to it has been committed. */
export async function readVenueRevision(db: Db): Promise<number> {
  const state = await db.selectFrom('venueState').select('revision').executeTakeFirstOrThrow();
  return state.revision;
}

function importsSince(db: Db, revision: number): Promise<{ id: number }[]> {
  return db.selectFrom('venueImports').select('id').where('revision', '>', revision).execute();
}

async function* numbersImportedBy(db: Db, importId: number): AsyncGenerator<number[]> {
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows: { number: number }[] = await db
      .selectFrom('venueVersions')
      .select('number')
      .where('addedBy', '=', importId)
      .where('number', '>', after)
      .orderBy('number')
      .limit(VENUE_PAGE_SIZE)
      .execute();
    yield rows.map(({ number }) => number);
    after = rows[VENUE_PAGE_SIZE - 1]?.number;
  }
}

async function* numbersEditedSince(db: Db, revision: number): AsyncGenerator<number[]> {
  for (let after: number | undefined = revision; after !== undefined;) {
    const rows: { number: number; revision: number }[] = await db
      .selectFrom('venueEdits')
      .select(['number', 'revision'])
      .where('revision', '>', after)
      .orderBy('revision')
      .limit(VENUE_PAGE_SIZE)
      .execute();
    yield rows.map(({ number }) => number);
    after = rows[VENUE_PAGE_SIZE - 1]?.revision;
  }
}

/**
 * The present state of every venue that changed after a revision, whatever its status, a page at
 * a time. A venue may come more than once. Read the revision to go on from before calling this.
 */
export async function* readChangedVenues(db: Db, revision: number): AsyncGenerator<StoredVenue[]> {
  const imports = await importsSince(db, revision);
  const sources = imports.map(({ id }) => numbersImportedBy(db, id));
  for (const source of [...sources, numbersEditedSince(db, revision)]) {
    for await (const numbers of source) {
      if (numbers.length > 0) yield await readVenuesByNumber(db, numbers);
    }
  }
}
