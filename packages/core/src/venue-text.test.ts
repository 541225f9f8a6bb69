import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingsOf } from './search-words';
import { isEmergencySearch, matchText, wordsOfVenue } from './venue-text';

test('any name with a letter in it is found by typing it', () => {
  const characters = [..."aAüßé ´'&-.,/さカー珈𠮷กาЯσς9", '\u0301'];
  const names = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...characters), maxLength: 30, size: 'max' }),
  );
  fc.assert(
    fc.property(names, (name) => {
      const readings = readingsOf(name);
      fc.pre(readings.length > 0);
      const words = wordsOfVenue({ name, otherNames: [], address: '', cuisine: null });
      expect(matchText(readings, words, 'other', false)).toBe('name');
    }),
    { numRuns: 2000 },
  );
});

test.each([
  'Emergency',
  'emergency v',
  'emergency vet near me',
  'vet emergency',
  '24h vet',
  '24/7 animal hospital',
])('"%s" asks for an emergency vet', (typed) => expect(isEmergencySearch(typed)).toBe(true));

test.each(['vet', 'night owl', 'emergency coffee', 'urgent vetiver', '24h café', ''])(
  '"%s" is an ordinary search',
  (typed) => expect(isEmergencySearch(typed)).toBe(false),
);
