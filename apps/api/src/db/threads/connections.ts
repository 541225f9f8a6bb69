import { join } from 'node:path';
import { MINUTE_MS } from '@pet-friends/core/time';
import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';
import { Piscina } from 'piscina';

// The build puts this module and the thread's program side by side, as they are in the source.
const PROGRAM = join(import.meta.dirname, 'sqlite-thread.mjs');

interface Opening {
  file: string;
  options: Sqlite.Options;
  pragmas: string[];
}

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
  inTransaction: boolean;
}

type Outcome =
  | Sqlite.RunResult
  | { columns: string[]; rows: unknown[][] }
  | { failure: { message: string; code: string } };

function toRow(columns: string[], values: unknown[]): unknown {
  const row: Record<string, unknown> = {};
  columns.forEach((name, at) => {
    const value = values[at];
    row[name] = value instanceof Uint8Array ? Buffer.from(value) : value;
  });
  return row;
}

/** Connections to one file, each in its own thread. Those past the first open when all are busy. */
export class Connections {
  private readonly threads: Piscina<Statement, Outcome>;

  constructor(opening: Opening, most: number) {
    this.threads = new Piscina({
      filename: PROGRAM,
      workerData: opening,
      execArgv: [],
      minThreads: 1,
      maxThreads: most,
      idleTimeout: MINUTE_MS,
      recordTiming: false,
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    });
  }

  get waiting(): number {
    return this.threads.queueSize;
  }

  async run<Row>(statement: Statement): Promise<QueryResult<Row>> {
    const outcome = await this.threads.run(statement);
    if ('failure' in outcome)
      throw new Sqlite.SqliteError(outcome.failure.message, outcome.failure.code);
    if ('rows' in outcome)
      return { rows: outcome.rows.map((values) => toRow(outcome.columns, values) as Row) };
    const { changes, lastInsertRowid } = outcome;
    return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
  }

  close(): Promise<void> {
    return this.threads.close();
  }
}
