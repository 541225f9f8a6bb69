import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { expect, test } from 'vitest';
import { feedData } from '@/services/feed/member-data';
import { blockMember, unblockMember } from '@/services/match/blocks';
import { captionsSeenBy, publish } from './support/posts';
import { startTestServer, type TestMember } from './support/test-server';

async function start() {
  const server = await startTestServer();
  const [ada, ben, cem] = [
    await server.member('ada'),
    await server.member('ben'),
    await server.member('cem'),
  ];
  const params = { id: (await publish(ada, { caption: "Ada's" })).id };
  function say(member: TestMember, body: string, id?: string) {
    server.clock.now += 1;
    return member.call(feedEndpoints.comment, { params, body: { id, body } });
  }
  async function commentsSeenBy(member: TestMember) {
    const { comments } = await member.call(feedEndpoints.listComments, { params, query: {} });
    return comments.map((comment) => comment.body);
  }
  const read = (member: TestMember) => member.call(feedEndpoints.read, { params });
  async function exported({ id }: TestMember) {
    const { posts, comments, likedPostIds } = await feedData.export(server.context, id);
    const all = async (pages: Iterable<unknown> | AsyncIterable<unknown>) =>
      (await Readable.from(pages).toArray()).flat();
    return { posts: await all(posts), comments: await all(comments), likedPostIds };
  }
  return { server, ada, ben, cem, params, say, commentsSeenBy, read, exported };
}

test('each member counts once, however many likes arrive at a time', async () => {
  const { ada, ben, cem, params, read } = await start();
  await Promise.all(
    [ben, cem, ben, cem, ben, cem].map((member) => member.call(feedEndpoints.like, { params })),
  );
  expect(await read(ada)).toMatchObject({ likeCount: 2, liked: false });
  expect(await read(ben)).toMatchObject({ likeCount: 2, liked: true });

  await ben.call(feedEndpoints.unlike, { params });
  expect(await ben.call(feedEndpoints.unlike, { params })).toEqual({ likeCount: 1, liked: false });
});

test('comments run oldest first in pages, and the post shows the latest', async () => {
  const { ada, ben, params, say, read } = await start();
  const said = [await say(ben, 'One'), await say(ada, 'Two'), await say(ben, 'Three')];
  const first = await ada.call(feedEndpoints.listComments, { params, query: { limit: 2 } });
  const query = { cursor: first.nextCursor! };
  const second = await ada.call(feedEndpoints.listComments, { params, query });

  expect([...first.comments, ...second.comments]).toEqual(said);
  expect(await read(ada)).toMatchObject({ commentCount: 3, latestComment: said[2] });
  const newest = await ada.call(feedEndpoints.listComments, { params, query: { order: 'newest' } });
  expect(newest.comments).toEqual(said.toReversed());
});

test('a late replay does not bring a removed comment back', async () => {
  const { server, ada, ben, say, commentsSeenBy, read, exported } = await start();
  const [kept, removed] = [await say(ada, 'Welcome'), await say(ben, 'Rude')];
  await ben.call(feedEndpoints.removeComment, { params: { id: removed.id } });

  expect(await say(ben, 'Rude', removed.id)).toEqual(removed);
  expect(await commentsSeenBy(ada)).toEqual(['Welcome']);
  expect((await exported(ben)).comments).toEqual([]);
  await server.deleteAccount(ben);
  expect(await read(ada)).toMatchObject({ commentCount: 1, latestComment: kept });
});

test('a replayed comment is stored once, and a stranger cannot delete it', async () => {
  const { ada, ben, cem, say, read } = await start();
  const id = randomUUID();
  const [first, replay] = await Promise.all([say(ben, 'Hi', id), say(ben, 'Hi', id)]);
  expect([replay, (await read(ada)).commentCount]).toEqual([first, 1]);
  await expect(say(ada, 'Mine now', id)).rejects.toThrow('409');

  expect((await cem.send(feedEndpoints.removeComment, { params: { id } })).status).toBe(404);
  await ben.call(feedEndpoints.removeComment, { params: { id } });
  expect(await read(ada)).toMatchObject({ commentCount: 0, latestComment: null });
});

test.each(['  ', 'x'.repeat(301), 'a\0b'])('a wrong comment is refused: %#', async (body) => {
  const { ben, say } = await start();
  await expect(say(ben, body)).rejects.toThrow('400');
});

test("a block hides both members' posts and comments from each other, until lifted", async () => {
  const { server, ada, ben, cem, params, say, commentsSeenBy, read } = await start();
  await say(cem, 'From Cem');
  await say(ben, 'From Ben');
  await publish(ben, { caption: "Ben's" });

  await blockMember(server.context, ben.id, ada.id);
  expect([await captionsSeenBy(ada), await captionsSeenBy(ben)]).toEqual([["Ada's"], ["Ben's"]]);
  expect(await commentsSeenBy(ada)).toEqual(['From Cem']);
  expect(await read(ada)).toMatchObject({ commentCount: 1, latestComment: { body: 'From Cem' } });
  expect((await read(cem)).commentCount).toBe(2);
  expect(await commentsSeenBy(cem)).toEqual(['From Cem', 'From Ben']);
  await expect(say(ben, 'Again')).rejects.toThrow('404');
  await expect(commentsSeenBy(ben)).rejects.toThrow('404');
  await expect(ben.call(feedEndpoints.like, { params })).rejects.toThrow('404');

  await unblockMember(server.context, ben.id, ada.id);
  expect(await captionsSeenBy(ada)).toEqual(["Ben's", "Ada's"]);
});

test("erasing a member takes their posts, and their share of others' counts", async () => {
  const { server, ada, ben, cem, params, say, read, exported } = await start();
  for (const member of [ben, cem]) await member.call(feedEndpoints.like, { params });
  for (const member of [cem, ben, ben]) await say(member, 'Nice');
  await ada.call(feedEndpoints.like, { params: await publish(ben, { caption: "Ben's" }) });
  expect(await exported(ben)).toMatchObject({
    posts: [{ caption: "Ben's" }],
    comments: [{ body: 'Nice' }, { body: 'Nice' }],
    likedPostIds: [params.id],
  });

  await server.deleteAccount(ben);
  expect(await captionsSeenBy(ada)).toEqual(["Ada's"]);
  expect(await read(ada)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test("a post's author deletes another member's comment on it", async () => {
  const { ada, ben, cem, say, commentsSeenBy } = await start();
  await ada.call(feedEndpoints.removeComment, { params: await say(ben, 'Rude') });
  expect(await commentsSeenBy(cem)).toEqual([]);
});

test('likes and comments are announced only to those who watch the post', async () => {
  const { ada, ben, cem, params, say } = await start();
  const other = await publish(ada);
  const socket = await cem.connect();
  const heard: string[] = [];
  socket.on('post:changed', ({ id }) => heard.push(id));

  await socket.emitWithAck('post:watch', { ids: [params.id] });
  await ben.call(feedEndpoints.like, { params: other });
  await ben.call(feedEndpoints.like, { params });
  await ben.call(feedEndpoints.removeComment, { params: await say(ben, 'Hi') });
  await socket.emitWithAck('post:watch', { ids: [other.id] });
  await say(ben, 'Unheard');
  await ben.call(feedEndpoints.unlike, { params: other });
  await expect.poll(() => heard).toEqual([params.id, params.id, params.id, other.id]);
});

test('open feeds are told which post has gone, and whose posts a block hides', async () => {
  const { server, ada, ben, params } = await start();
  const socket = await ben.connect();
  const deleted = once(socket as never, 'feed:changed');
  await ada.call(feedEndpoints.remove, { params });
  expect(await deleted).toEqual([{ goneId: params.id }]);

  const blocked = once(socket as never, 'feed:changed');
  await blockMember(server.context, ada.id, ben.id);
  expect(await blocked).toEqual([{ goneAuthorId: ada.id }]);
});
