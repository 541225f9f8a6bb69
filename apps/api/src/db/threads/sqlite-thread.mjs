// One SQLite connection, in a thread of its own. It is JavaScript because Node 20 cannot start a
// thread from TypeScript without a loader, which would cost each test a second.
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

let sqlite;
const statements = new LRUCache({ max: 500, memoMethod: (text) => sqlite.prepare(text) });

function open({ file, options, pragmas }) {
  const opened = new Sqlite(file, options);
  for (const pragma of pragmas) opened.pragma(pragma);
  return opened;
}

function run({ sql, parameters, inTransaction }) {
  sqlite ??= open(workerData);
  // SQLite rolls back by itself on a full disk. The rest must not then be stored on its own.
  if (inTransaction && !sqlite.inTransaction) {
    if (sql === 'rollback') return { changes: 0, lastInsertRowid: 0 };
    throw new Sqlite.SqliteError('the transaction was rolled back', 'SQLITE_ABORT');
  }
  const statement = statements.memo(sql);
  if (!statement.reader) return statement.run(parameters);
  // Rows cross between threads several times as fast without their column names.
  const rows = statement.raw().all(parameters);
  return { rows, columns: rows.length > 0 ? statement.columns().map(({ name }) => name) : [] };
}

/** Takes a `Statement` and gives an `Outcome`: see connections.ts. */
export default function answer(statement) {
  try {
    return run(statement);
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    // A thrown error would lose its code on the way.
    return { failure: { message: error.message, code: error.code } };
  }
}
