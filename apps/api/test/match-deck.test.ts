import { billingEndpoints } from '@pet-friends/contracts/billing';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { METRES_PER_DEGREE, metresBetween } from '@pet-friends/core/distance';
import { snapToGrid } from '@pet-friends/core/grid';
import { distanceBand } from '@pet-friends/core/match';
import { DAY_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { deckNames, owner, swipe, TOWN, withNewDog, type Owner } from './support/friends';
import { startTestServer, TEST_NOW } from './support/test-server';

const north = (metres: number) =>
  snapToGrid({ ...TOWN, lat: TOWN.lat + metres / METRES_PER_DEGREE });

async function wholeDeck(member: Owner, limit: number) {
  const cards = [];
  let cursor: string | undefined;
  do {
    const query = { dogId: member.dog.id, limit, cursor };
    const page = await member.call(matchEndpoints.deck, { query });
    cards.push(...page.dogs);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return cards;
}

test('the deck leaves out own, answered, paused, blocked and suspended dogs', async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada', { tier: 'plus' });
  const second = await withNewDog(server, ada, 'second');
  await owner(server, 'fresh');
  await swipe(ada, await owner(server, 'liked'));
  await swipe(ada, await owner(server, 'passed'), 'pass');
  await ada.call(matchEndpoints.block, { params: { id: (await owner(server, 'blocked')).id } });
  await (await owner(server, 'blocker')).call(matchEndpoints.block, { params: { id: ada.id } });
  const paused = await owner(server, 'paused');
  await paused.call(dogEndpoints.update, { params: paused.dog, body: { isMatchActive: false } });
  const { id } = await owner(server, 'suspended');
  await server.db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();

  expect(await deckNames(ada)).toEqual(['fresh']);
  expect(await deckNames(second)).toEqual(['fresh', 'liked', 'passed']);
});

test('the radius is 10 km until changed, and cards carry a band but no position', async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada');
  const far = await owner(server, 'far', north(12_000));
  await owner(server, 'mid', north(4000));
  await owner(server, 'near');
  expect(await deckNames(ada)).toEqual(['mid', 'near']);

  await ada.call(memberEndpoints.updateOwn, { body: { matchRadius: 15_000 } });
  const cards = await wholeDeck(ada, 50);
  expect(cards.map((card) => card.withinM)).toEqual([1000, 5000, 25_000]);
  const { isMatchActive, ...dog } = far.dog;
  expect(cards[2]).toEqual({ ...dog, owner: { id: far.id, username: 'far' }, withinM: 25_000 });
});

test.each([
  ['a city', TOWN, 0.05],
  ['the date line', { lat: -16.8, lon: 179.99 }, 0.05],
  ['the pole', { lat: 89.96, lon: 20 }, 40],
])('pages of the deck around %s hold each dog within the radius once', async (_, at, lonStep) => {
  const server = await startTestServer();
  const centre = snapToGrid(at);
  const ada = await owner(server, 'ada', centre);
  const expected: Record<string, number | null> = {};
  for (let i = 0; i < 27; i += 1) {
    const lon = ((at.lon + ((i % 9) - 4) * lonStep + 540) % 360) - 180;
    const position = snapToGrid({ lat: at.lat + (i < 18 ? 0 : -0.06), lon });
    const metres = metresBetween(centre, position);
    await owner(server, `dog${i}`, position);
    if (metres <= 10_000) expected[`dog${i}`] = distanceBand(metres);
  }

  const cards = await wholeDeck(ada, 3);
  expect(Object.fromEntries(cards.map((card) => [card.name, card.withinM]))).toEqual(expected);
  expect(cards.map((card) => card.withinM)).toEqual(
    Object.values(expected).sort((a, b) => a! - b!),
  );
  expect(cards.length).toBeLessThan(27);
});

test('after a downgrade only the picked dog is in Match', async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada');
  const bob = await owner(server, 'oldest', { tier: 'plus', tierExpiresAt: TEST_NOW + DAY_MS });
  const youngest = await withNewDog(server, bob, 'youngest');
  expect(await deckNames(ada)).toEqual(['oldest', 'youngest']);

  server.clock.now += DAY_MS;
  expect(await deckNames(ada)).toEqual(['oldest']);
  expect((await swipe(ada, youngest)).status).toBe(404);
  expect((await swipe(youngest, ada)).body.error?.code).toBe('dog_limit');

  await bob.call(dogEndpoints.update, { params: youngest.dog, body: { isMatchActive: true } });
  expect(await deckNames(ada)).toEqual(['youngest']);
});

test("another's dog has no deck, and a member without a position has an empty one", async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada', { lat: null, lon: null });
  const bob = await owner(server, 'bob');
  expect((await ada.send(matchEndpoints.deck, { query: { dogId: bob.dog.id } })).status).toBe(404);
  expect([await deckNames(ada), await deckNames(bob)]).toEqual([[], []]);
});

test('only Premium sees who liked their dog and awaits an answer', async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada', { tier: 'premium' });
  const answered = await owner(server, 'answered', { tier: 'plus' });
  const blocked = await owner(server, 'blocked');
  await swipe(await owner(server, 'passer'), ada, 'pass');
  for (const fan of [
    answered,
    blocked,
    await owner(server, 'abroad', north(500_000)),
    await owner(server, 'latest'),
  ]) {
    server.clock.now += 1;
    await swipe(fan, ada);
  }
  await swipe(ada, answered, 'pass');
  await ada.call(matchEndpoints.block, { params: { id: blocked.id } });

  const query = { dogId: ada.dog.id, limit: 1 };
  const first = await ada.call(matchEndpoints.admirers, { query });
  const rest = await ada.call(matchEndpoints.admirers, {
    query: { ...query, cursor: first.nextCursor! },
  });
  expect([...first.dogs, ...rest.dogs].map((card) => [card.name, card.withinM])).toEqual([
    ['latest', 1000],
    ['abroad', null],
  ]);
  expect(rest.nextCursor).toBeNull();
  const refused = await answered.send(matchEndpoints.admirers, {
    query: { dogId: answered.dog.id },
  });
  expect([refused.status, refused.body.error?.code]).toEqual([403, 'premium_only']);
});

test('a deck starts past the answered dogs, and still finds every dog that joins later', async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada', { tier: 'premium' });
  const [blocked, paused, suspended, moved] = [
    await owner(server, 'blocked'),
    await owner(server, 'paused'),
    await owner(server, 'suspended'),
    await owner(server, 'moved', north(50_000)),
  ];
  const lapsing = { tier: 'plus', tierExpiresAt: TEST_NOW + DAY_MS } as const;
  const [upgrader, bereaved] = [
    await owner(server, 'a', lapsing),
    await owner(server, 'b', lapsing),
  ];
  await withNewDog(server, upgrader, 'upgraded');
  await withNewDog(server, bereaved, 'successor');
  server.clock.now += DAY_MS;
  const setStatus = (status: 'active' | 'suspended') =>
    server.db.updateTable('users').set({ status }).where('id', '=', suspended.id).execute();
  const setActive = (isMatchActive: boolean) =>
    paused.call(dogEndpoints.update, { params: paused.dog, body: { isMatchActive } });
  await ada.call(matchEndpoints.block, { params: blocked });
  await setActive(false);
  await setStatus('suspended');
  for (const other of [upgrader, bereaved]) await swipe(ada, other, 'pass');

  const joinings = {
    paused: () => setActive(true),
    suspended: () => setStatus('active'),
    moved: () => moved.call(memberEndpoints.updateOwn, { body: TOWN }),
    upgraded: () => upgrader.call(billingEndpoints.purchase, { body: { tier: 'plus' } }),
    successor: () => bereaved.call(dogEndpoints.remove, { params: bereaved.dog }),
    blocked: () => ada.call(matchEndpoints.unblock, { params: blocked }),
    newcomer: () => owner(server, 'newcomer'),
  };
  const leftToRead = server.db
    .selectFrom('deckMarks as mark')
    .leftJoin('deckEntries as entry', (join) =>
      join.onRef('entry.lat', '=', 'mark.lat').onRef('entry.arrival', '>=', 'mark.arrival'),
    )
    .select('entry.dogId');
  for (const [name, join] of Object.entries(joinings)) {
    expect(await leftToRead.execute()).toEqual([{ dogId: null }]);
    await join();
    const cards = await wholeDeck(ada, 50);
    expect(cards.map((card) => card.name)).toEqual([name]);
    const body = { fromDogId: ada.dog.id, toDogId: cards[0]!.id, kind: 'pass' } as const;
    await ada.call(matchEndpoints.like, { body });
  }
});
