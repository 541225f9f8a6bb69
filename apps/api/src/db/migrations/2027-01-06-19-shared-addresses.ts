import { sql, type Kysely } from 'kysely';
import { isPostgres } from './support/dialect';

/** SQLite cannot drop a constraint, so the table is made anew, with its trigger. */
const SQLITE_STEPS = [
  `create table new_credentials (
     user_id text primary key references users (id),
     email text not null,
     password_hash text not null,
     recovery_hash text,
     constraint credentials_by_pair unique (email, password_hash))`,
  'insert into new_credentials select user_id, email, password_hash, recovery_hash from credentials',
  'drop table credentials',
  'alter table new_credentials rename to credentials',
  `create trigger guard_credentials_user_id before insert on credentials
     when (select status from users where id = new.user_id) = 'deleted'
     begin select raise(abort, 'deleted member'); end`,
];
const POSTGRES_STEPS = [
  'alter table credentials drop constraint credentials_email_key',
  'alter table credentials add constraint credentials_by_pair unique (email, password_hash)',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const step of isPostgres(db) ? POSTGRES_STEPS : SQLITE_STEPS)
    await sql.raw(step).execute(db);

  const sessions = db.schema.alterTable('sessions');
  await sessions.addColumn('browser', 'text').execute();
  await sessions.addColumn('system', 'text').execute();
  await sessions
    .addColumn('last_used_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  // Use was not recorded before, so every token starts its 90 days now.
  await sql`update sessions set last_used_at = ${Date.now()}`.execute(db);
  await sql`update sessions set last_used_at = created_at where created_at > last_used_at`.execute(
    db,
  );
}
