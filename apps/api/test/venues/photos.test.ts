import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import { expect, test } from 'vitest';
import { sampleDog } from '../support/samples';
import { openCafe } from '../support/venue-visits';

test('the newest photo is the cover, and deleting it takes the file too', async () => {
  const { server, ada, bob, addPhoto, read, search } = await openCafe();
  const first = await addPhoto(ada);
  server.clock.now += 1000;
  const second = await addPhoto(bob);
  expect((await read()).photoRefs).toEqual([second.key, first.key]);
  expect(await search()).toMatchObject([{ photoRefs: [second.key] }]);

  const params = { id: second.id };
  expect((await ada.send(endpoints.removePhoto, { params })).status).toBe(404);
  await bob.call(endpoints.removePhoto, { params });
  expect(await search()).toMatchObject([{ photoRefs: [first.key] }]);
  expect((await fetch(`${server.url}/media/${second.key}`)).status).toBe(404);
});

test('only your own upload can be added, and adding it again changes nothing', async () => {
  const { ada, bob, params, addPhoto, read } = await openCafe();
  const { id, key } = await addPhoto(ada);
  expect(await ada.call(endpoints.addPhoto, { params, body: { key } })).toEqual({ id });
  const refused = await bob.send(endpoints.addPhoto, { params, body: { key } });
  expect(refused.body.error?.code).toBe('media_gone');
  expect((await read()).photos).toHaveLength(1);
});

test('a member adds at most ten photos of a place, which come in pages', async () => {
  const { ada, params, addPhoto } = await openCafe();
  const attempts = await Promise.allSettled(Array.from({ length: 11 }, () => addPhoto(ada)));
  expect(attempts.filter(({ status }) => status === 'rejected')).toHaveLength(1);

  const first = await ada.call(endpoints.listPhotos, { params, query: { limit: 6 } });
  const rest = await ada.call(endpoints.listPhotos, {
    params,
    query: { cursor: first.nextCursor! },
  });
  const ids = [...first.photos, ...rest.photos].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([10, 10]);
});

test("a dog that is given a photo's id cannot take that photo away", async () => {
  const { server, ada, bob, addPhoto } = await openCafe();
  const { id, key } = await addPhoto(ada);
  await bob.call(dogEndpoints.create, { body: { ...sampleDog(), id } });
  await bob.call(dogEndpoints.remove, { params: { id } });
  expect((await fetch(`${server.url}/media/${key}`)).status).toBe(200);
});
