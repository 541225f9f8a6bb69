import { randomBytes } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('attempts')
    .addColumn('subject', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('made_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('attempts_pkey', ['subject', 'id'])
    .execute();

  await schema
    .createTable('known_clients')
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('client_hash', 'text', (column) => column.notNull())
    .addColumn('seen_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('known_clients_pkey', ['user_id', 'client_hash'])
    .execute();

  await schema
    .createTable('erasures')
    .addColumn('user_id', 'text', (column) => column.primaryKey().references('users.id'))
    .execute();

  await schema
    .createTable('server_values')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  const throttleKey = randomBytes(32).toString('base64url');
  await sql`insert into server_values values ('throttleKey', ${throttleKey})`.execute(db);
}
