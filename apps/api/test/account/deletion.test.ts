import { readdir } from 'node:fs/promises';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { DAY_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { closeAccount } from '@/services/account/delete-account';
import { tidyAccounts } from '@/services/account/tidy';
import { admit, sessionFromToken } from '@/services/auth/access';
import { addDog } from '@/services/dogs/write-dogs';
import { toAppError } from '@/services/error-reply';
import { updateOwnProfile } from '@/services/members/profiles';
import { sampleDog, samplePhoto } from '../support/samples';
import { startTestServer } from '../support/test-server';
import { ADA, signedInDevice } from './support';

const proof = { body: { password: ADA.password } };

test('deleting an account closes its sockets, hides its profile and frees its address and name', async () => {
  const server = await startTestServer();
  const [phone, laptop, ben] = [
    await signedInDevice(server),
    await signedInDevice(server),
    await server.member('ben'),
  ];
  await phone.call(memberEndpoints.updateOwn, { body: { username: 'rex' } });
  const socket = await server.openSocket(laptop.token);
  await phone.call(accountEndpoints.remove, proof);

  await expect.poll(() => socket.connected).toBe(false);
  expect([await phone.isSignedIn(), await laptop.isSignedIn()]).toEqual([false, false]);
  expect((await ben.send(memberEndpoints.readPublic, { params: { id: phone.id } })).status).toBe(
    404,
  );
  expect((await ben.send(memberEndpoints.updateOwn, { body: { username: 'rex' } })).status).toBe(
    200,
  );
  expect((await signedInDevice(server)).id).not.toBe(phone.id);
});

test('a write that was admitted before the deletion, and lands after it, leaves nothing', async () => {
  const server = await startTestServer();
  const { context, db } = server;
  const ada = await signedInDevice(server);
  const caller = await admit(context, sessionFromToken(ada.token), 'active');
  await ada.call(accountEndpoints.remove, proof);

  const refusal = await addDog(context, caller, sampleDog()).catch((error) =>
    toAppError(error, context.log, 'test'),
  );
  await updateOwnProfile(context, caller, { username: 'ghost', lat: 52.5, lon: 13.4 });
  expect(refusal).toMatchObject({ code: 'not_found' });
  expect(await db.selectFrom('dogs').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('users').select(['username', 'lat']).execute()).toEqual([
    { username: null, lat: null },
  ]);
});

test('uploads and writes that run alongside the deletion leave no row and no file', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const photo = await samplePhoto(1200, 900);
  const statuses = new Set<number>();
  async function keepCalling(call: () => Promise<{ status: number }>) {
    while (!statuses.has(401) && !statuses.has(500)) statuses.add((await call()).status);
  }
  await Promise.all([
    ...[1, 2, 3].map(() => keepCalling(() => ada.upload(photo))),
    keepCalling(() => ada.send(dogEndpoints.create, { body: sampleDog() })),
    ada.call(accountEndpoints.remove, proof),
  ]);

  expect(statuses).not.toContain(500);
  expect(await server.db.selectFrom('dogs').selectAll().execute()).toEqual([]);
  expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
  const files = await readdir(server.dataDir, { recursive: true });
  expect(files.filter((name) => name.endsWith('.jpg'))).toEqual([]);
});

test('the chore finishes a deletion that a crash cut short', async () => {
  const { db, context, member } = await startTestServer();
  const ada = await member('ada');
  await ada.call(dogEndpoints.create, { body: sampleDog() });
  await db.transaction().execute((trx) => closeAccount(trx, ada.id));
  await tidyAccounts(context);
  expect(await db.selectFrom('dogs').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('erasures').selectAll().execute()).toEqual([]);
});

test('an account that never chose a username is erased after a day', async () => {
  const server = await startTestServer();
  const [mistyped, named] = [
    await signedInDevice(server, { ...ADA, email: 'ada@exmaple.com' }),
    await signedInDevice(server),
  ];
  await named.call(memberEndpoints.updateOwn, { body: { username: 'rex' } });
  const remaining = async (afterMs: number) => {
    server.clock.now += afterMs;
    await tidyAccounts(server.context);
    return (await server.db.selectFrom('credentials').select('userId').execute()).map(
      ({ userId }) => userId,
    );
  };
  expect(await remaining(DAY_MS - 1)).toHaveLength(2);
  expect(await remaining(1)).toEqual([named.id]);
  expect(await mistyped.isSignedIn()).toBe(false);
});
