import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { accountEndpoints } from '@pet-friends/contracts/account';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { mediaEndpoints } from '@pet-friends/contracts/media';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { strFromU8 } from 'fflate';
import { SaxesParser } from 'saxes';
import { expect, test } from 'vitest';
import { exportAccount } from '@/services/account/export/archive';
import { admit, sessionFromToken } from '@/services/auth/access';
import { mediaPath } from '@/services/media/paths';
import { archiveOf, exportOf } from '../support/export';
import { sampleDog, samplePhoto } from '../support/samples';
import { startTestServer, TEST_NOW, type TestServer } from '../support/test-server';
import { sampleStroll } from '../support/walks';
import { ADA, signedInDevice } from './support';

const { password } = ADA;

async function storeWalks({ db }: TestServer, userId: string, count: number, points: number) {
  const line = Array.from({ length: points }, (_, at) => [
    Math.sin(at),
    Math.cos(at),
    TEST_NOW + at,
  ]);
  const walk = { userId, dogIds: '[]', durationSec: 60, distanceM: 1, sketch: '[]' };
  const route = JSON.stringify([line]);
  for (let index = 0; index < count; index += 1) {
    await db
      .insertInto('walks')
      .values({ ...walk, id: randomUUID(), startedAt: TEST_NOW, endedAt: TEST_NOW, route })
      .execute();
  }
}

test('the archive holds the photos, each walk as GPX, and names beside ids', async () => {
  const server = await startTestServer();
  const [ada, ben] = [await signedInDevice(server), await server.member('ben')];
  await ada.call(memberEndpoints.updateOwn, { body: { username: 'rex' } });
  const { key } = (await ada.upload(await samplePhoto())).body as { key: string };
  const rex = await ada.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [key] }) });
  const luna = await ben.call(dogEndpoints.create, { body: sampleDog({ name: 'Luna' }) });
  const like = { fromDogId: rex.id, toDogId: luna.id, kind: 'like' as const };
  await ada.call(matchEndpoints.like, { body: like });
  await ben.call(matchEndpoints.like, { body: { ...like, fromDogId: luna.id, toDogId: rex.id } });
  const walk = await ada.call(walkEndpoints.save, sampleStroll(TEST_NOW - HOUR_MS, 10, [rex.id]));

  const archive = await archiveOf(ada, password);
  const gpxName = `walks/2027-01-06-${walk.id}.gpx`;
  expect(Object.keys(archive)).toEqual(['data.json', gpxName, `media/${key}`]);
  const served = await ada.send(mediaEndpoints.download, { params: { key }, query: {} });
  expect(served.bytes.equals(archive[`media/${key}`]!)).toBe(true);
  const data = JSON.parse(strFromU8(archive['data.json']!));
  expect(data).toMatchObject({
    email: ADA.email,
    likes: [{ fromDogName: 'Rex', toDogName: 'Luna' }],
    friendships: [{ friendId: ben.id, friendName: 'ben' }],
    walks: [{ dogNames: ['Rex'] }],
  });
  const latitudes: unknown[] = [];
  const parser = new SaxesParser();
  parser.on(
    'opentag',
    ({ name, attributes }) => name === 'trkpt' && latitudes.push(Number(attributes.lat)),
  );
  parser.write(strFromU8(archive[gpxName]!)).close();
  expect(latitudes.length).toBeGreaterThan(10);
  expect(latitudes).toEqual(
    data.walks[0].route[0].map(([lat]: [number]) => expect.closeTo(lat, 6)),
  );

  await ben.call(matchEndpoints.block, { params: { id: ada.id } });
  await rm(mediaPath(server.dataDir, key));
  expect((await exportOf(ada, password)).likes).toMatchObject([{ toDogName: null }]);
});

test('a token alone gets no export', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  const headers = { authorization: `Bearer ${ada.token}` };
  expect((await fetch(`${server.url}/me/export`, { headers })).status).toBe(404);
  expect((await ada.send(accountEndpoints.exportData, { body: {} as never })).status).toBe(400);
});

test('walks are read only as fast as the archive is, and no more once its reader has left', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  await storeWalks(server, ada.id, 24, 14_400);
  let walksRead = 0;
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => (
      (walksRead += Number(JSON.stringify(node).includes('"route"'))),
      node
    ),
    transformResult: async ({ result }) => result,
  });
  const caller = await admit(server.context, sessionFromToken(ada.token), 'member');
  const call = { caller, client: '127.0.0.1', body: { password } };
  const { content } = await exportAccount({ ...server.context, db }, call);

  await expect.poll(() => walksRead).toBeGreaterThan(0);
  await pause(500);
  expect(walksRead).toBeLessThan(6);
  await once(content.destroy(), 'close');
  await pause(200);
  expect(walksRead).toBeLessThan(6);
});

test('walks that share their instant are all there, once each', async () => {
  const server = await startTestServer();
  const ada = await signedInDevice(server);
  await storeWalks(server, ada.id, 15, 2);
  expect(new Set((await exportOf(ada, password)).walks.map(({ id }) => id)).size).toBe(15);
  expect(Object.keys(await archiveOf(ada, password))).toHaveLength(16);
});
