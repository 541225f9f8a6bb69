import { expect, test } from 'vitest';
import type { Caller } from '@/services/auth/access';
import { allowanceLeft, spendAllowance } from '@/services/usage/allowance';
import { startTestServer } from './support/test-server';

async function freeMemberIn(timeZone: string) {
  const { db, member } = await startTestServer();
  const { id } = await member('ada');
  const caller = { id, tier: 'free', timeZone } as Caller;
  const ask = (at: string) =>
    db.transaction().execute((trx) => spendAllowance(trx, caller, 'questions', Date.parse(at)));
  const left = (at: string) => allowanceLeft(db, caller, 'questions', Date.parse(at));
  const useUp = (at: string) => Promise.allSettled(Array.from({ length: 8 }, () => ask(at)));
  return { caller, ask, left, useUp };
}

test('uses that arrive together never pass the limit', async () => {
  const { ask, useUp } = await freeMemberIn('UTC');
  const results = await useUp('2027-01-06T12:00:00Z');
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  await expect(ask('2027-01-06T13:00:00Z')).rejects.toMatchObject({ code: 'assistant_limit' });
});

test("the allowance returns at the member's own midnight", async () => {
  const { left, useUp } = await freeMemberIn('America/New_York');
  await useUp('2027-01-06T12:00:00Z');
  expect(await left('2027-01-07T04:59:59.999Z')).toBe(0);
  expect(await left('2027-01-07T05:00:00Z')).toBe(5);
});

test('a change of zone brings no extra reset', async () => {
  const { caller, left, useUp } = await freeMemberIn('Europe/Berlin');
  await useUp('2027-01-06T12:00:00Z');
  caller.timeZone = 'Asia/Tokyo';
  expect(await left('2027-01-06T15:00:00Z')).toBe(0);

  // Berlin's midnight still resets it, but London's, an hour later, does not.
  caller.timeZone = 'Europe/London';
  expect(await left('2027-01-06T23:00:00Z')).toBe(5);
  await useUp('2027-01-06T23:00:00Z');
  expect(await left('2027-01-07T00:00:00Z')).toBe(0);
  expect(await left('2027-01-08T00:00:00Z')).toBe(5);
});

test("a higher tier raises today's limit at once, and keeps the count", async () => {
  const { caller, left, useUp } = await freeMemberIn('UTC');
  await useUp('2027-01-06T12:00:00Z');
  caller.tier = 'plus';
  expect(await left('2027-01-06T12:01:00Z')).toBe(25);
});
