import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import { WorkInProgress } from './work-in-progress';

/** The adapter's channel for the main namespace. */
const CHANNEL = 'socket.io#/';
/** The adapter's default lets a packet of exactly 8,000 bytes through, which PostgreSQL refuses. */
const LARGEST_NOTIFICATION_BYTES = 7999;

/**
 * Carries live updates between the processes that share a PostgreSQL. It emits `listening` at the
 * start and after each break: what other processes sent before that has been missed.
 */
export class PeerLink extends EventEmitter {
  readonly adapter: ReturnType<typeof createAdapter>;
  private readonly queries = new WorkInProgress();
  private listener: pg.Client | undefined;

  constructor(
    private readonly pool: pg.Pool,
    log: Logger,
  ) {
    super();
    const connections = {
      query: (text: string, values?: unknown[]) => this.queries.track(pool.query(text, values)),
      connect: () => this.listen(),
    };
    this.adapter = createAdapter(connections as unknown as pg.Pool, {
      payloadThreshold: LARGEST_NOTIFICATION_BYTES,
      errorHandler: (err) => log.error({ err }, 'A live update between processes failed'),
    });
  }

  /** Not one of the pool's connections, since the adapter never hands a broken one back. */
  private async listen(): Promise<pg.Client> {
    void this.stopListening();
    // After an error the connection ends, and the adapter asks for another.
    const client = (this.listener = new pg.Client(this.pool.options).on('error', () => undefined));
    await client.connect();
    await client.query(`listen "${CHANNEL}"`);
    this.emit('listening');
    return Object.assign(client, { release: () => undefined });
  }

  private async stopListening(): Promise<void> {
    // The adapter would take this end for a break.
    await this.listener?.removeAllListeners('end').end();
  }

  /** Sends what is still to be sent. Call it after closing the adapter. */
  async close(): Promise<void> {
    await this.queries.finished();
    await this.stopListening();
  }
}
