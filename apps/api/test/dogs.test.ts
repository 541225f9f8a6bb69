import { randomUUID } from 'node:crypto';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { mediaEndpoints } from '@pet-friends/contracts/media';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { DAY_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { up as renameHolders } from '@/db/migrations/2027-01-06-16-dog-holders';
import { sampleDog, samplePhoto } from './support/samples';
import { startTestServer, TEST_NOW } from './support/test-server';

test('a dog is added, changed and deleted', async () => {
  const ada = await (await startTestServer()).member('ada');
  const { id } = await ada.call(dogEndpoints.create, {
    body: sampleDog({ name: ' Rex ', bio: 'Naps.' }),
  });

  const changed = await ada.call(dogEndpoints.update, { params: { id }, body: { energy: 'low' } });
  expect(changed).toEqual({
    ...sampleDog({ energy: 'low', bio: 'Naps.' }),
    id,
    isMatchActive: true,
  });
  expect((await ada.call(memberEndpoints.readOwn)).dogs).toEqual([changed]);

  expect(await ada.call(dogEndpoints.remove, { params: { id } })).toEqual(changed);
  expect((await ada.call(memberEndpoints.readOwn)).dogs).toEqual([]);
});

test.each([
  ['name', '  '],
  ['name', '\u200b'],
  ['name', 'Re\0x'],
  ['birthDate', '2023-02-30'],
  ['birthDate', '2999-01-01'],
  ['bio', 'x'.repeat(301)],
  ['size', 'huge'],
])('a wrong %s is refused by name', async (field, value) => {
  const ada = await (await startTestServer()).member('ada');
  const { status, body } = await ada.send(dogEndpoints.create, {
    body: sampleDog({ [field]: value }),
  });
  expect([status, body.error?.code, Object.keys(body.error?.fields ?? {})]).toEqual([
    400,
    'invalid',
    [field],
  ]);
});

test('a dog sent twice is added once, and its id is refused to others', async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  const body = { ...sampleDog(), id: randomUUID() };
  const added = await ada.call(dogEndpoints.create, { body });

  expect(await ada.call(dogEndpoints.create, { body })).toEqual(added);
  expect((await ada.call(memberEndpoints.readOwn)).dogs).toEqual([added]);
  expect((await ben.send(dogEndpoints.create, { body })).status).toBe(409);
});

test('the dog limit is exact under simultaneous requests', async () => {
  const ada = await (await startTestServer()).member('ada');
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => ada.send(dogEndpoints.create, { body: sampleDog() })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.error?.code === 'dog_limit')).toHaveLength(9);
});

test("another member's dog is as good as missing", async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  const params = { id: (await ada.call(dogEndpoints.create, { body: sampleDog() })).id };
  expect((await ben.send(dogEndpoints.update, { params, body: { name: 'Mine' } })).status).toBe(
    404,
  );
  expect((await ben.send(dogEndpoints.remove, { params })).status).toBe(404);
});

test('only your own uploads can be attached, and a photo taken off is no longer served', async () => {
  const server = await startTestServer();
  const [ada, ben] = [await server.member('ada'), await server.member('ben')];
  const { key } = (await ada.upload(await samplePhoto())).body;
  const download = async () =>
    (await server.nobody.send(mediaEndpoints.download, { params: { key }, query: {} })).status;

  expect(
    (await ben.send(dogEndpoints.create, { body: sampleDog({ photoKeys: [key] }) })).body.error
      ?.code,
  ).toBe('media_gone');
  const { id } = await ada.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [key] }) });
  expect(await download()).toBe(200);
  await ada.call(dogEndpoints.update, { params: { id }, body: { photoKeys: [] } });
  expect(await download()).toBe(404);
});

test('after a downgrade all dogs stay, and the owner picks one for Match', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada', { tier: 'plus', tierExpiresAt: TEST_NOW + DAY_MS });
  const inMatch = async () =>
    (await ada.call(memberEndpoints.readOwn)).dogs.map((dog) => dog.isMatchActive);
  await ada.call(dogEndpoints.create, { body: sampleDog() });
  server.clock.now += 1;
  const { id } = await ada.call(dogEndpoints.create, { body: sampleDog({ name: 'Bo' }) });
  expect(await inMatch()).toEqual([true, true]);

  server.clock.now += DAY_MS;
  expect(await inMatch()).toEqual([true, false]);
  await ada.call(dogEndpoints.update, { params: { id }, body: { isMatchActive: true } });
  expect(await inMatch()).toEqual([false, true]);
});

test('a dog stored by release 0.1.0 still takes its photo with it', async () => {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const { key } = (await ada.upload(await samplePhoto())).body;
  const { id } = await ada.call(dogEndpoints.create, { body: sampleDog({ photoKeys: [key] }) });
  await server.db.updateTable('mediaUses').set({ holderId: id }).execute();

  await renameHolders(server.db);
  await ada.call(dogEndpoints.remove, { params: { id } });
  expect((await fetch(`${server.url}/media/${key}`)).status).toBe(404);
});
