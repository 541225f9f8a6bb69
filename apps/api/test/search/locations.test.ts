import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { expect, test } from 'vitest';
import { toXml } from '../import/osm-files';
import { createImporter } from '../import/support';
import { importVenues } from '../support/venues';
import { cafe, HERE, north, park, startSearching, vet } from './searching';

const OPEN = { opening_hours: '24/7' };

/** Locations 4 km apart on a line north, each with a café beside it. */
async function startInTown() {
  const searching = await startSearching();
  const { server } = searching;
  let lastId = 0;
  const node = (metres: number, tags = {}) => ({
    type: 'node',
    id: ++lastId,
    ...north(metres),
    tags,
  });
  const house = { 'addr:street': 'Finkenweg', 'addr:housenumber': '7', 'addr:postcode': '69999' };
  const elements = [
    node(4000),
    node(4100),
    node(8000, { place: 'square', name: 'Reiherplatz' }),
    node(12_000, { railway: 'station', name: 'Talstadt Hauptbahnhof' }),
    node(16_000, { tourism: 'attraction', name: 'Eulenturm', 'name:en': 'Owl Tower' }),
    node(20_000, { place: 'suburb', name: 'Hoher Dachsberg' }),
    node(24_000, house),
    node(-4000, park('Erlengrund')),
    ...['Green', 'Home', 'Street', 'Square', 'Rail', 'Sight', 'District', 'House'].map((name, at) =>
      node(4000 * at - 3600, cafe(`${name} Cup`, { 'addr:street': 'Ring' })),
    ),
    { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'residential', name: 'Amselstraße' } },
  ];
  const { importFiles } = createImporter(server.db, server.context.settings.dataDir);
  await importFiles({ 'town.osm': toXml(elements) });
  await server.context.venueSearch.catchUp();
  return searching;
}

test("the city map's locations move a search, however they are typed", async () => {
  const { search, names } = await startInTown();
  for (const [q, location, venue] of [
    ['cafe near Amselstr.', 'Amselstraße', 'Street Cup'],
    ['cafe on Amselstraße', 'Amselstraße', 'Street Cup'],
    ['cafe near Reiherplatz', 'Reiherplatz', 'Square Cup'],
    ['cafe near reiherp', 'Reiherplatz', 'Square Cup'],
    ['cafe near Reiherpaltz', 'Reiherplatz', 'Square Cup'],
    ['Café am Hauptbahnhof', 'Talstadt Hauptbahnhof', 'Rail Cup'],
    ['coffee close to the Owl Tower with my dog', 'Eulenturm', 'Sight Cup'],
    ['cafe in Dachsberg', 'Hoher Dachsberg', 'District Cup'],
    ['Hoher Dachsberg cafe', 'Hoher Dachsberg', 'District Cup'],
    ['cafe near Finkenweg 7', 'Finkenweg 7', 'House Cup'],
    ['cafe in 69999', '69999', 'House Cup'],
    ['cafe near a park', 'Erlengrund', 'Green Cup'],
  ]) {
    const { venues, understood } = await search({ q });
    expect.soft(understood.at(-1)?.location?.name, q).toBe(location);
    expect.soft(venues, q).toMatchObject([{ name: venue }]);
  }
  // Without "near", half a name is more likely part of a venue's.
  expect(await names({ q: 'cafe am reiherp' })).toEqual([]);
  expect(await names({ q: 'cafe home' })).toEqual(['Home Cup']);
});

test('the assistant knows the same locations', async () => {
  const { member } = await startInTown();
  const body = { text: 'Is there a cafe near Reiherplatz?', ...HERE };
  expect(await member.call(assistantEndpoints.ask, { body })).toMatchObject({
    text: expect.stringContaining('near Reiherplatz'),
    venues: [{ name: 'Square Cup' }],
  });
});

test('"near" moves the search to a location, or is text where there is none such', async () => {
  const { server, member, search, names } = await startSearching([
    cafe('Home Cup', { 'addr:street': 'Quillgasse' }),
    cafe('Other Cup'),
  ]);
  const potsdam = { lat: 52.399, lon: 13.066 };
  await importVenues(server, [
    { ...potsdam, tags: cafe('Far Cup', OPEN) },
    { ...north(50, potsdam), tags: vet('Far Vet', OPEN) },
  ]);
  const q = 'cafe near Potsdam open now';
  const { venues, understood } = await search({ q });
  expect(venues).toMatchObject([{ name: 'Far Cup' }]);
  expect(venues[0].distanceM).toBeLessThan(500);
  expect(understood.at(-1)).toMatchObject({
    typed: 'near Potsdam',
    textWithout: 'cafe open now',
    location: { name: 'Potsdam' },
  });
  expect(await member.call(venueSearchEndpoints.count, { query: { ...HERE, q } })).toEqual({
    total: 1,
  });
  expect(await search({ q: 'cafe near Quillgasse' })).toMatchObject({
    venues: [{ name: 'Home Cup', distanceM: 0 }, { name: 'Other Cup' }],
    understood: [{}, { location: { name: 'Quillgasse' } }],
  });
  await importVenues(server, [{ ...north(2000), tags: park('Potsdam') }]);
  expect(await names({ q: 'cafe near Potsdam' })).toEqual(['Other Cup', 'Home Cup']);
  expect(await names({ q: 'cafe near quillg' })).toEqual(['Home Cup']);
  expect((await search({ q: 'cafe near quillg' })).understood).toHaveLength(1);
});

test('a town far off, with no venues, is the last thing that a phrase is taken for', async () => {
  const { search } = await startSearching([{ tourism: 'hotel', name: 'Hilton' }, cafe('Cup')]);
  const locationOf = async (q: string) => (await search({ q })).understood.at(-1)?.location;
  expect(await locationOf('cafe near Hilton')).toMatchObject({ name: 'Hilton', lon: HERE.lon });
  expect((await locationOf('cafe in München'))?.name).toBe('Munich, Bavaria, Germany');
  expect(await locationOf('cafe München')).toBeUndefined();
});
