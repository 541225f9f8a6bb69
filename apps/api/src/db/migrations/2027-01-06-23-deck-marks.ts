import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
import { isPostgres } from './support/dialect';

/** Puts an owner's dogs at the end of their cell's line. The cell's row makes arrivals commit in order. */
function arrival(ownerId: string): string {
  return `
    delete from deck_entries where dog_id in (select id from dogs where owner_id = ${ownerId});
    insert into deck_cells (lat, lon, arrivals)
      select lat, lon, 1 from users where id = ${ownerId} and lat is not null
      on conflict (lat, lon) do update set arrivals = deck_cells.arrivals + 1;
    insert into deck_entries (dog_id, lat, lon, arrival)
      select dogs.id, users.lat, users.lon, deck_cells.arrivals from users
      join dogs on dogs.owner_id = users.id
      join deck_cells on deck_cells.lat = users.lat and deck_cells.lon = users.lon
      where users.id = ${ownerId};`;
}

const OWNER_COLUMNS = ['lat', 'lon', 'status', 'tier', 'tier_renews', 'tier_expires_at'];

/** Every change that can bring a dog into a deck. */
const TRIGGERS = [
  { name: 'dog_added', event: 'insert on dogs', ownerId: 'new.owner_id' },
  { name: 'dog_deleted', event: 'delete on dogs', ownerId: 'old.owner_id' },
  {
    name: 'dog_changed',
    event: 'update on dogs',
    ownerId: 'new.owner_id',
    columns: ['is_match_active'],
  },
  { name: 'owner_changed', event: 'update on users', ownerId: 'new.id', columns: OWNER_COLUMNS },
];

async function createTriggers(db: Kysely<unknown>): Promise<void> {
  for (const { name, event, ownerId, columns } of TRIGGERS) {
    const changes = columns?.map((column) => `old.${column} is distinct from new.${column}`);
    const when = changes ? `when (${changes.join(' or ')})` : '';
    const head = `create trigger deck_${name} after ${event} for each row ${when}`;
    const statements = isPostgres(db)
      ? [
          `create function deck_${name}() returns trigger language plpgsql as $$ begin
            perform from users where id = ${ownerId} for no key update;
            ${arrival(ownerId)} return null; end $$`,
          `${head} execute function deck_${name}()`,
        ]
      : [`${head} begin ${arrival(ownerId)} end`];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
}

/** Lines up the dogs that there are in the order in which decks have shown them, and marks them off. */
export async function fillDecks<T>(db: Kysely<T>): Promise<void> {
  await sql`insert into deck_entries (dog_id, lat, lon, arrival)
    select dogs.id, lat, lon, dense_rank() over (partition by lat, lon order by users.id)
    from users join dogs on dogs.owner_id = users.id where lat is not null`.execute(db);
  await sql`insert into deck_cells (lat, lon, arrivals)
    select lat, lon, max(arrival) from deck_entries group by lat, lon`.execute(db);
  await sql`insert into deck_marks (dog_id, lat, lon, arrival)
    select seen.dog_id, seen.lat, seen.lon, coalesce((
      select entry.arrival from deck_entries as entry
      where entry.lat = seen.lat and entry.lon = seen.lon and case
        when exists (select 1 from likes where from_dog_id = seen.dog_id and to_dog_id = entry.dog_id)
        then false else exists (
          select 1 from dogs join users on users.id = dogs.owner_id
          where dogs.id = entry.dog_id and dogs.id != seen.dog_id
            and is_match_active = 1 and status = 'active') end
      order by entry.arrival limit 1), deck_cells.arrivals + 1)
    from (select distinct from_dog_id as dog_id, lat, lon
      from likes join deck_entries on deck_entries.dog_id = likes.to_dog_id) as seen
    join deck_cells on deck_cells.lat = seen.lat and deck_cells.lon = seen.lon`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const inCell = (table: string): CreateTableBuilder<string, 'lat' | 'lon'> =>
    db.schema
      .createTable(table)
      .addColumn('lat', 'double precision', (column) => column.notNull())
      .addColumn('lon', 'double precision', (column) => column.notNull());
  const ofDog = (table: string): CreateTableBuilder<string, 'lat' | 'lon' | 'dog_id'> =>
    inCell(table)
      .addColumn('dog_id', 'text', (column) =>
        column.notNull().references('dogs.id').onDelete('cascade'),
      )
      .addColumn('arrival', 'bigint', (column) => column.notNull());

  await inCell('deck_cells')
    .addColumn('arrivals', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('deck_cells_pkey', ['lat', 'lon'])
    .execute();
  await ofDog('deck_entries').addPrimaryKeyConstraint('deck_entries_pkey', ['dog_id']).execute();
  await ofDog('deck_marks')
    .addPrimaryKeyConstraint('deck_marks_pkey', ['dog_id', 'lat', 'lon'])
    .execute();
  await db.schema
    .createIndex('deck_entries_in_line')
    .on('deck_entries')
    .columns(['lat', 'lon', 'arrival', 'dog_id'])
    .execute();
  await db.schema.dropIndex('users_by_position').execute();
  await fillDecks(db);
  await createTriggers(db);
}
