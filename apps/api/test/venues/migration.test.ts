import { readdirSync } from 'node:fs';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Db } from '@/db/database';
import { openPool } from '@/db/postgres';
import { sqliteDialect } from '@/db/sqlite';
import { readVenues } from '@/services/venues/read-venues';
import { refreshLocales } from '@/services/venues/refresh-locales';
import { createImporter, csv, osmNodes, temporaryFolder } from '../import/support';
import { createPostgresDatabase, HAS_POSTGRES } from '../support/test-database';

const MIGRATIONS = new URL('../../src/db/migrations/', import.meta.url);

// As releases 0.1.0 and 0.2.0 wrote them: the order of the fields is that of the stored list.
const BLANK = {
  name: '',
  otherNames: [],
  category: 'park',
  isDogPark: false,
  lat: 50,
  lon: 10,
  address: '',
  phone: null,
  website: null,
  cuisine: null,
  openingHours: null,
  facts: {},
  factsCheckedAt: {},
  rating: null,
  emergency: false,
};
const VET = {
  ...BLANK,
  name: 'Clínica "Sol" 犬',
  otherNames: ['Sun, the vet'],
  category: 'vet',
  lat: 42.0280001,
  lon: -8.6430001,
  address: '12',
  phone: '555',
  website: 'https://sol.example/',
  cuisine: 'true',
  openingHours: '24/7',
  facts: { policy: 'inside', waterBowl: 'yes' },
  factsCheckedAt: { policy: 1_700_000_000_000 },
  rating: 4.5,
  emergency: true,
};
const RUN = { ...BLANK, name: 'Alder Run', isDogPark: true, facts: { leash: 'off_leash' } };
const RUN_ROW = { ...BLANK, name: 'Alder Run', phone: '555' };
const VENUES = [
  [VET, [{ origin: 'node/1' }]],
  [
    { ...RUN, phone: '555' },
    [
      { origin: 'node/2', details: RUN },
      { origin: 'file:a.csv', details: RUN_ROW },
    ],
  ],
  [{ ...BLANK, name: 'Birch Park', lat: 51 }, [{ origin: 'file:a.csv', rowId: '7' }]],
  [{ ...RUN, name: 'Moved', lat: 65.8, lon: 24.1 }, [{ origin: 'moderator' }]],
] as const;
const MOVE = { category: 'cafe', lat: 65.848, lon: 24.146, timeZone: 'Europe/Stockholm' };

async function openUpgraded() {
  const created = HAS_POSTGRES ? await createPostgresDatabase() : undefined;
  const dialect = created
    ? new PostgresDialect({ pool: openPool(created.databaseUrl) })
    : sqliteDialect(':memory:');
  const db: Db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  onTestFinished(() => db.destroy().then(created?.drop));
  const files = readdirSync(MIGRATIONS).filter((file) => file.endsWith('.ts'));
  const migrate = async (some: string[]) => {
    for (const file of some) {
      const { up } = await import(new URL(file, MIGRATIONS).href);
      await (created ? db.transaction().execute(up) : up(db));
    }
  };
  await migrate(files.slice(0, 17));
  for (const [at, [details, listings]] of VENUES.entries()) {
    const place = [...Object.values(details), 'Europe/Madrid', 'ES', 'osm', 'active', 1.8e12];
    const values = [at + 1, 1, null, JSON.stringify(place), JSON.stringify(listings)];
    await sql`insert into venue_versions values (${sql.join(values)})`.execute(db);
  }
  await sql`insert into venue_edits values (4, 1, ${JSON.stringify({ corrections: MOVE })})`.execute(
    db,
  );
  await sql`update venue_state set revision = 1, live_import = 1, last_import = 1, last_number = 4`.execute(
    db,
  );
  await migrate(files.slice(17));
  await refreshLocales(db);
  return db;
}

test('stored venues keep every field, and get their own clock and region', async () => {
  const db = await openUpgraded();
  const { isDogPark, ...vet } = VET;
  expect([...(await readVenues(db, ['v_1', 'v_2', 'v_3', 'v_4'])).values()]).toMatchObject([
    { ...vet, kind: 'vet', timeZone: 'Europe/Lisbon', country: 'PT', fetchedAt: 1.8e12 },
    { kind: 'dog_park', region: 'DE.02', emergency: false },
    { kind: 'park', address: '', otherNames: [], facts: {}, rating: null },
    { kind: 'cafe', timeZone: 'Europe/Helsinki', country: 'FI' },
  ]);
  const named = db.selectFrom('venues').select('name').where('kind', '=', 'vet');
  expect(await named.execute()).toEqual([{ name: VET.name }]);
});

test('the files that they came from update them, as far as those reach', async () => {
  const { importFiles, names } = createImporter(await openUpgraded(), await temporaryFolder());
  const report = await importFiles({
    'a.csv': csv('name,category,lat,lon,phone', 'Alder Run,park,50,10,555'),
    'b.json': osmNodes([2, 50, 10, { leisure: 'dog_park', name: 'Alder Run' }]),
  });
  expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 1, dropped: 0 });
  await importFiles({ 'a.csv': csv('id,name,category,lat,lon', '7,Birch Green,park,51,10') });
  expect(await names()).toEqual([VET.name, 'Alder Run', 'Birch Green', 'Moved']);
});
