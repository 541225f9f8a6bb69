import { memberEndpoints } from '@pet-friends/contracts/members';
import { snapToGrid } from '@pet-friends/core/grid';
import { expect, test } from 'vitest';
import { startTestServer } from './support/test-server';

test('a username that is taken, in any letter case, is refused and nothing changes', async () => {
  const server = await startTestServer();
  await server.member('ada');
  const ben = await server.member('ben');
  const { status, body } = await ben.send(memberEndpoints.updateOwn, {
    body: { username: ' ADA ', matchRadius: 5000 },
  });
  expect([status, body.error?.code]).toEqual([409, 'username_taken']);
  expect(await ben.call(memberEndpoints.readOwn)).toMatchObject({
    username: 'ben',
    matchRadius: 10_000,
  });
});

test.each([
  'ab',
  'a'.repeat(21),
  'two words',
  'jörg',
  'admin',
  'Mod_1',
  'pet.friends_team',
  'deleted_user',
])('the username %j is refused', async (username) => {
  const ada = await (await startTestServer()).member('ada');
  const { status, body } = await ada.send(memberEndpoints.updateOwn, { body: { username } });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([400, ['username']]);
});

test('only the grid cell of a position is stored', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const position = { lat: 52.51234, lon: 13.41234 };
  await ada.call(memberEndpoints.updateOwn, { body: position });
  expect(await server.db.selectFrom('users').select(['lat', 'lon']).execute()).toEqual([
    snapToGrid(position),
  ]);
});

test('a member cannot give themselves a tier or a role', async () => {
  const ada = await (await startTestServer()).member('ada');
  const profile = await ada.call(memberEndpoints.updateOwn, {
    body: { tier: 'premium', role: 'moderator' } as never,
  });
  expect(profile).toMatchObject({ tier: 'free', role: 'member' });
});

test('others see an id, a username and dogs', async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  expect(await ben.call(memberEndpoints.readPublic, { params: { id: ada.id } })).toEqual({
    id: ada.id,
    username: 'ada',
    dogs: [],
  });
});

test('a suspended member cannot change their username, but can still move', async () => {
  const ada = await (await startTestServer()).member('ada', { status: 'suspended' });
  const renamed = await ada.send(memberEndpoints.updateOwn, { body: { username: 'someone.else' } });
  expect([renamed.status, renamed.body.error?.code]).toEqual([403, 'suspended']);
  const moved = await ada.call(memberEndpoints.updateOwn, { body: { lat: 48.2, lon: 16.4 } });
  expect(moved.username).toBe('ada');
});
