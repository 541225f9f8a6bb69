import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { metresTo } from '@pet-friends/core/outline';
import { expect, test } from 'vitest';
import { correctVenue } from '@/services/venues/correct-venue';
import { startTestServer } from '../support/test-server';
import { createImporter, csv, startImporter } from './support';

/** At latitude 60, a box of 0.01 is 1,112 m tall and wide. */
const box = (west: number, south: number, size = 0.01) => [
  [west, south],
  [west + 2 * size, south],
  [west + 2 * size, south + size],
  [west, south + size],
  [west, south],
];
const PARK = { leisure: 'park', name: 'Alder Park' };
const feature = (properties: object, type: string, coordinates: unknown) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (...features: object[]) => JSON.stringify({ features });

const PARTS = [[box(10, 60), box(10.005, 60.002, 0.005)], [box(10.1, 60)]];
const TWO_PARTS = feature(PARK, 'MultiPolygon', PARTS);
const WKT = JSON.stringify(PARTS)
  .replace(/\[([\d.]+),([\d.]+)\]/g, '$1 $2')
  .replaceAll('[', '(')
  .replaceAll(']', ')');

test.each(
  Object.entries({
    GeoJSON: collection(TWO_PARTS),
    GeoJSONSeq: `\x1e${JSON.stringify(TWO_PARTS, null, 1)}\n`,
    WKT: csv('name,category,the_geom', `Alder Park,park,"MULTIPOLYGON ${WKT}"`),
  }),
)('a park in two parts, from %s, has its area and is at 0 m from inside', async (_, file) => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  await createImporter(server.db, server.dataDir).importFiles({ file });
  await server.context.venueSearch.catchUp();
  async function distancesFrom(lat: number, lon: number) {
    const query = { lat, lon, radius: 1000 };
    const { venues } = await ada.call(venueSearchEndpoints.search, { query });
    return venues.map(({ distanceM }) => distanceM);
  }
  expect(await distancesFrom(60.001, 10.001)).toEqual([0]);
  expect(await distancesFrom(60.005, 10.11)).toEqual([0]);
  // In the hole, and between the parts.
  expect(await distancesFrom(60.003, 10.01)).toEqual([111]);
  expect(await distancesFrom(60.005, 10.06)).toEqual([]);
  const page = await ada.call(venueEndpoints.read, { params: { id: 'v_1' }, query: {} });
  expect(page.outline).toHaveLength(3);
  expect(page.areaM2! / (1.75 * 1112 ** 2)).toBeCloseTo(1, 2);
});

test('features one to a line are read, and a cut one is refused', async () => {
  const { importFiles, names } = await startImporter();
  const cafe = feature({ amenity: 'cafe', name: 'Amber' }, 'Point', [10, 50]);
  const lines = [cafe, TWO_PARTS].map((line) => JSON.stringify(line)).join('\n');
  await expect(importFiles({ file: lines.slice(0, -9) })).rejects.toThrow('cut off');
  await importFiles({ file: lines });
  expect(await names()).toEqual(['Amber', 'Alder Park']);
});

test('a detailed outline is simplified, stays close, and imports again unchanged', async () => {
  const { importFiles, venues } = await startImporter();
  const ring = Array.from({ length: 20_000 }, (_, at) => {
    const angle = (at / 20_000) * 2 * Math.PI;
    const radius = 0.02 + 0.0001 * Math.sin(300 * angle);
    return [10 + 2 * radius * Math.cos(angle), 60 + radius * Math.sin(angle)] as const;
  });
  const file = collection(feature(PARK, 'Polygon', [ring]));
  await importFiles({ file });
  const [park] = await venues();
  expect(park!.outline!.flat().length).toBeLessThanOrEqual(200);
  expect(Math.max(...ring.map(([lon, lat]) => metresTo(park!, { lat, lon })))).toBeLessThan(40);
  expect(await importFiles({ file })).toMatchObject({ updated: 0, unchanged: 1 });
});

const AREA = feature(PARK, 'Polygon', [box(10, 60)]);
const NODE = feature({ ...PARK, dog: 'leashed' }, 'Point', [10.001, 60.001]);

test.each([
  ['before it', [[NODE, AREA]]],
  ['after it', [[AREA, NODE]]],
  ['in an earlier file', [[NODE], [AREA]]],
  ['in a later file', [[AREA], [NODE]]],
])('a point inside an area of its name and category, %s, is the same venue', async (_, files) => {
  const { importFiles, venues } = await startImporter();
  for (const [at, features] of files.entries())
    await importFiles({ [at]: collection(...features) });
  expect(await venues()).toMatchObject([{ outline: [box(10, 60)], facts: { leash: 'required' } }]);
});

test('a point outside the area, or of another name, is not', async () => {
  const { importFiles, venues } = await startImporter();
  const outside = feature(PARK, 'Point', [10.021, 60.001]);
  const other = feature({ ...PARK, name: 'Rose Garden' }, 'Point', [10.001, 60.001]);
  await importFiles({ file: collection(AREA, outside, other) });
  expect(await venues()).toHaveLength(3);
});

test('a hotel and its building are one venue, with no outline', async () => {
  const { importFiles, venues } = await startImporter();
  const hotel = { tourism: 'hotel', name: 'Grand' };
  const building = feature(hotel, 'Polygon', [box(10, 60, 0.002)]);
  await importFiles({ file: collection(feature(hotel, 'Point', [10.0001, 60.0001]), building) });
  expect(await venues()).toMatchObject([{ kind: 'stay', outline: null, areaM2: null }]);
});

test('a point and an area that were stored apart become one at the next import', async () => {
  const { importFiles, venues } = await startImporter();
  const node = { ...NODE, id: 'node/1' };
  const misnamed = { ...AREA, id: 'way/2', properties: { ...PARK, name: 'Adler Park' } };
  await importFiles({ old: collection(node, misnamed) });
  await importFiles({ new: collection(node, { ...AREA, id: 'way/2' }) });
  expect(await venues()).toMatchObject([{ id: 'v_1', outline: [box(10, 60)] }]);
});

test('a moderator who moves a park far from its outline takes the outline away', async () => {
  const { db, importFiles, venues } = await startImporter();
  await importFiles({ file: collection(AREA) });
  const moveTo = (lat: number) =>
    db.transaction().execute((trx) => correctVenue(trx, 'v_1', { lat, lon: 10.01 }, 0));
  await moveTo(60.001);
  expect(await venues()).toMatchObject([{ outline: [box(10, 60)] }]);
  await moveTo(60.1);
  expect(await venues()).toMatchObject([{ outline: null, areaM2: null }]);
});
