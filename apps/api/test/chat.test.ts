import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { expect, test } from 'vitest';
import { setMessageRemoved } from '@/services/chat/moderation';
import { friendsOf, listen, makeFriends, owner, say, startChat } from './support/friends';

test('a message reaches the friend live, and reading it reaches the sender', async () => {
  const { ada, bob, friendshipId, historyOf } = await startChat();
  const [adaSocket, bobSocket] = [await ada.connect(), await bob.connect()];
  const [received, readMarks] = [
    listen(bobSocket, 'message:new'),
    listen(adaSocket, 'message:read'),
  ];

  const sent = { id: randomUUID(), friendshipId, body: '<b>Park</b> at 5?' };
  const { message } = await adaSocket.emitWithAck('message:send', sent);
  expect(message).toMatchObject({ ...sent, seq: 1, senderId: ada.id, readAt: null });
  await say(ada, friendshipId, 'Or 6');
  await expect.poll(() => received).toMatchObject([message, { seq: 2 }]);
  expect(await friendsOf(bob)).toMatchObject([{ unread: 2, lastMessage: { body: 'Or 6' } }]);

  await bobSocket.emitWithAck('message:read', { friendshipId, seq: 1 });
  await expect.poll(() => readMarks).toEqual([{ friendshipId, seq: 1, readerId: bob.id }]);
  expect(await friendsOf(bob)).toMatchObject([{ unread: 1, isNew: false }]);
  expect(await friendsOf(ada)).toMatchObject([{ unread: 0, friendReadSeq: 1 }]);
  expect((await historyOf(ada)).map(({ readAt }) => readAt)).toEqual([null, message.sentAt]);
});

test('a read mark never moves back, nor past the last message', async () => {
  const { ada, bob, friendshipId } = await startChat();
  const mark = (seq: number) =>
    bob.call(chatEndpoints.markRead, { params: { id: friendshipId }, body: { seq } });
  await say(ada, friendshipId, 'One');
  await say(bob, friendshipId, 'Two');
  await mark(99);
  await mark(0);
  await say(ada, friendshipId, 'Three');
  expect(await friendsOf(bob)).toMatchObject([{ unread: 1 }]);
  expect(await friendsOf(ada)).toMatchObject([{ unread: 1, friendReadSeq: 2 }]);
});

test('a message whose ack was lost is stored and announced once', async () => {
  const { ada, bob, friendshipId, historyOf } = await startChat();
  const received = listen(await bob.connect(), 'message:new');
  const sent = { id: randomUUID(), friendshipId, body: 'Hello' };
  const sockets = [await ada.connect(), await ada.connect()];
  const [viaHttp, ...acks] = await Promise.all([
    say(ada, friendshipId, sent.body, sent.id),
    ...sockets.map((socket) => socket.emitWithAck('message:send', sent)),
  ]);
  expect(acks).toEqual([viaHttp.body, viaHttp.body]);
  expect(await historyOf(bob)).toHaveLength(1);
  expect(await friendsOf(bob)).toMatchObject([{ unread: 1 }]);

  expect((await say(bob, friendshipId, 'Not my id', sent.id)).status).toBe(409);
  await say(bob, friendshipId, 'Hi');
  await expect.poll(() => received).toMatchObject([{ seq: 1 }, { seq: 2, body: 'Hi' }]);
});

test('simultaneous messages are numbered without gaps, and paged by number or cursor', async () => {
  const { ada, bob, friendshipId, historyOf } = await startChat();
  await Promise.all(
    Array.from({ length: 12 }, (_, i) => say(i % 2 ? ada : bob, friendshipId, `m${i}`)),
  );
  const seqs = async (query: object) => (await historyOf(ada, query)).map(({ seq }) => seq);
  expect(await seqs({})).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
  expect(await seqs({ after: 10 })).toEqual([12, 11]);
  expect(await seqs({ before: 5, limit: 2 })).toEqual([4, 3]);

  const page = (cursor?: string) =>
    ada.call(chatEndpoints.history, { params: { id: friendshipId }, query: { limit: 6, cursor } });
  const last = await page((await page()).nextCursor!);
  expect([last.messages[0]!.seq, last.messages.length, last.nextCursor]).toEqual([6, 6, null]);
});

test('friendships are paged by latest activity, with the unread total of all', async () => {
  const { server, ada, bob, friendshipId } = await startChat();
  const cat = await owner(server, 'cat');
  const newerId = await makeFriends(ada, cat);
  await say(cat, newerId, 'First');
  server.clock.now += 1;
  await say(bob, friendshipId, 'Second');

  const first = await ada.call(chatEndpoints.friendships, { query: { limit: 1 } });
  expect(first).toMatchObject({ friendships: [{ id: friendshipId }], unread: 2 });
  expect(
    await ada.call(chatEndpoints.friendships, { query: { cursor: first.nextCursor! } }),
  ).toMatchObject({
    friendships: [{ id: newerId }],
    nextCursor: null,
  });
});

test('a removed message keeps its place and loses its text', async () => {
  const { server, ada, bob, friendshipId } = await startChat();
  const changes = listen(await bob.connect(), 'friendship:changed');
  const { message } = (await say(ada, friendshipId, 'Rude words')).body;
  (await server.db.transaction().execute((trx) => setMessageRemoved(trx, message.id, true)))(
    server.context.live,
  );

  await expect.poll(() => changes).toEqual([{ friendshipId }]);
  expect(await friendsOf(bob)).toMatchObject([
    { lastMessage: { seq: 1, body: '', removed: true } },
  ]);
  expect(
    await bob.call(chatEndpoints.history, { params: { id: friendshipId }, query: { after: 1 } }),
  ).toEqual({
    messages: [],
    removedSeqs: [1],
    nextCursor: null,
  });
});

test('a message is 1 to 2000 characters of text, and malformed events get an error ack', async () => {
  const { ada, friendshipId } = await startChat();
  const socket = await ada.connect();
  const withBody = (body: unknown) => ({ id: randomUUID(), friendshipId, body });
  for (const payload of [null, 'hi', {}, ...[' \n', 'x'.repeat(2001), 'a\0b', 7].map(withBody)])
    expect((await socket.emitWithAck('message:send', payload)).error.code).toBe('invalid');
  for (const seq of [-1, 1.5, 2 ** 40, '1'])
    expect((await socket.emitWithAck('message:read', { friendshipId, seq })).error.code).toBe(
      'invalid',
    );
  expect((await socket.emitWithAck('message:send', withBody('🐕'.repeat(2000)))).message.seq).toBe(
    1,
  );
});
