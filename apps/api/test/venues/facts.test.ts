import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import { DAY_MS, toIso } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { lapseOldVotes } from '@/services/venues/recount-queue';
import { createClient } from '../support/client';
import { TEST_NOW } from '../support/test-server';
import { openCafe } from '../support/venue-visits';

test('one vote fills in an unknown, reaches search at once, and can be taken back', async () => {
  const { id, ada, say, readFact, search } = await openCafe();
  await say(ada, 'policy', 'inside');
  expect(await search({ dogs: 'inside' })).toMatchObject([{ id, dogPolicy: 'inside' }]);
  expect(await readFact('policy')).toEqual({
    fact: 'policy',
    value: 'inside',
    recorded: null,
    tallies: [{ value: 'inside', voices: 1, latestAt: toIso(TEST_NOW) }],
    own: 'inside',
  });

  await ada.call(endpoints.withdrawFact, { params: { id, fact: 'policy' } });
  expect(await search()).toMatchObject([{ dogPolicy: 'unknown', petFriendly: null }]);
});

test('a member has one vote however often they speak, and it takes two to ban dogs', async () => {
  const { ada, bob, say, read } = await openCafe();
  for (const value of ['inside', 'no', 'no'] as const) await say(ada, 'policy', value);
  expect((await read()).dogPolicy).toBe('unknown');

  await say(bob, 'policy', 'no');
  expect(await read()).toMatchObject({ dogPolicy: 'no', petFriendly: false });
});

test('a lone dissent is shown beside the imported value, and a second vote overturns it', async () => {
  const { ada, bob, cat, say, readFact } = await openCafe({ dog: 'outside' });
  await say(bob, 'policy', 'inside');
  expect(await readFact('policy')).toMatchObject({
    value: 'outside',
    tallies: [{ value: 'inside', voices: 1 }],
    own: null,
  });

  await say(cat, 'policy', 'inside');
  await say(ada, 'policy', 'outside');
  expect(await readFact('policy')).toMatchObject({
    value: 'inside',
    recorded: { value: 'outside', source: 'osm' },
    tallies: [
      { value: 'inside', voices: 2 },
      { value: 'outside', voices: 1 },
    ],
  });
});

test("members' votes survive an import, and are weighed against the new data", async () => {
  const { ada, bob, say, rate, addPhoto, importCafe, search } = await openCafe();
  await say(ada, 'policy', 'inside');
  await rate(ada, 4);
  const { key } = await addPhoto(ada);

  await importCafe({ name: 'Corner Cup & Co' });
  expect(await search()).toMatchObject([
    { name: 'Corner Cup & Co', dogPolicy: 'inside', rating: 4, photoRefs: [key] },
  ]);
  await importCafe({ dog: 'outside' });
  expect(await search()).toMatchObject([{ dogPolicy: 'outside' }]);
  await say(bob, 'policy', 'inside');
  await importCafe({ dog: 'no' });
  expect(await search()).toMatchObject([{ dogPolicy: 'inside' }]);
});

test('a vote lapses after 18 months unless it is given again', async () => {
  const { server, ada, say, read, readFact, search } = await openCafe();
  await say(ada, 'policy', 'inside');
  await say(ada, 'waterBowl', 'yes');

  server.clock.now = Date.parse('2028-07-05T12:00:00Z');
  await lapseOldVotes(server.context);
  expect((await read()).dogPolicy).toBe('inside');
  await say(ada, 'waterBowl', 'yes');

  server.clock.now += 2 * DAY_MS;
  await lapseOldVotes(server.context);
  expect(await search()).toMatchObject([{ dogPolicy: 'unknown' }]);
  expect(await readFact('policy')).toMatchObject({ value: null, tallies: [], own: null });
  expect((await readFact('waterBowl')).value).toBe('yes');
});

test('a clock that was two years ahead has erased no vote', async () => {
  const { server, ada, say, search } = await openCafe();
  await say(ada, 'policy', 'inside');
  for (const [now, dogPolicy] of [
    [TEST_NOW + 730 * DAY_MS, 'unknown'],
    [TEST_NOW, 'inside'],
  ] as const) {
    server.clock.now = now;
    await lapseOldVotes(server.context);
    expect(await search()).toMatchObject([{ dogPolicy }]);
  }
});

test.each(['inside', 'outside'] as const)('"welcome" does not weaken "%s"', async (dogPolicy) => {
  const { ada, bob, say, search } = await openCafe();
  await say(ada, 'policy', dogPolicy);
  await say(bob, 'policy', 'welcome');
  expect(await search()).toMatchObject([{ dogPolicy }]);
  expect(await search({ dogs: 'inside' })).toHaveLength(dogPolicy === 'inside' ? 1 : 0);
});

test('deleting an account takes back its facts, rating and photos, in search too', async () => {
  const { server, ada, say, rate, addPhoto, read, search } = await openCafe({ dog: 'outside' });
  const body = { email: 'leaver@example.org', password: 'a long password', create: true };
  const { token } = await server.nobody.call(authEndpoints.signIn, { body });
  const leaver = { ...ada, ...createClient(server.url, token) };
  await say(ada, 'policy', 'inside');
  await say(leaver, 'policy', 'inside');
  await rate(ada, 5);
  await rate(leaver, 1, 'Never again.');
  const { key } = await addPhoto(leaver);
  expect(await search()).toMatchObject([{ dogPolicy: 'inside', rating: 3, photoRefs: [key] }]);

  await leaver.call(accountEndpoints.remove, { body: { password: body.password } });
  expect(await search()).toMatchObject([{ dogPolicy: 'outside', rating: 5, photoRefs: [] }]);
  expect(await read()).toMatchObject({ ratingCount: 1, tips: [], photos: [] });
});

test("another fact's value is refused", async () => {
  const { id, ada } = await openCafe();
  const { status, body } = await ada.send(endpoints.setFact, {
    params: { id, fact: 'leash' },
    body: { value: 'inside' },
  });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([400, ['value']]);
});
