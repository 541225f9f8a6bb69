import { deskEndpoints as desk } from '@pet-friends/contracts/desk';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { DAY_MS, toIso } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { TOWN } from './support/friends';
import { startModeration } from './support/reports';
import { importVenues } from './support/venues';

async function startWithCafe() {
  const cast = await startModeration();
  const tags = { id: 'node/1', amenity: 'cafe', name: 'Nook', dog: 'outside' };
  const importCafe = (more = {}) =>
    importVenues(cast.server, [{ ...TOWN, tags: { ...tags, ...more } }]);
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
  const filed = await ben.call(reportEndpoints.suggestVenue, {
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

test.each([
  { action: 'correct_venue', changes: { name: 'Cranny', dogPolicy: 'no' } },
  { action: 'close_venue' },
] as const)('%j can be undone', async (verdict) => {
  const { ben, mia, id, report, decide, search } = await startWithCafe();
  const before = await search();
  const params = await decide(await report(ben, 'venue', id), verdict);
  expect(await search()).toEqual([]);
  await mia.call(reportEndpoints.undo, { params });
  expect(await search()).toEqual(before);
});

test('a suggestion is checked for duplicates, and adding it can be undone', async () => {
  const { ben, mia, id, decide, search } = await startWithCafe();
  const suggested = {
    name: 'Café Nook',
    category: 'cafe',
    lat: TOWN.lat + 0.001,
    lon: TOWN.lon,
  } as const;
  const duplicatesOf = async (changes: object) =>
    (await mia.call(desk.findDuplicates, { query: { ...suggested, ...changes } })).duplicates;
  expect(await duplicatesOf({})).toEqual([{ id, name: 'Nook', distanceM: 111 }]);
  expect(await duplicatesOf({ name: 'Café Roma' })).toEqual([]);
  expect(await duplicatesOf({ name: 'Café Roma', ...TOWN })).toHaveLength(1);

  const filed = await ben.call(reportEndpoints.suggestVenue, { body: suggested });
  const params = await decide(filed, { action: 'add_venue', changes: { kind: 'pub' } });
  expect((await search())[1]).toMatchObject({ kind: 'pub', category: 'restaurant' });
  await mia.call(reportEndpoints.undo, { params });
  expect(await search()).toMatchObject([{ id }]);
});

test('a moderator edits every field of a place, closes it and reopens it', async () => {
  const { mia, id, search } = await startWithCafe();
  const params = { id };
  const edited = {
    ...{ name: 'Dr Wolf', kind: 'vet', lat: TOWN.lat + 0.001, lon: TOWN.lon, address: 'Ufer 1' },
    ...{ phone: '+49 30 1', emergencyPhone: '+49 30 2', takesEmergencies: 'yes', cuisine: 'cake' },
    ...{ website: 'https://wolf.example', dogPolicy: 'inside', leash: 'required' },
    ...{ waterBowl: 'yes', sizeLimit: 'any', outdoorSeating: 'no', fenced: 'no' },
  } as const;
  await mia.call(desk.editVenue, { params, body: { ...edited, openingHours: 'Mo-Fr 9-5' } });
  expect((await mia.call(desk.readVenue, { params })).fields).toEqual({
    ...edited,
    category: 'vet',
    openingHours: 'Mo-Fr 09:00-17:00',
  });
  const body = { website: 'javascript:alert(1)' };
  expect((await mia.send(desk.editVenue, { params, body })).status).toBe(400);

  await mia.call(desk.editVenue, { params, body: { isClosed: true } });
  expect(await search()).toEqual([]);
  await mia.call(desk.editVenue, { params, body: { isClosed: true } });
  const { reports } = await mia.call(reportEndpoints.listOpen, { query: { status: 'decided' } });
  expect(reports).toMatchObject([
    { content: { venueId: id }, decision: { action: 'close_venue' } },
  ]);
  await mia.call(desk.editVenue, { params, body: { isClosed: false } });
  expect(await search()).toMatchObject([{ name: 'Dr Wolf' }]);
});

test('"closed on Mondays" closes Mondays, and leaves the other days unknown', async () => {
  const { mia, id } = await startWithCafe();
  await mia.call(desk.editVenue, { params: { id }, body: { openingHours: 'closed on Mondays' } });
  const stateAt = async (at: string) =>
    (await mia.call(venueEndpoints.read, { params: { id }, query: { at } })).open.state;
  expect(await stateAt('2027-01-11T12:00:00Z')).toBe('closed');
  expect(await stateAt('2027-01-12T12:00:00Z')).toBe('unknown');
});

test("a merge moves a duplicate's votes, which then ask for a moderator once", async () => {
  const { server, ben, cem, mia, id, queue, search } = await startWithCafe();
  const [twinId] = await importVenues(server, [
    { ...TOWN, tags: { id: 'node/1', amenity: 'cafe', name: 'Nook' } },
    { ...TOWN, tags: { amenity: 'cafe', name: 'The Cranny' } },
  ]).then((ids) => ids.slice(1));
  for (const member of [ben, cem]) {
    const params = { id: twinId!, fact: 'policy' } as const;
    await member.call(venueEndpoints.setFact, { params, body: { value: 'no' } });
  }
  await mia.call(desk.mergeVenues, { params: { id }, body: { duplicateId: twinId! } });
  expect(await search()).toMatchObject([{ id, membersSayNo: true }]);
  expect(await queue()).toMatchObject([{ targetId: id }]);
});

test('the overview counts members and places, and the queue its reports', async () => {
  const { server, ben, mia, id, report } = await startWithCafe();
  await importVenues(server, [
    { ...TOWN, tags: { id: 'node/1', amenity: 'cafe', name: 'Nook', dog: 'yes' } },
    { ...TOWN, tags: { amenity: 'cafe', name: 'Cranny' } },
  ]);
  const lastImportAt = toIso(server.clock.now);
  await report(ben, 'venue', id);
  await server.db
    .updateTable('sessions')
    .set({ lastUsedAt: server.clock.now - 8 * DAY_MS })
    .where('userId', '=', ben.id)
    .execute();
  expect(await mia.call(reportEndpoints.countOpen)).toEqual({ total: 1 });
  expect(await mia.call(desk.overview)).toEqual({
    members: 5,
    activeThisWeek: 4,
    venues: 2,
    confirmedVenues: 1,
    lastImportAt,
  });
});
