import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { inSeason } from '@pet-friends/core/in-season';
import { expect, test } from 'vitest';
import { editVenue, setContributions } from '@/services/venues/write-venues';
import { importVenues } from '../support/venues';
import { cafe, HERE, north, park, startSearching, vet } from './searching';

async function vote({ db, context }, id, facts) {
  const contributions = { facts, ratingSum: 0, ratingCount: 0, photoKeys: [] };
  await db.transaction().execute((trx) => setContributions(trx, id, contributions));
  await context.venueSearch.catchUp();
}

test('kind, size limit, seating and bowl filter, and are on the card', async () => {
  const { server, ids, search, names } = await startSearching([
    cafe('Amber', { outdoor_seating: 'yes' }),
    { amenity: 'ice_cream', name: 'Basil' },
    { amenity: 'pub', name: 'Cedar' },
    vet('Dune'),
  ]);
  await vote(server, ids[1], { sizeLimit: { value: 'medium', voices: 1 } });
  await vote(server, ids[2], { waterBowl: { value: 'yes', voices: 1 } });
  expect(await names({ kind: 'ice_cream,pub' })).toEqual(['Basil', 'Cedar']);
  expect(await names({ kind: 'pub', category: 'vet' })).toEqual(['Cedar', 'Dune']);
  expect(await names({ dogSize: 'medium' })).toHaveLength(4);
  expect(await names({ dogSize: 'large' })).toEqual(['Amber', 'Cedar', 'Dune']);
  expect(await names({ outdoorSeating: true })).toEqual(['Amber']);
  expect((await search({ waterBowl: true })).venues).toMatchObject([
    { name: 'Cedar', kind: 'pub', dogFacts: { waterBowl: 'yes' } },
  ]);
});

test('a venue where members say "no dogs" stays listed, and is not confirmed', async () => {
  const { server, ids, search, names } = await startSearching([cafe('Amber', { dog: 'yes' })]);
  await vote(server, ids[0], { policy: { value: 'no', voices: 2 } });
  expect((await search()).venues).toMatchObject([{ dogPolicy: 'no', membersSayNo: true }]);
  expect(await names({ dogs: 'confirmed' })).toEqual([]);
});

test("a seasonal ban holds on its dates, by the venue's clock", async () => {
  const { search, names } = await startSearching([
    park('Seewiese', { dog: 'yes', 'dog:conditional': 'no @ (May 01-Sep 30)' }),
  ]);
  const [before, during] = ['2027-04-30T21:59:00Z', '2027-04-30T22:00:00Z'];
  expect((await search({ at: before, dogs: 'confirmed' })).venues).toMatchObject([
    { dogPolicy: 'welcome', dogSeasons: [{ from: '05-01', to: '09-30', policy: 'no' }] },
  ]);
  expect(await names({ at: during })).toEqual([]);
  expect(await names({ at: during, q: 'seewiese', dogs: 'confirmed' })).toEqual([]);
  expect((await search({ at: during, q: 'seewiese' })).venues).toMatchObject([
    { dogPolicy: 'no', petFriendly: false, offSeason: { dogPolicy: 'welcome' } },
  ]);
});

test("a venue's page has the rules of `at`, and enough to judge other dates", async () => {
  const { member, ids } = await startSearching([
    park('Seewiese', { dog: 'leashed', 'dog:conditional': 'no @ (May 01-Sep 30)' }),
  ]);
  const query = { at: '2027-07-10T10:00:00Z' };
  const page = await member.call(venueEndpoints.read, { params: { id: ids[0]! }, query });
  expect(page).toMatchObject({ dogPolicy: 'no', petFriendly: false });
  expect(inSeason(page, Date.parse('2027-10-10'))).toMatchObject({
    dogPolicy: 'welcome',
    petFriendly: true,
    dogFacts: { leash: 'required' },
  });
});

test('a season lifts an imported ban, but not that of members or a moderator', async () => {
  const season = { 'dog:conditional': 'leashed @ (Mar-Jul)' };
  const { server, ids, names } = await startSearching([
    park('Amber', { dog: 'yes', ...season }),
    park('Basil', { dog: 'yes', ...season }),
    park('Cedar', { dog: 'no', ...season }),
  ]);
  const ruling = {
    facts: { policy: 'no' },
    factOrigins: { policy: { source: 'moderator', at: null } },
  } as const;
  await server.db.transaction().execute((trx) => editVenue(trx, ids[0]!, () => ruling));
  await vote(server, ids[1], { policy: { value: 'no', voices: 2 } });
  expect(await names({ at: '2027-04-10T10:00:00Z', dogs: 'confirmed' })).toEqual(['Cedar']);
});

test('other branches that welcome dogs are a hint, which follows votes and confirms nothing', async () => {
  const { server, ids, search, names } = await startSearching([
    cafe('Bean North', { brand: 'Bean' }),
    cafe('Bean South', { brand: 'Bean', dog: 'yes' }),
    cafe('Bean East', { brand: 'bean' }),
    cafe('Bean West', { brand: 'Bean', dog: 'no' }),
    cafe('Corner'),
    cafe('Corner', { dog: 'yes' }),
    cafe('Corner'),
  ]);
  const hints = async () => (await search()).venues.map((one) => one.welcomingBranches ?? 0);
  expect(await hints()).toEqual([1, 0, 1, 0, 0, 0]);
  expect(await names({ dogs: 'confirmed' })).toEqual(['Bean South', 'Corner']);

  for (const id of [ids[2], ids[6]])
    await vote(server, id, { policy: { value: 'inside', voices: 1 } });
  expect(await hints()).toEqual([2, 0, 0, 2, 0, 0]);
  await vote(server, ids[2], {});
  expect(await hints()).toEqual([1, 0, 1, 2, 0, 0]);
});

test('a park without hours passes the open filter, and one with unreadable hours does not', async () => {
  const { search } = await startSearching([
    park('Amber'),
    park('Basil', { opening_hours: 'ask the keeper' }),
    cafe('Cedar'),
  ]);
  expect((await search({ openNow: true })).venues).toMatchObject([
    { name: 'Amber', noPostedHours: true, open: { state: 'unknown' } },
  ]);
});

test('the shelf has the nearest dog parks and parks, and confirmed venues that fit the dog', async () => {
  const { server, member, ids } = await startSearching([
    cafe('Unconfirmed'),
    cafe('Lapdogs Only', { dog: 'yes' }),
    cafe('Welcoming', { dog: 'yes' }),
    vet('No Outing'),
    park('Banned Green', { dog: 'no' }),
    ...['First', 'Second', 'Third'].map((name) => park(`${name} Green`)),
  ]);
  await importVenues(server, [{ ...north(7000), tags: { leisure: 'dog_park', name: 'Far Run' } }]);
  await vote(server, ids[1], { sizeLimit: { value: 'small', voices: 1 } });
  const { venues } = await member.call(venueSearchEndpoints.shelf, {
    query: { ...HERE, dogSize: 'large' },
  });
  expect(venues.map(({ name }) => name)).toEqual([
    'Far Run',
    'First Green',
    'Second Green',
    'Welcoming',
  ]);
});
