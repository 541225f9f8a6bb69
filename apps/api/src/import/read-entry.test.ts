import { expect, test } from 'vitest';
import { readEntry } from './read-entry';
import type { Tags } from './tags';

const BONN = { lat: 50.73, lon: 7.1 };

function read(tags: Tags, position = BONN) {
  const reading = readEntry({ where: 'here', tags, position });
  return 'skipped' in reading ? reading.skipped.cause : reading.details;
}
const cafe = (tags: Tags, position = BONN) =>
  read({ amenity: 'cafe', name: 'Amber', ...tags }, position);

test.each([
  [{ amenity: 'pub' }, 'restaurant'],
  [{ amenity: 'biergarten' }, 'restaurant'],
  [{ amenity: 'ice_cream;cafe' }, 'cafe'],
  [{ leisure: 'park' }, 'park'],
  [{ amenity: 'veterinary', shop: 'pet' }, 'vet'],
  [{ shop: 'pet_grooming' }, 'groomer'],
  [{ amenity: 'animal_boarding' }, 'other'],
  [{ category: 'Pet Shop' }, 'pet_shop'],
  [{ amenity: 'bar', 'disused:amenity': 'cafe' }, 'restaurant'],
])('%j is a %s', (tags, category) => {
  expect(read({ name: 'Amber', ...tags })).toMatchObject({ category });
});

test.each([
  [{ name: 'A', amenity: 'cafe', disused: 'yes' }, 'closed'],
  [{ name: 'A', 'disused:amenity': 'cafe' }, 'closed'],
  [{ name: 'A', 'abandoned:leisure': 'park' }, 'closed'],
  [{ name: 'A', amenity: 'cafe', access: 'private' }, 'private'],
  [{ leisure: 'dog_park', access: 'no' }, 'private'],
  [{ name: ' ', amenity: 'cafe' }, 'unnamed'],
  [{ leisure: 'park' }, 'unnamed'],
  [{ name: 'A', amenity: 'internet_cafe' }, 'category'],
])('%j is skipped as %s', (tags, cause) => {
  expect(read(tags)).toBe(cause);
});

test('unnamed dog parks and vets take their kind as their name', () => {
  expect(read({ leisure: 'dog_park' })).toMatchObject({
    name: 'Dog park',
    facts: { leash: 'off_leash' },
  });
  expect(read({ amenity: 'veterinary', 'veterinary:emergency': 'yes' })).toMatchObject({
    name: 'Vet',
    emergency: true,
  });
});

test.each([
  [{}, {}],
  [{ dog: 'yes' }, { policy: 'welcome' }],
  [{ dog: 'leashed' }, { policy: 'welcome', leash: 'required' }],
  [{ dog: 'designated; unleashed' }, { policy: 'welcome', leash: 'off_leash' }],
  [{ dog: 'Inside' }, { policy: 'inside' }],
  [
    { dog: 'outside', outdoor_seating: 'terrace' },
    { policy: 'outside', outdoorSeating: 'yes' },
  ],
  [{ dog: 'no' }, { policy: 'no' }],
  [{ dog: 'constructor' }, {}],
  [
    { 'dog:water_bowl': 'yes', 'dog:size': 'small' },
    { waterBowl: 'yes', sizeLimit: 'small' },
  ],
  [{ barrier: 'fence', fenced: 'no' }, { fenced: 'no' }],
])('%j gives the facts %j', (tags, facts) => {
  expect(cafe(tags)).toHaveProperty('facts', facts);
});

test("a fact is dated by its own check, or else by the place's", () => {
  const dates = { 'check_date:dog': '2026-03-04', check_date: '2025-07' };
  expect(cafe({ dog: 'yes', outdoor_seating: 'no', ...dates })).toHaveProperty('factsCheckedAt', {
    policy: Date.UTC(2026, 2, 4),
    outdoorSeating: Date.UTC(2025, 6),
  });
  expect(cafe({ dog: 'yes', check_date: 'last May' })).toHaveProperty('factsCheckedAt', {});
});

test('other names are kept once each, and notes on the name are not', () => {
  const names = {
    'name:en': 'Amber',
    'name:zh-Hant': '琥珀',
    alt_name: 'A; B',
    'name:etymology': 'resin',
  };
  expect(cafe(names)).toHaveProperty('otherNames', ['A', 'B', '琥珀']);
});

test('an address is written as its country writes it', () => {
  const parts = { 'addr:street': 'Elm', 'addr:housenumber': '4', 'addr:city': 'Upton' };
  expect(cafe(parts)).toHaveProperty('address', 'Elm 4, Upton');
  expect(cafe(parts, { lat: 40.7, lon: -74 })).toHaveProperty('address', '4 Elm, Upton');
  expect(cafe({ address: ', Elm , , Upton ,' })).toHaveProperty('address', 'Elm, Upton');
});

test.each([
  ['http://example.org/a;b', 'http://example.org/a;b'],
  ['www.example.org', 'https://www.example.org'],
  ['https://example.org; https://example.com', 'https://example.org'],
  ['javascript:alert(1)', null],
  ['owner@example.org', null],
])('the website %s becomes %s', (website, expected) => {
  expect(cafe({ website })).toHaveProperty('website', expected);
});

test('a host with an umlaut is kept however often it is read', () => {
  const website = 'https://www.grüne-pfote.example/';
  const readings = Array.from({ length: 20_000 }, () => cafe({ website }));
  expect(readings.at(-1)).toHaveProperty('website', website);
});

test('only the first phone number is kept, so that it can be dialled', () => {
  expect(cafe({ 'contact:phone': '+1 555 0100; +1 555 0101' })).toHaveProperty(
    'phone',
    '+1 555 0100',
  );
  expect(cafe({ phone: 'n/a' })).toHaveProperty('phone', null);
});

test.each([
  [{ amenity: 'bar' }, 'pub', 'restaurant'],
  [{ amenity: 'ice_cream' }, 'ice_cream', 'cafe'],
  [{ natural: 'beach' }, 'beach', 'park'],
  [{ tourism: 'camp_site' }, 'stay', 'other'],
  [{ amenity: 'animal_training' }, 'training', 'other'],
  [{ category: 'Guest House' }, 'stay', 'other'],
])('%j is of the kind %s', (tags, kind, category) => {
  expect(read({ name: 'Amber', ...tags })).toMatchObject({ kind, category });
});

test('a brand names a shop that has no name, and a dog beach needs neither', () => {
  expect(read({ shop: 'pet', brand: 'Kibble', operator: 'Ames Ltd' })).toMatchObject({
    name: 'Kibble',
    brand: 'Kibble',
    operator: 'Ames Ltd',
  });
  expect(read({ natural: 'beach', dog: 'designated' })).toMatchObject({ name: 'Dog beach' });
  expect(read({ natural: 'beach' })).toBe('unnamed');
});

test.each([
  [{ mobile: '555 0101' }, '555 0101', null],
  [{ phone: 'none', 'phone:mobile': '555 0101' }, '555 0101', null],
  [{ 'emergency:phone': '555 0199' }, '555 0199', '555 0199'],
  [{ phone: '555 0100', 'emergency:phone': '555 0199' }, '555 0100', '555 0199'],
])('%j gives a number to call', (tags, phone, emergencyPhone) => {
  expect(read({ amenity: 'veterinary', ...tags })).toMatchObject({ phone, emergencyPhone });
});

test.each([
  [{ dogs: 'yes' }, { policy: 'welcome' }],
  [{ dog: 'leashed;outside' }, { policy: 'outside', leash: 'required' }],
  [{ dog: 'outside; inside' }, { policy: 'inside' }],
  [{ dog: 'no', dogs: 'yes' }, { policy: 'no' }],
])('%j means %j', (tags, facts) => {
  expect(cafe(tags)).toHaveProperty('facts', facts);
});

const SUMMER_BAN = { from: '05-01', to: '09-30', policy: 'no' };

test.each([
  ['no @ (May 01-Sep 30)', [SUMMER_BAN]],
  ['no@May-Sep', [SUMMER_BAN]],
  ['no @ (1 May - 30 September)', [SUMMER_BAN]],
  ['no @ (May 1-Sep 30 09:00-18:00)', [{ ...SUMMER_BAN, times: '09:00-18:00' }]],
  ['no @ (May-Sep 10:00-18:00)', [{ ...SUMMER_BAN, times: '10:00-18:00' }]],
  ['no @ (May-Sep, Dec 24-26)', [SUMMER_BAN, { from: '12-24', to: '12-26', policy: 'no' }]],
  [
    'no @ (May-Sep); unleashed @ (Nov-Feb)',
    [SUMMER_BAN, { from: '11-01', to: '02-29', policy: 'welcome', leash: 'off_leash' }],
  ],
  ['no @ (Sa,Su)', [{ from: '01-01', to: '12-31', policy: 'no', times: 'Sa,Su' }]],
  ['no @ (market days)', [{ from: '01-01', to: '12-31', policy: 'no', times: 'market days' }]],
  ['no @ (2019 May-Sep)', [{ from: '01-01', to: '12-31', policy: 'no', times: '2019 May-Sep' }]],
  ['no @ (May 40-Sep 30)', [{ from: '01-01', to: '12-31', policy: 'no', times: 'May 40-Sep 30' }]],
  ['perhaps @ (May-Sep)', []],
  ['ask first', []],
])('dog:conditional=%s', (rule, seasons) => {
  expect(cafe({ 'dog:conditional': rule })).toHaveProperty('dogSeasons', seasons);
});

test.each([
  ['Mon-Fri 9-5, Sat 10-2', 'Mo-Fr 09:00-17:00; Sa 10:00-14:00'],
  ['Monday to Friday 8:30-5:30', 'Mo-Fr 08:30-17:30'],
  ['Mo-Fr 8-18; 12-13 off', 'Mo-Fr 08:00-18:00; 12:00-13:00 off'],
  ['Fr 18-2', 'Fr 18:00-02:00'],
])('the plain hours "%s" are %s', (opening_hours, expected) => {
  expect(cafe({ opening_hours })).toHaveProperty('openingHours', expected);
});

test.each(['Mo-Su 10:00-2:00', 'Dec 24-26 10:00-12:00', 'Mondays, if dry'])(
  'the hours "%s" are kept as written',
  (opening_hours) => {
    expect(cafe({ opening_hours })).toHaveProperty('openingHours', opening_hours);
  },
);

test.each([
  [{ emergency: 'TRUE' }, { emergency: true }],
  [{ emergency: 'Y' }, { emergency: true }],
  [{ emergency: 'N' }, { emergency: false }],
  [{ phone: '5550100.0' }, { phone: '5550100' }],
  [{ dog: 'ｎｏ', check_date: '2026/03/04' }, { factsCheckedAt: { policy: Date.UTC(2026, 2, 4) } }],
])("a spreadsheet's %j is understood", (tags, details) => {
  expect(read({ category: 'vet', ...tags })).toMatchObject(details);
});

test.each([
  ['phone', '4.93056E+11', 'contact'],
  ['emergency_phone', 'ask', 'contact'],
  ['website', 'owner@example.org', 'contact'],
  ['check_date', '03/04/2026', 'date'],
  ['water_bowl', 'ja', 'fact'],
])('%s=%s is left out with a warning', (key, value, cause) => {
  const reading = readEntry({
    where: 'here',
    tags: { category: 'vet', [key]: value },
    position: BONN,
  });
  expect(reading).toMatchObject({ warnings: [{ cause, value }] });
  expect(reading).toHaveProperty('details', read({ category: 'vet' }));
});

test('0, 0 is no position, though the equator and Greenwich are', () => {
  expect(cafe({}, { lat: 0, lon: 0 })).toBe('position');
  expect(cafe({}, { lat: 0, lon: 32 })).toHaveProperty('lat', 0);
  expect(cafe({}, { lat: 51.5, lon: 0 })).toHaveProperty('lon', 0);
});
