import { cityEndpoints } from '@pet-friends/contracts/cities';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findCity } from '@/services/cities/city-list';
import { launchTestServer, type TestMember, type TestServer } from './support/test-server';

let server: TestServer;
let member: TestMember;

beforeAll(async () => {
  server = await launchTestServer();
  member = await server.member('ana');
});
afterAll(() => server.close());

async function search(q: string) {
  return (await member.call(cityEndpoints.search, { query: { q } })).cities;
}

test.each([
  ['Berlin', 'Berlin', 'DE'],
  ['  berl', 'Berlin', 'DE'],
  ['München', 'Munich', 'DE'],
  ['muenchen', 'Munich', 'DE'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['LODZ', 'Łódź', 'PL'],
  ['st louis', 'St. Louis', 'US'],
  ['東京', 'Tokyo', 'JP'],
  ['Москва', 'Moscow', 'RU'],
  ['s', 'Shanghai', 'CN'],
  // The whole name of a small town beats the beginning of Yorkton, and size decides among Yorks.
  ['York', 'York', 'GB'],
  ['London, Ontario', 'London', 'CA'],
  ['London UK', 'London', 'GB'],
  ['New York, USA', 'New York City', 'US'],
  ['paris tx', 'Paris', 'US'],
  ['san jose costa rica', 'San José', 'CR'],
])('"%s" finds %s, %s first', async (q, name, country) => {
  expect((await search(q))[0]).toMatchObject({ name, country });
});

test('namesakes are told apart by a readable region', async () => {
  const springfields = await search('Springfield');
  expect(springfields.map(({ region }) => region)).toEqual(
    expect.arrayContaining(['Illinois', 'Missouri', 'Massachusetts']),
  );
  for (const cities of [springfields, await search('San Isidro'), await search('Berg, Bavaria')]) {
    const labels = cities.map(({ name, region, country }) => [name, region, country].join());
    expect(labels.length).toBeGreaterThan(2);
    expect(new Set(labels).size).toBe(labels.length);
  }
});

test.each(['', ' ,.', 'qqqqzzzz', 'berlin qqqq', '%'])('"%s" finds nothing', async (q) => {
  expect(await search(q)).toEqual([]);
});

test('a city is found again by its id', async () => {
  const [tokyo] = await search('Tokyo');
  expect(tokyo?.timeZone).toBe('Asia/Tokyo');
  expect(findCity(tokyo!.id)).toEqual(tokyo);
  expect(findCity(1)).toBeUndefined();
});

test('a list holds as many as were asked for', async () => {
  const { cities } = await member.call(cityEndpoints.search, { query: { q: 'san', limit: 2 } });
  expect(cities).toHaveLength(2);
});
