import { expect, test } from 'vitest';
import { importVenues } from '../support/venues';
import { cafe, north, startSearching, vet } from './searching';

const OPEN = { opening_hours: '24/7' };
const SHUT = { opening_hours: '20:00-23:00' };

test('typed words set the filters that they mean, and each can be taken back', async () => {
  const { search, names } = await startSearching([
    cafe('Amber', OPEN),
    cafe('Basil', { ...SHUT, outdoor_seating: 'yes' }),
    vet('Cedar', OPEN),
    vet('Dune', SHUT),
    { leisure: 'dog_park', name: 'Elm', barrier: 'fence' },
    { leisure: 'dog_park', name: 'Fern' },
    { leisure: 'park', name: 'Gorse' },
    { tourism: 'hotel', name: 'Hazel' },
    { amenity: 'restaurant', name: 'Old Hotel Grill' },
  ]);
  for (const [q, ...expected] of [
    ['open cafe', 'Amber'],
    ['vet open now', 'Cedar'],
    ['fenced dog park', 'Elm'],
    ['off leash', 'Elm', 'Fern'],
    ['Off-Leash fern', 'Fern'],
    ['hotel', 'Hazel'],
    ['a café with outdoor seating', 'Basil'],
    ['hotel or vet', 'Cedar', 'Dune', 'Hazel'],
  ]) {
    expect.soft(await names({ q }), q).toEqual(expected);
  }

  const { understood } = await search({ q: 'vet open now' });
  expect(understood).toEqual([
    { typed: 'vet', textWithout: 'open now', filters: { category: ['vet'] } },
    { typed: 'open now', textWithout: 'vet', filters: { openNow: true } },
  ]);
  expect(await names({ q: understood[1].textWithout })).toEqual(['Cedar', 'Dune']);
});

test('a venue that is really called so is still found', async () => {
  const { search, names } = await startSearching([
    cafe('Open House', SHUT),
    cafe('Noodle House', OPEN),
    { amenity: 'restaurant', name: 'Beach' },
    { amenity: 'restaurant', name: 'Café Ludwig' },
    cafe('Dog in the Fog'),
    vet('Ames', { 'addr:street': 'Park Lane' }),
  ]);
  expect(await search({ q: 'open house' })).toMatchObject({
    venues: [{ name: 'Open House' }],
    understood: [],
  });
  expect(await names({ q: 'open cafe' })).toEqual(['Noodle House']);
  expect(await names({ q: 'open house', openNow: true })).toEqual(['Noodle House']);
  expect(await names({ q: 'beach' })).toEqual(['Beach']);
  expect(await names({ q: 'cafe ludwig' })).toEqual(['Café Ludwig']);
  expect(await names({ q: 'dog in the fog' })).toEqual(['Dog in the Fog']);
  expect(await names({ q: 'park lane' })).toEqual(['Ames']);
});

test('the words of a sentence, and a phrase that is half typed, empty no list', async () => {
  const { names } = await startSearching([
    cafe('Amber', OPEN),
    cafe('Basil', SHUT),
    vet('Cedar', OPEN),
    vet('Dune', SHUT),
    { leisure: 'dog_park', name: 'Elm', barrier: 'fence' },
    { amenity: 'restaurant', name: 'The Good Dog' },
    { amenity: 'restaurant', name: 'Best Food' },
  ]);
  for (const [q, ...expected] of [
    ['where can I get coffee?', 'Amber', 'Basil'],
    ['cafe with my dog', 'Amber', 'Basil'],
    ['hundefreundliches Café in der Nähe', 'Amber', 'Basil'],
    ['cafe open on Sunday', 'Amber', 'Basil'],
    ['find a vet near home', 'Cedar', 'Dune'],
    ['vet ope', 'Cedar', 'Dune'],
    ['vet open n', 'Cedar'],
    ['24h vet', 'Cedar'],
    ['Tierarzt geöffnet', 'Cedar'],
    ['off-leash area', 'Elm'],
    ['eingezäunter Hundeauslauf', 'Elm'],
    ['somewhere to eat', 'The Good Dog', 'Best Food'],
    ['good dog', 'The Good Dog'],
    ['best food', 'Best Food'],
    ['vet xq'],
  ]) {
    expect.soft(await names({ q }), q).toEqual(expected);
  }
  expect(await names({ q: 'dog friendly places near me' })).toHaveLength(7);
});

test("words for kinds work in the country's languages and in the member's own", async () => {
  const { server, names } = await startSearching([
    vet('Praxis Dr. Amsel'),
    { leisure: 'dog_park', name: 'Am Weiher' },
    cafe('Sunrise'),
    { amenity: 'restaurant', name: 'Zinc Table' },
  ]);
  for (const q of ['Tierarzt', 'tierärztin', 'tierar']) {
    expect(await names({ q })).toEqual(['Praxis Dr. Amsel']);
  }
  expect(await names({ q: 'Hundewiese' })).toEqual(['Am Weiher']);
  expect(await names({ q: 'pizzeria' })).toEqual([]);
  expect(await names({ q: 'kahvila' })).toEqual([]);
  expect(await names({ q: 'kahvila', lang: 'fi-FI' })).toEqual(['Sunrise']);
  expect(await names({ q: 'ドッグラン', lang: 'ja' })).toEqual(['Am Weiher']);
  expect(await names({ q: 'vet', lang: 'constructor' })).toEqual(['Praxis Dr. Amsel']);

  const helsinki = { lat: 60.17, lon: 24.94 };
  await importVenues(server, [{ ...helsinki, tags: cafe('Aamu') }]);
  expect(await names({ ...helsinki, q: 'kahvila' })).toEqual(['Aamu']);
});

test('an exact name further off beats a near miss', async () => {
  const { server, search } = await startSearching([cafe('Valeria Wine')]);
  await importVenues(server, [{ ...north(29_000), tags: vet('Valera') }]);
  expect(await search({ q: 'Valera' })).toMatchObject({ venues: [{}], closeMatches: true });
  await importVenues(server, [{ ...north(14_000), tags: vet('Valera') }]);
  expect(await search({ q: 'Valera' })).toMatchObject({
    venues: [],
    closeMatches: false,
    furtherOff: [{ name: 'Valera', distanceM: 14_000 }],
  });
  expect(await search({ q: 'Valera', category: 'cafe' })).toMatchObject({
    venues: [{ name: 'Valeria Wine' }],
    furtherOff: [],
  });
});
