import { join } from 'node:path';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import type { Logger } from 'pino';
import type { CityMap } from '@/city-map/city-map';
import { citiesAround, isCityCalled } from '@/services/cities/city-list';
import { timeZoneAt } from '@/services/venues/locale';
import type { SearchCalls } from './thread/calls';
import type { ServerCalls } from './thread/context';

const LOCATIONS_TRIED = 10;

async function openPort(log: Logger): Promise<{ port: Worker | MessagePort; stop(): unknown }> {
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

/** The index has a thread of its own, so that a search and its HTTP use a core each. */
export async function startSearchThread(
  nextChanges: ServerCalls['nextChanges'],
  cityMap: CityMap,
  log: Logger,
): Promise<{ ask: SearchCalls; stop(): unknown }> {
  const { port, stop } = await openPort(log);
  const answers: ServerCalls = {
    nextChanges,
    timeZoneAt: async (position) => timeZoneAt(position),
    citiesAround: async (centre, metres) => citiesAround(centre, metres),
    suggestLocations: async (query) =>
      (await cityMap.findLocations({ ...query, limit: LOCATIONS_TRIED })).map((one) => ({
        ...one,
        isNamedCity: ['city', 'district'].includes(one.kind) && isCityCalled(one, query.q),
      })),
  };
  const ask = createBirpc<SearchCalls, ServerCalls>(answers, {
    post: (message) => port.postMessage(message),
    on: (hear) => port.on('message', hear),
    timeout: -1,
  });
  return { ask, stop };
}
