import { sql } from 'kysely';
import type { Db } from '@/db/database';

/** An SQLite database as statements. Triggers come after the rows, which they must not act on. */
export async function dumpOf(db: Db) {
  const plain = db.withoutPlugins();
  const { rows: parts } = await sql<{ type: string; name: string; sql: string }>`
    select type, name, sql from sqlite_master where name not like 'sqlite%'
    order by type != 'table', rowid`.execute(plain);
  const statements = ['pragma foreign_keys = off', 'begin'];
  for (const { type, name, sql: definition } of parts) {
    statements.push(definition);
    if (type !== 'table') continue;
    const columns = await sql<{
      name: string;
    }>`select name from pragma_table_info(${name})`.execute(plain);
    const quoted = columns.rows.map((column) => sql`quote(${sql.id(column.name)})`);
    const { rows } = await sql<{ line: string }>`
      select ${sql.join(quoted, sql` || ', ' || `)} as line from ${sql.id(name)}`.execute(plain);
    statements.push(...rows.map(({ line }) => `insert into "${name}" values (${line})`));
  }
  return `${[...statements, 'commit'].join(';\n')};\n`;
}
