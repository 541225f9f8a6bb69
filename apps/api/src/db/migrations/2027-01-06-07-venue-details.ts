import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const memberAtVenue = (table: string): CreateTableBuilder<string, 'user_id' | 'venue_id'> =>
    schema
      .createTable(table)
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id'))
      .addColumn('venue_id', 'text', (column) => column.notNull());
  const index = (table: string, by: string, columns: string[]): Promise<void> =>
    schema.createIndex(`${table}_by_${by}`).on(table).columns(columns).execute();

  await memberAtVenue('saved_venues')
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('saved_venues_pkey', ['user_id', 'venue_id'])
    .execute();
  await index('saved_venues', 'member', ['user_id', 'created_at', 'venue_id']);

  await memberAtVenue('venue_voices')
    .addColumn('fact', 'text', (column) => column.notNull())
    .addColumn('value', 'text', (column) => column.notNull())
    .addColumn('said_at', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('venue_voices_pkey', ['user_id', 'venue_id', 'fact'])
    .execute();
  await index('venue_voices', 'venue', ['venue_id', 'fact', 'value', 'said_at']);
  await index('venue_voices', 'age', ['said_at']);

  await memberAtVenue('venue_ratings')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('stars', 'smallint', (column) => column.notNull())
    .addColumn('tip', 'text')
    .addColumn('rated_at', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('venue_ratings_one_each', ['user_id', 'venue_id'])
    .execute();
  await index('venue_ratings', 'venue', ['venue_id', 'stars']);
  await schema
    .createIndex('venue_tips_by_venue')
    .on('venue_ratings')
    .columns(['venue_id', 'rated_at', 'id'])
    .where(sql.ref('tip'), 'is not', null)
    .execute();

  await memberAtVenue('venue_photos')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('created_at', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('venue_photos_once_each', ['user_id', 'venue_id', 'key'])
    .execute();
  await index('venue_photos', 'venue', ['venue_id', 'created_at', 'id']);
}
