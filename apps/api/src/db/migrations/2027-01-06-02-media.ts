import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('media')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('owner_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('type', 'text', (column) => column.notNull())
    .addColumn('aspect_ratio', 'double precision', (column) => column.notNull().defaultTo(1))
    .addColumn('state', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .execute();
  await schema.createIndex('media_by_owner').on('media').column('owner_id').execute();
  await schema.createIndex('media_by_state').on('media').columns(['state', 'created_at']).execute();

  await schema
    .createTable('media_uses')
    .addColumn('holder_id', 'text', (column) => column.notNull())
    .addColumn('key', 'text', (column) =>
      column.notNull().references('media.key').onDelete('cascade'),
    )
    .addPrimaryKeyConstraint('media_uses_pkey', ['holder_id', 'key'])
    .execute();
  await schema.createIndex('media_uses_by_key').on('media_uses').column('key').execute();
}
