import { randomUUID } from 'node:crypto';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { mediaEndpoints } from '@pet-friends/contracts/media';
import { noticeEndpoints } from '@pet-friends/contracts/notices';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { finaliseVerdicts } from '@/services/reports/undo';
import { makeFriends, say, swipe } from './support/friends';
import { download, filesOnDisk } from './support/media';
import { captionsSeenBy, publish } from './support/posts';
import { startModeration } from './support/reports';

async function startWithPost() {
  const cast = await startModeration();
  const post = await publish(cast.ada, { caption: 'Buy pills' });
  const { ben, cem, dan, report } = cast;
  const reportByThree = () => Promise.all([ben, cem, dan].map((by) => report(by, 'post', post.id)));
  return { ...cast, post, reportByThree };
}

test('it takes three different members to hide a post, which its author still sees', async () => {
  const { ada, ben, cem, dan, post, report, queue } = await startWithPost();
  for (const reason of ['Spam', 'Really', 'Spam!']) await report(ben, 'post', post.id, { reason });
  await report(cem, 'post', post.id);
  expect(await captionsSeenBy(dan)).toEqual(['Buy pills']);

  await report(dan, 'post', post.id);
  expect(await captionsSeenBy(dan)).toEqual([]);
  expect((await dan.send(feedEndpoints.read, { params: post })).status).toBe(404);
  const own = await ada.call(feedEndpoints.listOwn, { query: {} });
  expect(own.posts).toMatchObject([{ status: 'hidden' }]);
  expect(await queue()).toMatchObject(
    ['ben', 'cem', 'dan'].map((username) => ({
      reporter: { username },
      author: { username: 'ada' },
      content: { text: 'Buy pills', mediaKeys: post.mediaKeys, hidden: true },
    })),
  );
});

test('dismissing restores the post, and the same three cannot hide it again', async () => {
  const { dan, reportByThree, queue, decide } = await startWithPost();
  const [first, second] = await reportByThree();
  expect(await captionsSeenBy(dan)).toEqual([]);

  expect((await decide(first!, { action: 'dismiss' })).status).toBe('dismissed');
  await expect(decide(second!, { action: 'remove' })).rejects.toThrow('409');
  expect(await reportByThree()).toMatchObject(Array(3).fill({ status: 'dismissed' }));
  expect([await captionsSeenBy(dan), await queue()]).toEqual([['Buy pills'], []]);
});

test('a removed post is gone at once, and its files when the verdict is final', async () => {
  const { server, ada, ben, mia, post, report, decide } = await startWithPost();
  const params = await decide(await report(ben, 'post', post.id), { action: 'remove' });
  expect((await ada.call(feedEndpoints.listOwn, { query: {} })).posts).toEqual([]);
  expect((await download(server, post.mediaKeys[0]!)).status).toBe(404);

  server.clock.now += 31 * DAY_MS;
  await finaliseVerdicts(server.context);
  expect(await filesOnDisk(server)).toEqual([]);
  expect((await mia.send(reportEndpoints.undo, { params })).status).toBe(409);
});

test('a suspended member can read but not post, like, comment or chat, until it is lifted', async () => {
  const { ada, ben, mia, post, report, decide } = await startWithPost();
  const friendshipId = await makeFriends(ada, ben);
  const socket = await ada.connect();
  const params = await publish(ben, { caption: "Ben's" });
  await decide(await report(ben, 'post', post.id), { action: 'suspend' });

  const refusals = [
    await ada.send(feedEndpoints.create, { body: post }),
    await ada.send(feedEndpoints.like, { params }),
    await ada.send(feedEndpoints.comment, { params, body: { body: 'Hi' } }),
    await swipe(ada, ben),
    await say(ada, friendshipId, 'Hi'),
  ];
  expect(refusals.map(({ status, body }) => `${status} ${body.error?.code}`)).toEqual(
    Array(5).fill('403 suspended'),
  );
  const message = { id: randomUUID(), friendshipId, body: 'Hi' };
  expect((await socket.emitWithAck('message:send', message)).error.code).toBe('suspended');
  expect(await captionsSeenBy(ada)).toEqual(["Ben's"]);
  const { members } = await mia.call(reportEndpoints.listSuspended, { query: {} });
  expect(members).toEqual([{ id: ada.id, username: 'ada' }]);

  await mia.call(reportEndpoints.liftSuspension, { params: ada });
  expect((await ada.call(feedEndpoints.like, { params })).liked).toBe(true);
});

test('deleting a reported post does not escape a suspension', async () => {
  const { ada, ben, post, report, queue, decide } = await startWithPost();
  const filed = await report(ben, 'post', post.id);
  await ada.call(feedEndpoints.remove, { params: post });
  expect(await queue()).toMatchObject([
    { content: { text: 'Buy pills' }, contentNow: 'gone', author: { id: ada.id } },
  ]);
  await decide(filed, { action: 'suspend' });
  await expect(publish(ada)).rejects.toThrow('suspended');
});

test('reporters who delete their accounts hide nothing, though their reports stay', async () => {
  const { server, ben, cem, dan, reportByThree, queue } = await startWithPost();
  await reportByThree();
  for (const { id } of [ben, cem, dan]) {
    await server.deleteAccount({ id });
  }
  expect(await queue()).toMatchObject(
    Array(3).fill({ reporter: null, reason: '', content: { hidden: false } }),
  );
});

test('moderators cannot suspend themselves', async () => {
  const { ben, mia, report, queue, decide } = await startModeration();
  const filed = await report(ben, 'post', (await publish(mia)).id);
  await expect(decide(filed, { action: 'suspend' })).rejects.toThrow('400');
  expect(await queue()).toHaveLength(1);
});

test('three members who report every post hide five, until they are suspended', async () => {
  const { ada, ben, cem, dan, mia, post, report, queue, decide } = await startWithPost();
  const posts = [post];
  while (posts.length < 8) posts.push(await publish(ada));
  for (const { id } of posts) for (const by of [ben, cem, dan]) await report(by, 'post', id);
  expect(await captionsSeenBy(mia)).toHaveLength(3);

  // The next post takes the place of one that is decided.
  await decide((await queue())[0]!, { action: 'dismiss' });
  const seen = await captionsSeenBy(mia);
  expect([seen.length, seen.includes('Buy pills')]).toEqual([3, true]);

  for (const params of [ben, cem, dan]) await mia.call(reportEndpoints.suspend, { params });
  expect([(await captionsSeenBy(mia)).length, await queue()]).toEqual([8, []]);
  for (const params of [ben, cem, dan]) await mia.call(reportEndpoints.liftSuspension, { params });
  expect(await captionsSeenBy(mia)).toHaveLength(3);
});

test('an author is told when a post is hidden and when it is back', async () => {
  const { ada, ben, reportByThree, decide } = await startWithPost();
  const notices = async () => (await ada.call(noticeEndpoints.list, { query: {} })).notices;
  const [filed] = await reportByThree();
  expect(await notices()).toMatchObject([{ outcome: 'hidden', excerpt: 'Buy pills' }]);
  await decide(filed!, { action: 'dismiss' });
  const [params] = await notices();
  await ben.call(noticeEndpoints.acknowledge, { params: params! });
  expect(await notices()).toMatchObject([{ targetType: 'post', outcome: 'restored' }]);
  await ada.call(noticeEndpoints.acknowledge, { params: params! });
  expect(await notices()).toEqual([]);
});

test("a hidden post's photo goes only to its author and moderators, and into no cache", async () => {
  const { server, ada, ben, mia, post, reportByThree } = await startWithPost();
  const params = { key: post.mediaKeys[0]! };
  const fetchWith = (pass?: string) =>
    server.nobody.send(mediaEndpoints.download, { params, query: { pass, size: 'thumb' } });
  expect((await fetchWith()).status).toBe(200);
  await reportByThree();
  expect((await fetchWith()).status).toBe(404);

  for (const [member, status] of [
    [ada, 200],
    [mia, 200],
    [ben, 404],
  ] as const) {
    const byToken = await member.send(mediaEndpoints.download, { params, query: {} });
    const byPass = await fetchWith((await member.call(mediaEndpoints.pass)).pass);
    expect([byToken.status, byPass.status]).toEqual([status, status]);
    expect(byPass.headers.get('cache-control')).toContain('no-store');
  }
});

test('a pass ends with its session, and within two hours', async () => {
  const { server, ada, mia, post, reportByThree } = await startWithPost();
  await reportByThree();
  const statusWith = async (query: { pass: string }) =>
    (
      await server.nobody.send(mediaEndpoints.download, {
        params: { key: post.mediaKeys[0]! },
        query,
      })
    ).status;
  const [adas, mias] = [await ada.call(mediaEndpoints.pass), await mia.call(mediaEndpoints.pass)];
  server.clock.now += HOUR_MS;
  await mia.call(authEndpoints.signOut);
  expect([await statusWith(adas), await statusWith(mias)]).toEqual([200, 404]);
  server.clock.now += HOUR_MS;
  expect(await statusWith(adas)).toBe(404);
});
