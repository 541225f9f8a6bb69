import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A query condition: `memberColumn` names nobody who is suspended. It may be null. */
export function notSuspended(memberColumn: string): RawBuilder<SqlBool> {
  return sql`not exists (select 1 from users as barred
    where barred.id = ${sql.ref(memberColumn)} and barred.status = 'suspended')`;
}
