import { sql, type ColumnDataType, type Kysely } from 'kysely';
import { isPostgres } from './support/dialect';

// Venues were stored as JSON lists of 20 values. Each value gets a column, and NULL if it is blank.

/** The column, its type, its position in the list, and the value that meant "unknown". */
const COLUMNS: [name: string, type: ColumnDataType, slot?: number, blank?: string][] = [
  ['name', 'text', 0],
  ['category', 'text', 2],
  ['kind', 'text'],
  ['lat', 'double precision', 4],
  ['lon', 'double precision', 5],
  ['area_m2', 'double precision'],
  ['address', 'text', 6, ''],
  ['near', 'text'],
  ['brand', 'text'],
  ['operator', 'text'],
  ['phone', 'text', 7],
  ['emergency_phone', 'text'],
  ['website', 'text', 8],
  ['cuisine', 'text', 9],
  ['opening_hours', 'text', 10],
  ['rating', 'double precision', 13],
  ['emergency', 'smallint'],
  ['time_zone', 'text', 15],
  ['country', 'text', 16],
  ['region', 'text'],
  ['source', 'text', 17],
  ['status', 'text', 18],
  ['fetched_at', 'bigint', 19],
  ['other_names', 'text', 1, '[]'],
  ['facts', 'text', 11, '{}'],
  ['facts_checked_at', 'text', 12, '{}'],
  ['dog_seasons', 'text'],
  ['outline', 'text'],
];
const REQUIRED = 'name category kind lat lon time_zone source status fetched_at'.split(' ');
const NAMES = COLUMNS.map(([name]) => name).join(', ');

async function createVersions({ schema }: Kysely<unknown>): Promise<void> {
  let table = schema
    .createTable('venue_versions')
    .addColumn('number', 'integer', (column) => column.notNull())
    .addColumn('added_by', 'integer', (column) => column.notNull())
    .addColumn('replaced_by', 'integer');
  for (const [name, type] of COLUMNS) {
    table = table.addColumn(name, type, (column) =>
      REQUIRED.includes(name) ? column.notNull() : column,
    );
  }
  await table
    .addColumn('listings', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('venue_versions_pkey', ['number', 'added_by'])
    .execute();
}

async function copyVersions(db: Kysely<unknown>): Promise<void> {
  const isTrue = (slot: number): string => `cast(place -> ${slot} as text) = 'true'`;
  const worked: Record<string, string> = {
    kind: `case when ${isTrue(3)} then 'dog_park' else place ->> 2 end`,
    emergency: `case when ${isTrue(14)} then 1 end`,
  };
  const values = COLUMNS.map(([name, type, slot, blank]) => {
    if (slot === undefined) return worked[name] ?? 'null';
    const value = `cast(place ->> ${slot} as ${type})`;
    return blank === undefined ? value : `nullif(${value}, '${blank}')`;
  });
  // A venue with several listings holds the details of each, where the category came just before.
  let listings = `replace(listings, '"category":"park","isDogPark":true', '"category":"park","kind":"dog_park"')`;
  for (const category of ['cafe', 'restaurant', 'park', 'vet', 'groomer', 'pet_shop', 'other']) {
    const start = `"category":"${category}",`;
    listings = `replace(${listings}, '${start}"isDogPark":false', '${start}"kind":"${category}"')`;
  }
  // The offset makes PostgreSQL parse each list once, and not once for each value.
  const old = isPostgres(db)
    ? '(select number, added_by, replaced_by, place::jsonb, listings from venue_lists offset 0) as old'
    : 'venue_lists';
  await sql
    .raw(
      `insert into venue_versions (number, added_by, replaced_by, ${NAMES}, listings)
       select number, added_by, replaced_by, ${values.join(', ')}, ${listings} from ${old}`,
    )
    .execute(db);
}

async function convert(db: Kysely<unknown>): Promise<void> {
  const run = (statement: string): Promise<unknown> => sql.raw(statement).execute(db);
  await run('drop view venues');
  await run('alter table venue_versions rename to venue_lists');
  await createVersions(db);
  await copyVersions(db);
  await run('drop table venue_lists');
  await run('create index venue_versions_by_import on venue_versions (added_by, number)');
  await run(`create index venue_versions_replaced on venue_versions (replaced_by, number)
    where replaced_by is not null`);
  await run(`create view venues as
    select number, added_by, ${NAMES}, listings from venue_versions
    where added_by <= (select live_import from venue_state)
      and (replaced_by is null or replaced_by > (select live_import from venue_state))`);

  // The zones were rough near borders, and there were no regions.
  await run('alter table venue_state add column stale_locales integer not null default 0');
  await run('update venue_state set stale_locales = last_number');

  await run(`create table venue_sources (
    name text primary key, imported_at bigint not null, venue_count integer not null)`);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  if (db.isTransaction) return convert(db);
  // Kysely gives SQLite's migrations no transaction, and this one is long enough to be killed.
  await db.transaction().execute(async (trx) => {
    const done = await sql`select 1 from sqlite_master where name = 'venue_sources'`.execute(trx);
    if (done.rows.length === 0) await convert(trx);
  });
}
