import { expect, test } from 'vitest';
import { osmNodes, startImporter } from './support';

const point = (lon: unknown, lat: unknown) => ({ type: 'Point', coordinates: [lon, lat] });
const collection = (...features: object[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

test("properties are OpenStreetMap tags or the CSV's columns", async () => {
  const { importFiles, venues } = await startImporter();
  const ring = [
    [10, 50],
    [10.2, 50],
    [10.2, 50.4],
    [10, 50],
  ];
  const report = await importFiles({
    'a.geojson': collection(
      { properties: { shop: 'pet', name: 'Kibble', 'name:ja': 'キブル' }, geometry: point(10, 51) },
      {
        properties: { Category: 'Bar', Name: 1900, rating: 4.5, dog: false },
        geometry: point('11', '52.5'),
      },
      {
        properties: { tags: { leisure: 'dog_park' } },
        geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
      },
      { properties: { amenity: 'cafe', name: 'Nowhere' }, geometry: null },
      { properties: null, geometry: point(1, 1) },
    ),
  });
  expect(await venues()).toMatchObject([
    { name: 'Kibble', category: 'pet_shop', otherNames: ['キブル'], lat: 51, lon: 10 },
    { name: '1900', category: 'restaurant', rating: 4.5, facts: { policy: 'no' }, lat: 52.5 },
    { name: 'Dog park', lat: 50.2, lon: 10.1 },
  ]);
  expect(report.skipped).toEqual({
    position: { count: 1, examples: ['feature 4'] },
    category: { count: 1, examples: ['feature 5'] },
  });
});

test.each([
  [{ id: 'node/7' }, {}],
  [{ id: 'n7' }, {}],
  [{ id: 0 }, { '@id': 'node/7' }],
  [{}, { osm_type: 'node', osm_id: 7 }],
])('an OpenStreetMap id is recognised in %j %j', async (outer, inner) => {
  const { importFiles, venues } = await startImporter();
  await importFiles({ 'a.json': osmNodes([7, 50, 10, { amenity: 'cafe', name: 'Before' }]) });
  const properties = { amenity: 'cafe', name: 'After', ...inner };
  await importFiles({ 'b.geojson': collection({ ...outer, properties, geometry: point(10, 51) }) });
  expect(await venues()).toMatchObject([{ id: 'v_1', name: 'After', lat: 51, source: 'osm' }]);
});

test('a file in projected coordinates is refused', async () => {
  const { importFiles } = await startImporter();
  const feature = { properties: { leisure: 'dog_park' }, geometry: point(1_491_000, 6_894_000) };
  await expect(importFiles({ 'a.geojson': collection(feature) })).rejects.toThrow(
    'feature 1 ("6894000 1491000") has no valid position',
  );
});

test("osmium's line and area of one way are one park, which holds the node inside it", async () => {
  const { importFiles, venues } = await startImporter();
  const ring = [
    [10, 50],
    [10.02, 50],
    [10.02, 50.02],
    [10, 50],
  ];
  const properties = { leisure: 'park', name: 'Alder Park' };
  const line = { id: 'w7', properties, geometry: { type: 'LineString', coordinates: ring } };
  const area = { id: 'a14', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
  await importFiles({
    a: collection({ id: 'n3', properties, geometry: point(10.018, 50.002) }, line, area),
  });
  expect(await venues()).toMatchObject([{ source: 'osm', outline: [expect.any(Array)] }]);
});

test("osmium's id of an area is that of its way, and a list's own short ids are not", async () => {
  const { importFiles, venues } = await startImporter();
  const park = (id: string, name: string, lat: number, tags: object = { leisure: 'park' }) =>
    collection({ id, properties: { ...tags, name }, geometry: point(10, lat) });
  await importFiles({ a: park('way/7', 'Before', 50) });
  await importFiles({
    b: park('a14', 'After', 51),
    c: park('w7', 'Other', 52, { category: 'park' }),
  });
  expect(await venues()).toMatchObject([
    { name: 'After', source: 'osm' },
    { name: 'Other', source: 'file' },
  ]);
});
