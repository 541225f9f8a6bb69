import { SECOND_MS } from '@pet-friends/core/time';
import type { Logger } from 'pino';
import type { CityMap } from '@/city-map/city-map';
import type { Db } from '@/db/database';
import { packVenue, type VenueChange } from '@/search/packed-venue';
import { takeBreaks } from '@/search/venue-index';
import { readChangedVenues, readVenueRevision } from '@/services/venues/changes';
import { readActiveVenues } from '@/services/venues/read-venues';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { startSearchThread } from './start-thread';
import type { SearchCalls } from './thread/calls';
import { toIndexedVenue } from './views';

/** How often to look for imports, and for the edits of other server processes. */
const POLL_MS = SECOND_MS / 2;

export interface VenueSearch {
  ask: SearchCalls;
  /** Takes in the venue changes committed so far. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

export async function* forIndex(
  pages: AsyncIterable<StoredVenue[]>,
): AsyncGenerator<VenueChange[], undefined> {
  const breakIfDue = takeBreaks();
  for await (const page of pages) {
    const changes: VenueChange[] = [];
    for (const venue of page) {
      changes.push(venue.status === 'active' ? packVenue(toIndexedVenue(venue)) : [venue.number]);
      if (changes.length % 64 === 0) await breakIfDue();
    }
    yield changes;
  }
}

/** Loads every active venue, and then follows the store's revisions. */
export async function openVenueSearch(db: Db, cityMap: CityMap, log: Logger): Promise<VenueSearch> {
  let revision = await readVenueRevision(db);
  let changes = forIndex(readActiveVenues(db));
  let reading: Promise<IteratorResult<VenueChange[], undefined>> | undefined;
  const nextChanges = async (): Promise<VenueChange[] | undefined> =>
    (await (reading = changes.next())).value;
  const { ask, stop } = await startSearchThread(nextChanges, cityMap, log);

  // An error loses its class and code between threads, so a failed read is thrown as it was here.
  const update = (): Promise<void> => ask.update().finally(() => reading);
  await update();

  async function takeInChanges(): Promise<void> {
    const latest = await readVenueRevision(db);
    if (latest === revision) return;
    changes = forIndex(readChangedVenues(db, revision));
    await update();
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

  const poll = setInterval(() => void catchUp(), POLL_MS).unref();
  return {
    ask,
    catchUp,
    async close() {
      clearInterval(poll);
      await running;
      await stop();
    },
  };
}
