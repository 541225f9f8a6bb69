import type { Kysely } from 'kysely';
import { guardDeletedMembers } from './support/member-guards';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('deleted_walks')
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('deleted_walks_key', ['user_id', 'id'])
    .execute();
  await guardDeletedMembers(db);
}
