import { sql, type Kysely } from 'kysely';
import { isPostgres } from './support/dialect';

/** Where @socket.io/postgres-adapter passes packets that are too large for a notification. */
export async function up(db: Kysely<unknown>): Promise<void> {
  if (!isPostgres(db)) return;
  await db.schema
    .createTable('socket_io_attachments')
    .addColumn('id', 'bigserial', (column) => column.unique())
    .addColumn('created_at', 'timestamptz', (column) => column.defaultTo(sql`now()`))
    .addColumn('payload', 'bytea')
    .execute();
}
