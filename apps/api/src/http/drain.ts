import type { Socket } from 'node:net';
import { SECOND_MS } from '@pet-friends/core/time';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

const GRACE_MS = 25 * SECOND_MS;

/** The returned function stops listening, and waits for the calls in progress and nothing else. */
export function prepareDrain(app: FastifyInstance, log: Logger): () => Promise<void> {
  const connections = new Set<Socket>();
  app.server.on('connection', (connection: Socket) =>
    connections.add(connection.once('close', () => connections.delete(connection))),
  );

  return async () => {
    // Node closes only what is idle at this moment, and does not count an unused connection as idle.
    app.server.keepAliveTimeout = 1;
    for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
    const deadline = setTimeout(() => {
      log.warn('Calls that did not finish in time were cut off');
      for (const connection of connections) connection.destroy();
    }, GRACE_MS);
    await app.close();
    clearTimeout(deadline);
  };
}
