import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Db } from '@/db/database';
import type { Listing } from '@/import/listings';
import { describeReport } from '@/import/report';
import { readLastImport, requireVenue } from '@/services/venues/read-venues';
import { startTestServer } from '../support/test-server';
import { createImporter, csv, osmNodes, startImporter } from './support';

const latOf = (letter: string) => 50 + letter.charCodeAt(0) / 1000;
const VET = { amenity: 'veterinary', opening_hours: '24/7', phone: '555 0100' };

/** Each writes a vet for every letter. */
const WRITERS = {
  CSV: (letters: string) =>
    csv(
      'name,category,lat,lon,opening_hours,phone',
      ...[...letters].map((name) => `${name},vet,${latOf(name)},10,24/7,555 0100`),
    ),
  OpenStreetMap: (letters: string) =>
    osmNodes(
      ...[...letters].map((name): Parameters<typeof osmNodes>[0] => [
        name.charCodeAt(0),
        latOf(name),
        10,
        { ...VET, name },
      ]),
    ),
};

test.each(Object.entries(WRITERS))(
  'a vet that an update in %s drops leaves the emergency list, until it is listed again',
  async (_format, write) => {
    const server = await startTestServer();
    const ada = await server.member('ada');
    const { importFiles } = createImporter(server.db, server.dataDir);
    async function emergencyList() {
      await server.context.venueSearch.catchUp();
      const query = { lat: 50, lon: 10 };
      const { venues } = await ada.call(venueSearchEndpoints.emergency, { query });
      return venues.map(({ id, name }) => `${id} ${name}`);
    }
    await importFiles({ vets: write('AB') });

    const report = await importFiles({ vets: write('B') });
    expect(describeReport(report)).toContain('Places retired as no longer listed: 1\n  A (v_1)');
    expect(await emergencyList()).toEqual(['v_2 B']);
    expect(await requireVenue(server.db, 'v_1')).toMatchObject({ name: 'A', status: 'retired' });
    expect(await importFiles({ vets: write('B') })).toMatchObject({ dropped: 0, unchanged: 1 });

    await importFiles({ vets: write('AB') });
    expect(await emergencyList()).toEqual(['v_1 A', 'v_2 B']);
  },
);

test.each(Object.entries(WRITERS))(
  'a file in %s with under half of its namesake is another list, and each is updated by itself',
  async (_format, write) => {
    const { importFiles, names } = await startImporter();
    await importFiles({ export: write('ABC') });
    const report = await importFiles({ export: write('AXY') });
    expect(describeReport(report)).toContain('export holds under half of the last list');
    expect((await names()).join('')).toBe('ABCXY');
    await importFiles({ export: write('BC') });
    expect((await names()).join('')).toBe('ABCXY');
    await importFiles({ export: write('XY') });
    expect((await names()).join('')).toBe('BCXY');
  },
);

test('the last import is recorded, also when it changes nothing', async () => {
  const { db, importFiles } = await startImporter();
  expect(await readLastImport(db)).toBeUndefined();
  await importFiles({ 'a.csv': WRITERS.CSV('AB') });
  const first = await readLastImport(db);
  await importFiles({ 'a.csv': WRITERS.CSV('AB') });
  expect(await readLastImport(db)).toEqual({
    name: 'a.csv',
    venueCount: 2,
    importedAt: first!.importedAt + 1,
  });
});

test('after any updates, exactly what some source still lists is active', async () => {
  // Each file keeps a half that never changes, so it is always an update.
  const SOURCES = [
    { name: 'a.csv', write: WRITERS.CSV, fixed: 'abc' },
    { name: 'b.json', write: WRITERS.OpenStreetMap, fixed: 'def' },
    { name: 'c.json', write: WRITERS.OpenStreetMap, fixed: 'ghi' },
  ];
  const { importFiles, names } = await startImporter();
  const listed = new Map<string, string>();
  const steps = fc.tuple(fc.constantFrom(...SOURCES), fc.subarray([...'XYZ']));
  for (const [{ name, write, fixed }, others] of fc.sample(steps, { numRuns: 40, seed: 12 })) {
    listed.set(name, fixed + others.join(''));
    await importFiles({ [name]: write(listed.get(name)!) });
    expect((await names()).sort()).toEqual([...new Set([...listed.values()].join(''))].sort());
  }
});

/** Leaves the listings as releases before 0.3.0 stored them. */
async function forgetLists(db: Db) {
  for (const { listings } of await db.selectFrom('venueVersions').select('listings').execute()) {
    const old = (JSON.parse(listings) as Listing[]).map((listing) => ({
      ...listing,
      origin: listing.origin.split('\t')[0],
      lists: undefined,
    }));
    await db
      .updateTable('venueVersions')
      .set({ listings: JSON.stringify(old) })
      .where('listings', '=', listings)
      .execute();
  }
}

test.each(Object.entries(WRITERS))(
  "of two towns' files in %s from before lists were kept, each retires only its own",
  async (_format, write) => {
    const { db, importFiles, names } = await startImporter();
    await importFiles({ venues: write('ABCDEFG') });
    await importFiles({ venues: write('wxyz') });
    await forgetLists(db);
    for (const [letters, left] of [
      ['AG', 'ABCDEFGwxyz'],
      ['ABDEFG', 'ABDEFGwxyz'],
      ['ABDEF', 'ABDEFwxyz'],
      ['wyz', 'ABDEFwyz'],
      ['wxy', 'ABDEFwxy'],
    ] as const) {
      await importFiles({ venues: write(letters) });
      expect((await names()).join('')).toBe(left);
    }
  },
);

test('OpenStreetMap venues without a list are retired only by an extract of their kind', async () => {
  const { db, importFiles, names } = await startImporter();
  const nodes = (letters: string) =>
    osmNodes(
      ...[...letters].map((name): Parameters<typeof osmNodes>[0] => [
        name.charCodeAt(0),
        latOf(name),
        10,
        { name, amenity: name === 'C' ? 'cafe' : 'veterinary' },
      ]),
    );
  await importFiles({ 'town.json': nodes('ABCDE') });
  await forgetLists(db);
  await importFiles({ 'vets.csv': WRITERS.CSV('ADE') });
  expect((await names()).join('')).toBe('ABCDE');
  await importFiles({ 'vets.json': nodes('ADE') });
  expect((await names()).join('')).toBe('ACDE');
});
