import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { metresBetween } from '@pet-friends/core/distance';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { toPbf } from '../import/osm-files';
import { createImporter, csv } from '../import/support';
import { launchTestServer, type TestServer } from '../support/test-server';
import { box, extract, multipolygon, node, spot, startCity, street, viewMap } from './support';
import { inventTown, TOWN_CENTRE } from './towns';

const house = (east: number, number: string) =>
  node(east, 10, {
    'addr:street': 'Müllerstraße',
    'addr:housenumber': number,
    'addr:postcode': '13353',
  });

const TOWN = [
  node(0, 500, { place: 'town', name: 'Pawton' }),
  node(0, 100, { place: 'suburb', name: 'Westside' }),
  ...multipolygon({ boundary: 'administrative', admin_level: '10', name: 'Docklands' }, [
    box(3500, -500, 1500),
  ]),
  street('Müllerstraße', '0 0, 300 0'),
  street('Müllerstraße', '300 0, 600 0'),
  street('Müllerstraße', '600 0, 900 30'),
  street('Church Lane', '0 800, 200 800'),
  street('Church Lane', '4000 0, 4200 0'),
  house(100, '12'),
  house(200, '12a'),
  house(800, '120'),
  box(100, 200, 50, { place: 'square', name: 'Senaatintori', 'name:en': 'Senate Square' }),
  node(500, 500, { railway: 'station', name: 'Quayhead' }),
  node(300, 300, { historic: 'memorial', name: 'Victory Gate Plaque' }),
  node(900, 900, { historic: 'city_gate', name: 'Victory Gate North', wikidata: 'Q1' }),
];

describe('in a small town', () => {
  let server: TestServer;
  let find: ReturnType<typeof viewMap>['find'];
  beforeAll(async () => {
    server = await launchTestServer();
    // Twice, as where two extracts overlap.
    const files = { 'a.pbf': extract(TOWN), 'b.pbf': extract(TOWN) };
    await createImporter(server.db, server.dataDir).importFiles(files);
    ({ find } = viewMap(await server.member('ana')));
  });
  afterAll(() => server.close());

  test.each([
    ['Müllerstraße', 'Müllerstraße', 'street'],
    ['muellerstr', 'Müllerstraße', 'street'],
    ['muller strasse', 'Müllerstraße', 'street'],
    ['Mülerstraße', 'Müllerstraße', 'street'],
    ['Müllerstr. 12', 'Müllerstraße 12', 'address'],
    ['12A Müllerstraße', '12a Müllerstraße', 'address'],
    ['Müllerstraße 12, 13353 Pawton', 'Müllerstraße 12', 'address'],
    ['Müllerstraße 77', 'Müllerstraße', 'street'],
    ['enaatintori', 'Senaatintori', 'square'],
    ['Zenaatintori', 'Senaatintori', 'square'],
    ['church ln', 'Church Lane', 'street'],
    ['senaat', 'Senaatintori', 'square'],
    ['senate square', 'Senaatintori', 'square'],
    ['quayhead station', 'Quayhead', 'station'],
    ['victory gate', 'Victory Gate North', 'landmark'],
    ['westside', 'Westside', 'district'],
    ['docklands', 'Docklands', 'district'],
    ['13353', '13353', 'postcode'],
    ['München', 'Munich', 'city'],
    ['Helsinky', 'Helsinki', 'city'],
  ])('"%s" finds %s first', async (typed, name, kind) => {
    expect((await find(typed))[0]).toMatchObject({ name, kind });
  });

  test('a house is at its own door', async () => {
    expect((await find('Müllerstraße 120'))[0]).toMatchObject(spot(800, 10));
  });

  test('a street of many ways is one result, on the street', async () => {
    const found = await find('Müllerstraße');
    expect(found).toMatchObject([{ context: 'Westside, Pawton', sample: false }]);
    expect(metresBetween(found[0]!, spot(450, 0))).toBeLessThan(160);
  });

  test('namesakes show their district, the nearer first, and the district picks one', async () => {
    const contexts = async (...asked: Parameters<typeof find>) =>
      (await find(...asked)).map(({ context }) => context);
    const both = ['Westside, Pawton', 'Docklands, Pawton'];
    expect(await contexts('church lane')).toEqual(both);
    expect(await contexts('church lane', spot(4000, 0))).toEqual(both.toReversed());
    expect(await contexts('church lane, docklands')).toEqual(['Docklands, Pawton']);
  });

  test.each(['xqzzy', '%', '"*\'', '🐕'])('%s finds nothing', async (typed) => {
    expect(await find(typed)).toEqual([]);
  });
});

test("each of a generated town's streets is in its tile, and first for its name", async () => {
  const { importFiles, find, streetsAt } = await startCity();
  const { elements, bounds } = inventTown(7, 400);
  await importFiles({ town: toPbf(elements, { bounds, blockSize: 500 }) });
  const streets = new Map(
    elements.flatMap(({ tags, refs }) =>
      tags?.highway && tags.name ? [[tags.name, refs![1]]] : [],
    ),
  );
  expect(streets.size).toBeGreaterThan(20);
  for (const [name, ref] of streets) {
    const { lon, lat } = elements.find(({ id }) => id === ref)!;
    expect(await streetsAt([lon!, lat!])).toContain(name);
    expect((await find(name, TOWN_CENTRE))[0]?.name).toBe(name);
  }
  for (const country of ['Germany', 'Deutschland']) {
    const [found] = await find(`Dackelgasse 3, Berlin, ${country}`, TOWN_CENTRE);
    expect(found?.name).toBe('Dackelgasse 3');
  }
});

test('a venue without an address is near a street, whichever was imported first', async () => {
  const { importFiles, venues } = await startCity();
  const list = (name: string, north: number, address = '') => {
    const { lat, lon } = spot(100, north);
    return {
      [name]: csv('name,category,lat,lon,address', `${name},cafe,${lat},${lon},${address}`),
    };
  };
  const nearOf = async () =>
    Object.fromEntries((await venues()).map(({ name, near }) => [name, near]));
  const dogPark = box(4000, 20, 40, { leisure: 'dog_park' });
  await importFiles(list('Before', 40));
  await importFiles({ town: extract([...TOWN, dogPark]) });
  await importFiles({
    ...list('After', 780),
    ...list('Addressed', 90, 'Yard 1'),
    ...list('Far', 90_000),
  });
  expect(await nearOf()).toEqual({
    Before: 'Müllerstraße, Westside',
    'Dog park': 'Church Lane, Docklands',
    After: 'Church Lane, Westside',
    Addressed: null,
    Far: null,
  });

  await importFiles({ town: extract([...TOWN, dogPark, street('New Cut', '4000 45, 4200 45')]) });
  expect(await nearOf()).toMatchObject({ 'Dog park': 'New Cut, Docklands' });
});

test('a location has its time zone, whether it is suggested or named in a search', async () => {
  const { member } = await startCity();
  const { locations } = await member.call(cityMapEndpoints.locations, { query: { q: 'Helsinki' } });
  expect(locations[0]?.timeZone).toBe('Europe/Helsinki');
  const query = { ...spot(0, 0), q: 'cafe in Helsinki' };
  const { understood } = await member.call(venueSearchEndpoints.search, { query });
  expect(understood.at(-1)?.location?.timeZone).toBe('Europe/Helsinki');
});
