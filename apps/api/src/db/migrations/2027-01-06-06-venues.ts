import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('venue_state')
    .addColumn('revision', 'bigint', (column) => column.notNull())
    .addColumn('live_import', 'integer', (column) => column.notNull())
    .addColumn('last_import', 'integer', (column) => column.notNull())
    .addColumn('last_number', 'integer', (column) => column.notNull())
    .addColumn('import_seen_at', 'bigint')
    .execute();
  await sql`insert into venue_state values (0, 0, 0, 0, null)`.execute(db);

  await schema
    .createTable('venue_imports')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('revision', 'bigint', (column) => column.notNull())
    .addColumn('changes', 'integer', (column) => column.notNull())
    .execute();

  await schema
    .createTable('venue_versions')
    .addColumn('number', 'integer', (column) => column.notNull())
    .addColumn('added_by', 'integer', (column) => column.notNull())
    .addColumn('replaced_by', 'integer')
    .addColumn('place', 'text', (column) => column.notNull())
    .addColumn('listings', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('venue_versions_key', ['number', 'added_by'])
    .execute();
  await schema
    .createIndex('venue_versions_by_import')
    .on('venue_versions')
    .columns(['added_by', 'number'])
    .execute();
  await schema
    .createIndex('venue_versions_replaced')
    .on('venue_versions')
    .columns(['replaced_by', 'number'])
    .where(sql.ref('replaced_by'), 'is not', null)
    .execute();
  await sql`
    create view venues as
    select number, added_by, place, listings from venue_versions
    where added_by <= (select live_import from venue_state)
      and (replaced_by is null or replaced_by > (select live_import from venue_state))
  `.execute(db);

  await schema
    .createTable('venue_edits')
    .addColumn('number', 'integer', (column) => column.primaryKey())
    .addColumn('revision', 'bigint', (column) => column.notNull())
    .addColumn('edits', 'text', (column) => column.notNull())
    .execute();
  await schema
    .createIndex('venue_edits_by_revision')
    .on('venue_edits')
    .column('revision')
    .execute();
}
