import {
  ALL_CLIENT_EVENTS,
  ALL_ENDPOINTS,
  ALL_SERVER_EVENTS,
} from '@pet-friends/contracts/catalog';
import { PHOTO_SIZES } from '@pet-friends/contracts/media';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchTestServer, type TestServer } from '../support/test-server';
import { setUpFeatures } from './calls';
import { declarationOf, nameOf, type Exercise } from './exercise';
import { routesOf } from './routes';
import { addressesIn } from './traces';
import { walkExercise } from './walk';
import { createWorld, HOME, type World } from './world';

// These tests share one world, and run in order: the last ones search what the first ones caused.

let server: TestServer;
let world: World;
let exercises: Exercise[];

beforeAll(async () => {
  server = await launchTestServer();
  world = await createWorld(server);
  exercises = await setUpFeatures(world);
});
afterAll(() => server.close());

test('the server has no route that the contracts do not declare', () => {
  const appFiles = [
    '/',
    '/app',
    '/app/*',
    '/app/places/:',
    '/_expo/*',
    '/assets/*',
    '/icons/*',
    '/index.html',
    '/favicon.ico',
    '/manifest.webmanifest',
    '/service-worker.js',
  ];
  const withoutMembers = [...appFiles, '/openapi.json'].map((path) => `GET ${path}`);
  const declared = ALL_ENDPOINTS.map((endpoint) => nameOf(endpoint).replace(/:\w+/g, ':'));
  expect(routesOf(server.app)).toEqual([...declared, ...withoutMembers].sort());
});

test.each([...ALL_ENDPOINTS, ...ALL_CLIENT_EVENTS].map((each) => [nameOf(each), each] as const))(
  '%s keeps to its access level and shows no address',
  async (_name, declared) => {
    const own = exercises.filter((exercise) => declarationOf(exercise) === declared);
    expect(own.length, 'exercises of it in test/sweep/features').toBeGreaterThan(0);
    for (const exercise of own) expect(await walkExercise(world, exercise)).toEqual([]);
  },
);

test('every server event was heard, and none shows an address', async () => {
  await expect
    .poll(() => [...new Set(world.heard.map(({ name }) => name))].sort(), { timeout: 20_000 })
    .toEqual(ALL_SERVER_EVENTS.map(({ name }) => name).sort());
  expect(
    world.heard.filter((event) => addressesIn(JSON.stringify(event), world.addresses).length > 0),
  ).toEqual([]);
});

test('no served file shows an address, in any size', async () => {
  const files = await server.db.selectFrom('media').select('key').execute();
  const queries = ['', ...Object.keys(PHOTO_SIZES).map((size) => `?size=${size}`)];
  expect(addressesIn(await world.owner.photo(), world.addresses)).toEqual([world.owner.email]);
  expect(files.length).toBeGreaterThan(0);
  for (const path of files.flatMap(({ key }) => queries.map((query) => `/media/${key}${query}`))) {
    const response = await fetch(server.url + path);
    const served = Buffer.concat([
      Buffer.from(JSON.stringify([path, ...response.headers])),
      Buffer.from(await response.arrayBuffer()),
    ]);
    expect(addressesIn(served, world.addresses), path).toEqual([]);
  }
});

test('the log holds no address, password, token or position', () => {
  const log = server.logLines.join('');
  expect(addressesIn(log, world.addresses)).toEqual([]);
  const secrets = [...world.secrets, String(HOME.lat), String(HOME.lon)];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
