import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { expect, test } from 'vitest';
import { venueIdOf } from '@/services/venues/stored-venue';
import { toOverpass, toPbf, toXml } from '../import/osm-files';
import { csv } from '../import/support';
import { box, extract, node, spot, startCity } from './support';

const AMENITIES = [
  node(400, 0, { amenity: 'dog_toilet' }),
  node(100, 0, { amenity: 'drinking_water' }),
  node(200, 0, { amenity: 'vending_machine', vending: 'excrement_bags' }),
  node(300, 0, { amenity: 'waste_basket' }),
];

function listOf(...rows: [category: string, east: number][]) {
  const lines = rows.map(([category, east]) => [category, ...Object.values(spot(east, 0))].join());
  return csv('category,lat,lon', ...lines);
}

const features = AMENITIES.map(({ lon, lat, tags }) => ({
  type: 'Feature',
  properties: tags,
  geometry: { type: 'Point', coordinates: [lon, lat] },
}));

test.each([
  ['PBF', toPbf(AMENITIES)],
  ['XML', toXml(AMENITIES)],
  ['Overpass JSON', toOverpass(AMENITIES)],
  ['GeoJSON', JSON.stringify({ type: 'FeatureCollection', features })],
  ['CSV', listOf(['dog_toilet', 400], ['Drinking water', 100], ['bags', 200], ['bin', 300])],
])('%s gives amenities, nearest first, and no venues', async (_format, content) => {
  const { importFiles, amenities, names } = await startCity();
  const report = await importFiles({ list: content });
  expect(report).toMatchObject({ added: 0, maps: [{ counts: { amenities: 4 } }] });
  expect(report.skipped).toEqual({});
  expect(await names()).toEqual([]);
  expect(await amenities()).toMatchObject([
    { kind: 'water', distanceM: 100, ...spot(100, 0) },
    { kind: 'bags', distanceM: 200 },
    { kind: 'bin', distanceM: 300 },
    { kind: 'dog_toilet', distanceM: 400 },
  ]);
});

test('kind, radius and limit narrow them, and two files give each once', async () => {
  const { importFiles, amenities } = await startCity();
  await importFiles({ a: toPbf(AMENITIES), b: listOf(['water', 100], ['water', 20_000]) });
  const distances = async (query: Parameters<typeof amenities>[0]) =>
    (await amenities(query)).map(({ distanceM }) => distanceM);
  expect(await distances({ radius: 250 })).toEqual([100, 200]);
  expect(await distances({ kind: 'bin,water', radius: 50_000 })).toEqual([100, 300, 20_000]);
  expect(await distances({ limit: 1 })).toEqual([100]);
});

test('pages give each amenity once, also those at one spot', async () => {
  const { importFiles, member } = await startCity();
  await importFiles({ list: listOf(['bin', 100], ['bags', 100], ['water', 2000]) });
  const kinds: string[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...spot(0, 0), limit: 1, cursor, sample: false };
    const page = await member.call(cityMapEndpoints.amenities, { query });
    kinds.push(page.amenities.map(({ kind }) => kind).join());
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(kinds).toEqual(['bags', 'bin', 'water']);
});

test('only what a passing dog can use counts', async () => {
  const { importFiles, amenities } = await startCity();
  await importFiles({
    list: toPbf([
      node(1, 0, { amenity: 'fountain' }),
      node(2, 0, { amenity: 'drinking_water', access: 'private' }),
      node(3, 0, { amenity: 'waste_basket', waste: 'cigarettes' }),
      node(4, 0, { amenity: 'cafe', name: 'Amber', drinking_water: 'yes' }),
      node(5, 0, { amenity: 'fountain', drinking_water: 'yes' }),
      node(6, 0, { amenity: 'waste_basket', vending: 'excrement_bags' }),
    ]),
  });
  const found = (await amenities()).map(({ distanceM, kind }) => `${distanceM} ${kind}`);
  expect(found.sort()).toEqual(['5 water', '6 bags', '6 bin']);
});

test("a city's own list goes in with --set", async () => {
  const { importFiles, amenities } = await startCity();
  const list = csv('lat,lon', Object.values(spot(50, 0)).join());
  await importFiles({ list }, { set: ['category=bags'] });
  expect(await amenities()).toMatchObject([{ kind: 'bags', distanceM: 50 }]);
});

test('a list updates the one of its name only if it still holds half of it', async () => {
  const { importFiles, amenities } = await startCity();
  const distances = async () => (await amenities()).map(({ distanceM }) => distanceM);
  await importFiles({ list: listOf(['water', 100], ['water', 2900]) });
  await importFiles({ list: listOf(['water', 100], ['water', 300]) });
  expect(await distances()).toEqual([100, 300]);
  await importFiles({ list: listOf(['bin', 50], ['bin', 400]) });
  expect(await distances()).toEqual([50, 100, 300, 400]);
});

test('a park has what is inside it or at its gate', async () => {
  const { importFiles, venues, member } = await startCity();
  await importFiles({
    town: extract([
      box(0, 0, 1000, { leisure: 'park', name: 'Great Park' }),
      node(20, 20, { amenity: 'drinking_water' }),
      node(980, 980, { amenity: 'waste_basket' }),
      node(-5, 500, { amenity: 'waste_basket' }),
      node(-50, 500, { amenity: 'dog_toilet' }),
    ]),
  });
  const params = { id: venueIdOf((await venues())[0]!.number) };
  expect(await member.call(cityMapEndpoints.venueAmenities, { params })).toEqual({
    amenities: [
      { kind: 'water', count: 1 },
      { kind: 'bin', count: 2 },
    ],
  });
});
