import { walkEndpoints } from '@pet-friends/contracts/walks';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { readTodaysProgress } from '@/services/walks/goal';
import { startTestServer, TEST_NOW } from './support/test-server';
import { sampleStroll } from './support/walks';

const { save, list, read, remove, readGoal, setGoal } = walkEndpoints;

test('history pages from newest to oldest, also through walks of one instant', async () => {
  const ada = await (await startTestServer()).member('ada');
  for (const hoursAgo of [3, 1, 2, 2, 2])
    await ada.call(save, sampleStroll(TEST_NOW - hoursAgo * HOUR_MS, hoursAgo));

  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await ada.call(list, { query: { limit: 2, cursor } });
    seen.push(...page.walks);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen.map((walk) => walk.durationSec / 60)).toEqual([1, 2, 2, 2, 3]);
  expect(new Set(seen.map((walk) => walk.id)).size).toBe(5);
});

test.each([
  ['free', 1, 404],
  ['plus', 1, 404],
  ['premium', 2, 200],
] as const)('%s sees %i of a recent and a 31-day-old walk', async (tier, count, oldStatus) => {
  const server = await startTestServer();
  const ada = await server.member('ada', { tier, tierExpiresAt: TEST_NOW + DAY_MS });
  const old = sampleStroll(TEST_NOW - 31 * DAY_MS, 10);
  await ada.call(save, old);
  await ada.call(save, sampleStroll(TEST_NOW - 29 * DAY_MS, 10));

  const { walks, hasHidden } = await ada.call(list, { query: {} });
  expect([walks.length, hasHidden]).toEqual([count, count === 1]);
  expect((await ada.send(read, { params: old.params })).status).toBe(oldStatus);
});

test('when Premium lapses old walks are hidden, and they return with it', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada', { tier: 'premium', tierExpiresAt: TEST_NOW + DAY_MS });
  await ada.call(save, sampleStroll(TEST_NOW - 90 * DAY_MS, 10));
  const shown = async () => (await ada.call(list, { query: {} })).walks.length;

  server.clock.now += 2 * DAY_MS;
  expect(await shown()).toBe(0);
  await server.db.updateTable('users').set({ tierRenews: 1 }).execute();
  expect(await shown()).toBe(1);
});

test('the goal starts at 30 minutes and 2 km, and can be changed within bounds', async () => {
  const ada = await (await startTestServer()).member('ada');
  expect(await ada.call(readGoal)).toEqual({ dailyMinutes: 30, dailyKm: 2 });
  await ada.call(setGoal, { body: { dailyMinutes: 45, dailyKm: 3 } });
  await ada.call(setGoal, { body: { dailyMinutes: 60, dailyKm: 4.5 } });

  const { body } = await ada.send(setGoal, { body: { dailyMinutes: 0, dailyKm: 1e9 } });
  expect(Object.keys(body.error?.fields ?? {})).toEqual(['dailyMinutes', 'dailyKm']);
  expect(await ada.call(readGoal)).toEqual({ dailyMinutes: 60, dailyKm: 4.5 });
});

test("what is left of today's goal follows the member's time zone", async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  await ada.call(save, sampleStroll(TEST_NOW - 14 * HOUR_MS, 8));
  await ada.call(save, sampleStroll(TEST_NOW - HOUR_MS, 12));
  const left = (timeZone: string) =>
    readTodaysProgress(server.context, { id: ada.id, sessionId: '', tier: 'free', timeZone });

  expect(await left('UTC')).toMatchObject({ minutesLeft: 18, metresLeft: 1100 });
  expect(await left('Asia/Tokyo')).toMatchObject({ minutesLeft: 10, metresLeft: 500 });
});

test('a deleted walk is gone for good, and only its owner can delete it', async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  const walk = sampleStroll(TEST_NOW - HOUR_MS, 10);
  const { params } = walk;
  await ada.call(save, walk);
  await expect(ben.call(remove, { params })).rejects.toThrow(/404/);

  await ada.call(remove, { params });
  await ada.call(remove, { params });
  await expect(ada.call(save, walk)).rejects.toThrow(/409/);
  expect((await ada.call(list, { query: {} })).walks).toEqual([]);
});
