import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { expect, test, vi } from 'vitest';
import { builtInEngine } from '@/services/assistant/built-in/built-in-engine';
import { startTestServer, TEST_NOW } from './support/test-server';
import { importPlaces, importSamples } from './support/venues';
import { sampleStroll } from './support/walks';

const { ask, history } = assistantEndpoints;
const HERE = { lat: 48.2, lon: 16.37 };
const north = (metres: number, tags: Record<string, string>) => ({
  lat: HERE.lat + metres / 111_195,
  lon: HERE.lon,
  tags,
});

async function setUp() {
  const server = await startTestServer();
  const ada = await server.member('ada');
  const say = (text: string) => ada.call(ask, { body: { text, ...HERE } });
  const namesFor = async (text: string) => (await say(text)).venues.map(({ name }) => name);
  return { server, ada, say, namesFor };
}

test('places follow the category, distance, hours and dog policy asked for', async () => {
  const { server, namesFor } = await setUp();
  await importPlaces(server, [
    north(200, { name: 'Shut', amenity: 'cafe', opening_hours: 'Su 09:00-10:00' }),
    north(900, { name: 'Open', amenity: 'cafe', opening_hours: '24/7' }),
    north(2000, { name: 'Welcoming', amenity: 'cafe', dog: 'yes' }),
    north(100, { name: 'Green', leisure: 'dog_park' }),
  ]);
  expect(await namesFor('Cafés near me')).toEqual(['Shut', 'Open', 'Welcoming']);
  expect(await namesFor('coffee within 0.5 km')).toEqual(['Shut']);
  expect(await namesFor('Which café is open now?')).toEqual(['Open']);
  expect(await namesFor('A dog-friendly cafe')).toEqual(['Welcoming']);
});

test('a search says what it could not do', async () => {
  const { server, say } = await setUp();
  const ids = await importPlaces(server, [
    north(200, { name: 'Sundays', amenity: 'cafe', opening_hours: 'Su 09:00-10:00' }),
  ]);
  for (const [question, admission] of [
    ['Cafes in Hamburg', 'I search only around you'],
    ['Cafes open on Sunday', 'I cannot check other times'],
    ['Cafes open tomorrow at 9', 'I cannot check other times'],
    ['Which cafes have a water bowl?', 'I cannot search by facilities'],
  ] as const) {
    expect(await say(question)).toMatchObject({
      text: expect.stringContaining(admission),
      venueIds: ids,
    });
  }
  expect((await say('Good morning! Cafes near me?')).text).toMatch(/^Here is what I found/);
});

test('a call without a position uses the stored one', async () => {
  const { server } = await setUp();
  await importPlaces(server, [north(300, { name: 'Green', leisure: 'dog_park' })]);
  const ben = await server.member('ben', HERE);
  const found = { venues: [{ name: 'Green' }] };
  expect(await ben.call(ask, { body: { text: 'Find a park' } })).toMatchObject(found);
  expect((await ben.call(history, { query: {} })).messages[0]).toMatchObject(found);
  const elsewhere = await ben.call(ask, { body: { text: 'Find a park', lat: 0, lon: 0 } });
  expect(elsewhere.venues).toEqual([]);
});

test('a walk is planned from the rest of the goal and the nearest park', async () => {
  const { server, ada, say } = await setUp();
  const ids = await importPlaces(server, [north(300, { name: 'Green', leisure: 'dog_park' })]);
  await ada.call(walkEndpoints.save, sampleStroll(TEST_NOW - HOUR_MS, 10));
  const { text, venueIds } = await say('Plan a walk');
  expect(text).toMatch(/20 min and .* left.*300 m away/);
  expect(venueIds).toEqual(ids);
});

test('health advice names the nearest vets, and the open ones first in an emergency', async () => {
  const { server, say, namesFor } = await setUp();
  await importPlaces(server, [
    north(200, { name: 'Shut', amenity: 'veterinary', opening_hours: 'Su 09:00-10:00' }),
    north(9000, { name: 'Open', amenity: 'veterinary', opening_hours: '24/7' }),
  ]);
  expect(await namesFor('He has itchy ears')).toEqual(['Shut', 'Open']);
  expect(await namesFor('He ate chocolate')).toEqual(['Open', 'Shut']);
  expect((await say('He collapsed')).isUrgent).toBe(true);
  expect((await say('Is 200 mg of ibuprofen enough?')).text).toMatch(
    /^\D*consult a veterinarian\D*$/,
  );
});

test.each(['He is limping', 'He ate grapes', 'My dog is groggy, any park nearby?'])(
  'no sample stands beside health advice: %s',
  async (question) => {
    const { server, say } = await setUp();
    await importSamples(server, [
      north(100, { name: 'Invented Vet', amenity: 'veterinary' }),
      north(300, { name: 'Invented Green', leisure: 'dog_park' }),
    ]);
    const { text, venueIds } = await say(question);
    expect(text).toMatch(/no real vet.*phone a local emergency vet/);
    expect(venueIds).toEqual([]);
  },
);

test('without a position it says so, and still gives the vet advice', async () => {
  const { ada } = await setUp();
  const textFor = async (text: string) => (await ada.call(ask, { body: { text } })).text;
  expect(await textFor('Find a park')).toContain('I need your location');
  expect(await textFor('She is choking')).toContain('phone a local emergency vet');
});

test('five of eight questions sent at once are answered, and the next day resets', async () => {
  const { server, ada, say } = await setUp();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => ada.send(ask, { body: { text: 'Hello' } })),
  );
  expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
    Array(3).fill('assistant_limit'),
  );
  expect((await ada.call(history, { query: {} })).messages).toHaveLength(10);
  server.clock.now += DAY_MS;
  expect((await say('Hello')).questionsLeft).toBe(4);
});

test('a refused or failed question is neither counted nor kept', async () => {
  const { ada } = await setUp();
  for (const text of [' ', 'a'.repeat(501), 'a\0b'])
    expect((await ada.send(ask, { body: { text } })).status).toBe(400);
  vi.spyOn(builtInEngine, 'answer').mockRejectedValueOnce(new Error('The engine is down'));
  expect((await ada.send(ask, { body: { text: 'Hello' } })).status).toBe(500);
  expect(await ada.call(history, { query: {} })).toMatchObject({ messages: [], questionsLeft: 5 });
});

test('history pages from newest to oldest, with its cards, for its owner alone', async () => {
  const { server, ada, say } = await setUp();
  await importPlaces(server, [north(300, { name: 'Green', leisure: 'dog_park' })]);
  const first = await say('Hello');
  const second = await say('Find a park');

  const page = await ada.call(history, { query: { ...HERE, limit: 3 } });
  expect(page.messages.map(({ id }) => id)).toEqual([second.id, second.question.id, first.id]);
  expect(page.messages[0]?.venues).toMatchObject([{ name: 'Green' }]);
  const rest = await ada.call(history, { query: { cursor: page.nextCursor ?? '' } });
  expect(rest).toMatchObject({ messages: [first.question], nextCursor: null });
  const ben = await server.member('ben');
  expect((await ben.call(history, { query: {} })).messages).toEqual([]);
});
