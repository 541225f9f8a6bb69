import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { unpackArea } from '@pet-friends/core/venue-area';
import { mapOfKept } from '@pet-friends/core/venue-map';
import { expect, test } from 'vitest';
import { runImport } from '@/import/run-import';
import { importVenues } from '../support/venues';
import { cafe, HERE, north, park, startSearching, vet } from './searching';

const boxAround = ({ lat, lon }, degrees) => ({
  west: lon - degrees,
  south: lat - degrees,
  east: lon + degrees,
  north: lat + degrees,
});

const rectangle = (west, south, east, top) => [
  [
    [west, south],
    [east, south],
    [east, top],
    [west, top],
    [west, south],
  ],
];

test('every match in the box is a pin or in a cluster, online and offline alike', async () => {
  const { server, member } = await startSearching();
  await importVenues(server, [
    ...Array.from({ length: 602 }, (_, index) => ({
      ...north(index * 2),
      tags: cafe(`Cup ${index}`),
    })),
    { ...north(-2500), tags: cafe('Lone Cup') },
    { ...north(-2000), tags: vet('No Match') },
    { ...north(-20_000), tags: cafe('Out of View') },
  ]);
  const view = { ...boxAround(HERE, 0.03), columns: 8 };
  const map = await member.call(venueSearchEndpoints.map, {
    query: { ...HERE, q: 'cafe', ...view },
  });
  expect(map.total).toBe(603);
  expect(map.venues).toContainEqual(expect.objectContaining({ name: 'Lone Cup', distanceM: 2500 }));
  expect(map.clusters.length).toBeLessThan(10);
  expect(map.clusters.reduce((sum, { count }) => sum + count, map.venues.length)).toBe(603);

  const kept = unpackArea(await member.call(venueSearchEndpoints.area, { query: HERE }));
  const query = { ...HERE, q: 'cafe', radius: 50_000, at: server.clock.now };
  const counts = ({ clusters }) => clusters.map(({ count }) => count).sort();
  expect(counts(mapOfKept(kept, query, view))).toEqual(counts(map));

  const count = (radius) =>
    member.call(venueSearchEndpoints.count, { query: { ...HERE, q: 'cafe', radius } });
  expect([await count(3000), await count(50_000)]).toEqual([{ total: 603 }, { total: 604 }]);
});

test('a cluster on one spot names its venues, and a box may cross longitude 180', async () => {
  const { server, member } = await startSearching();
  const spot = { lat: -16.8, lon: -179.995 };
  await importVenues(
    server,
    [cafe('Upstairs'), vet('Downstairs')].map((tags) => ({ ...spot, tags })),
  );
  const box = { west: 179.9, south: -16.9, east: -179.9, north: -16.7 };
  const map = (query) => member.call(venueSearchEndpoints.map, { query: { ...spot, ...query } });
  expect((await map(box)).clusters).toMatchObject([
    { count: 2, venues: [{ name: 'Upstairs' }, { name: 'Downstairs' }] },
  ]);
  expect((await map({ ...box, west: -179.9, east: 179.9 })).total).toBe(0);
  await expect(map({ ...box, south: 0 })).rejects.toThrow();
});

test('a long park, or one in two parts, is measured to its nearest edge and drawn', async () => {
  const { server, member, search } = await startSearching();
  const entries = [
    { name: 'Long Park', outline: [rectangle(9, 51.2, 9.044, 51.21)] },
    {
      name: 'Twin Park',
      outline: [rectangle(9, 51.3, 9.003, 51.302), rectangle(9.05, 51.3, 9.053, 51.302)],
    },
  ].map(({ name, outline }, index) => ({
    where: name,
    tags: park(name),
    position: { lat: [51.205, 51.301][index], lon: [9.022, 9.0515][index] },
    outline,
  }));
  await runImport(server.db, [{ name: 'parks.osm', read: () => entries }], {
    now: server.clock.now,
  });
  await server.context.venueSearch.catchUp();

  const around = async (lat, lon) => (await search({ lat, lon, radius: 1000 })).venues;
  expect(await around(51.205, 9.001)).toMatchObject([{ name: 'Long Park', distanceM: 0 }]);
  expect(await around(51.301, 9.001)).toMatchObject([{ name: 'Twin Park', distanceM: 0 }]);
  expect(await around(51.195, 9.001)).toMatchObject([{ name: 'Long Park', distanceM: 556 }]);
  expect(await around(51.301, 9.026)).toEqual([]);

  const corner = { lat: 51.2, lon: 9 };
  const map = await member.call(venueSearchEndpoints.map, {
    query: { ...corner, ...boxAround(corner, 0.003) },
  });
  expect(map).toMatchObject({ total: 0, outlines: [{ outline: [expect.any(Array)] }] });
});
