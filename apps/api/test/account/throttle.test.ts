import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import type { Endpoint } from '@pet-friends/contracts/declare';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { toRequest } from '@pet-friends/contracts/request';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@pet-friends/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '@/http/app';
import { tidyAccounts } from '@/services/account/tidy';
import { networkOf } from '@/services/auth/clients';
import { startTestServer } from '../support/test-server';
import { addressesIn } from '../sweep/traces';
import { ADA, signedInDevice } from './support';

const BEHIND_PROXY = { RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1' };
const WRONG = { ...ADA, password: 'a wrong password' };
const JOINING = { ...ADA, create: true };
const [HOME, CAFE, ELSEWHERE] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

/** Two HTTP apps that share only their database take the calls in turn, as behind a balancer. */
async function startPair(environment = BEHIND_PROXY) {
  const server = await startTestServer(environment);
  const second = await buildApp({ ...server.context }, server.dataDir);
  onTestFinished(() => second.close());
  const urls = [server.url, await second.listen({ port: 0, host: '127.0.0.1' })];

  async function send(client: string, body: object, endpoint: Endpoint = authEndpoints.signIn) {
    const { path, headers, ...init } = toRequest(endpoint, { body }, undefined);
    const response = await fetch(urls.reverse()[0] + path, {
      ...init,
      headers: { ...headers, 'x-forwarded-for': client },
    });
    return {
      status: response.status,
      wait: Number(response.headers.get('retry-after')),
      body: await response.json(),
    };
  }
  return { ...server, send };
}

async function tally(count: number, attempt: (index: number) => Promise<{ status: number }>) {
  const statuses: Record<number, number> = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => attempt(index)),
  )) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}

const newcomer = (index: number) => ({ ...JOINING, email: `new${index}@example.com` });
const guess = (index: number) => ({
  ...newcomer(index),
  recoveryCode: 'AAAAA',
  newPassword: ADA.password,
});

test('a client makes ten accounts an hour, also all at once', async () => {
  const { send, clock } = await startPair();
  expect(await tally(14, (index) => send(HOME, newcomer(index)))).toEqual({ 200: 10, 429: 4 });
  expect((await send(CAFE, newcomer(20))).status).toBe(200);
  clock.now += HOUR_MS;
  expect((await send(HOME, newcomer(21))).status).toBe(200);
});

test('a client fails thirty times an hour, and its successes do not count', async () => {
  const { send, clock } = await startPair();
  await send(HOME, JOINING);
  await send(HOME, ADA);
  expect(await tally(36, (index) => send(HOME, guess(index), authEndpoints.recover))).toEqual({
    401: 30,
    429: 6,
  });
  expect(await send(HOME, ADA)).toMatchObject({ status: 429, wait: 3600 });
  clock.now += HOUR_MS;
  expect((await send(HOME, ADA)).status).toBe(200);
});

test('guesses at one address, from any clients, wait longer and longer, up to a minute', async () => {
  const { send, clock } = await startPair();
  await send(HOME, JOINING);
  expect(await tally(71, (index) => send(`198.51.100.${index}`, WRONG))).toEqual({
    401: 64,
    429: 7,
  });
  const waits = [];
  for (let round = 0; round < 8; round += 1) {
    const { wait } = await send(`203.0.113.${round}`, WRONG);
    waits.push(wait);
    clock.now += wait * SECOND_MS;
    await send(`203.0.113.${round}`, WRONG);
  }
  expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  clock.now += MINUTE_MS;
  expect((await send(ELSEWHERE, ADA)).status).toBe(200);
});

test("one stranger's failures delay only the stranger", async () => {
  const { send } = await startPair();
  await send(HOME, JOINING);
  expect(await tally(12, () => send(CAFE, WRONG))).toEqual({ 401: 5, 429: 7 });
  expect((await send(ELSEWHERE, ADA)).status).toBe(200);
});

test('a token tries a hundred spellings of its address an hour, by any route', async () => {
  const ada = await signedInDevice(await startPair());
  const body = { username: 'a_guess' };
  expect(await tally(100, () => ada.send(memberEndpoints.checkUsername, { body }))).toEqual({
    200: 100,
  });
  expect((await ada.send(memberEndpoints.updateOwn, { body })).status).toBe(429);
});

test('while strangers keep an address waiting, its member still gets in', async () => {
  const { send } = await startPair();
  const { recoveryCode } = (await send(HOME, JOINING)).body;
  const recovery = { email: ADA.email, recoveryCode, newPassword: ADA.password };
  await tally(64, (index) => send(`198.51.100.${index}`, WRONG));
  expect(
    await tally(6, () => send(CAFE, { ...recovery, recoveryCode: 'AAAAA' }, authEndpoints.recover)),
  ).toEqual({ 401: 5, 429: 1 });
  expect((await send(ELSEWHERE, ADA)).status).toBe(429);
  expect((await send(HOME, ADA)).status).toBe(200);
  expect((await send(ELSEWHERE, recovery, authEndpoints.recover)).status).toBe(200);
});

test('a forwarded address counts only when a trusted proxy sends it', async () => {
  const { send } = await startPair({ ...BEHIND_PROXY, TRUSTED_PROXIES: '' });
  expect(await tally(12, (index) => send(`198.51.100.${index}`, newcomer(index)))).toEqual({
    200: 10,
    429: 2,
  });
});

test('guesses that make an account of their own wait too, from however many clients', async () => {
  const { send } = await startPair();
  await send(HOME, JOINING);
  const statuses = [];
  for (let index = 0; index < 13; index += 1) {
    const body = { ...JOINING, password: `guess number ${index}` };
    statuses.push((await send(`198.51.100.${index}`, body)).status);
  }
  expect(statuses).toEqual([...Array(11).fill(200), 429, 429]);
  expect((await send(HOME, JOINING)).status).toBe(200);
});

test("a guesser's own account on the address neither clears the delay nor gets round it", async () => {
  const { send } = await startPair();
  const own = { ...JOINING, password: "the guesser's own" };
  await send(HOME, JOINING);
  await send(CAFE, own);
  await tally(64, (index) => send(`198.51.100.${index}`, WRONG));
  expect((await send(CAFE, own)).status).toBe(200);
  expect((await send(CAFE, ADA)).status).toBe(429);
});

test('changing the password cannot be used to try out those of others on the address', async () => {
  const server = await startPair();
  await signedInDevice(server);
  const password = "the guesser's own";
  const guesser = await signedInDevice(server, { ...ADA, password });
  const statuses = [];
  for (let round = 0; round < 11; round += 1) {
    const body = { password, newPassword: ADA.password };
    statuses.push((await guesser.send(accountEndpoints.changePassword, { body })).status);
  }
  expect(statuses).toEqual([...Array(10).fill(409), 429]);
});

test('failures under a clock that ran 28 days ahead keep nobody waiting once it is put right', async () => {
  const { send, clock } = await startPair();
  await send(HOME, JOINING);
  clock.now += 28 * DAY_MS;
  await tally(5, () => send(HOME, WRONG));
  await tally(25, (index) => send(HOME, guess(index), authEndpoints.recover));
  expect((await send(HOME, ADA)).status).toBe(429);
  clock.now -= 28 * DAY_MS;
  expect((await send(HOME, ADA)).status).toBe(200);
});

test('nothing is throttled with RATE_LIMITS=off', async () => {
  const { send } = await startPair({ ...BEHIND_PROXY, RATE_LIMITS: 'off' });
  await send(HOME, JOINING);
  expect(await tally(32, () => send(HOME, WRONG))).toEqual({ 401: 32 });
});

test('the throttle stores keyed hashes, and for an hour', async () => {
  const { send, db, clock, context } = await startPair();
  await send(HOME, JOINING);
  await send(CAFE, WRONG);
  const stored = () => db.selectFrom('attempts').selectAll().execute();
  expect(await stored()).toHaveLength(5);
  expect(addressesIn(JSON.stringify(await stored()), [ADA.email])).toEqual([]);
  clock.now += HOUR_MS;
  await tidyAccounts(context);
  expect(await stored()).toEqual([]);
});

test('an IPv6 /64 is one client, and so are both spellings of an IPv4 address', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf(`::ffff:${HOME}`)).toBe(networkOf(HOME));
});
