import { deskEndpoints } from '@pet-friends/contracts/desk';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { DAY_MS } from '@pet-friends/core/time';
import type { FactValue } from '@pet-friends/core/votes';
import { expect, test } from 'vitest';
import { TOWN } from './support/friends';
import { startModeration } from './support/reports';
import type { TestMember } from './support/test-server';
import { importVenues } from './support/venues';

async function startWithCafes(count = 1) {
  const cast = await startModeration();
  const { server, ben, cem, dan, mia } = cast;
  const cafes = Array.from({ length: count }, (_, index) => ({
    lat: TOWN.lat + index / 1000,
    lon: TOWN.lon,
    tags: { amenity: 'cafe', name: `Nook ${index}`, dog: 'outside' },
  }));
  const ids = await importVenues(server, cafes);
  const params = { id: ids[0]! };
  function say(member: TestMember, value: FactValue, id = params.id) {
    server.clock.now += 1;
    return member.call(venueEndpoints.setFact, { params: { id, fact: 'policy' }, body: { value } });
  }
  async function twoSay(value: FactValue, id?: string) {
    for (const member of [ben, cem]) await say(member, value, id);
    server.clock.now += 1;
  }
  const search = async () => (await dan.call(venueSearchEndpoints.search, { query: TOWN })).venues;
  const correct = (dogPolicy: 'inside') =>
    mia.call(deskEndpoints.editVenue, { params, body: { dogPolicy } });
  return { ...cast, ids, params, say, twoSay, search, correct };
}

const MARKED = { dogPolicy: 'no', membersSayNo: true };

test('places where two say "no dogs" stay listed and go to a moderator, who can undo it all', async () => {
  const { ben, cem, mia, ids, twoSay, search, queue } = await startWithCafes(12);
  for (const id of ids) await twoSay('no', id);
  expect(await search()).toMatchObject(ids.map(() => MARKED));
  const votes = [cem, ben].map(({ id }) => ({ member: { id }, fact: 'policy', value: 'no' }));
  expect(await queue()).toMatchObject(ids.map((targetId) => ({ targetId, votes })));

  for (const params of [ben, cem]) await mia.call(reportEndpoints.suspend, { params });
  expect(await search()).toMatchObject(ids.map(() => ({ dogPolicy: 'outside' })));
  expect(await queue()).toEqual([]);

  for (const params of [ben, cem]) await mia.call(reportEndpoints.liftSuspension, { params });
  expect(await search()).toMatchObject(ids.map(() => MARKED));
});

test('dismissing sets the votes aside, and undoing that brings them back', async () => {
  const { mia, twoSay, search, queue, decide } = await startWithCafes();
  await twoSay('no');
  const params = await decide((await queue())[0]!, { action: 'dismiss' });
  expect([await search(), await queue()]).toMatchObject([[{ dogPolicy: 'outside' }], []]);
  await mia.call(reportEndpoints.undo, { params });
  expect([await search(), await queue()]).toMatchObject([[MARKED], [{ id: params.id }]]);
});

test('a place leaves search only once a moderator confirms the ban', async () => {
  const { twoSay, search, queue, decide } = await startWithCafes();
  await twoSay('no');
  await decide((await queue())[0]!, { action: 'correct_venue', changes: { dogPolicy: 'no' } });
  expect([await search(), await queue()]).toEqual([[], []]);
});

test('a correction stands over earlier votes, and for 90 days over later ones', async () => {
  const { server, ben, say, twoSay, search, queue, correct } = await startWithCafes();
  await twoSay('no');
  await correct('inside');
  expect([await search(), await queue()]).toMatchObject([[{ dogPolicy: 'inside' }], []]);

  server.clock.now += 89 * DAY_MS;
  await say(ben, 'welcome');
  expect(await queue()).toEqual([]);
  await twoSay('outside');
  expect(await search()).toMatchObject([{ dogPolicy: 'inside' }]);
  expect(await queue()).toMatchObject([{ votes: [{ value: 'outside' }, { value: 'outside' }] }]);

  server.clock.now += 2 * DAY_MS;
  await twoSay('outside');
  expect([await search(), await queue()]).toMatchObject([[{ dogPolicy: 'outside' }], []]);
});

test("a suspended member's rating and tip do not count", async () => {
  const { ben, cem, mia, params, search } = await startWithCafes();
  await ben.call(venueEndpoints.rate, { params, body: { stars: 1, tip: 'Crooks' } });
  await cem.call(venueEndpoints.rate, { params, body: { stars: 5 } });
  await mia.call(reportEndpoints.suspend, { params: ben });
  expect(await search()).toMatchObject([{ rating: 5, ratingCount: 1 }]);
  expect((await cem.call(venueEndpoints.listTips, { params, query: {} })).tips).toEqual([]);
});

test("a moderator sees a member's recent votes and reports", async () => {
  const { ben, mia, params, say, report } = await startWithCafes();
  await say(ben, 'no');
  await report(ben, 'venue', params.id, { reason: 'Write to ben@example.org' });
  const record = await mia.call(deskEndpoints.readMember, { params: ben });
  expect(record).toMatchObject({
    votes: [{ venueName: 'Nook 0', value: 'no' }],
    reports: [{ targetType: 'venue', status: 'open' }],
  });
  expect(record.reports[0]?.reason).not.toContain('example.org');
});
