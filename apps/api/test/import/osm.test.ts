import { metresTo } from '@pet-friends/core/outline';
import { describe, expect, test } from 'vitest';
import type { OsmElement } from '@/import/readers/osm-element';
import { box, multipolygon, spot, way } from '../city-map/support';
import { toOverpass, toPbf, toXml, withNodes } from './osm-files';
import { startImporter, type activeVenues } from './support';

// Out of the usual order, as real extracts can be.
const ELEMENTS: OsmElement[] = [
  { type: 'way', id: 20, refs: [1, 2] },
  { type: 'node', id: 1, lat: 48.1, lon: -1.6 },
  {
    type: 'relation',
    id: 1,
    members: [
      { type: 'way', ref: 20 },
      { type: 'way', ref: 999 },
    ],
    tags: { leisure: 'park', name: 'Cut Park' },
  },
  { type: 'way', id: 21, refs: [2, 3, 2], tags: { leisure: 'dog_park', barrier: 'fence' } },
  { type: 'way', id: 22, refs: [998], tags: { leisure: 'park', name: 'Outside' } },
  {
    type: 'node',
    id: 9_000_000_001,
    lat: 48.2,
    lon: -1.7,
    tags: { amenity: 'pub', name: 'Fox & Ülm' },
  },
  { type: 'node', id: 3, lat: 48.14, lon: -1.66, tags: { amenity: 'bench' } },
  { type: 'node', id: 2, lat: 48.12, lon: -1.62 },
];

const PARKS = [
  way('0 5000, 3000 5000, 3000 5200, 0 5200, 0 5000', { leisure: 'park', name: 'Long Park' }),
  ...multipolygon(
    { leisure: 'park', name: 'Twin Park' },
    [way('0 0, 500 0, 500 500'), way('0 0, 0 500, 500 500'), box(3000, 0, 500)],
    [box(200, 200, 100)],
  ),
];

function expectOutlines([long, twin]: Awaited<ReturnType<typeof activeVenues>>) {
  expect(metresTo(long!, spot(2990, 5100))).toBe(0);
  const distances = [100, 3400, 250, 1500].map((east) => metresTo(twin!, spot(east, 250)));
  expect(distances.map(Math.round)).toEqual([0, 0, 50, 1000]);
  expect(twin!.areaM2).toBeCloseTo(490_000, -3);
}

describe.each([
  ['PBF', toPbf],
  ['XML', toXml],
  ['Overpass JSON', toOverpass],
])('%s', (_format, write) => {
  test('gives nodes, and the centres of ways and relations', async () => {
    const { importFiles, venues } = await startImporter();
    const report = await importFiles({ download: write(ELEMENTS) });
    expect(await venues()).toMatchObject([
      { name: 'Fox & Ülm', category: 'restaurant', lat: 48.2, lon: -1.7, source: 'osm' },
      { name: 'Dog park', lat: 48.13, lon: -1.64, kind: 'dog_park', facts: { fenced: 'yes' } },
      { name: 'Cut Park', lat: 48.11, lon: -1.61, timeZone: 'Europe/Paris', country: 'FR' },
    ]);
    expect(report.skipped).toEqual({ position: { count: 1, examples: ['way/22'] } });
  });

  test('a long park, and one in two parts with a hole, keep their outlines', async () => {
    const { importFiles, venues } = await startImporter();
    await importFiles({ download: write(withNodes(PARKS)) });
    expectOutlines(await venues());
  });

  test('is refused when cut off', async () => {
    const { importFiles, names } = await startImporter();
    const cut = write(ELEMENTS).slice(0, -9);
    await expect(importFiles({ download: cut })).rejects.toThrow(/download: .*cut off/);
    expect(await names()).toEqual([]);
  });
});

test('the three formats agree to the last digit', async () => {
  const { importFiles } = await startImporter();
  await importFiles({ 'a.osm.pbf': toPbf(ELEMENTS) });
  const report = await importFiles({ 'a.osm': toXml(ELEMENTS), 'a.json': toOverpass(ELEMENTS) });
  expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
});

test("a PBF whose ways carry their nodes' positions needs no nodes", async () => {
  const { importFiles, venues } = await startImporter();
  const located = withNodes(PARKS)
    .filter(({ type }) => type !== 'node')
    .map((element) => ({ ...element, path: PARKS.find(({ id }) => id === element.id)?.path }));
  const cut = box(0, 9000, 100, { leisure: 'park', name: 'Cut Park' });
  cut.path![2] = undefined;
  await importFiles({
    'a.pbf': toPbf(located),
    'b.pbf': toPbf([{ ...cut, refs: [1, 2, 3, 4, 1] }]),
  });
  expectOutlines(await venues());
  expect((await venues())[2]!.areaM2).toBeCloseTo(5000, -2);
});

test('a damaged PBF block is named', async () => {
  const { importFiles } = await startImporter();
  const file = toPbf(ELEMENTS);
  file.fill(0xff, file.length - 12);
  await expect(importFiles({ 'a.pbf': file })).rejects.toThrow('a PBF block is damaged');
});

test("Overpass's own centres, bounds and geometry are used", async () => {
  const { importFiles, venues } = await startImporter();
  const way = (id: number, shape: object) => ({
    type: 'way',
    id,
    tags: { leisure: 'dog_park' },
    ...shape,
  });
  const elements = [
    way(1, { center: { lat: 1, lon: 2 } }),
    way(2, { bounds: { minlat: 2, minlon: 2, maxlat: 4, maxlon: 6 } }),
    way(3, { geometry: [{ lat: 5, lon: 179.9 }, null, { lat: 5, lon: -179.7 }] }),
  ];
  await importFiles({
    'a.json': JSON.stringify({ elements }),
    'b.osm': `<osm><way id="4"><center lat="7" lon="8"/><tag k="leisure" v="dog_park"/></way>
      <node id="5" action="delete" lat="9" lon="9"><tag k="leisure" v="dog_park"/></node></osm>`,
  });
  const positions = (await venues()).map(({ lat, lon }) => [lat, lon]);
  expect(positions).toEqual([
    [1, 2],
    [3, 4],
    [5, -179.9],
    [7, 8],
  ]);
});

test.each([
  ['{"elements": [], "remark": "runtime error: Query timed out"}', 'Overpass did not finish'],
  ['<osm><remark>runtime error: out of memory</remark></osm>', 'Overpass did not finish'],
  ['{"elements": [{"type": "node", "id": 1, "lat": "x"}]}', 'element 1 has no valid lat'],
  ['{"elements": [{"type": "Node", "id": 1}]}', 'element 1 has no valid type'],
  ['<html><body>Too many requests</body></html>', 'not OpenStreetMap XML'],
  ['{"venues": []}', 'neither Overpass JSON nor GeoJSON'],
  ['PK\x03\x04\0\0', 'unpack an archive'],
  ['// Vets\n{"elements": []}', 'it starts neither as JSON or XML, nor with a CSV header'],
  [' \n', 'it is empty'],
])('%j is refused', async (content, fault) => {
  const { importFiles } = await startImporter();
  await expect(importFiles({ download: content })).rejects.toThrow(fault);
});
