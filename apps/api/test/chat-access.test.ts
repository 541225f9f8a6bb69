import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { expect, test } from 'vitest';
import { ADA, signedInDevice } from './account/support';
import { friendsOf, listen, makeFriends, owner, say, startChat, swipe } from './support/friends';
import { sampleDog } from './support/samples';
import { startTestServer } from './support/test-server';

test("a stranger can do nothing with others' friendship", async () => {
  const { server, friendshipId } = await startChat();
  const eve = await owner(server, 'eve');
  const params = { id: friendshipId };
  const replies = [
    await say(eve, friendshipId, 'Hi'),
    await eve.send(chatEndpoints.friendship, { params }),
    await eve.send(chatEndpoints.history, { params, query: {} }),
    await eve.send(chatEndpoints.markRead, { params, body: { seq: 1 } }),
    await eve.send(chatEndpoints.unfriend, { params }),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404, 404]);
});

test('unfriending hides the chat for both, refuses new messages and keeps old ones', async () => {
  const { server, ada, bob, friendshipId } = await startChat();
  const socket = await bob.connect();
  const ended = listen(socket, 'friendship:ended');
  const { message } = (await say(bob, friendshipId, 'Hello')).body;
  await ada.call(chatEndpoints.unfriend, { params: { id: friendshipId } });

  await expect.poll(() => ended).toEqual([{ friendshipId }]);
  expect([await friendsOf(ada), await friendsOf(bob)]).toEqual([[], []]);
  expect(
    (await bob.send(chatEndpoints.history, { params: { id: friendshipId }, query: {} })).status,
  ).toBe(404);
  const ack = await socket.emitWithAck('message:send', {
    id: randomUUID(),
    friendshipId,
    body: 'Why?',
  });
  expect(ack.error.code).toBe('friendship_ended');
  expect((await say(bob, friendshipId, 'Hello', message.id)).body).toEqual({ message });
  expect(await server.db.selectFrom('messages').select('body').execute()).toEqual([
    { body: 'Hello' },
  ]);
});

test('a suspension stops messages on an open socket, but not reading', async () => {
  const { server, ada, bob, friendshipId, historyOf } = await startChat();
  const socket = await bob.connect();
  await say(ada, friendshipId, 'Hello');
  await server.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', bob.id)
    .execute();
  const ack = await socket.emitWithAck('message:send', {
    id: randomUUID(),
    friendshipId,
    body: 'Hi',
  });
  expect([ack.error.code, (await say(bob, friendshipId, 'Hi')).status]).toEqual(['suspended', 403]);
  expect(await historyOf(bob)).toHaveLength(1);
});

test('a block hides the chat from both until the one who made it lifts it', async () => {
  const { ada, bob, friendshipId, historyOf } = await startChat();
  const ended = listen(await bob.connect(), 'friendship:ended');
  await say(bob, friendshipId, 'Hello');
  await ada.call(matchEndpoints.block, { params: { id: bob.id } });
  await bob.call(matchEndpoints.unblock, { params: { id: ada.id } });

  await expect.poll(() => ended).toEqual([{ friendshipId }]);
  for (const member of [ada, bob]) {
    expect(await member.call(chatEndpoints.friendships, { query: {} })).toMatchObject({
      friendships: [],
      unread: 0,
    });
    expect((await say(member, friendshipId, 'Hi')).body.error?.code).toBe('friendship_ended');
  }
  expect((await ada.call(matchEndpoints.blocks, { query: {} })).blocks).toMatchObject([
    { member: { username: 'bob' } },
  ]);
  expect((await bob.call(matchEndpoints.blocks, { query: {} })).blocks).toEqual([]);

  await ada.call(matchEndpoints.unblock, { params: { id: bob.id } });
  expect(await historyOf(ada)).toMatchObject([{ body: 'Hello' }]);
});

test('a blocked member cannot like, and nobody can block themselves or no one', async () => {
  const { server, ada } = await startChat();
  const eve = await owner(server, 'eve');
  const block = async (id: string) =>
    (await ada.send(matchEndpoints.block, { params: { id } })).status;
  expect([
    await block(eve.id),
    await block(eve.id),
    await block(ada.id),
    await block(randomUUID()),
  ]).toEqual([200, 200, 400, 404]);
  expect((await swipe(eve, ada)).status).toBe(404);
});

test("a deleted friend's chat stays readable, and goes once both have left", async () => {
  const { server, ada, bob, friendshipId, historyOf } = await startChat();
  await say(bob, friendshipId, 'Goodbye');
  await server.deleteAccount(bob);
  expect(await friendsOf(ada)).toMatchObject([{ friend: { id: bob.id, username: null } }]);
  expect(await historyOf(ada)).toMatchObject([{ body: 'Goodbye' }]);
  expect((await say(ada, friendshipId, 'Wait')).body.error?.code).toBe('friendship_ended');

  await server.deleteAccount(ada);
  expect(await server.db.selectFrom('messages').select('id').execute()).toEqual([]);
});

test('a blocked friend who deletes their account does not come back', async () => {
  const { server, ada, bob } = await startChat();
  await ada.call(matchEndpoints.block, { params: { id: bob.id } });
  await server.deleteAccount(bob);
  expect(await friendsOf(ada)).toEqual([]);
});

test('a friend is told at once when an account is deleted', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await signedInDevice(server), await owner(server, 'bob')];
  const dog = await ada.call(dogEndpoints.create, { body: sampleDog() });
  const friendshipId = await makeFriends({ ...ada, dog }, bob);
  const socket = await server.openSocket(bob.token);
  const heard = [listen(socket, 'friendship:changed'), listen(socket, 'feed:changed')];

  await ada.call(accountEndpoints.remove, { body: { password: ADA.password } });
  await expect.poll(() => heard).toEqual([[{ friendshipId }], [{ goneAuthorId: ada.id }]]);
});
