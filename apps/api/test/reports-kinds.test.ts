import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { REPORT_TARGETS, reportEndpoints } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { expect, test } from 'vitest';
import { makeFriends, say, TOWN } from './support/friends';
import { download, sampleKey } from './support/media';
import { publish } from './support/posts';
import { startModeration } from './support/reports';
import { importVenues } from './support/venues';

test('what does not exist cannot be reported', async () => {
  const { ben, report } = await startModeration();
  for (const type of REPORT_TARGETS) {
    await expect(report(ben, type, randomUUID())).rejects.toThrow('404');
  }
});

test('a comment and a dog are shown in the queue, page by page, and removed', async () => {
  const { ada, ben, mia, report, decide } = await startModeration();
  const params = await publish(ben);
  const comment = await ada.call(feedEndpoints.comment, { params, body: { body: 'Ugly dog' } });
  const filed = [await report(ben, 'comment', comment.id), await report(ben, 'dog', ada.dog.id)];
  expect(await report(ben, 'dog', ada.dog.id)).toEqual(filed[1]);

  const first = await mia.call(reportEndpoints.listOpen, { query: { limit: 1 } });
  const second = await mia.call(reportEndpoints.listOpen, { query: { cursor: first.nextCursor! } });
  expect([...first.reports, ...second.reports]).toMatchObject([
    { author: { id: ada.id }, content: { text: 'Ugly dog' } },
    { author: { id: ada.id }, content: { subject: 'ada, Beagle' } },
  ]);

  for (const each of filed) await decide(each, { action: 'remove' });
  expect((await ben.call(feedEndpoints.read, { params })).commentCount).toBe(0);
  expect((await ada.call(memberEndpoints.readOwn)).dogs).toEqual([]);
});

test('only its friends can report a message, also after unfriending', async () => {
  const { ada, ben, cem, report, queue } = await startModeration();
  const [id, messageId] = [await makeFriends(ada, ben), randomUUID()];
  await say(ada, id, 'Watch your back', messageId);
  await ada.call(chatEndpoints.unfriend, { params: { id } });

  await expect(report(cem, 'message', messageId)).rejects.toThrow('404');
  await report(ben, 'message', messageId);
  expect(await queue()).toMatchObject([
    { author: { id: ada.id }, content: { text: 'Watch your back' } },
  ]);
});

test('a removed message leaves the chat', async () => {
  const { ada, ben, report, decide } = await startModeration();
  const [id, messageId] = [await makeFriends(ada, ben), randomUUID()];
  await say(ada, id, 'Watch your back', messageId);
  const history = async () =>
    (await ben.send(chatEndpoints.history, { params: { id }, query: {} })).text;
  expect(await history()).toContain('Watch your back');
  await decide(await report(ben, 'message', messageId), { action: 'remove' });
  expect(await history()).not.toContain('Watch your back');
});

test("a tip and a venue photo are shown under the venue's name, and removed", async () => {
  const { server, ada, ben, report, queue, decide } = await startModeration();
  const [id] = await importVenues(server, [{ ...TOWN, tags: { amenity: 'cafe', name: 'Nook' } }]);
  const [params, key] = [{ id: id! }, await sampleKey(ada)];
  await ada.call(venueEndpoints.rate, { params, body: { stars: 1, tip: 'Crooks' } });
  const photo = await ada.call(venueEndpoints.addPhoto, { params, body: { key } });
  const ratings = server.db.selectFrom('venueRatings').select(['id', 'tip']);
  await report(ben, 'tip', (await ratings.executeTakeFirstOrThrow()).id);
  await report(ben, 'venue_photo', photo.id);

  const open = await queue();
  expect(open.map(({ content }) => content)).toMatchObject([
    { subject: 'Nook', text: 'Crooks' },
    { subject: 'Nook', mediaKeys: [key] },
  ]);
  for (const each of open) await decide(each, { action: 'remove' });
  expect(await ratings.execute()).toMatchObject([{ tip: null }]);
  expect((await download(server, key)).status).toBe(404);
});
