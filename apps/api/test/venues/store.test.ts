import { expect, test } from 'vitest';
import type { Db, Trx } from '@/db/database';
import { correctVenue } from '@/services/venues/correct-venue';
import { readChangedVenues, readVenueRevision } from '@/services/venues/changes';
import { readVenues, requireVenue } from '@/services/venues/read-venues';
import { originOfFact, standingFacts, standingRating } from '@/services/venues/standing';
import { addVenue, closeVenue, setContributions } from '@/services/venues/write-venues';
import { csv, osmNodes, startImporter } from '../import/support';
import { TEST_NOW } from '../support/test-server';

const AMBER = { amenity: 'cafe', name: 'Amber' };
const NO_CONTRIBUTIONS = { facts: {}, ratingSum: 0, ratingCount: 0, photoKeys: [] };

function write<T>(db: Db, work: (trx: Trx) => Promise<T>) {
  return db.transaction().execute(work);
}

async function changedSince(db: Db, revision: number) {
  const changed = new Set<string>();
  for await (const page of readChangedVenues(db, revision)) {
    for (const { name, status } of page) changed.add(`${name} ${status}`);
  }
  return [...changed].sort();
}

test("a moderator's corrections outlast imports, which still update the rest", async () => {
  const { db, importFiles } = await startImporter();
  await importFiles({ 'a.json': osmNodes([1, 50, 10, { ...AMBER, dog: 'no', fenced: 'no' }]) });
  await write(db, (trx) =>
    correctVenue(trx, 'v_1', { lat: 51.5, lon: -0.1, facts: { fenced: null } }, 5),
  );
  await write(db, (trx) =>
    correctVenue(trx, 'v_1', { name: undefined, facts: { policy: 'inside' } }, 7),
  );
  const tags = { ...AMBER, dog: 'no', fenced: 'no', phone: '555 0100' };
  await importFiles({ 'a.json': osmNodes([1, 50, 10, tags]) });

  const venue = await requireVenue(db, 'v_1');
  expect(venue).toMatchObject({
    name: 'Amber',
    phone: '555 0100',
    lat: 51.5,
    timeZone: 'Europe/London',
    country: 'GB',
  });
  expect(venue.facts).toEqual({ policy: 'inside' });
  expect(originOfFact(venue, 'policy')).toEqual({ source: 'moderator', at: 7 });
});

test("members' votes outlast imports, and are weighed against the newest", async () => {
  const { db, importFiles } = await startImporter();
  await importFiles({ 'a.json': osmNodes([1, 50, 10, AMBER]) });
  const facts = { policy: { value: 'inside', voices: 1 } } as const;
  await write(db, (trx) =>
    setContributions(trx, 'v_1', { ...NO_CONTRIBUTIONS, facts, ratingSum: 9, ratingCount: 2 }),
  );
  expect(standingFacts(await requireVenue(db, 'v_1'))).toEqual({ policy: 'inside' });

  await importFiles({ 'a.json': osmNodes([1, 50, 10, { ...AMBER, dog: 'outside', rating: '4' }]) });
  const venue = await requireVenue(db, 'v_1');
  expect(standingFacts(venue)).toEqual({ policy: 'outside' });
  expect(originOfFact(venue, 'policy')).toEqual({ source: 'osm', at: TEST_NOW + 1 });
  expect(standingRating(venue)).toEqual({ rating: 4.3, ratingCount: 3 });
});

test('vets, groomers, pet shops and dog parks welcome dogs unless tagged otherwise', async () => {
  const { importFiles, venues } = await startImporter();
  const kinds = ['vet,', 'groomer,', 'pet_shop,', 'dog_park,', 'pet_shop,no', 'park,', 'cafe,'];
  await importFiles({
    'a.csv': csv('name,lat,lon,category,dog', ...kinds.map((kind, at) => `A,${at},1,${kind}`)),
  });
  const found = await venues();
  expect(found.map(({ facts }) => facts.policy)).toEqual([
    ...Array(4).fill('welcome'),
    'no',
    undefined,
    undefined,
  ]);
  expect(originOfFact(found[0]!, 'policy')).toEqual({ source: 'assumed', at: null });
});

test("an import recognises a moderator's place", async () => {
  const { db, importFiles, venues } = await startImporter();
  const added = { name: 'Amber', category: 'cafe', lat: 50, lon: 10, address: '4 Elm' } as const;
  const id = await write(db, (trx) => addVenue(trx, added, 1));
  await importFiles({ 'a.json': osmNodes([1, 50, 10, { ...AMBER, opening_hours: '24/7' }]) });
  expect(await venues()).toMatchObject([{ id, address: '4 Elm', openingHours: '24/7' }]);
});

test('the changes since a revision are those of imports and edits alike', async () => {
  const { db, importFiles } = await startImporter();
  const file = (...rows: string[]) => ({
    'a.csv': csv('name,rating,category,lat,lon', ...rows.map((row) => `${row},cafe,1,1`)),
  });
  await importFiles(file('Amber,3', 'Basil,3', 'Cedar,3'));
  const revision = await readVenueRevision(db);
  await importFiles(file('Amber,3', 'Basil,4', 'Dune,3'));
  await write(db, (trx) => closeVenue(trx, 'v_3'));
  expect(await changedSince(db, revision)).toEqual(['Basil active', 'Cedar closed', 'Dune active']);
  expect(await changedSince(db, await readVenueRevision(db))).toEqual([]);
});

test('edits made at the same time all hold', async () => {
  const { db, importFiles } = await startImporter();
  await importFiles({ 'a.json': osmNodes([1, 50, 10, AMBER]) });
  await Promise.all([
    write(db, (trx) => correctVenue(trx, 'v_1', { address: '4 Elm' }, 1)),
    write(db, (trx) => setContributions(trx, 'v_1', { ...NO_CONTRIBUTIONS, ratingCount: 1 })),
    write(db, (trx) => closeVenue(trx, 'v_1')),
  ]);
  expect(await requireVenue(db, 'v_1')).toMatchObject({
    address: '4 Elm',
    community: { ratingCount: 1 },
    status: 'closed',
  });
});

test('ids that name no venue are simply missing', async () => {
  const { db } = await startImporter();
  expect((await readVenues(db, ['v_1', 'v_99999999999', 'v_\0', ''])).size).toBe(0);
  await expect(write(db, (trx) => closeVenue(trx, 'v_1'))).rejects.toMatchObject({
    code: 'not_found',
  });
});
