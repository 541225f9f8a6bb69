import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { expect, test } from 'vitest';
import { TOWN } from './support/friends';
import { startModeration } from './support/reports';
import { importPlaces } from './support/venues';

async function startWithCafe() {
  const cast = await startModeration();
  const tags = { id: 'node/1', amenity: 'cafe', name: 'Nook', dog: 'outside' };
  const importCafe = (more = {}) =>
    importPlaces(cast.server, [{ ...TOWN, tags: { ...tags, ...more } }]);
  const [id] = await importCafe();
  const search = async () =>
    (await cast.dan.call(venueSearchEndpoints.search, { query: TOWN })).venues;
  return { ...cast, id: id!, importCafe, search };
}

test('a correction shows in search at once, and outlasts an import', async () => {
  const { ben, id, report, queue, decide, importCafe, search } = await startWithCafe();
  const filed = await report(ben, 'venue', id, { venueProblem: 'dog_policy' });
  expect(await queue()).toMatchObject([
    { author: null, content: { place: { name: 'Nook', dogPolicy: 'outside' } } },
  ]);

  const changes = { dogPolicy: 'inside', openingHours: '24/7' } as const;
  await decide(filed, { action: 'correct_venue', changes });
  const corrected = [{ id, dogPolicy: 'inside', open: { state: 'open' } }];
  expect(await search()).toMatchObject(corrected);
  await importCafe({ opening_hours: 'Su 10:00-11:00' });
  expect(await search()).toMatchObject(corrected);
});

test('a closed venue leaves search, and an import does not bring it back', async () => {
  const { ben, id, report, decide, importCafe, search } = await startWithCafe();
  await decide(await report(ben, 'venue', id), { action: 'close_venue' });
  expect(await search()).toEqual([]);
  await importCafe({ cuisine: 'cake' });
  expect(await search()).toEqual([]);
});

test("a verdict on one of a venue's problems leaves its others open", async () => {
  const { ben, cem, id, report, queue, decide } = await startWithCafe();
  const filed = await report(ben, 'venue', id, { venueProblem: 'hours' });
  await report(cem, 'venue', id, { venueProblem: 'hours' });
  await report(ben, 'venue', id, { venueProblem: 'position' });
  await decide(filed, { action: 'dismiss' });
  expect(await queue()).toMatchObject([{ venueProblem: 'position' }]);
});

test('a suggested place is added once, with the changes of the moderator', async () => {
  const { ben, decide, search } = await startWithCafe();
  const filed = await ben.call(reportEndpoints.suggestPlace, {
    body: { name: 'vet dr wolf', category: 'vet', lat: TOWN.lat + 0.001, lon: TOWN.lon },
  });
  const add = () => decide(filed, { action: 'add_venue', changes: { name: 'Dr Wolf' } });
  await Promise.allSettled([add(), add(), add()]);
  expect(await search()).toMatchObject([{ name: 'Nook' }, { name: 'Dr Wolf', category: 'vet' }]);
});

test.each([
  { action: 'remove' },
  { action: 'suspend' },
  { action: 'add_venue' },
  { action: 'correct_venue', changes: { lat: 1 } },
  { action: 'correct_venue', changes: { openingHours: 'ask the owner' } },
] as const)('%j on a venue is refused, and the report stays open', async (verdict) => {
  const { ben, id, report, queue, decide } = await startWithCafe();
  await expect(decide(await report(ben, 'venue', id), verdict)).rejects.toThrow('400');
  expect(await queue()).toHaveLength(1);
});
