import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readVenueRevision } from '@/services/venues/changes';
import { requireVenue } from '@/services/venues/read-venues';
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

test("overlapping files fill each other's gaps, and a file can take back its own word", async () => {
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

test("a row with an OpenStreetMap id adds to the element's word, and keeps its credit", async () => {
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

test('a place stays when a file leaves it out, and retires when OpenStreetMap has it closed', async () => {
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
