import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import { LRUCache } from 'lru-cache';

export const SQLITE_FILE_NAME = 'pet-friends.sqlite';

/** For every connection that writes. */
export const PRAGMAS = [
  'journal_mode = WAL',
  // WAL's default would lose acknowledged writes in a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // Otherwise the log keeps the room that its largest transaction took.
  `journal_size_limit = ${16 * 2 ** 20}`,
];

/** One connection on the calling thread, for a command that has nobody else to answer. */
class DirectSqliteDriver extends SqliteDriver {
  constructor(private readonly sqlite: Sqlite.Database) {
    const statements = new LRUCache<string, Sqlite.Statement>({
      max: 500,
      memoMethod: (text) => sqlite.prepare(text),
    });
    super({ database: { prepare: (text) => statements.memo(text), close: () => sqlite.close() } });
  }

  /** A deferred transaction fails, without waiting, when another process wrote after its first read. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** SQLite rolls back by itself on a full disk, and a second rollback's error would hide that. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

export function dialectOn(driver: Driver): Dialect {
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  // It lets unused room go back to the disk in small steps, and can be chosen only for a new file.
  if (sqlite.pragma('page_count', { simple: true }) === 0)
    sqlite.pragma('auto_vacuum = incremental');
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  return dialectOn(new DirectSqliteDriver(sqlite));
}
