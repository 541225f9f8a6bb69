import { distanceText } from '@/lib/format';
import { sampleVenue } from '@/test/venue-page';
import { describeOpen, describePlace } from './wording';

const SATURDAY_1740_IN_BERLIN = Date.parse('2027-01-09T16:40:00Z');

test.each([
  ['open', '2027-01-09T17:00:00Z', 'Open · closes in 20 min'],
  ['open', '2027-01-10T01:00:00Z', 'Open · closes 02:00'],
  ['open', null, 'Open'],
  ['closed', '2027-01-11T08:00:00Z', 'Closed · opens Mon 09:00'],
  ['closed', '2027-05-01T16:00:00Z', 'Closed · opens Sat, 1 May 18:00'],
  ['open', '2027-01-09T16:00:00Z', 'Hours unknown'],
] as const)('%s until %s reads "%s"', (state, until, text) => {
  expect(describeOpen({ state, until }, 'Europe/Berlin', SATURDAY_1740_IN_BERLIN).text).toBe(text);
});

test.each([
  ['Elm Street 1, 10115 Berlin', 'Café · Elm Street 1'],
  ['Corner Cup, Elm Street, Mitte', 'Café · Elm Street'],
  ['Corner Cup, 12a, Elm Street', 'Café · Elm Street'],
  ['神宮前1-2', 'Café · 神宮前1-2'],
  ['', 'Café · near Oak Lane'],
])('the address "%s" reads "%s" on a card', (address, text) => {
  expect(describePlace(sampleVenue({ address, near: 'Oak Lane, Mitte' }))).toBe(text);
});

test('distances round as people say them', () => {
  expect([133, 996, 1440, 14_200].map(distanceText)).toEqual(['130 m', '1 km', '1.4 km', '14 km']);
});
