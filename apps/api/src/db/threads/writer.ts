import { SECOND_MS } from '@pet-friends/core/time';
import type { QueryResult } from 'kysely';
import pLimit from 'p-limit';
import { DatabaseUnavailable } from '@/db/unavailable';
import { PRAGMAS } from '@/db/sqlite';
import { codeOf } from '@/system-error';
import { Connections, type Statement } from './connections';

/** For the writes ahead of it and for other processes, together. */
export const WRITE_PATIENCE_MS = 10 * SECOND_MS;
/** SQLite naps longer the longer it waits, and would miss the gaps that an import leaves. */
const ONE_TRY_MS = 25;

/** SQLite's one writing connection, for which writes queue in the order of their coming. */
export class Writer {
  private readonly connection: Connections;
  private readonly queue = pLimit(1);

  constructor(file: string) {
    this.connection = new Connections(
      { file, options: { timeout: ONE_TRY_MS, fileMustExist: true }, pragmas: PRAGMAS },
      1,
    );
  }

  get waiting(): number {
    return this.queue.pendingCount;
  }

  /** A statement that is a transaction by itself. */
  writeOnce<Row>(statement: Statement): Promise<QueryResult<Row>> {
    const deadline = performance.now() + WRITE_PATIENCE_MS;
    return this.queue(() => this.runWhenUnlocked<Row>(statement, deadline));
  }

  /** Opens a transaction. Other writes wait until the returned function is called. */
  begin(): Promise<() => void> {
    const deadline = performance.now() + WRITE_PATIENCE_MS;
    // A deferred transaction fails, without waiting, when another process wrote after its first read.
    const begin = { sql: 'begin immediate', parameters: [], inTransaction: false };
    return new Promise((begun, failed) => {
      this.queue(async () => {
        await this.runWhenUnlocked(begin, deadline);
        await new Promise<void>(begun);
      }).catch(failed);
    });
  }

  runInTransaction<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
    return this.connection.run({ sql, parameters, inTransaction: true });
  }

  close(): Promise<void> {
    return this.queue(() => this.connection.close());
  }

  private async runWhenUnlocked<Row>(
    statement: Statement,
    deadline: number,
  ): Promise<QueryResult<Row>> {
    while (performance.now() < deadline) {
      try {
        return await this.connection.run(statement);
      } catch (error) {
        if (!codeOf(error).startsWith('SQLITE_BUSY')) throw error;
      }
    }
    throw new DatabaseUnavailable("SQLite's write lock stayed taken");
  }
}
