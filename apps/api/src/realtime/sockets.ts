import { createAdapter } from '@socket.io/postgres-adapter';
import { DEFAULT_MAX_BODY_BYTES } from '@pet-friends/contracts/declare';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

/** With a pool, sockets on every process that shares the database behave as if on one. */
export function createSocketServer(pool: Pool | undefined, log: Logger): Server {
  const errorHandler = (err: Error): void =>
    log.error({ err }, 'A live update between processes failed');
  return new Server({
    serveClient: false,
    maxHttpBufferSize: DEFAULT_MAX_BODY_BYTES,
    ...(pool && { adapter: createAdapter(pool, { errorHandler }) }),
  });
}
