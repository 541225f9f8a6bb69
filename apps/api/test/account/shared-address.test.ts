import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { expect, test } from 'vitest';
import { updateCredentials } from '@/services/auth/credentials';
import { hashPassword } from '@/services/auth/passwords';
import { startTestServer, type TestServer } from '../support/test-server';
import { ADA, signedInDevice } from './support';

const SQUATTER = { ...ADA, password: 'another password' };

async function idAt(server: TestServer, pair: typeof ADA) {
  return (await server.nobody.send(authEndpoints.signIn, { body: pair })).body.user?.id;
}

test('an address reserves nothing: each password finds its own account, and so does each code', async () => {
  const server = await startTestServer();
  const [squatter, ada] = [await signedInDevice(server, SQUATTER), await signedInDevice(server)];
  expect([ada.isNew, await idAt(server, ADA), await idAt(server, SQUATTER)]).toEqual([
    true,
    ada.id,
    squatter.id,
  ]);

  const body = {
    email: ADA.email,
    recoveryCode: ada.recoveryCode!,
    newPassword: 'a third password',
  };
  expect((await server.nobody.call(authEndpoints.recover, { body })).user.id).toBe(ada.id);
  await squatter.call(accountEndpoints.remove, { body: SQUATTER });
  expect(await idAt(server, { ...ADA, password: body.newPassword })).toBe(ada.id);
});

test('no change gives two accounts one pair, and a refused one uses nothing up', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const second = await signedInDevice(server, SQUATTER);
  const elsewhere = await signedInDevice(server, { ...ADA, email: 'ada@example.org' });
  const recovery = { ...ADA, recoveryCode: second.recoveryCode!, newPassword: ADA.password };
  const replies = [
    await elsewhere.send(accountEndpoints.changeAddress, { body: ADA }),
    await second.send(accountEndpoints.changePassword, {
      body: { ...SQUATTER, newPassword: ADA.password },
    }),
    await server.nobody.send(authEndpoints.recover, { body: recovery }),
  ];
  expect(replies.map(({ status, body }) => [status, Object.keys(body.error!.fields!)])).toEqual([
    [409, ['email']],
    [409, ['newPassword']],
    [409, ['newPassword']],
  ]);
  expect([await idAt(server, ADA), await idAt(server, SQUATTER)]).toEqual([ada.id, second.id]);
  await server.nobody.call(authEndpoints.recover, {
    body: { ...recovery, newPassword: 'a third password' },
  });
});

test('an account with a salt of its own, as earlier releases made, shares its address like any other', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  await updateCredentials(server.db, ada.id, { passwordHash: await hashPassword(ADA.password) });
  const joined = await signedInDevice(server, SQUATTER);
  const moved = { email: 'ben@example.com', password: 'a third password' };
  const ben = await signedInDevice(server, moved);
  await ben.call(accountEndpoints.changeAddress, { body: { ...moved, email: ADA.email } });
  expect(await idAt(server, ADA)).toBe(ada.id);

  await ada.call(accountEndpoints.changeAddress, { body: { ...ADA, email: moved.email } });
  expect([
    await idAt(server, SQUATTER),
    await idAt(server, { ...moved, email: ADA.email }),
    await idAt(server, { ...ADA, email: moved.email }),
    await idAt(server, ADA),
  ]).toEqual([joined.id, ben.id, ada.id, undefined]);
});
