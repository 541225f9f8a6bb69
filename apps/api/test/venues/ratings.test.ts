import { matchEndpoints } from '@pet-friends/contracts/match';
import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import { expect, test } from 'vitest';
import { openCafe } from '../support/venue-visits';

test('each member has one rating, and an imported one counts as one', async () => {
  const { ada, bob, params, rate, read, search } = await openCafe({ rating: '3' });
  expect(await search({ minRating: 4 })).toEqual([]);
  await rate(ada, 1);
  await rate(ada, 5, ' Treats at the till. ');
  await rate(bob, 5);
  expect(await search({ minRating: 4 })).toMatchObject([{ rating: 4.3, ratingCount: 3 }]);
  expect(await read()).toMatchObject({
    ownRating: { stars: 5, tip: 'Treats at the till.' },
    tips: [{ author: { id: ada.id, username: 'ada' }, stars: 5, text: 'Treats at the till.' }],
  });

  await ada.call(endpoints.withdrawRating, { params });
  expect(await read()).toMatchObject({ rating: 4, ratingCount: 2, ownRating: null, tips: [] });
});

test('ratings that arrive together are all counted', async () => {
  const { server, rate, search } = await openCafe();
  const members = await Promise.all(Array.from({ length: 20 }, (_, n) => server.member(`m_${n}`)));
  await Promise.all(members.map((member, n) => rate(member, n % 2 ? 5 : 2)));
  expect(await search()).toMatchObject([{ rating: 3.5, ratingCount: 20 }]);
});

test('a rating that is sent again changes nothing', async () => {
  const { server, ada, rate, read } = await openCafe();
  await rate(ada, 4, 'Shady terrace.');
  const before = await read();
  server.clock.now += 1000;
  await rate(ada, 4, 'Shady terrace.');
  expect(await read()).toEqual(before);
});

test('tips go on from the page of the place, newest first, without repeats or gaps', async () => {
  const { server, ada, params, rate, read } = await openCafe();
  for (let n = 0; n < 8; n += 1) {
    server.clock.now += n < 6 ? 0 : 1000;
    await rate(await server.member(`m_${n}`), 4, `Tip ${n}`);
  }
  const { tips, tipsCursor } = await read();
  const rest = await ada.call(endpoints.listTips, { params, query: { cursor: tipsCursor! } });
  const texts = [...tips, ...rest.tips].map(({ text }) => text);
  expect(texts.slice(0, 2)).toEqual(['Tip 7', 'Tip 6']);
  expect([texts.length, new Set(texts).size, rest.nextCursor]).toEqual([8, 8, null]);
});

test("a block hides each other's tips and photos, and leaves the stars", async () => {
  const { ada, bob, cat, rate, addPhoto, read } = await openCafe();
  await rate(bob, 2, 'Slow.');
  await addPhoto(bob);
  await bob.call(matchEndpoints.block, { params: { id: ada.id } });
  expect(await read(ada)).toMatchObject({ rating: 2, tips: [], photos: [], photoRefs: [] });
  expect(await read(cat)).toMatchObject({ tips: [{ text: 'Slow.' }], photos: [{}] });
});

test.each([
  ['stars', 0],
  ['stars', 6],
  ['stars', 3.5],
  ['tip', 'x'.repeat(281)],
  ['tip', 'a\0b'],
])('a wrong %s is refused by name', async (field, value) => {
  const { ada, params } = await openCafe();
  const { status, body } = await ada.send(endpoints.rate, {
    params,
    body: { stars: 3, [field]: value },
  });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([400, [field]]);
});
