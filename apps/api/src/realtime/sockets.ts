import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { DEFAULT_MAX_BODY_BYTES } from '@pet-friends/contracts/declare';
import { SECOND_MS } from '@pet-friends/core/time';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { API_HEADERS } from '@/http/headers';
import type { KnownSessions } from '@/services/auth/known-sessions';
import { PeerLink } from './peer-link';

/** A phone that has lost its network never answers the request to close. */
const FAREWELL_MS = SECOND_MS;

export interface SocketServer {
  io: Server;
  attach(server: HttpServer): void;
  /** Closes every socket, once it has been sent what is waiting for it. */
  hangUp(): void;
  close(): Promise<void>;
}

/** With a pool, sockets on every process that shares the database behave as if on one. */
export async function openSocketServer(
  pool: Pool | undefined,
  knownSessions: KnownSessions,
  log: Logger,
): Promise<SocketServer> {
  const link = pool && new PeerLink(pool, log);
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: DEFAULT_MAX_BODY_BYTES,
    ...(link && { adapter: link.adapter }),
  });
  const webSockets = new Set<Duplex>();

  /** Closing the transports, unlike disconnecting, tells phones to reconnect and catch up. */
  function closeTransports(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  if (link) {
    await once(link, 'listening');
    // Messages and sign-outs may have been missed during the break.
    link.on('listening', () => {
      knownSessions
        .reload()
        .catch((err: unknown) => log.error({ err }, 'The sessions could not be read'));
      closeTransports();
    });
  }

  return {
    io,
    attach(server) {
      io.attach(server).engine.on('headers', (headers) => Object.assign(headers, API_HEADERS));
      server.on('upgrade', (_request, connection) =>
        webSockets.add(connection.once('close', () => webSockets.delete(connection))),
      );
    },
    hangUp() {
      closeTransports();
      setTimeout(() => {
        io.engine.close();
        for (const connection of webSockets) connection.destroy();
      }, FAREWELL_MS).unref();
    },
    async close() {
      await io.sockets.adapter.close();
      await link?.close();
    },
  };
}
