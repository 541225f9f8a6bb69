import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import { openStatusAt } from '@pet-friends/core/hours';
import { toIso } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { closeVenue } from '@/services/venues/write-venues';
import { TEST_NOW } from '../support/test-server';
import { openCafe } from '../support/venue-visits';
import { importVenues, importSamples } from '../support/venues';

test('a place comes in full, each fact with its source and date', async () => {
  const { read, readFact } = await openCafe({
    dog: 'leashed',
    website: 'https://cup.example/',
    phone: '+49 30 5550100',
    rating: '4.5',
  });
  expect(await read()).toMatchObject({
    name: 'Corner Cup',
    website: 'https://cup.example/',
    phone: '+49 30 5550100',
    rating: 4.5,
    ratingCount: 1,
    dogPolicy: 'welcome',
    petFriendly: true,
    source: 'osm',
    status: 'active',
    open: { state: 'unknown', until: null },
  });
  expect(await readFact('leash')).toMatchObject({
    value: 'required',
    recorded: { value: 'required', source: 'osm', at: toIso(TEST_NOW) },
  });
  expect(await readFact('waterBowl')).toMatchObject({ value: null, recorded: null, tallies: [] });
});

test('`at` moves the open state and the week, in step with the list', async () => {
  const { ada, params, read, search } = await openCafe({ opening_hours: 'Mo-Fr 09:00-18:00' });
  expect((await read()).open).toEqual({ state: 'open', until: '2027-01-06T17:00:00.000Z' });

  const at = '2027-07-03T12:00:00+02:00';
  const saturday = await ada.call(endpoints.read, { params, query: { at } });
  expect(saturday.open).toEqual({ state: 'closed', until: '2027-07-05T07:00:00.000Z' });
  expect(openStatusAt(saturday, Date.parse(at))).toEqual(saturday.open);
  expect((await search({ at }))[0]?.open).toEqual(saturday.open);
});

test.each(['tomorrow', '2029-01-01T00:00:00Z'])('`at` of %s is refused by name', async (at) => {
  const { ada, params } = await openCafe();
  const { status, body } = await ada.send(endpoints.read, { params, query: { at } });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([400, ['at']]);
});

test.each(['v_999', 'v_0', 'v_99999999999999999999', 'v_1\0', "'"])(
  'the id %j is not found',
  async (id) => {
    const { ada } = await openCafe();
    const params = { id };
    const replies = await Promise.all([
      ada.send(endpoints.read, { params, query: {} }),
      ada.send(endpoints.listTips, { params, query: {} }),
      ada.send(endpoints.listPhotos, { params, query: {} }),
      ada.send(endpoints.save, { params }),
      ada.send(endpoints.unsave, { params }),
      ada.send(endpoints.rate, { params, body: { stars: 3 } }),
      ada.send(endpoints.withdrawFact, { params: { id, fact: 'leash' } }),
    ]);
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  },
);

test('saved places are private, come last saved first, and can be saved twice', async () => {
  const { server, id, ada, bob, read } = await openCafe();
  const [park = ''] = await importVenues(server, [
    { lat: 52.53, lon: 13.41, tags: { leisure: 'park', name: 'Elm Green' } },
  ]);
  for (const saved of [id, park, id]) {
    server.clock.now += 1000;
    await ada.call(endpoints.save, { params: { id: saved } });
  }
  const first = await ada.call(endpoints.listSaved, { query: { limit: 1 } });
  const rest = await ada.call(endpoints.listSaved, { query: { cursor: first.nextCursor! } });
  expect([...first.venues, ...rest.venues].map((venue) => venue.id)).toEqual([park, id]);
  expect([(await read(ada)).saved, (await read(bob)).saved]).toEqual([true, false]);
  expect((await bob.call(endpoints.listSaved, { query: {} })).venues).toEqual([]);

  await ada.call(endpoints.unsave, { params: { id } });
  await ada.call(endpoints.unsave, { params: { id } });
  expect((await read(ada)).saved).toBe(false);
});

test('the 501st place is not saved, and says why', async () => {
  const { server, ada, params } = await openCafe();
  const rows = Array.from({ length: 500 }, (_, index) => `v_${index + 100}`);
  await server.db
    .insertInto('savedVenues')
    .values(rows.map((venueId) => ({ userId: ada.id, venueId, createdAt: TEST_NOW })))
    .execute();
  const { status, body } = await ada.send(endpoints.save, { params });
  expect([status, body.error?.message]).toEqual([409, expect.stringContaining('500')]);
});

test('a place that closed down leaves search, and stays readable and marked', async () => {
  const { server, id, params, ada, read, search } = await openCafe({ opening_hours: '24/7' });
  await ada.call(endpoints.save, { params });
  await server.db.transaction().execute((trx) => closeVenue(trx, id));
  await server.context.venueSearch.catchUp();

  expect(await search()).toEqual([]);
  expect(await read()).toMatchObject({ status: 'closed', open: { state: 'closed' } });
  const { venues } = await ada.call(endpoints.listSaved, { query: {} });
  expect(venues).toMatchObject([{ id, status: 'closed' }]);
});

test('a saved sample is still there, labelled, once an import has retired it', async () => {
  const { server, ada } = await openCafe();
  const paris = { lat: 48.85, lon: 2.35 };
  const [id = ''] = await importSamples(server, [
    { ...paris, tags: { amenity: 'cafe', name: 'Made Up' } },
  ]);
  await ada.call(endpoints.save, { params: { id } });
  await importVenues(server, [{ ...paris, lat: 48.9, tags: { amenity: 'cafe', name: 'Réel' } }]);

  const { venues } = await ada.call(endpoints.listSaved, { query: {} });
  expect(venues).toMatchObject([{ id, sample: true, status: 'retired' }]);
});
