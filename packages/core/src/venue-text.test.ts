import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isEmergencySearch } from './emergency';
import { readingsOf } from './search-words';
import { FOUND, IN_NAME, matchText, wordlistOf } from './venue-text';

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
      const list = wordlistOf([
        { name, otherNames: [], address: '', cuisine: null, kind: 'other' },
      ]);
      const terms = readings.map((texts) => ({
        terms: texts.map((text) => ({ text, kinds: [] })),
      }));
      expect(matchText(list, terms)?.[0]).toBe(FOUND | IN_NAME);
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
  'Tierarzt Notdienst',
  'tierärztlicher Notdienst',
  'Tiernotdienst',
  'Notdienst',
  "vétérinaire d'urgence",
  'vétérinaire de garde',
  'urgencias veterinarias',
  'päivystävä eläinlääkäri',
  'eläinlääkäripäivystys',
  '夜間動物病院',
])('"%s" asks for an emergency vet', (typed) => expect(isEmergencySearch(typed)).toBe(true));

test.each([
  'vet',
  'night owl',
  'emergency coffee',
  'urgent vetiver',
  '24h café',
  'Tierarzt',
  'Apotheke Notdienst',
  'plat du jour',
  '',
])('"%s" is an ordinary search', (typed) => expect(isEmergencySearch(typed)).toBe(false));
