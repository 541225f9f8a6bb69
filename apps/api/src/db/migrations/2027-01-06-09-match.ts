import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

function dog(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().references('dogs.id').onDelete('cascade');
}

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createIndex('users_by_position').on('users').columns(['lat', 'lon', 'id']).execute();

  await schema
    .createTable('likes')
    .addColumn('from_dog_id', 'text', dog)
    .addColumn('to_dog_id', 'text', dog)
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('friendship_id', 'text')
    .addColumn('lapsed', 'smallint', (column) => column.notNull().defaultTo(0))
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('likes_pkey', ['from_dog_id', 'to_dog_id'])
    .execute();
  await schema
    .createIndex('likes_received')
    .on('likes')
    .columns(['to_dog_id', 'kind', 'created_at', 'from_dog_id'])
    .execute();

  await schema
    .createTable('blocks')
    .addColumn('blocker_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('blocked_id', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('blocks_pkey', ['blocker_id', 'blocked_id'])
    .execute();
  await schema
    .createIndex('blocks_received')
    .on('blocks')
    .columns(['blocked_id', 'blocker_id'])
    .execute();
}
