import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { memberEndpoints } from '@pet-friends/contracts/members';
import { noticeEndpoints } from '@pet-friends/contracts/notices';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { expect, test } from 'vitest';
import { makeFriends, say, TOWN } from './support/friends';
import { download, sampleKey } from './support/media';
import { publish } from './support/posts';
import { startModeration } from './support/reports';
import { importVenues } from './support/venues';

type Cast = Awaited<ReturnType<typeof startModeration>>;

async function importCafe({ server }: Cast) {
  const [id] = await importVenues(server, [{ ...TOWN, tags: { amenity: 'cafe', name: 'Nook' } }]);
  return { id: id! };
}

/** Each makes something of Ada's, and gives its id, its file, and what Ben sees of it. */
const MAKERS = {
  async post({ ada, ben }: Cast) {
    const params = await publish(ada);
    await ben.call(feedEndpoints.like, { params });
    const see = () => ben.call(feedEndpoints.list, { query: {} });
    return { id: params.id, key: params.mediaKeys[0], see };
  },
  async comment({ ada, ben }: Cast) {
    const params = await publish(ben);
    const { id } = await ada.call(feedEndpoints.comment, { params, body: { body: 'Hm' } });
    return { id, key: undefined, see: () => ben.call(feedEndpoints.read, { params }) };
  },
  async dog({ ada, ben }: Cast) {
    const key = await sampleKey(ada);
    await ada.call(dogEndpoints.update, { params: ada.dog, body: { photoKeys: [key] } });
    return {
      id: ada.dog.id,
      key,
      see: () => ben.call(memberEndpoints.readPublic, { params: ada }),
    };
  },
  async message({ ada, ben }: Cast) {
    const [params, id] = [{ id: await makeFriends(ada, ben) }, randomUUID()];
    await say(ada, params.id, 'Hm', id);
    return {
      id,
      key: undefined,
      see: () => ben.call(chatEndpoints.history, { params, query: {} }),
    };
  },
  async tip(cast: Cast) {
    const params = await importCafe(cast);
    await cast.ada.call(venueEndpoints.rate, { params, body: { stars: 1, tip: 'Crooks' } });
    const see = () => cast.ben.call(venueEndpoints.listTips, { params, query: {} });
    return { id: (await see()).tips[0]!.id, key: undefined, see, params };
  },
  async venue_photo(cast: Cast) {
    const [params, key] = [await importCafe(cast), await sampleKey(cast.ada)];
    const { id } = await cast.ada.call(venueEndpoints.addPhoto, { params, body: { key } });
    return { id, key, see: () => cast.ben.call(venueEndpoints.read, { params, query: {} }) };
  },
};

test.each(Object.keys(MAKERS) as (keyof typeof MAKERS)[])(
  'the author of a removed %s is told, and undoing the verdict brings it back',
  async (targetType) => {
    const cast = await startModeration();
    const { server, ada, ben, mia, report, queue, decide } = cast;
    const { id, key, see } = await MAKERS[targetType](cast);
    const notices = async () => (await ada.call(noticeEndpoints.list, { query: {} })).notices;
    const before = await see();

    const params = await decide(await report(ben, targetType, id), { action: 'suspend' });
    expect(await see()).not.toEqual(before);
    if (key) expect((await download(server, key)).status).toBe(404);
    expect(await notices()).toMatchObject([{ targetType, outcome: 'removed' }]);
    const decided = await mia.call(reportEndpoints.listOpen, { query: { status: 'decided' } });
    expect(decided.reports).toMatchObject([
      { decision: { action: 'suspend', moderator: { username: 'mia' }, canUndo: true } },
    ]);

    const undo = () => mia.send(reportEndpoints.undo, { params });
    const replies = await Promise.all([undo(), undo()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await see()).toEqual(before);
    if (key) expect((await download(server, key)).status).toBe(200);
    expect(await notices()).toMatchObject([{ targetType, outcome: 'restored' }]);
    expect(await queue()).toMatchObject([{ authorSuspended: false, contentNow: 'same' }]);
  },
);

test('an undo does not bring back a post that its author has deleted since', async () => {
  const { ada, ben, mia, report, decide } = await startModeration();
  const post = await publish(ada);
  const params = await decide(await report(ben, 'post', post.id), { action: 'remove' });
  await ada.call(feedEndpoints.remove, { params: post });
  await mia.call(reportEndpoints.undo, { params });
  expect((await ben.call(feedEndpoints.list, { query: {} })).posts).toEqual([]);
});

test("a tip is shown as it was reported, until its author's account is deleted", async () => {
  const cast = await startModeration();
  const { server, ada, ben, report, queue } = cast;
  const { id, params } = await MAKERS.tip(cast);
  await report(ben, 'tip', id);
  await ada.call(venueEndpoints.rate, { params, body: { stars: 1, tip: 'Lovely' } });
  await report(ben, 'tip', id);
  expect(await queue()).toMatchObject([
    { content: { text: 'Crooks', venueId: params.id }, contentNow: 'changed' },
    { content: { text: 'Lovely' }, contentNow: 'same' },
  ]);

  await server.deleteAccount(ada);
  expect(await server.db.selectFrom('reports').selectAll().execute()).toEqual([]);
});

test('a member can be reported, and then suspended but not removed', async () => {
  const { ada, ben, report, queue, decide } = await startModeration();
  const filed = await report(ben, 'member', ada.id);
  expect(await queue()).toMatchObject([{ author: { id: ada.id }, content: { subject: 'ada' } }]);
  await expect(decide(filed, { action: 'remove' })).rejects.toThrow('400');
  await decide(filed, { action: 'suspend' });
  expect((await ada.call(memberEndpoints.readOwn)).suspended).toBe(true);
});
