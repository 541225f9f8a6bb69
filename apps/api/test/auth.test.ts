import { authEndpoints } from '@pet-friends/contracts/auth';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { systemEndpoints } from '@pet-friends/contracts/system';
import { expect, test } from 'vitest';
import { startTestServer } from './support/test-server';

const body = { email: 'ada@example.com', password: 'a long password' };
const joining = { ...body, create: true };

test('only `create` makes a member, and later sign-ins need the password', async () => {
  const { nobody } = await startTestServer();
  expect((await nobody.send(authEndpoints.signIn, { body })).status).toBe(401);
  const first = await nobody.call(authEndpoints.signIn, { body: joining });
  const again = await nobody.call(authEndpoints.signIn, {
    body: { ...body, email: ' ADA@Example.com ' },
  });
  expect([first.isNew, again.isNew, again.user.id]).toEqual([true, false, first.user.id]);
  expect(
    (await nobody.send(authEndpoints.signIn, { body: { ...body, password: 'another password' } }))
      .status,
  ).toBe(401);
});

test('simultaneous first sign-ins make one member', async () => {
  const { nobody } = await startTestServer();
  const sessions = await Promise.all(
    [1, 2, 3].map(() => nobody.call(authEndpoints.signIn, { body: joining })),
  );
  expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
});

test('signing out ends the token everywhere, and closes its socket', async () => {
  const ada = await (await startTestServer()).member('ada');
  const socket = await ada.connect();
  await ada.call(systemEndpoints.appSettings);
  await ada.call(authEndpoints.signOut);
  expect((await ada.send(memberEndpoints.readOwn)).status).toBe(401);
  expect((await ada.send(systemEndpoints.appSettings)).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(ada.connect()).rejects.toMatchObject({
    data: { error: { code: 'unauthenticated' } },
  });
});
