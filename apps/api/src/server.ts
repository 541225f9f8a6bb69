import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { openCityMap } from '@/city-map/city-map';
import type { ServedDatabase } from '@/db/served-database';
import { buildApp } from '@/http/app';
import { prepareDrain } from '@/http/drain';
import { createEventBinder } from '@/realtime/bind-events';
import { bindChatEvents } from '@/realtime/chat';
import { bindFeedEvents } from '@/realtime/feed';
import { admitSockets } from '@/realtime/handshake';
import { createLive } from '@/realtime/live';
import { openSocketServer } from '@/realtime/sockets';
import { openVenueSearch } from '@/services/venue-search/follow-venues';
import { KnownSessions } from '@/services/auth/known-sessions';
import { startChores } from '@/services/chores';
import type { Context } from '@/services/context';
import type { Settings } from '@/settings';

interface ServerParts {
  settings: Settings;
  database: ServedDatabase;
  log: Logger;
  /** The folder of the app's browser build. */
  webFolder: string;
  now?: () => number;
}

export interface AssembledServer {
  app: FastifyInstance;
  context: Context;
  /** Present where `METRICS_PORT` is set. */
  metricsApp: FastifyInstance | undefined;
  /** The chores that run at the start, beside the first calls. */
  firstChores: Promise<void>;
  /** Finishes the calls in progress, then closes everything, the database included. */
  close(): Promise<void>;
}

/** Wires the server's parts together, without listening. */
export async function assembleServer(parts: ServerParts): Promise<AssembledServer> {
  const { settings, log, webFolder, now = Date.now } = parts;
  const { db, pool } = parts.database;
  const knownSessions = new KnownSessions(db);
  const sockets = await openSocketServer(pool, knownSessions, log);
  const { io } = sockets;
  await knownSessions.reload();
  const live = createLive(io, knownSessions, { hasPeers: pool !== undefined });
  const cityMap = await openCityMap(db, settings.dataDir, log);
  const venueSearch = await openVenueSearch(db, cityMap, log);
  const context: Context = { db, settings, log, now, live, knownSessions, venueSearch, cityMap };

  const metrics =
    settings.metricsPort === undefined
      ? undefined
      : (await import('@/metrics')).createMetrics({ io, database: parts.database, disk: settings });

  const app = await buildApp(context, webFolder, metrics);
  const drainCalls = prepareDrain(app, log);
  admitSockets(io, context);
  const events = createEventBinder(io, context, metrics);
  bindChatEvents(events.bind, context);
  bindFeedEvents(events.bind, context);
  sockets.attach(app.server);
  const chores = startChores(context);

  return {
    app,
    context,
    metricsApp: metrics?.app,
    firstChores: chores.first,
    async close() {
      await Promise.all([drainCalls(), events.drain().then(sockets.hangUp)]);
      await chores.stop();
      await Promise.all([venueSearch.close(), cityMap.close()]);
      await Promise.all([sockets.close(), metrics?.app.close()]);
      await parts.database.close();
    },
  };
}
