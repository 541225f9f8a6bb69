import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readVenueRevision } from '@/services/venues/changes';
import { correctVenue } from '@/services/venues/correct-venue';
import { requireVenue } from '@/services/venues/read-venues';
import { box, extract } from '../city-map/support';
import { csv, osmNodes, startImporter } from './support';

const HEADER = 'id,name,category,lat,lon,phone,dog';
const AMBER = { amenity: 'cafe', name: "Amber's Café" };

test.each([
  ['28 m away', ',AMBER’S CAFE,cafe,50.00025,10,,', 1],
  ['33 m away', ",Amber's Café,cafe,50.0003,10,,", 2],
  ['33 m to the east', ",Amber's Café,cafe,50,10.00046,,", 2],
  ['in another category', ",Amber's Café,bar,50,10,,", 2],
  ['under another name', ',Basil,cafe,50,10,,', 2],
  ['renamed and moved, with its OpenStreetMap id', 'node/1,Basil,bar,51,11,,', 1],
])('a place listed again %s makes a total of %3$i', async (_how, row, total) => {
  const { importFiles, venues } = await startImporter();
  await importFiles({ 'a.json': osmNodes([1, 50, 10, AMBER]) });
  await importFiles({ 'b.csv': csv(HEADER, row) });
  expect((await venues()).map(({ id }) => id)).toEqual(['v_1', 'v_2'].slice(0, total));
});

test('neighbours across longitude 180 are one place', async () => {
  const { importFiles } = await startImporter();
  const file = osmNodes([1, -16, 179.9999, AMBER], [2, -16, -179.9999, AMBER]);
  expect(await importFiles({ 'a.json': file })).toMatchObject({
    added: 1,
    skipped: { repeated: { count: 1 } },
  });
});

test("a file's own id follows a renamed or moved place, and never joins strangers", async () => {
  const { importFiles, venues } = await startImporter();
  await importFiles({ 'a.csv': csv(HEADER, '1,Amber,cafe,50,10,,', '2,Basil,cafe,50.1,10,,') });
  await importFiles({ 'a.csv': csv(HEADER, '1,Ember,cafe,50,10,,', '2,Basil,cafe,50.11,10,,') });
  await importFiles({ 'b.csv': csv(HEADER, '1,Cedar,cafe,50.01,10,,', '2,Basil,cafe,40,10,,') });
  expect((await venues()).map(({ name, lat }) => `${name} ${lat}`)).toEqual([
    'Ember 50',
    'Basil 50.11',
    'Cedar 50.01',
    'Basil 40',
  ]);
});

test.each([
  ['two names', 'a.csv', 'b.csv'],
  ['one name', 'shops.csv', 'shops.csv'],
])(
  'two files of %s, each with a row 1 of one chain, are two shops',
  async (_how, first, second) => {
    const { importFiles, venues } = await startImporter();
    await importFiles({ [first]: csv(HEADER, '1,Kibble,pet_shop,50,10,555 0100,') });
    await importFiles({ [second]: csv(HEADER, '1,Kibble,pet_shop,50.29,10,,') });
    expect(await venues()).toMatchObject([
      { lat: 50, phone: '555 0100' },
      { lat: 50.29, phone: null },
    ]);
  },
);

test('in an update, a row id follows a shop across town, and new rows get the next ids', async () => {
  const { importFiles, venues } = await startImporter();
  const stays = '2,Basil,cafe,51,10,,';
  await importFiles({ 'a.csv': csv(HEADER, '1,Kibble,pet_shop,50,10,,', stays) });
  const moved = csv(HEADER, '1,Kibble,pet_shop,50.1,10,,', stays, '3,Cedar,cafe,52,10,,');
  expect(await importFiles({ 'a.csv': moved })).toMatchObject({ added: 1, updated: 1, dropped: 0 });
  expect((await venues()).map(({ id, lat }) => `${id} ${lat}`)).toEqual([
    'v_1 50.1',
    'v_2 51',
    'v_3 52',
  ]);
});

test.each([
  ['old', 50],
  ['new', 50.001],
])('after a moderator moves a place 110 m, a row at its %s spot is that place', async (_, lat) => {
  const { db, importFiles, venues } = await startImporter();
  await importFiles({ 'a.csv': csv(HEADER, ',Amber,cafe,50,10,,') });
  await db.transaction().execute((trx) => correctVenue(trx, 'v_1', { lat: 50.001, lon: 10 }, 0));
  await importFiles({ 'b.csv': csv(HEADER, `,Amber,cafe,${lat},10,555 0100,`) });
  expect(await venues()).toMatchObject([{ id: 'v_1', lat: 50.001, phone: '555 0100' }]);
});

test("overlapping files fill each other's gaps, and a file can take back what it said", async () => {
  const { importFiles, venues } = await startImporter();
  const osm = osmNodes([1, 50, 10, { ...AMBER, dog: 'outside', opening_hours: '24/7' }]);
  await importFiles({ 'a.json': osm });
  await importFiles({ 'b.csv': csv(HEADER, ",Amber's Café,cafe,50,10,555 0100,inside") });
  expect(await importFiles({ 'a.json': osm })).toMatchObject({ updated: 0, unchanged: 1 });
  expect(await venues()).toMatchObject([
    { openingHours: '24/7', phone: '555 0100', facts: { policy: 'inside' }, source: 'osm' },
  ]);

  await importFiles({ 'b.csv': csv(HEADER, ",Amber's Café,cafe,50,10,,") });
  expect(await venues()).toMatchObject([{ phone: null, facts: { policy: 'outside' } }]);
});

test("a row with an OpenStreetMap id adds to the element's listing, and keeps its credit", async () => {
  const { importFiles, venues } = await startImporter();
  const vet = { amenity: 'veterinary', name: 'Night Vet', emergency: 'yes', phone: '555 0100' };
  const rows = { 'b.csv': csv(HEADER, 'node/1,Night Vet,vet,50,10,,no', 'way/2,Elm,park,9,9,,') };
  await importFiles({ 'a.json': osmNodes([1, 50, 10, vet]) });
  await importFiles(rows);
  await importFiles({ 'a.json': osmNodes([1, 50, 10, { ...vet, phone: '555 0199' }]) });
  expect(await importFiles(rows)).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  expect(await venues()).toMatchObject([
    { emergency: true, phone: '555 0199', facts: { policy: 'no' }, source: 'osm' },
    { name: 'Elm', source: 'osm' },
  ]);
});

test('a place known only from such a row follows its id, and retires with the element', async () => {
  const { importFiles, names } = await startImporter();
  await importFiles({ 'a.csv': csv(HEADER, 'node/1,Amber,cafe,50,10,,') });
  await importFiles({ 'b.csv': csv(HEADER, 'node/1,Basil,bar,51,11,,') });
  expect(await names()).toEqual(['Basil']);
  await importFiles({ 'c.json': osmNodes([1, 51, 11, { 'disused:amenity': 'bar' }]) });
  expect(await names()).toEqual([]);
});

test('a repeated row adds what the first lacked', async () => {
  const { importFiles, venues } = await startImporter();
  await importFiles({
    'a.csv': csv(HEADER, ',Amber,cafe,50,10,555 0100,', ',Amber,cafe,50,10,555 0199,no'),
  });
  expect(await venues()).toMatchObject([{ phone: '555 0100', facts: { policy: 'no' } }]);
});

test('an empty file retires nothing, and a place retires when OpenStreetMap has it closed', async () => {
  const { db, importFiles, names } = await startImporter();
  await importFiles({ 'a.json': osmNodes([1, 50, 10, AMBER]) });
  await importFiles({ 'a.json': osmNodes() });
  expect(await names()).toEqual([AMBER.name]);

  const closed = { 'a.json': osmNodes([1, 50, 10, { 'disused:amenity': 'cafe' }]) };
  expect(await importFiles(closed)).toMatchObject({ retired: 1 });
  expect(await importFiles(closed)).toMatchObject({ retired: 0, updated: 0 });
  expect(await requireVenue(db, 'v_1')).toMatchObject({ name: AMBER.name, status: 'retired' });

  await importFiles({ 'a.json': osmNodes([1, 50, 10, AMBER]) });
  expect(await requireVenue(db, 'v_1')).toMatchObject({ status: 'active' });
});

test('importing crowded, overlapping files again changes nothing', async () => {
  const { db, importFiles } = await startImporter();
  const row = fc.record({
    name: fc.constantFrom('Amber', 'Basil'),
    step: fc.integer({ min: 0, max: 8 }),
    dog: fc.constantFrom('', 'yes', 'no'),
  });
  const rows = fc.array(row, { minLength: 1, maxLength: 8 });
  let lon = 0;
  await fc.assert(
    fc.asyncProperty(rows, rows, async (first, second) => {
      lon += 0.1;
      // Steps of 11 m, so that rows chain together and fall apart.
      const toCsv = (list: typeof first) =>
        csv(
          HEADER,
          ...list.map(({ name, step, dog }) => `,${name},cafe,${50 + step / 1e4},${lon},,${dog}`),
        );
      const files = { 'a.csv': toCsv(first), 'b.csv': toCsv(second) };
      await importFiles(files);
      const revision = await readVenueRevision(db);
      await importFiles(files);
      expect(await readVenueRevision(db)).toBe(revision);
    }),
    { numRuns: 60 },
  );
});

test.each([
  ['any', 'any'],
  ['', undefined],
])('a run for small dogs is not its neighbour of size "%s"', async (size, limit) => {
  const { importFiles, venues } = await startImporter();
  const runs = csv(
    'id,name,category,lat,lon,dog_size',
    '1,,dog_park,50,10,small',
    `2,,dog_park,50.0002,10,${size}`,
  );
  await importFiles({ runs });
  expect(await importFiles({ runs })).toMatchObject({ unchanged: 2 });
  expect((await venues()).map(({ facts }) => facts.sizeLimit)).toEqual(['small', limit]);
});

test('two dog runs side by side, each with its outline, are two venues', async () => {
  const { importFiles } = await startImporter();
  const runs = extract([0, 20].map((west) => box(west, 0, 20, { leisure: 'dog_park' })));
  expect(await importFiles({ runs })).toMatchObject({ added: 2 });
  expect(await importFiles({ runs })).toMatchObject({ unchanged: 2 });
});
