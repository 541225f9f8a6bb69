import { billingEndpoints } from '@pet-friends/contracts/billing';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { startTestServer } from './support/test-server';

const { purchase, restore, cancel } = billingEndpoints;
const FREE = { tier: 'free', tierExpiresAt: null, tierRenews: false };
const FIRST_MONTH_ENDS = '2027-02-06T12:00:00.000Z';
const PLUS = { tier: 'plus', tierExpiresAt: FIRST_MONTH_ENDS, tierRenews: true };

async function withPlus() {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const bought = await ada.call(purchase, { body: { tier: 'plus' } });
  return { server, clock: server.clock, ada, bought };
}

test('a purchase grants a month to the buyer alone, and restoring finds it', async () => {
  const { server, ada, bought } = await withPlus();
  expect(bought).toEqual(PLUS);
  expect(await ada.call(restore)).toEqual(PLUS);
  expect(await ada.call(memberEndpoints.readOwn)).toMatchObject(PLUS);

  const ben = await server.member('ben');
  expect(await ben.call(restore)).toEqual(FREE);
  expect(await ben.call(cancel)).toEqual(FREE);
});

test('only a paid tier can be bought', async () => {
  const { ada } = await withPlus();
  const reply = await ada.send(purchase, { body: { tier: 'free' as never } });
  expect(reply.status).toBe(400);
  expect(await ada.call(restore)).toEqual(PLUS);
});

test('another tier starts its own month', async () => {
  const { ada, clock } = await withPlus();
  clock.now = Date.parse('2027-01-31T08:00:00Z');
  expect(await ada.call(purchase, { body: { tier: 'premium' } })).toEqual({
    tier: 'premium',
    tierExpiresAt: '2027-02-28T08:00:00.000Z',
    tierRenews: true,
  });
});

test('a tier renews month after month, also while the member is away', async () => {
  const { ada, clock } = await withPlus();
  clock.now = Date.parse('2027-04-10T00:00:00Z');
  expect(await ada.call(memberEndpoints.readOwn)).toMatchObject({
    ...PLUS,
    tierExpiresAt: '2027-05-06T12:00:00.000Z',
  });
});

test('a cancelled tier lasts to the end of its month, and no longer', async () => {
  const { ada, clock } = await withPlus();
  expect(await ada.call(cancel)).toEqual({ ...PLUS, tierRenews: false });

  clock.now = Date.parse(FIRST_MONTH_ENDS) - 1;
  expect(await ada.call(memberEndpoints.readOwn)).toMatchObject({ tier: 'plus' });
  clock.now += 1;
  expect(await ada.call(memberEndpoints.readOwn)).toMatchObject(FREE);
  expect(await ada.call(restore)).toEqual(FREE);
});

test('buying a cancelled tier again resumes it without adding time', async () => {
  const { ada, clock } = await withPlus();
  await ada.call(cancel);
  clock.now = Date.parse('2027-01-20T00:00:00Z');
  expect(await ada.call(purchase, { body: { tier: 'plus' } })).toEqual(PLUS);
});
