import { findVenueLink, plannedInstant, venueAddress, websiteHost } from './links';

test.each([
  ['https://www.cup.example/menu?x=1', 'cup.example'],
  ['HTTP://cup.example', 'cup.example'],
  ['https://bank.example@cup.example/', 'cup.example'],
  ['javascript:alert(1)//https://cup.example', undefined],
  ['intent://cup.example', undefined],
  ['cup.example', undefined],
])('the host of %s is %s', (website, host) => {
  expect(websiteHost(website)).toBe(host);
});

const PAGE = 'http://server.test/app/places/v_7';
const AT = '2027-01-10T10:00:00.000Z';

test.each([
  [`Lunch?\n${venueAddress('v_7', Date.parse(AT))}`, { id: 'v_7', at: AT, rest: 'Lunch?' }],
  [`Try ${PAGE}, it is great`, { id: 'v_7', at: undefined, rest: 'Try, it is great' }],
  [`${PAGE}?at=${encodeURIComponent(AT)}`, { id: 'v_7', at: AT, rest: '' }],
  [`${PAGE}/more`, undefined],
  ['http://elsewhere.test/app/places/v_7', undefined],
  ['See you at eight', undefined],
])('the venue link in %j', (text, link) => {
  expect(findVenueLink(text)).toEqual(link);
});

test.each([
  [AT, Date.parse(AT)],
  ['2027-01-01T10:00:00.000Z', undefined],
  ['2029-01-01T10:00:00.000Z', undefined],
  ['soon', undefined],
])('on 6 January 2027, a link for %s plans for %s', (at, instant) => {
  expect(plannedInstant(at, Date.parse('2027-01-06'))).toBe(instant);
});
