import { sql, type Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('reports')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('reporter_id', 'text', (column) => column.references('users.id'))
    .addColumn('author_id', 'text', (column) => column.references('users.id'))
    .addColumn('target_type', 'text', (column) => column.notNull())
    .addColumn('target_id', 'text', (column) => column.notNull())
    .addColumn('matter', 'text', (column) => column.notNull())
    .addColumn('reason', 'text', (column) => column.notNull())
    .addColumn('venue_problem', 'text')
    .addColumn('place', 'text')
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();

  for (const [name, ...columns] of [
    ['reports_by_status', 'status', 'created_at', 'id'],
    ['reports_by_matter', 'matter', 'status'],
    ['reports_by_reporter', 'reporter_id', 'matter'],
    ['reports_by_author', 'author_id'],
  ] as const) {
    await schema.createIndex(name).on('reports').columns(columns).execute();
  }

  await schema
    .createIndex('suspended_users')
    .on('users')
    .columns(['created_at', 'id'])
    .where(sql.ref('status'), '=', 'suspended')
    .execute();
}
