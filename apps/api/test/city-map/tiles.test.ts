import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { TILE_LAYERS } from '@pet-friends/core/map-tiles';
import { expect, test } from 'vitest';
import type { Point } from '@/city-map/geometry';
import { createDice } from '@/import/samples/dice';
import { toPbf, toXml, withNodes } from '../import/osm-files';
import { at, box, extract, multipolygon, node, square, startCity, street, way } from './support';
import { inventTown, tileAt, TOWN_CENTRE } from './towns';

const HIGH_STREET = street('High Street', '0 0, 400 0');
const COAST = { natural: 'coastline' };

test('each thing is drawn in its layer, with its name', async () => {
  const { importFiles, tile } = await startCity();
  await importFiles({
    'a.pbf': extract([
      HIGH_STREET,
      way('0 20, 400 20', { highway: 'motorway', bridge: 'yes' }),
      way('0 40, 400 40', { highway: 'footway' }),
      way('0 60, 400 60', { railway: 'rail' }),
      way('0 80, 400 80', { waterway: 'river', name: 'Lea' }),
      box(0, 100, 90, { leisure: 'park', name: 'Rose Garden', dog: 'no' }),
      box(100, 100, 80, { natural: 'wood', dog: 'unleashed' }),
      box(200, 100, 70, { natural: 'water' }),
      box(300, 100, 20, { building: 'yes', 'addr:housenumber': '7' }),
      node(10, 60, { railway: 'station', name: 'Central' }),
      node(20, 20, { place: 'suburb', name: 'Old Town' }),
      box(0, 0, 400, { place: 'quarter', name: 'Old Town' }),
    ]),
  });
  const drawn = async (z: number) =>
    (await tile(at(50, 50), { z })).map(({ layer, kind, name, level }) =>
      [layer, kind, name ?? level].join(' ').trim(),
    );
  expect((await drawn(14)).sort()).toEqual([
    'buildings building',
    'dog_areas no_dogs Rose Garden',
    'dog_areas off_leash',
    'house_numbers house_number 7',
    'labels district Old Town',
    'labels park Rose Garden',
    'labels station Central',
    'land park',
    'land wood',
    'rail rail',
    'roads motorway bridge',
    'roads path',
    'roads street High Street',
    'water water',
    'waterways river Lea',
  ]);
  expect(await drawn(9)).toEqual(['waterways river', 'roads motorway bridge']);
});

test('a multipolygon keeps its holes, and an island in a hole', async () => {
  const { importFiles, groundAt } = await startCity();
  const halves = [way('0 0, 900 0, 900 900'), way('0 0, 0 900, 900 900')];
  const lake = multipolygon(
    { natural: 'water' },
    [...halves, box(400, 400, 100)],
    [box(200, 200, 500)],
  );
  await importFiles({ 'a.pbf': extract([HIGH_STREET, ...lake]) });
  for (const z of [11, 14]) {
    const ground = await Promise.all([100, 300, 450].map((far) => groundAt(at(far, far), z)));
    expect(ground).toEqual([['water'], [], ['water']]);
  }
});

test.each<[string, string[], { sea: Point[]; land: Point[] }]>([
  [
    'a coast in two ways, and an island',
    ['-2000 -300, 0 -300', '0 -300, 2000 -300', '0 -800, 200 -800, 200 -600, 0 -600, 0 -800'],
    {
      sea: [[-500, -700]],
      land: [
        [100, 100],
        [100, -700],
      ],
    },
  ],
  [
    'a coast that stops short of the edge',
    ['-900 -300, 900 -300'],
    { sea: [[950, -700]], land: [[950, 700]] },
  ],
  [
    'a coast with a gap',
    ['-2000 -300, -50 -300', '50 -300, 2000 -300'],
    { sea: [[0, -700]], land: [[0, 700]] },
  ],
  [
    'an island alone',
    ['-500 -500, 500 -500, 500 500, -500 500, -500 -500'],
    { sea: [[800, 800]], land: [[100, 100]] },
  ],
  [
    'a strait',
    ['-2000 -300, 2000 -300', '2000 -600, -2000 -600'],
    {
      sea: [[0, -450]],
      land: [
        [0, 100],
        [0, -800],
      ],
    },
  ],
  [
    'a cut-off coast whose first stretch curls back in',
    ['300 -990, 280 -1100, 500 -1100, 600 -500, 600 0, 700 2000'],
    {
      sea: [[900, 0]],
      land: [
        [100, 100],
        [-900, 900],
      ],
    },
  ],
])('the sea is found from %s', async (_case, coasts, { sea, land }) => {
  const { importFiles, groundAt } = await startCity();
  const elements = [HIGH_STREET, ...coasts.map((points) => way(points, COAST))];
  await importFiles({ 'a.pbf': extract(elements, square(-1000, 1000)) });
  for (const point of sea) expect(await groundAt(at(...point))).toEqual(['sea']);
  for (const point of land) expect(await groundAt(at(...point))).toEqual([]);
});

test('a sea of many islands, which is stored in pieces, has no gaps', async () => {
  const { importFiles, groundAt } = await startCity();
  const corners = Array.from({ length: 50 }, (_, step) => 200 * step);
  const islands = corners.flatMap((west) => corners.map((south) => box(west, south, 100, COAST)));
  await importFiles({ 'a.pbf': extract([HIGH_STREET, ...islands], square(-100, 10_200)) });
  for (const far of [50, 4850, 5030, 5070, 9850]) {
    expect(await groundAt(at(far, far))).toEqual([]);
    expect(await groundAt(at(far, far + 100))).toContain('sea');
  }
});

test('what an extract cuts off is drawn as far as it goes', async () => {
  const { importFiles, groundAt, streetsAt } = await startCity();
  const missing = way('500 600, 9000 600, 9000 900, 500 900');
  const whole = withNodes([
    street('Long Road', '0 0, 400 0, 9000 0'),
    way('0 100, 500 100, 9000 100, 9000 400, 500 400, 0 400, 0 100', { leisure: 'park' }),
    ...multipolygon({ natural: 'water' }, [way('500 600, 0 600, 0 900, 500 900'), missing]),
  ]);
  const cut = whole.filter(({ id, lon = -Infinity }) => id !== missing.id && lon < at(1000, 0)[0]);
  await importFiles({ 'a.osm': toXml(cut) });
  expect(await streetsAt(at(100, 0))).toEqual(['Long Road']);
  expect(await groundAt(at(200, 200))).toEqual(['park']);
  expect(await groundAt(at(200, 700))).toEqual(['water']);
});

test('a town is the same from PBF, from XML and from a shuffled file', async () => {
  const { importFiles, tile } = await startCity();
  const { elements, bounds } = inventTown(1, 400);
  const dice = createDice(2);
  const shuffled = elements
    .map((element) => ({ element, order: dice.between(0, 1) }))
    .sort((a, b) => a.order - b.order)
    .map(({ element }) => element);
  async function drawnFrom(content: string | Uint8Array) {
    await importFiles({ town: content });
    const features = await tile([TOWN_CENTRE.lon, TOWN_CENTRE.lat]);
    for (const { layer, kind } of features) expect(TILE_LAYERS).toHaveProperty([layer, kind]);
    return features.map(({ layer, kind, name }) => `${layer} ${kind} ${name}`).sort();
  }
  const drawn = await drawnFrom(toPbf(elements, { bounds, blockSize: 500 }));
  expect(drawn.length).toBeGreaterThan(300);
  expect(await drawnFrom(toXml(elements, { bounds }))).toEqual(drawn);
  expect(await drawnFrom(toXml(shuffled, { bounds }))).toEqual(drawn);
});

test('a list of venues draws none of its buildings', async () => {
  const { importFiles, tile, coverage } = await startCity();
  await importFiles({ vets: extract([box(0, 0, 30, { amenity: 'veterinary', building: 'yes' })]) });
  expect(await tile(at(10, 10))).toEqual([]);
  expect((await coverage()).extracts).toEqual([]);
});

test('tiles are public, may be kept under their version, and end where the map does', async () => {
  const { server, importFiles, coverage } = await startCity();
  await importFiles({ 'a.pbf': extract([HIGH_STREET]) });
  const { version } = await coverage();
  const get = (params: ReturnType<typeof tileAt>, v?: string) =>
    server.nobody.send(cityMapEndpoints.tile, { params, query: { v } });

  const kept = await get(tileAt(at(0, 0)), version);
  expect(Object.fromEntries(kept.headers)).toMatchObject({
    'content-type': 'application/vnd.mapbox-vector-tile',
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await get(tileAt(at(0, 0)), 'old')).headers.get('cache-control')).toBe('no-cache');
  const { z, x, y } = tileAt(at(0, 0));
  const plain = await server.app.inject(`/tiles/${z}/${x}/${y}.mvt`);
  expect(plain.rawPayload).toEqual(kept.bytes);

  expect((await get(tileAt(at(50_000, 0)))).status).toBe(204);
  expect((await get({ z: 1, x: 2, y: 0 })).status).toBe(404);
  expect((await get({ z: 15, x: 0, y: 0 })).status).toBe(400);
});

test('the map and the venues agree on what is there for dogs', async () => {
  const { importFiles, tile, names } = await startCity();
  await importFiles({
    'a.pbf': extract([
      HIGH_STREET,
      box(0, 100, 50, { leisure: 'dog_park', access: 'private' }),
      box(100, 100, 50, { leisure: 'dog_park', disused: 'yes' }),
      box(200, 100, 50, { leisure: 'park', dogs: 'no' }),
      box(300, 100, 50, { natural: 'beach', dogs: 'yes' }),
    ]),
  });
  const drawn = (await tile(at(50, 50), { z: 14 })).filter(({ layer }) => layer === 'dog_areas');
  expect(drawn.map(({ kind }) => kind)).toEqual(['no_dogs']);
  expect(await names()).toEqual(['Dog beach']);
});
