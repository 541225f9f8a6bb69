import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from './database';
import type { Tables } from './schema';

/** Few enough that deleting them holds SQLite's writer for some milliseconds. */
export const BATCH_ROWS = 100;

/** Runs a short write until it finds no more rows. Other members' writes get in between. */
export async function inBatches(batch: () => Promise<number>): Promise<void> {
  while ((await batch()) > 0);
}

/** Deletes one batch of the rows that match, and says how many those were. */
export async function deleteBatch<Table extends keyof Tables>(
  db: Db,
  [table, ...key]: [table: Table, ...primaryKey: (keyof Tables[Table] & string)[]],
  matches: Expression<SqlBool>,
  rows = BATCH_ROWS,
): Promise<number> {
  const [from, columns] = [sql.table(table), sql.join(key.map((column) => sql.ref(column)))];
  const { numAffectedRows } = await sql`delete from ${from} where (${columns}) in
    (select ${columns} from ${from} where ${matches} limit ${rows})`.execute(db);
  return Number(numAffectedRows);
}
