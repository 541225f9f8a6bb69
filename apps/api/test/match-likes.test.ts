import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { expect, test } from 'vitest';
import { friendsOf, listen, makeFriends, owner, swipe, withNewDog } from './support/friends';
import { startTestServer, type TestServer } from './support/test-server';

async function crowd(server: TestServer, size: number, prefix = 'dog') {
  const members = [];
  for (let i = 0; i < size; i += 1) members.push(await owner(server, `${prefix}${i}`));
  return members;
}

const rowsOf = (server: TestServer, table: 'likes' | 'friendships') =>
  server.db.selectFrom(table).selectAll().execute();

test('a mutual like makes a friendship, and both sides hear of it', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  const heard = listen(await ada.connect(), 'friendship:new');

  expect((await swipe(ada, bob)).body).toEqual({ friendship: null, likesLeft: 19 });
  const { id } = (await swipe(bob, ada)).body.friendship!;

  const forAda = { id, isNew: true, friendDog: { name: 'bob' }, ownDog: { name: 'ada' } };
  await expect.poll(() => heard).toMatchObject([forAda]);
  expect(await friendsOf(ada)).toMatchObject([{ ...forAda, lastMessage: null, unread: 0 }]);
  expect(await friendsOf(bob)).toMatchObject([{ id, friend: { id: ada.id, username: 'ada' } }]);
});

test('a pass is free and final, and makes no friendship in either order', async () => {
  const server = await startTestServer();
  const [ada, bob, cat] = await crowd(server, 3);
  await swipe(ada!, bob!);
  expect((await swipe(bob!, ada!, 'pass')).body).toEqual({ friendship: null, likesLeft: 20 });
  await swipe(cat!, ada!, 'pass');
  await swipe(ada!, cat!);
  expect((await swipe(bob!, ada!)).status).toBe(409);
  expect(await rowsOf(server, 'friendships')).toEqual([]);
});

test('100 simultaneous mutual likes make 100 friendships', { timeout: 120_000 }, async () => {
  const server = await startTestServer();
  const [left, right] = [await crowd(server, 100, 'left'), await crowd(server, 100, 'right')];
  const replies = await Promise.all(
    left.flatMap((member, i) => [swipe(member, right[i]!), swipe(right[i]!, member)]),
  );
  expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([200]));
  expect(await rowsOf(server, 'friendships')).toHaveLength(100);
});

test('40 simultaneous likes by a free member store 20', { timeout: 120_000 }, async () => {
  const server = await startTestServer();
  const ada = await owner(server, 'ada');
  const others = await crowd(server, 40);
  const replies = await Promise.all(others.map((other) => swipe(ada, other)));
  expect(replies.filter((reply) => reply.body.error?.code === 'like_limit')).toHaveLength(20);
  expect(await rowsOf(server, 'likes')).toHaveLength(20);

  const [stored, refused] = [200, 403].map(
    (status) => others[replies.findIndex((reply) => reply.status === status)]!,
  );
  expect((await swipe(ada, stored!)).body).toEqual({ friendship: null, likesLeft: 0 });
  expect((await swipe(ada, refused!, 'pass')).status).toBe(200);
});

test('a repeated like returns its first result and is charged once', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  await swipe(ada, bob);
  const replies = await Promise.all([swipe(bob, ada), swipe(bob, ada), swipe(bob, ada)]);
  const [{ id }] = (await friendsOf(ada)) as [{ id: string }];
  for (const { body } of replies) expect(body).toEqual({ friendship: { id }, likesLeft: 19 });
});

test('two owners have one friendship, whichever dogs matched', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada', { tier: 'plus' }), await owner(server, 'bob')];
  const second = await withNewDog(server, ada, 'second');
  await Promise.all([swipe(ada, bob), swipe(second, bob)]);
  const [one, other] = await Promise.all([swipe(bob, ada), swipe(bob, second)]);
  expect(one.body.friendship).toEqual(other.body.friendship);
  expect(await rowsOf(server, 'friendships')).toHaveLength(1);
});

test('no like from before an unfriending starts a friendship again, but two new ones do', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada', { tier: 'plus' }), await owner(server, 'bob')];
  const second = await withNewDog(server, ada, 'second');
  await swipe(second, bob);
  const id = await makeFriends(ada, bob);
  await ada.call(chatEndpoints.unfriend, { params: { id } });

  for (const [from, to] of [
    [ada, bob],
    [bob, ada],
    [bob, second],
  ] as const)
    expect((await swipe(from, to)).body.friendship).toBeNull();
  expect(await friendsOf(ada)).toEqual([]);

  const again = await makeFriends(await withNewDog(server, ada, 'third'), bob);
  expect(again).not.toBe(id);
  await bob.call(chatEndpoints.unfriend, { params: { id } });
  expect(await friendsOf(ada)).toMatchObject([{ id: again }]);
});

test("a like from another's dog, to one's own or to no dog is refused", async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  expect((await swipe({ ...ada, dog: bob.dog }, ada)).status).toBe(404);
  expect((await swipe(ada, { dog: { id: randomUUID() } })).status).toBe(404);
  expect((await swipe(ada, ada)).status).toBe(400);
  await server.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', '=', bob.id)
    .execute();
  expect((await swipe(bob, ada)).body.error?.code).toBe('suspended');
  expect((await swipe(ada, bob)).status).toBe(404);
  expect(await rowsOf(server, 'likes')).toEqual([]);
});

test('deleting a dog keeps its chat', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  const id = await makeFriends(ada, bob);
  await bob.call(dogEndpoints.remove, { params: bob.dog });
  expect(await friendsOf(ada)).toMatchObject([{ id, friendDog: null, ownDog: { name: 'ada' } }]);
});

test('across a block neither profile is found, and only the blocker learns why', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await owner(server, 'ada'), await owner(server, 'bob')];
  await ada.call(matchEndpoints.block, { params: bob });
  const replies = [
    await bob.send(memberEndpoints.readPublic, { params: ada }),
    await ada.send(memberEndpoints.readPublic, { params: bob }),
    await bob.send(matchEndpoints.readBlock, { params: ada }),
    await ada.send(matchEndpoints.readBlock, { params: bob }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 200]);
});
