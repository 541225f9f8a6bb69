import { randomUUID } from 'node:crypto';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { expect, test } from 'vitest';
import { reportData } from '@/services/reports/member-data';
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
  await reportByThree();
  expect([await captionsSeenBy(dan), await queue()]).toEqual([['Buy pills'], []]);
});

test('a removed post and its files are gone, for its author too', async () => {
  const { server, ada, ben, post, report, decide } = await startWithPost();
  await decide(await report(ben, 'post', post.id), { action: 'remove' });
  expect((await ada.call(feedEndpoints.listOwn, { query: {} })).posts).toEqual([]);
  expect((await download(server, post.mediaKeys[0]!)).status).toBe(404);
  expect(await filesOnDisk(server)).toEqual([]);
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
  expect(await queue()).toMatchObject([{ content: null, author: { id: ada.id } }]);
  await decide(filed, { action: 'suspend' });
  await expect(publish(ada)).rejects.toThrow('suspended');
});

test('a hidden post stays in the queue when its reporters delete their accounts', async () => {
  const { server, ben, cem, dan, reportByThree, queue } = await startWithPost();
  await reportByThree();
  for (const { id } of [ben, cem, dan]) {
    await server.db.transaction().execute((trx) => reportData.erase(trx, id, server.clock.now));
  }
  expect(await queue()).toMatchObject(
    Array(3).fill({ reporter: null, reason: '', content: { hidden: true } }),
  );
});

test('moderators cannot suspend themselves', async () => {
  const { ben, mia, report, queue, decide } = await startModeration();
  const filed = await report(ben, 'post', (await publish(mia)).id);
  await expect(decide(filed, { action: 'suspend' })).rejects.toThrow('400');
  expect(await queue()).toHaveLength(1);
});
