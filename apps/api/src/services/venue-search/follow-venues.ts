import { SECOND_MS } from '@pet-friends/core/time';
import type { Logger } from 'pino';
import type { Db } from '@/db/database';
import type { GoneVenue, IndexedVenue } from '@/search/indexed-venue';
import { VenueIndex } from '@/search/venue-index';
import { readChangedVenues, readVenueRevision } from '@/services/venues/changes';
import { readActiveVenues } from '@/services/venues/read-venues';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { toIndexedVenue } from './views';

/** How often to look for imports, and for the edits of other server processes. */
const POLL_MS = SECOND_MS / 2;

export interface VenueSearch {
  index: VenueIndex;
  /** Takes in the venue changes committed so far. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

function* entriesOf(page: StoredVenue[]): Generator<IndexedVenue | GoneVenue> {
  for (const venue of page) {
    yield venue.status === 'active' ? toIndexedVenue(venue) : { number: venue.number };
  }
}

export async function* forIndex(
  pages: AsyncIterable<StoredVenue[]>,
): AsyncGenerator<Iterable<IndexedVenue | GoneVenue>> {
  for await (const page of pages) yield entriesOf(page);
}

/** Loads every active venue, and then follows the store's revisions. */
export async function openVenueSearch({ db, log }: { db: Db; log: Logger }): Promise<VenueSearch> {
  const index = new VenueIndex();
  let revision = await readVenueRevision(db);
  await index.update(forIndex(readActiveVenues(db)));

  async function takeInChanges(): Promise<void> {
    const latest = await readVenueRevision(db);
    if (latest === revision) return;
    await index.update(forIndex(readChangedVenues(db, revision)));
    revision = latest;
  }

  let running = Promise.resolve();
  let waiting: Promise<void> | undefined;

  /** A run that has begun may have missed the caller's change, so callers share the next one. */
  function catchUp(): Promise<void> {
    waiting ??= running = running
      .then(() => {
        waiting = undefined;
        return takeInChanges();
      })
      // The change is stored, and the next poll tries again.
      .catch((err: unknown) => log.error({ err }, 'Search could not take in changed venues'));
    return waiting;
  }

  const closing = new AbortController();
  const poll = setInterval(() => {
    void catchUp();
    void index.prepare(closing.signal);
  }, POLL_MS).unref();
  return {
    index,
    catchUp,
    close() {
      clearInterval(poll);
      closing.abort();
      return running;
    },
  };
}
