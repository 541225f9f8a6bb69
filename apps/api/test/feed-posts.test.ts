import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { expect, test } from 'vitest';
import { download, filesOnDisk, sampleKey, uploadedKey } from './support/media';
import { captionsSeenBy, publish } from './support/posts';
import { sampleDog } from './support/samples';
import { startTestServer } from './support/test-server';
import { sampleVideo } from './support/videos';

async function start() {
  const server = await startTestServer();
  return { server, ada: await server.member('ada'), ben: await server.member('ben') };
}

test('a post reaches another member, whose open socket is told', async () => {
  const { ada, ben } = await start();
  const dog = await ada.call(dogEndpoints.create, { body: sampleDog() });
  const told = once((await ben.connect()) as never, 'feed:changed');
  const post = await publish(ada, { caption: ' First snow ', dogId: dog.id });

  expect(await told).toEqual([{}]);
  expect(post).toMatchObject({
    author: { id: ada.id, username: 'ada' },
    dog: { name: 'Rex' },
    caption: 'First snow',
    aspectRatio: 4 / 3,
    likeCount: 0,
    status: 'published',
  });
  expect(await ben.call(feedEndpoints.list, { query: {} })).toEqual({
    posts: [post],
    nextCursor: null,
  });
});

test('each socket of a crowd is told of a post', async () => {
  const { ada, ben } = await start();
  const crowd = await Promise.all(Array.from({ length: 50 }, () => ben.connect()));
  const told = crowd.map((socket) => once(socket as never, 'feed:changed'));
  await publish(ada, {});
  expect(await Promise.all(told)).toEqual(crowd.map(() => [{}]));
});

test('an upright video has an upright post', async () => {
  const { ada } = await start();
  const mediaKeys = [await uploadedKey(ada, await sampleVideo({ rotation: 90 }))];
  expect((await publish(ada, { mediaKeys, mediaType: 'video' })).aspectRatio).toBe(3 / 4);
});

test('pages run newest first, and a post made meanwhile shifts nothing', async () => {
  const { server, ada, ben } = await start();
  for (const caption of ['1', '2', '3']) {
    server.clock.now += 1;
    await publish(ada, { caption });
  }
  const first = await ben.call(feedEndpoints.list, { query: { limit: 2 } });
  server.clock.now += 1;
  await publish(ben, { caption: '4' });
  const second = await ben.call(feedEndpoints.list, { query: { cursor: first.nextCursor! } });

  expect([...first.posts, ...second.posts].map((post) => post.caption)).toEqual(['3', '2', '1']);
  const own = await ben.call(feedEndpoints.listOwn, { query: {} });
  expect(own.posts.map((post) => post.caption)).toEqual(['4']);
});

test('a replay returns the first post, and never brings back a deleted one', async () => {
  const { ada, ben } = await start();
  const fields = { id: randomUUID(), mediaKeys: [await sampleKey(ada)], caption: 'Once' };
  const [first, ...replays] = await Promise.all([1, 2, 3, 4].map(() => publish(ada, fields)));
  expect(replays).toEqual([first, first, first]);
  await expect(publish(ben, { id: fields.id })).rejects.toThrow('409');

  await ada.call(feedEndpoints.remove, { params: fields });
  expect((await publish(ada, fields)).status).toBe('removed');
  expect(await captionsSeenBy(ben)).toEqual([]);
});

test('a post that breaks a rule is refused by field, and its files stay usable', async () => {
  const { ada, ben } = await start();
  const [photo, video] = [await sampleKey(ada), await sampleKey(ada, 'video')];
  const bensDog = await ben.call(dogEndpoints.create, { body: sampleDog() });
  const wrongs = [
    [{ mediaKeys: [] }, 400, 'mediaKeys'],
    [{ mediaKeys: Array(11).fill(photo) }, 400, 'mediaKeys'],
    [{ mediaKeys: [photo, photo] }, 400, 'mediaKeys'],
    [{ mediaKeys: [photo, video] }, 400, 'mediaKeys'],
    [{ mediaKeys: [video, photo], mediaType: 'video' }, 400, 'mediaKeys'],
    [{ mediaType: 'video' }, 400, 'mediaKeys'],
    [{ mediaKeys: [await sampleKey(ben)] }, 409, 'mediaKeys'],
    [{ caption: 'x'.repeat(501) }, 400, 'caption'],
    [{ dogId: bensDog.id }, 404, 'dogId'],
  ] as const;
  for (const [wrong, status, field] of wrongs) {
    const body = { mediaKeys: [photo], mediaType: 'photo', ...wrong } as never;
    const reply = await ada.send(feedEndpoints.create, { body });
    expect([reply.status, Object.keys(reply.body.error!.fields!)]).toEqual([status, [field]]);
  }
  await publish(ada, { mediaKeys: [photo], caption: '🐕'.repeat(500) });
  expect(await captionsSeenBy(ben)).toHaveLength(1);
});

test('only its author deletes a post, and its files go with it', async () => {
  const { server, ada, ben } = await start();
  const { id, mediaKeys } = await publish(ada);
  expect((await ben.send(feedEndpoints.remove, { params: { id } })).status).toBe(404);

  await ada.call(feedEndpoints.remove, { params: { id } });
  expect((await ada.send(feedEndpoints.read, { params: { id } })).status).toBe(404);
  expect((await download(server, mediaKeys[0]!)).status).toBe(404);
  expect(await filesOnDisk(server)).toEqual([]);
});

test("a post under the id of someone's dog leaves that dog's photos alone", async () => {
  const { server, ada, ben } = await start();
  const photo = await sampleKey(ben);
  const { id } = await ben.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [photo] }) });
  await publish(ada, { id });
  await ada.call(feedEndpoints.remove, { params: { id } });
  expect((await download(server, photo)).status).toBe(200);
});

test('a post outlasts its dog', async () => {
  const { ada } = await start();
  const dog = await ada.call(dogEndpoints.create, { body: sampleDog() });
  const { id } = await publish(ada, { dogId: dog.id });
  await ada.call(dogEndpoints.remove, { params: dog });
  expect((await ada.call(feedEndpoints.read, { params: { id } })).dog).toBeNull();
});

test('a withdrawn post is not public, whether it arrived before or after', async () => {
  const { ada, ben } = await start();
  const [early, late] = [await publish(ada, { caption: 'Early' }), { id: randomUUID() }];
  await ben.call(feedEndpoints.withdraw, { params: early });
  expect(await captionsSeenBy(ben)).toEqual(['Early']);

  for (const params of [early, late]) await ada.call(feedEndpoints.withdraw, { params });
  expect((await publish(ada, { ...late, caption: 'Late' })).status).toBe('removed');
  expect(await captionsSeenBy(ben)).toEqual([]);
});
