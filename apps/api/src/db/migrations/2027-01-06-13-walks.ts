import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('walks')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('dog_ids', 'text', (column) => column.notNull())
    .addColumn('started_at', 'bigint', (column) => column.notNull())
    .addColumn('ended_at', 'bigint', (column) => column.notNull())
    .addColumn('duration_sec', 'integer', (column) => column.notNull())
    .addColumn('distance_m', 'integer', (column) => column.notNull())
    .addColumn('sketch', 'text', (column) => column.notNull())
    // Last, so that SQLite reads a list row without walking the route's overflow pages.
    .addColumn('route', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createIndex('walks_by_user')
    .on('walks')
    .columns(['user_id', 'started_at', 'id'])
    .execute();

  await schema
    .createTable('walk_goals')
    .addColumn('user_id', 'text', (column) => column.primaryKey().references('users.id'))
    .addColumn('daily_minutes', 'integer', (column) => column.notNull())
    .addColumn('daily_km', 'double precision', (column) => column.notNull())
    .execute();
}
