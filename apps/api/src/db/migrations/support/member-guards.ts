import { sql, type Kysely } from 'kysely';
import { isPostgres } from './dialect';

// A deleted member's row in `users` stays, so foreign keys cannot stop a write that was admitted
// just before the deletion and lands just after it. These triggers do, for every feature.
// Released migrations call this, so it is never edited either.

const POSTGRES_CODE = 'PF001';

export interface MemberColumn {
  tableName: string;
  columnName: string;
}

/** Every column that has a foreign key to `users`, as the database itself knows them. */
export async function listMemberColumns<T>(db: Kysely<T>): Promise<MemberColumn[]> {
  const query = isPostgres(db)
    ? sql<MemberColumn>`
        select conrelid::regclass::text as "tableName", attname as "columnName"
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
        where contype = 'f' and confrelid = 'users'::regclass`
    : sql<MemberColumn>`
        select tables.name as "tableName", keys."from" as "columnName"
        from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
        where tables.type = 'table' and keys."table" = 'users'`;
  return (await query.execute(db)).rows;
}

/** A message that outlives its author can still be reported. */
export function acceptsDeletedMembers({ tableName, columnName }: MemberColumn): boolean {
  return tableName === 'reports' && columnName !== 'reporter_id';
}

export function guardNameOf({ tableName, columnName }: MemberColumn): string {
  return `guard_${tableName}_${columnName}`;
}

function sqliteGuards(columns: MemberColumn[]): string[] {
  return [
    `create trigger if not exists guard_users before update on users
     when old.status = 'deleted' begin select raise(ignore); end`,
    ...columns.map(
      (column) =>
        `create trigger if not exists ${guardNameOf(column)} before insert on "${column.tableName}"
         when (select status from users where id = new."${column.columnName}") = 'deleted'
         begin select raise(abort, 'deleted member'); end`,
    ),
  ];
}

function postgresGuards(columns: MemberColumn[]): string[] {
  const trigger = (name: string, event: string, body: string): string[] => [
    `create or replace function ${name}() returns trigger language plpgsql as $$ begin ${body} end $$`,
    `create or replace trigger ${name} before ${event} for each row execute function ${name}()`,
  ];
  return [
    ...trigger(
      'guard_users',
      'update on users',
      `if old.status = 'deleted' then return null; end if; return new;`,
    ),
    // The lock waits for a deletion in progress, and makes a later one wait for this write.
    ...columns.flatMap((column) =>
      trigger(
        guardNameOf(column),
        `insert on "${column.tableName}"`,
        `perform from users where id = new."${column.columnName}" for key share;
         if (select status from users where id = new."${column.columnName}") = 'deleted' then
           raise 'deleted member' using errcode = '${POSTGRES_CODE}';
         end if;
         return new;`,
      ),
    ),
  ];
}

/** A migration that adds a foreign key to `users` ends by calling this again. */
export async function guardDeletedMembers(db: Kysely<unknown>): Promise<void> {
  const columns = (await listMemberColumns(db)).filter((column) => !acceptsDeletedMembers(column));
  const statements = isPostgres(db) ? postgresGuards(columns) : sqliteGuards(columns);
  for (const statement of statements) await sql.raw(statement).execute(db);
}
