import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { expect, test } from 'vitest';
import { importVenues } from '../support/venues';
import { cafe, HERE, north, startSearching, vet } from './searching';

test('a listed venue has exactly the declared fields', async () => {
  const { search, ids } = await startSearching([
    cafe('"Ümit\'s" \\ </b> 🐶', { dog: 'outside', rating: '4.5', opening_hours: '09:00-18:00' }),
  ]);
  const reply = await search();
  expect(venueSearchEndpoints.search.output.parse(reply)).toEqual(reply);
  expect(reply.venues).toEqual([
    {
      id: ids[0],
      name: '"Ümit\'s" \\ </b> 🐶',
      category: 'cafe',
      kind: 'cafe',
      dogFacts: {},
      lat: expect.closeTo(north(100).lat, 6),
      lon: HERE.lon,
      address: '',
      rating: 4.5,
      ratingCount: 1,
      petFriendly: true,
      dogPolicy: 'outside',
      photoRefs: [],
      sample: false,
      timeZone: 'Europe/Berlin',
      distanceM: 100,
      open: { state: 'open', until: '2027-01-06T17:00:00.000Z' },
    },
  ]);
});

test('places that ban dogs show only when their name is searched for', async () => {
  const { names } = await startSearching([
    cafe('Amber', { dog: 'no', 'addr:street': 'Quay' }),
    cafe('Basil'),
    cafe('Cedar', { dog: 'outside' }),
    cafe('Dune', { dog: 'leashed' }),
    cafe('Elm', { dog: 'inside' }),
  ]);
  expect(await names()).toEqual(['Basil', 'Cedar', 'Dune', 'Elm']);
  expect(await names({ dogs: 'confirmed' })).toEqual(['Cedar', 'Dune', 'Elm']);
  expect(await names({ dogs: 'inside' })).toEqual(['Elm']);
  expect(await names({ q: 'amber' })).toEqual(['Amber']);
  expect(await names({ q: 'amber', dogs: 'confirmed' })).toEqual([]);
  expect(await names({ q: 'quay' })).toEqual([]);
  expect(await names({ q: 'coffee' })).not.toContain('Amber');
});

test('closed-down, private and unnamed places are not listed', async () => {
  const { names } = await startSearching([
    { 'disused:amenity': 'cafe', name: 'Gone' },
    cafe('Staff Room', { access: 'private' }),
    { amenity: 'cafe' },
    cafe('Here'),
  ]);
  expect(await names()).toEqual(['Here']);
});

test('categories add up, and an unrated place fails a minimum rating', async () => {
  const { names } = await startSearching([
    cafe('Good', { rating: '4' }),
    vet('Unrated'),
    { leisure: 'park', name: 'Fair', rating: '3.9' },
  ]);
  expect(await names({ category: ['vet', 'cafe'] })).toEqual(['Good', 'Unrated']);
  expect(await names({ minRating: 4 })).toEqual(['Good']);
  expect(await names({ radius: 250 })).toEqual(['Good', 'Unrated']);
});

test('fenced and off-leash judge parks, and spare other chosen categories', async () => {
  const { names } = await startSearching([
    { leisure: 'park', name: 'Paddock', barrier: 'fence', dog: 'leashed' },
    { leisure: 'park', name: 'Heath', dog: 'unleashed' },
    cafe('Kiosk'),
  ]);
  expect(await names({ fenced: true })).toEqual(['Paddock']);
  expect(await names({ offLeash: true })).toEqual(['Heath']);
  expect(await names({ offLeash: true, category: ['park', 'cafe'] })).toEqual(['Heath', 'Kiosk']);
});

test('unknown hours are not open, and openNow=false filters nothing', async () => {
  const { names, search } = await startSearching([
    cafe('Blank'),
    cafe('Garbled', { opening_hours: 'ask at the door' }),
    cafe('Shut', { opening_hours: 'Mo-Su 18:00-22:00' }),
    cafe('Lunch', { opening_hours: 'Mo-Su 11:00-15:00' }),
  ]);
  const at = '2027-07-14T10:00:00Z';
  expect(await names({ openNow: true, at })).toEqual(['Lunch']);
  for (const at of ['2027-07-14T19:00:00+02:00', '2027-07-14T19:00+0200', '2027-07-14T17:00Z']) {
    expect(await names({ openNow: true, at })).toEqual(['Shut']);
  }
  expect(await names({ openNow: true, unknownHours: true, at })).toEqual([
    'Blank',
    'Garbled',
    'Lunch',
  ]);
  expect((await search({ openNow: false, at })).venues.map(({ open }) => open.state)).toEqual([
    'unknown',
    'unknown',
    'closed',
    'open',
  ]);
});

test('the open state follows the clock, in the time zone of the venue', async () => {
  const { server, search } = await startSearching(
    [cafe('Hudson Cup', { opening_hours: 'Mo-Su 09:00-17:00' })],
    { lat: 40.73, lon: -73.99 },
  );
  const openAt = async (now: string) => {
    server.clock.now = Date.parse(now);
    return (await search()).venues[0]?.open;
  };
  expect(await openAt('2027-07-14T20:00Z')).toEqual({
    state: 'open',
    until: '2027-07-14T21:00:00.000Z',
  });
  expect(await openAt('2027-07-14T21:00Z')).toMatchObject({ state: 'closed' });
  expect(await openAt('2027-07-14T09:00Z')).toEqual({
    state: 'closed',
    until: '2027-07-14T13:00:00.000Z',
  });
});

test('each position gets its own answer, across longitude 180 too', async () => {
  const { server, names } = await startSearching();
  await importVenues(server, [
    { lat: 53.538, lon: 12.405, tags: cafe('Edge') },
    { lat: -16.8, lon: -179.995, tags: cafe('Date Line') },
  ]);
  expect(await names({ lat: 53.5201, lon: 12.405, radius: 1000 })).toEqual([]);
  expect(await names({ lat: 53.5299, lon: 12.405, radius: 1000 })).toEqual(['Edge']);
  expect(await names({ lat: -16.8, lon: 179.995 })).toEqual(['Date Line']);
});

test('pages have no repeats or gaps among places on one spot, while more are added', async () => {
  const { server, search } = await startSearching();
  const stalls = Array.from({ length: 13 }, (_, index) => `Stall ${index}`);
  await importVenues(
    server,
    stalls.map((name) => ({ ...north(200), tags: cafe(name) })),
  );
  let page = await search({ limit: 4 });
  await importVenues(server, [{ ...north(50), tags: cafe('Newcomer') }]);
  const seen = [...page.venues];
  while (page.nextCursor) {
    page = await search({ limit: 4, cursor: page.nextCursor });
    seen.push(...page.venues);
  }
  expect(seen.map(({ name }) => name).sort()).toEqual(stalls.sort());
});

test('a wrong query is refused with the field at fault', async () => {
  const { member } = await startSearching();
  const faults = [
    { lat: 91 },
    { lat: '' },
    { lon: 'east' },
    { radius: 50_001 },
    { radius: 0 },
    { limit: 201 },
    { category: 'zoo' },
    { openNow: 'perhaps' },
    { minRating: 6 },
    { dogs: 'all' },
    { q: 'a\0' },
    { q: 'a'.repeat(201) },
    { at: 'noon' },
    { at: '2029-01-01T00:00:00Z' },
    { cursor: 'page-2' },
  ];
  for (const fault of faults) {
    const { status, body } = await member.send(venueSearchEndpoints.search, {
      query: { ...HERE, ...fault },
    });
    const [field = ''] = Object.keys(fault);
    expect.soft(status, field).toBe(400);
    expect.soft(Object.keys(body.error?.fields ?? {}).join()).toContain(field);
  }
});
