import { SECOND_MS } from '@pet-friends/core/time';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import { Connections } from './connections';
import { Writer } from './writer';

const MOST_READERS = 3;

/** Kysely asks for a connection before it shows the query, so the choice is made here. */
class Dispatcher implements DatabaseConnection {
  private releaseWriter: (() => void) | undefined;

  constructor(
    private readonly readers: Connections,
    private readonly writer: Writer,
  ) {}

  executeQuery<Row>({ sql, parameters, query }: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.releaseWriter) return this.writer.runInTransaction(sql, parameters);
    const statement = { sql, parameters, inTransaction: false };
    const onlyReads = query.kind === 'SelectQueryNode' || /^\s*select\b/i.test(sql);
    return onlyReads ? this.readers.run(statement) : this.writer.writeOnce(statement);
  }

  streamQuery(): never {
    throw new Error('Read long results a page at a time');
  }

  async begin(): Promise<void> {
    this.releaseWriter = await this.writer.begin();
  }

  /** After a commit that fails, Kysely rolls back. */
  async commit(): Promise<void> {
    await this.writer.runInTransaction('commit', []);
    this.release();
  }

  async rollBack(): Promise<void> {
    if (!this.releaseWriter) return;
    await this.writer.runInTransaction('rollback', []).finally(() => this.release());
  }

  private release(): void {
    this.releaseWriter?.();
    this.releaseWriter = undefined;
  }
}

/**
 * Keeps SQLite's work off the thread that answers searches. Reads outside a transaction go to a few
 * readers, which in WAL mode wait for no write. All else goes to the one writer.
 */
export class ThreadedSqliteDriver implements Driver {
  readonly readers: Connections;
  readonly writer: Writer;

  constructor(file: string) {
    const options = { readonly: true, timeout: 10 * SECOND_MS };
    this.readers = new Connections(
      { file, options, pragmas: ['cache_size = -4000'] },
      MOST_READERS,
    );
    this.writer = new Writer(file);
  }

  /** The writer opens first and closes last: only it can fold the log back into the file. */
  async init(): Promise<void> {
    await this.writer.writeOnce({
      sql: 'pragma schema_version',
      parameters: [],
      inTransaction: false,
    });
  }

  async destroy(): Promise<void> {
    await this.readers.close();
    await this.writer.close();
  }

  async acquireConnection(): Promise<Dispatcher> {
    return new Dispatcher(this.readers, this.writer);
  }

  beginTransaction(connection: Dispatcher): Promise<void> {
    return connection.begin();
  }

  commitTransaction(connection: Dispatcher): Promise<void> {
    return connection.commit();
  }

  rollbackTransaction(connection: Dispatcher): Promise<void> {
    return connection.rollBack();
  }

  releaseConnection(connection: Dispatcher): Promise<void> {
    return connection.rollBack();
  }
}
