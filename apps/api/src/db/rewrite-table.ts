import { sql } from 'kysely';
import { inBatches } from './batches';
import type { Db } from './database';

const BATCH_ROWS = 250;
const MIRRORED = ['insert', 'update', 'delete'];

interface Table {
  name: string;
  /** Its primary key: one text column, which is never updated. */
  key: string;
}

function runTogether(db: Db, statements: string[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    for (const statement of statements) await sql.raw(statement).execute(trx);
  });
}

async function readDefinition(
  db: Db,
  name: string,
): Promise<{ columns: string; triggers: string[] }> {
  const { rows } = await sql<{ type: string; text: string }>`select type, sql as text
    from sqlite_master where tbl_name = ${name} and sql is not null`.execute(db);
  const textsOf = (wanted: string): string[] =>
    rows.filter(({ type }) => type === wanted).map(({ text }) => text);
  // Unlike a `unique` constraint, an index cannot follow a table to its new name.
  if (textsOf('index').length > 0) throw new Error(`${name} must have no named index`);
  return {
    columns: textsOf('table')
      .join()
      .replace(/^[^(]+/, ''),
    triggers: textsOf('trigger'),
  };
}

async function copyRows(db: Db, { name, key }: Table): Promise<void> {
  const [source, copy, column] = [sql.table(name), sql.table(`${name}_copy`), sql.ref(key)];
  let after = '';
  await inBatches(async () => {
    const { rows } = await sql<{ key: string }>`select ${column} as key from ${source}
      where ${column} > ${after} order by ${column} limit ${BATCH_ROWS}`.execute(db);
    const last = rows.at(-1)?.key ?? after;
    await sql`insert or ignore into ${copy} select * from ${source}
      where ${column} > ${after} and ${column} <= ${last}`.execute(db);
    after = last;
    return rows.length;
  });
}

async function dropInBatches(db: Db, name: string): Promise<void> {
  const table = sql.table(name);
  await inBatches(async () => {
    const { numAffectedRows } = await sql`delete from ${table}
      where rowid in (select rowid from ${table} limit ${BATCH_ROWS})`.execute(db);
    return Number(numAffectedRows);
  });
  await sql`drop table ${table}`.execute(db);
}

/**
 * Moves a SQLite table to fresh pages, which zeroes the old ones, in short transactions. A copy is
 * filled in batches while triggers mirror others' writes, and then takes the table's name. No
 * foreign key may point at the table. What a crash leaves is cleared by the next run.
 */
export async function rewriteTable(db: Db, table: Table): Promise<void> {
  const { name, key } = table;
  const [copy, old] = [`${name}_copy`, `${name}_old`];
  const stopMirroring = MIRRORED.map((event) => `drop trigger if exists ${copy}_${event}`);
  await runTogether(db, [
    ...stopMirroring,
    ...[copy, old].map((left) => `drop table if exists ${left}`),
  ]);

  const { columns, triggers } = await readDefinition(db, name);
  const remove = `delete from ${copy} where ${key} = old.${key};`;
  const add = `insert into ${copy} select * from ${name} where ${key} = new.${key};`;
  await runTogether(db, [
    `create table ${copy} ${columns}`,
    `create trigger ${copy}_insert after insert on ${name} begin ${add} end`,
    `create trigger ${copy}_update after update on ${name} begin ${remove} ${add} end`,
    `create trigger ${copy}_delete after delete on ${name} begin ${remove} end`,
  ]);
  await copyRows(db, table);
  await runTogether(db, [
    ...stopMirroring,
    ...triggers.map((text) => `drop trigger ${text.split(/\s+/)[2]}`),
    `alter table ${name} rename to ${old}`,
    `alter table ${copy} rename to ${name}`,
    ...triggers,
  ]);
  await dropInBatches(db, old);
}
