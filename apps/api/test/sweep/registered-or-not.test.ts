import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { ALL_CLIENT_EVENTS, ALL_ENDPOINTS } from '@pet-friends/contracts/catalog';
import type { Endpoint } from '@pet-friends/contracts/declare';
import { toRequest } from '@pet-friends/contracts/request';
import * as argon2 from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../support/test-server';
import { nameOf } from './exercise';

vi.mock('@node-rs/argon2', async (original) => {
  const library = await original<typeof argon2>();
  return { ...library, hash: vi.fn(library.hash), verify: vi.fn(library.verify) };
});

const [OWNER, STRANGER] = ['192.0.2.1', '192.0.2.2'];
const email = 'ada@example.com';
const password = "the stranger's password";

/** What a stranger can try with an address, enough times to meet each throttle. */
const PROBES: [name: string, Endpoint, body: (round: number) => object][] = [
  ['signing in', authEndpoints.signIn, () => ({ email, password })],
  [
    'joining',
    authEndpoints.signIn,
    (round) => ({ email, password: password + round, create: true }),
  ],
  [
    'recovery',
    authEndpoints.recover,
    () => ({ email, recoveryCode: 'AAAAA', newPassword: password }),
  ],
  ['a change of address', accountEndpoints.changeAddress, () => ({ email, password })],
];
const ROUNDS = 12;

const RANDOM = /(?<="(?:token|id|recoveryCode)":")[^"]+/g;
const argon2Runs = () =>
  vi.mocked(argon2.hash).mock.calls.length + vi.mocked(argon2.verify).mock.calls.length;

async function observe(
  isRegistered: boolean,
  endpoint: Endpoint,
  bodyAt: (round: number) => object,
) {
  const { url } = await startTestServer({ RATE_LIMITS: 'on', TRUSTED_PROXIES: '127.0.0.1' });
  async function send(client: string, to: Endpoint, body: object, token?: string) {
    const { path, headers, ...init } = toRequest(to, { body }, token);
    return fetch(url + path, { ...init, headers: { ...headers, 'x-forwarded-for': client } });
  }
  if (isRegistered) {
    // As the app joins: only after the pair has matched nothing.
    const own = { email, password: "the owner's password" };
    await send(OWNER, authEndpoints.signIn, own);
    expect((await send(OWNER, authEndpoints.signIn, { ...own, create: true })).status).toBe(200);
    await send(OWNER, authEndpoints.signIn, own);
  }
  const joining = { email: 'stranger@example.com', password, create: true };
  const { token } = (await (await send(STRANGER, authEndpoints.signIn, joining)).json()) as {
    token: string;
  };

  const seen = [];
  for (let round = 0; round < ROUNDS; round += 1) {
    const runsBefore = argon2Runs();
    const response = await send(STRANGER, endpoint, bodyAt(round), token);
    seen.push({
      status: response.status,
      headers: [...response.headers].filter(([name]) => name !== 'date'),
      text: (await response.text()).replace(RANDOM, ''),
      argon2Runs: argon2Runs() - runsBefore,
    });
  }
  return seen;
}

test.each(PROBES)(
  '%s answers a registered address as it does an unknown one, up to and past its throttle',
  async (_name, endpoint, bodyAt) => {
    const registered = await observe(true, endpoint, bodyAt);
    expect(registered).toEqual(await observe(false, endpoint, bodyAt));
    expect([registered[0]!.status === 429, registered.at(-1)!.status]).toEqual([false, 429]);
    if (endpoint === authEndpoints.signIn) expect(registered[0]!.argon2Runs).toBe(1);
  },
);

test('every route and event that takes an address is among those', () => {
  const namesAnAddress = (schema?: z.ZodType) =>
    schema &&
    /"\w*mail\w*":/i.test(
      JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })),
    );
  const taking = [
    ...(ALL_ENDPOINTS as Endpoint[]).filter(({ params, query, body }) =>
      [params, query, body].some(namesAnAddress),
    ),
    ...ALL_CLIENT_EVENTS.filter(({ input }) => namesAnAddress(input)),
  ];
  expect(new Set(taking.map(nameOf))).toEqual(
    new Set(PROBES.map(([, endpoint]) => nameOf(endpoint))),
  );
});
