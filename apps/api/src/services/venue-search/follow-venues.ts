import { join } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { SECOND_MS } from '@pet-friends/core/time';
import { createBirpc } from 'birpc';
import type { Logger } from 'pino';
import type { CityMap } from '@/city-map/city-map';
import type { Db } from '@/db/database';
import { packVenue, type VenueChange } from '@/search/packed-venue';
import { takeBreaks } from '@/search/venue-index';
import { citiesAround, isCityCalled } from '@/services/cities/city-list';
import { readChangedVenues, readVenueRevision } from '@/services/venues/changes';
import { timeZoneAt } from '@/services/venues/locale';
import { readActiveVenues } from '@/services/venues/read-venues';
import type { StoredVenue } from '@/services/venues/stored-venue';
import type { SearchCalls } from './thread/calls';
import type { ServerCalls } from './thread/context';
import { toIndexedVenue } from './views';

/** How often to look for imports, and for the edits of other server processes. */
const POLL_MS = SECOND_MS / 2;
const LOCATIONS_TRIED = 10;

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

/** The index has a thread of its own, so that a search and its HTTP use a core each. */
async function startThread(log: Logger): Promise<{ port: Worker | MessagePort; stop(): unknown }> {
  if (import.meta.filename.endsWith('.ts')) {
    // From the source, a thread would cost each test a second, so there only the messages are real.
    const { port1, port2 } = new MessageChannel();
    (await import('./thread/calls')).serveSearch(port2);
    return { port: port1, stop: () => port1.close() };
  }
  const thread = new Worker(join(import.meta.dirname, 'search-thread.mjs'), {
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  thread.once('error', (err) => {
    log.fatal({ err }, 'The search thread failed');
    process.exit(1);
  });
  return { port: thread, stop: () => thread.terminate() };
}

/** Loads every active venue, and then follows the store's revisions. */
export async function openVenueSearch(db: Db, cityMap: CityMap, log: Logger): Promise<VenueSearch> {
  let revision = await readVenueRevision(db);
  let changes = forIndex(readActiveVenues(db));
  let reading: Promise<IteratorResult<VenueChange[], undefined>> | undefined;
  const { port, stop } = await startThread(log);
  const ask: SearchCalls = createBirpc<SearchCalls, ServerCalls>(
    {
      nextChanges: async () => (await (reading = changes.next())).value,
      timeZoneAt: async (position) => timeZoneAt(position),
      citiesAround: async (centre, metres) => citiesAround(centre, metres),
      suggestLocations: async (query) =>
        (await cityMap.findLocations({ ...query, limit: LOCATIONS_TRIED })).map((one) => ({
          ...one,
          isNamedCity: ['city', 'district'].includes(one.kind) && isCityCalled(one, query.q),
        })),
    },
    {
      post: (message) => port.postMessage(message),
      on: (hear) => port.on('message', hear),
      timeout: -1,
    },
  );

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
