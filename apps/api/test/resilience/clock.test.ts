import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { runChores } from '@/services/chores';
import { allowanceLeft, spendAllowance } from '@/services/usage/allowance';
import { signedInDevice } from '../account/support';
import { sampleKey } from '../support/media';
import { startTestServer, TEST_NOW, type TestServer } from '../support/test-server';

const YEARS_MS = 730 * DAY_MS;

/** A new account without a username, and its upload: chores delete both once they are old. */
async function startWithPerishables(madeAt = TEST_NOW) {
  const server = await startTestServer();
  await startAt(server, madeAt);
  await sampleKey(await signedInDevice(server));
  return server;
}

/** The chores, as a start with this clock runs them. */
function startAt({ clock, context }: TestServer, now: number) {
  clock.now = now;
  return runChores(context, 0);
}

function countRows({ db }: TestServer) {
  const tables = ['credentials', 'sessions', 'knownClients', 'media'] as const;
  return Promise.all(
    tables.map(async (table) => (await db.selectFrom(table).selectAll().execute()).length),
  );
}

test.each([28 * DAY_MS, YEARS_MS])('starts with a clock %i ms ahead delete nothing', async (ms) => {
  const server = await startWithPerishables();
  for (const now of [TEST_NOW + ms, TEST_NOW + ms + HOUR_MS, TEST_NOW + HOUR_MS]) {
    await startAt(server, now);
    expect(await countRows(server)).toEqual([1, 1, 1, 1]);
  }
  expect(server.logLines[0]).toContain('The clock has jumped');
});

test('what was made under a clock that was behind outlasts its correction', async () => {
  const server = await startWithPerishables(TEST_NOW - YEARS_MS);
  await startAt(server, TEST_NOW);
  expect(await countRows(server)).toEqual([1, 1, 1, 1]);
});

test('a jump is believed once the server has run for a day', async () => {
  const server = await startWithPerishables();
  await startAt(server, TEST_NOW + YEARS_MS);
  await runChores(server.context, 23 * HOUR_MS);
  expect(await countRows(server)).toEqual([1, 1, 1, 1]);
  await runChores(server.context, HOUR_MS);
  expect(await countRows(server)).toEqual([0, 0, 0, 0]);
});

test('an allowance that was spent under a clock that was ahead does not stay spent', async () => {
  const { db, member } = await startTestServer();
  const { id } = await member('ada');
  const caller = { id, sessionId: '', tier: 'free', timeZone: 'UTC' } as const;
  await db
    .transaction()
    .execute((trx) => spendAllowance(trx, caller, 'likes', TEST_NOW + YEARS_MS));
  expect(await allowanceLeft(db, caller, 'likes', TEST_NOW)).toBe(20);
});
