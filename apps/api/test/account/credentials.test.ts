import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { ADA, signedInDevice } from './support';

const { email, password } = ADA;
const newPassword = 'a better password';

function recover({ nobody }: TestServer, recoveryCode: string | null, address = email) {
  return nobody.send(authEndpoints.recover, {
    body: { email: address, recoveryCode: recoveryCode!, newPassword },
  });
}

test('passwords, tokens and recovery codes are stored only as hashes', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const stored = JSON.stringify([
    await server.db.selectFrom('credentials').selectAll().execute(),
    await server.db.selectFrom('sessions').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [password, ada.token, ada.recoveryCode])
    expect(stored).not.toContain(secret);
});

test('a recovery code, typed loosely, sets a new password once and signs every device out', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const socket = await server.openSocket(ada.token);
  const typed = ada.recoveryCode!.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');
  const replies = await Promise.all([recover(server, typed), recover(server, typed)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);

  expect(await ada.isSignedIn()).toBe(false);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(signedInDevice(server, { ...ADA, create: false })).rejects.toThrow('401');
  expect(await signedInDevice(server, { email, password: newPassword })).toMatchObject({
    id: ada.id,
    recoveryCode: null,
  });
  const next = replies.find(({ status }) => status === 200)!.body.recoveryCode;
  expect((await recover(server, next)).status).toBe(200);
});

test('recovery answers a wrong code and an unknown address alike', async () => {
  const server = await startTestServer();
  const { recoveryCode } = await signedInDevice(server);
  const wrongCode = await recover(server, 'AAAAA-AAAAA-AAAAA-AAAAA');
  const unknown = await recover(server, recoveryCode, 'ben@example.com');
  expect([unknown.status, unknown.text]).toEqual([401, wrongCode.text]);
});

test('a new recovery code ends the old one', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const { recoveryCode } = await ada.call(accountEndpoints.renewRecoveryCode, {
    body: { password },
  });
  expect((await recover(server, ada.recoveryCode)).status).toBe(401);
  expect((await recover(server, recoveryCode)).status).toBe(200);
});

test('changing the password ends the old one, the old recovery code and other devices', async () => {
  const server = await startTestServer();
  const [phone, laptop] = [await signedInDevice(server), await signedInDevice(server)];
  await phone.call(accountEndpoints.changePassword, { body: { password, newPassword } });
  expect([await phone.isSignedIn(), await laptop.isSignedIn()]).toEqual([true, false]);
  await expect(signedInDevice(server, { ...ADA, create: false })).rejects.toThrow('401');
  expect((await recover(server, phone.recoveryCode)).status).toBe(401);
  expect((await signedInDevice(server, { email, password: newPassword })).id).toBe(phone.id);
});

test('no sign-in with the old password outlives a simultaneous change of it', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const change = ada.call(accountEndpoints.changePassword, { body: { password, newPassword } });
  const signIns = Array.from({ length: 12 }, () =>
    server.nobody.send(authEndpoints.signIn, { body: ADA }),
  );
  await Promise.all([change, ...signIns]);
  expect(await server.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);
});

test('changing the address moves the account, frees the old one and signs other devices out', async () => {
  const server = await startTestServer();
  const [phone, laptop] = [await signedInDevice(server), await signedInDevice(server)];
  await phone.call(accountEndpoints.changeAddress, {
    body: { password, email: ' New@Example.com' },
  });
  expect([await phone.isSignedIn(), await laptop.isSignedIn()]).toEqual([true, false]);
  expect((await signedInDevice(server, { email: 'new@example.com', password })).id).toBe(phone.id);
  expect((await signedInDevice(server)).isNew).toBe(true);
});

test('an address that the username spells cannot be changed to', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  await ada.call(memberEndpoints.updateOwn, { body: { username: 'rex.dogs.org' } });
  const changeTo = async (address: string) =>
    (await ada.send(accountEndpoints.changeAddress, { body: { password, email: address } })).body
      .error;
  expect(await changeTo('rex@dogs.org')).toMatchObject({
    fields: { email: expect.stringContaining('username') },
  });
});

test.each([
  'changeAddress',
  'changePassword',
  'renewRecoveryCode',
  'exportData',
  'remove',
] as const)('%s with a wrong password is refused, and changes nothing', async (name) => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const stored = () => server.db.selectFrom('credentials').selectAll().execute();
  const before = await stored();
  const { status, body } = await ada.send(accountEndpoints[name], {
    body: { password: 'not the password', newPassword, email: 'new@example.com' },
  });
  expect([status, body.error?.code]).toEqual([403, 'wrong_password']);
  expect([await stored(), await ada.isSignedIn()]).toEqual([before, true]);
});

test('a username that spells the whole address is refused; its first part is only pointed out', async () => {
  const ada = await signedInDevice(await startTestServer());
  const choose = (username: string) => ada.send(memberEndpoints.updateOwn, { body: { username } });
  const check = (username: string) =>
    ada.call(memberEndpoints.checkUsername, { body: { username } });
  expect(ada.user.username).toBeNull();
  expect((await choose('ada.lane_example.com')).body.error?.fields?.username).toContain('e-mail');
  expect([await check('Ada_Lane'), await check('rex')]).toEqual([
    { reveals: 'name' },
    { reveals: 'none' },
  ]);
  expect((await choose('ada_lane')).status).toBe(200);
});
