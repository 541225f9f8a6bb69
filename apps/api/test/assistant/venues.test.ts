import { venueEndpoints } from '@pet-friends/contracts/venues';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { HOUR_MS } from '@pet-friends/core/time';
import { expect, test } from 'vitest';
import { outingTimeIn } from '@/services/assistant/reading/outing-time';
import { TEST_NOW } from '../support/test-server';
import { importVenues, importSamples } from '../support/venues';
import { sampleStroll } from '../support/walks';
import { ask, history, HERE, north, setUp } from './support';

const CAFES = [
  north(200, { name: 'Sundays', amenity: 'cafe', opening_hours: 'Su 09:00-12:00' }),
  north(900, { name: 'Always', amenity: 'cafe', opening_hours: '24/7' }),
  north(2000, { name: 'Welcoming', amenity: 'cafe', dog: 'yes' }),
  north(100, { name: 'Green', leisure: 'dog_park' }),
];

test('places follow the kind, distance, hours and dog policy asked for, open ones first', async () => {
  const { server, say, namesFor } = await setUp();
  await importVenues(server, CAFES);
  expect(await namesFor('Cafés near me')).toEqual(['Always', 'Sundays', 'Welcoming']);
  expect(await namesFor('coffee within 0.5 km')).toEqual(['Sundays']);
  expect(await namesFor('Which café is open now?')).toEqual(['Always']);
  expect(await namesFor('A dog-friendly cafe')).toEqual(['Welcoming']);
  expect(await say('Which cafe is open on Sunday at 10?')).toMatchObject({
    at: '2027-01-10T09:00:00.000Z',
    venues: [{ name: 'Sundays', open: { state: 'open' } }, { name: 'Always' }],
  });
  expect(await say('Find a cafe with a water bowl')).toMatchObject({
    text: expect.stringContaining('nothing that is sure to fit'),
    venues: { length: 3 },
  });
});

test('a follow-up goes on from the last search', async () => {
  const { server, say, namesFor } = await setUp();
  await importVenues(server, CAFES);
  await say('Which café is open now?');
  expect(await namesFor('And a closer one?')).toEqual(['Sundays']);
  expect((await say('closer?')).text).toBe('Sundays is the closest, at 200 m.');
  expect(await namesFor('What about a park?')).toEqual(['Green']);
  await say('Thanks');
  expect((await say('And a closer one?')).text).toContain('I did not understand');
});

test('a named town is searched in place of here, and one that is unknown is admitted', async () => {
  const { server, say } = await setUp();
  const salzburg = { lat: 47.79941, lon: 13.04399 };
  await importVenues(server, [
    ...CAFES,
    north(500, { name: 'Salzach', leisure: 'dog_park' }, salzburg),
  ]);
  expect((await say('Find a dog park in Salzburg')).venues).toMatchObject([
    { name: 'Salzach', distanceM: expect.closeTo(500, -2) },
  ]);
  expect(await say('Find a dog park in Xqzzyville')).toMatchObject({
    text: expect.stringMatching(/^If your dog is hurt[^]*no street or town called “Xqzzyville”/),
    venueIds: [],
  });
});

test('a place whose size limit shuts the dog out is passed over', async () => {
  const { server, ada, namesFor } = await setUp({ dog: { size: 'large' } });
  const [, always = ''] = await importVenues(server, CAFES);
  await ada.call(venueEndpoints.setFact, {
    params: { id: always, fact: 'sizeLimit' },
    body: { value: 'small' },
  });
  expect(await namesFor('Find a cafe')).toEqual(['Sundays', 'Welcoming']);
});

test('a tired dog is no reason to leave the samples out', async () => {
  const { server, namesFor } = await setUp();
  await importSamples(server, [north(300, { name: 'Invented', amenity: 'cafe' })]);
  expect(await namesFor('my dog is tired, find a cafe')).toEqual(['Invented']);
});

test('a call without a position uses the stored one', async () => {
  const { server } = await setUp();
  await importVenues(server, CAFES);
  const ben = await server.member('ben', HERE);
  const found = { venues: [{ name: 'Green' }] };
  expect(await ben.call(ask, { body: { text: 'Find a park' } })).toMatchObject(found);
  expect((await ben.call(history, { query: {} })).messages[0]).toMatchObject(found);
  expect((await ben.call(ask, { body: { text: 'Find a park', lat: 0, lon: 0 } })).venues).toEqual(
    [],
  );
});

test('a walk plan fits what is left of the goal', async () => {
  const { server, ada, say } = await setUp();
  const [near] = await importVenues(server, [
    north(300, { name: 'Green', leisure: 'park' }),
    north(900, { name: 'Far Meadow', leisure: 'park' }),
  ]);
  await ada.call(walkEndpoints.save, sampleStroll(TEST_NOW - HOUR_MS, 10));
  expect(await say('Plan a walk')).toMatchObject({
    text: expect.stringMatching(
      /20 min and 1.3 km left.*Green is 300 m away.*700 m in the park.*puppy/,
    ),
    venueIds: [near],
  });
  await ada.call(walkEndpoints.save, sampleStroll(TEST_NOW - 2 * HOUR_MS, 15));
  expect(await say('Plan a walk')).toMatchObject({
    text: expect.stringContaining('a loop of about 330 m'),
    venueIds: [],
  });
});

// It is Wednesday, 13:00 in Vienna.
test.each([
  ['a cafe tomorrow at 9', '2027-01-07T08:00'],
  ['a pub at 7', '2027-01-06T18:00'],
  ['dinner tonight', '2027-01-06T18:00'],
  ['a park on Sunday', '2027-01-10T11:00'],
  ['brunch on saturday morning', '2027-01-09T08:00'],
  ['a cafe that is open now', undefined],
  ['a park within 500m', undefined],
  ['somewhere in the sun for 20 minutes', undefined],
])('"%s" is for %s UTC', (text, instant) => {
  expect(outingTimeIn(text, TEST_NOW, 'Europe/Vienna')).toBe(instant && Date.parse(`${instant}Z`));
});
