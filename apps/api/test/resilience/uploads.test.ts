import { request } from 'node:http';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { photoQueue } from '@/services/media/photos';
import { tidyMedia } from '@/services/media/tidy';
import { eventually } from '../operations/site';
import { filesOnDisk, sampleKey } from '../support/media';
import { publish } from '../support/posts';
import { sampleDog, samplePhoto } from '../support/samples';
import { startTestServer, type TestServer } from '../support/test-server';
import { sampleStroll } from '../support/walks';

/** Stands in for a huge photo of this member's: it is worked on until the test says so. */
function occupy(memberId: string) {
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  void photoQueue.run({ memberId, signal: new AbortController().signal }, () => finished);
  onTestFinished(() => finish());
  return () => finish();
}

/** The upload stays open until the test ends or destroys it. */
function beginUpload({ url }: TestServer, token: string, content: Buffer) {
  const call = request(`${url}/media`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => undefined);
  call.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  call.write(content);
  return call;
}

async function storedBytes({ db }: TestServer) {
  const rows = await db.selectFrom('media').select('bytes').execute();
  return rows.map(({ bytes }) => bytes!);
}

test("one member's queue of photos does not hold up another's", async () => {
  const server = await startTestServer();
  const [ada, bob] = [await server.member('ada'), await server.member('bob')];
  const finish = occupy(ada.id);
  const adas = Array.from({ length: 6 }, () => sampleKey(ada));
  await eventually(() => expect(photoQueue.length).toBe(7));

  await sampleKey(bob);
  expect(await storedBytes(server)).toHaveLength(1);
  finish();
  await Promise.all(adas);
  expect(await storedBytes(server)).toHaveLength(7);
});

test('a photo whose sender has gone is dropped, and leaves nothing', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const finish = occupy(ada.id);
  const closed = new Promise((resolve) =>
    server.app.server.once('connection', (connection) => connection.once('close', resolve)),
  );
  const call = beginUpload(server, ada.token, await samplePhoto());
  call.end('\r\n--b--\r\n');
  await eventually(() => expect(photoQueue.length).toBe(2));
  call.destroy();
  await closed;

  finish();
  await eventually(async () => expect(await filesOnDisk(server)).toEqual([]));
  expect([await storedBytes(server), server.logLines]).toEqual([[], []]);
});

test('uploads that are not attached, and all media, stop at their quotas, for that member only', async () => {
  const server = await startTestServer();
  const [ada, bob] = [await server.member('ada'), await server.member('bob')];
  const [first, second] = [await sampleKey(ada), await sampleKey(ada)];
  const size = (await storedBytes(server))[0]!;
  Object.assign(server.context.settings.quotaBytes, { unattached: 2.5 * size, media: 3.5 * size });
  const upload = async () => {
    const { status, text } = await ada.upload(await samplePhoto());
    return `${status} ${text}`;
  };

  expect(await upload()).toMatch(/^403 .*quota_exceeded.*not yet posted/);
  await sampleKey(bob);
  const post = await publish(ada, { mediaKeys: [first] });
  await ada.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [second] }) });
  const three = await Promise.all([upload(), upload(), upload()]);
  expect(three.filter((reply) => /^403 .*Delete some posts/.test(reply))).toHaveLength(2);
  await ada.call(feedEndpoints.remove, { params: { id: post.id } });
  expect(await upload()).toMatch(/^200/);
});

test('uploads that are still arriving count towards the quota', async () => {
  const server = await startTestServer({ UNATTACHED_QUOTA_MB: '1' });
  const ada = await server.member('ada');
  const padded = Buffer.concat([await samplePhoto()], 600_000);
  const calls = [1, 2].map(() => beginUpload(server, ada.token, padded));
  const refusal = await new Promise((resolve) =>
    calls.forEach((call) => call.on('response', ({ statusCode }) => resolve(statusCode))),
  );
  expect(refusal).toBe(403);
  for (const call of calls) call.destroy();
  await eventually(async () => expect((await ada.upload(padded)).status).toBe(200));
});

test("an earlier release's files are measured for the quota", async () => {
  const server = await startTestServer();
  await sampleKey(await server.member('ada'));
  const sizes = await storedBytes(server);
  await server.db.updateTable('media').set({ bytes: null }).execute();
  await tidyMedia(server.context);
  expect(await storedBytes(server)).toEqual(sizes);
});

test('walks stop at their quota; a saved one can be sent again, and deleting makes room', async () => {
  const server = await startTestServer({ WALK_QUOTA_MB: '0.025' });
  const ada = await server.member('ada');
  const [first, second, third] = [3, 2, 1].map((hours) =>
    sampleStroll(server.clock.now - hours * HOUR_MS, 5),
  );
  for (const walk of [first, second, first]) await ada.call(walkEndpoints.save, walk);
  expect((await ada.send(walkEndpoints.save, third)).body.error?.code).toBe('quota_exceeded');
  await ada.call(walkEndpoints.remove, { params: first!.params });
  await ada.call(walkEndpoints.save, third);
});
