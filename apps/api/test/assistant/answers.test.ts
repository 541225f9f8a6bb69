import { walkEndpoints } from '@pet-friends/contracts/walks';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { expect, test, vi } from 'vitest';
import { VenueIndex } from '@/search/venue-index';
import { TEST_NOW } from '../support/test-server';
import { importVenues, importSamples } from '../support/venues';
import { sampleStroll } from '../support/walks';
import { ask, HERE, history, north, setUp } from './support';

const VETS = [
  north(200, { name: 'Shut', amenity: 'veterinary', opening_hours: 'Su 09:00-10:00' }),
  north(9000, {
    name: 'Open',
    amenity: 'veterinary',
    opening_hours: '24/7',
    phone: '+43 1 000000',
  }),
];

test('health answers, and those that admit to not understanding, open with the nearest open vet', async () => {
  const { server, say, textFor } = await setUp();
  await importVenues(server, VETS);
  expect(await say('He ate chocolate')).toMatchObject({
    isUrgent: true,
    text: expect.stringMatching(
      /^This may be an emergency: consult a veterinarian.*Chocolate is poisonous/,
    ),
    venues: [{ name: 'Open', phone: '+43 1 000000' }, { name: 'Shut' }],
  });
  expect(await say('うちの犬がぐったりしています')).toMatchObject({
    text: expect.stringMatching(
      /^If your dog is hurt.*consult a veterinarian.*is Open\.\n\nI did not understand/,
    ),
    venues: [{ name: 'Open', phone: '+43 1 000000' }],
  });
  expect(await textFor('Is 200 mg of ibuprofen okay?')).toMatch(
    /^\D*consult a veterinarian\D*poisonous\D*$/,
  );
});

test.each([
  'He is limping',
  'He ate grapes',
  'My dog is groggy, any park nearby?',
  'Find a vet',
  'Find me a park with a gazebo',
])('no sample stands beside health advice: %s', async (question) => {
  const { server, say } = await setUp({ settings: { EMERGENCY_PHONE: '555 0100' } });
  await importSamples(server, [
    north(100, { name: 'Invented Vet', amenity: 'veterinary' }),
    north(300, { name: 'Invented Green', leisure: 'dog_park' }),
  ]);
  const { text, venueIds } = await say(question);
  expect(text).toMatch(/no real vet.*phone a local emergency vet, or 555 0100/);
  expect(venueIds).toEqual([]);
});

test('without a position it says so, and still gives the vet advice', async () => {
  const { ada } = await setUp();
  const textFor = async (text: string) => (await ada.call(ask, { body: { text } })).text;
  expect(await textFor('Find a park')).toContain('I need your location');
  expect(await textFor('She is choking')).toContain('phone a local emergency vet');
});

test("it knows the member's dog, and gives a pug puppy no adult's advice", async () => {
  const { textFor } = await setUp();
  expect(await textFor('How old is Luna?')).toBe('Luna is 4 months old, born on 20 August 2026.');
  expect(await textFor('What breed is my dog?')).toContain('Pug');
  expect(await textFor('How much exercise does Luna need?')).toMatch(
    /puppy of 4 months.*20 gentle minutes.*flat-faced/,
  );
  expect(await textFor('How much should I feed Luna?')).toContain('puppy food');
  expect(await textFor('How much exercise does a collie need?')).toContain('Most adult dogs');
});

test("a dog's name raises no alarm, and hides none", async () => {
  const { say } = await setUp({ dog: { name: 'Hot Chocolate', birthDate: '2022-01-07' } });
  expect((await say('How old is hot chocolate?')).text).toMatch(
    /^Hot Chocolate is 4 years and 11 months old/,
  );
  expect((await say('Hot Chocolate drank my hot chocolate')).text).toMatch(
    /^This may be an emergency.*Chocolate is poisonous/,
  );
});

test("it knows the member's walks, in their unit", async () => {
  const { ada, textFor } = await setUp();
  for (const [ago, minutes] of [
    [HOUR_MS, 10],
    [DAY_MS, 30],
    [4 * DAY_MS, 60],
  ] as const)
    await ada.call(walkEndpoints.save, sampleStroll(TEST_NOW - ago, minutes));
  expect(await textFor('How far did I walk this week?')).toContain(
    '3 km this week: 40 min in 2 walks',
  );
  expect(await textFor('how much did we walk last week')).toContain('4.5 km last week');
  expect(await textFor('whats our longest walk ever')).toMatch(/7.5 km in all.*longest was 4.5 km/);
  expect(await textFor('How far did I walk this year?')).toContain('7.5 km this year');
  expect(await textFor('did i walk her saturday')).toContain('4.5 km on Saturday');
  expect(await textFor('did i walk her monday')).toBe('You have recorded no walk on Monday.');
  expect(await textFor('how far did I walk since Tuesday?')).toContain('3 km since Tuesday');
  expect(await textFor('When was our last walk?')).toMatch(
    /Wednesday,? 6 January.*12:00: 750 m in 10 min/,
  );
  expect(await textFor('how much of my goal is left today')).toContain('20 min and 1.3 km left');
  const inMiles = await ada.call(ask, {
    body: { text: 'How far did I walk this week?', unit: 'mi' },
  });
  expect(inMiles.text).toContain('1.9 mi this week');
});

test('five of eight questions sent at once are answered; health never counts and is never refused', async () => {
  const { server, ada, say } = await setUp({ tier: 'free' });
  const free = [
    'she ate grapes and is not breathing',
    'He has itchy ears',
    'qwerty uiop',
    'Find a vet',
  ];
  for (const text of free) expect((await say(text)).questionsLeft).toBe(5);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => ada.send(ask, { body: { text: 'Hello' } })),
  );
  expect(replies.flatMap(({ body }) => body.error?.code ?? [])).toEqual(
    Array(3).fill('assistant_limit'),
  );
  for (const text of free) expect((await say(text)).text).toContain('consult a veterinarian');
  expect((await ada.call(history, { query: {} })).messages).toHaveLength(26);
  server.clock.now += DAY_MS;
  expect((await say('Hello')).questionsLeft).toBe(4);
});

test('a flood of free questions is answered, but stops filling the history', async () => {
  const { server, say } = await setUp();
  for (let count = 0; count < 305; count += 1)
    expect((await say('She is choking')).isUrgent).toBe(true);
  expect(await server.db.selectFrom('assistantMessages').select('id').execute()).toHaveLength(600);
});

test('a refused or failed question is neither counted nor kept', async () => {
  const { ada } = await setUp({ tier: 'free' });
  for (const text of [' ', 'a'.repeat(501), 'a\0b'])
    expect((await ada.send(ask, { body: { text } })).status).toBe(400);
  vi.spyOn(VenueIndex.prototype, 'countryAround').mockImplementationOnce(() => {
    throw new Error('Search is down');
  });
  expect((await ada.send(ask, { body: { text: 'Find a park', ...HERE } })).status).toBe(500);
  expect(await ada.call(history, { query: {} })).toMatchObject({ messages: [], questionsLeft: 5 });
});

test('history pages from newest to oldest, with its cards, for its owner alone', async () => {
  const { server, ada, say } = await setUp();
  await importVenues(server, [north(300, { name: 'Green', leisure: 'dog_park' })]);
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

test('a report that asks nothing meets the vet first, and then the advice for the habit', async () => {
  const { textFor } = await setUp();
  expect(await textFor('she barks at the postman')).toMatch(
    /^If your dog is hurt.*consult a veterinarian.*what sets the barking off/s,
  );
  expect(await textFor('she barks at the postman, any tips')).toMatch(/^Find what sets/);
});

test('a search with an unknown word meets the vet first, and then real places, within the limit', async () => {
  const { server, say, namesFor } = await setUp({ tier: 'free' });
  await importVenues(server, [...VETS, north(300, { name: 'Bean', amenity: 'cafe', dog: 'yes' })]);
  expect(await say('find a cafe with kombucha')).toMatchObject({
    text: expect.stringMatching(/^If your dog is hurt.*misunderstood.*Here is what I found/s),
    venues: [{ name: 'Open' }, { name: 'Bean' }],
    questionsLeft: 5,
  });
  for (let count = 0; count < 5; count += 1) await say('Hello');
  expect(await namesFor('find a cafe with kombucha')).toEqual(['Open']);
});
