import { authEndpoints } from '@pet-friends/contracts/auth';
import { DAY_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { deviceOf } from '@/services/auth/devices';
import { runChores } from '@/services/chores';
import { startTestServer } from '../support/test-server';
import { ADA, signedInDevice } from './support';

test("a member lists their devices and signs them out, and cannot touch another member's", async () => {
  const server = await startTestServer();
  const laptop = await signedInDevice(server);
  server.clock.now += 1;
  const [tablet, phone] = [await signedInDevice(server), await signedInDevice(server)];
  const ben = await server.member('ben');
  const socket = await server.openSocket(laptop.token);
  const { devices } = await phone.call(authEndpoints.listDevices);
  expect(devices.map(({ isThisOne }) => isThisOne)).toEqual([true, false, false]);

  const params = { id: devices[2]!.id };
  await ben.call(authEndpoints.signOutDevice, { params });
  expect(await laptop.isSignedIn()).toBe(true);
  await phone.call(authEndpoints.signOutDevice, { params });
  await expect.poll(() => socket.connected).toBe(false);
  expect([await laptop.isSignedIn(), await tablet.isSignedIn()]).toEqual([false, true]);
  await phone.call(authEndpoints.signOutOtherDevices);
  expect([await tablet.isSignedIn(), await phone.isSignedIn()]).toEqual([false, true]);
});

test('a token lapses after 90 days unused, and each use starts them anew', async () => {
  const server = await startTestServer();
  const [used, unused] = [await signedInDevice(server), await signedInDevice(server)];
  server.clock.now += 90 * DAY_MS - 1;
  expect(await used.isSignedIn()).toBe(true);
  await expect
    .poll(() => server.db.selectFrom('sessions').select('lastUsedAt').execute())
    .toContainEqual({ lastUsedAt: server.clock.now });
  server.clock.now += 1;
  expect([await used.isSignedIn(), await unused.isSignedIn()]).toEqual([true, false]);
  expect((await used.call(authEndpoints.listDevices)).devices).toHaveLength(1);
});

test.each([730, -730])(
  'a start with the clock %i days off erases no session and no account',
  async (days) => {
    const server = await startTestServer();
    await runChores(server.context, 0);
    const ada = await signedInDevice(server);
    server.clock.now += days * DAY_MS;
    await runChores(server.context, 0);
    await ada.isSignedIn();
    server.clock.now -= days * DAY_MS;
    await runChores(server.context, 0);
    expect(await ada.isSignedIn()).toBe(true);
    expect((await signedInDevice(server, { ...ADA, create: false })).id).toBe(ada.id);
  },
);

test.each([
  ['Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0', 'Firefox', 'Windows'],
  ['okhttp/4.12.0', null, 'Android'],
  ['PetFriendsMap/1 CFNetwork/3826 Darwin/25.0.0', null, 'iOS'],
  ['ada@example.com/1.0 (mine)', null, null],
  [undefined, null, null],
])('the user agent %j is kept as %s on %s', (userAgent, browser, system) => {
  expect(deviceOf(userAgent)).toEqual({ browser, system });
});
