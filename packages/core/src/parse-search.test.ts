import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseSearch } from './parse-search';

test.each([
  ['open cafe', '', { openNow: true, category: ['cafe'] }],
  ['Fenced dog-park', '', { fenced: true, kind: ['dog_park'] }],
  ['dog friendly pubs and beaches near me', '', { kind: ['pub', 'beach'] }],
  ['sushi with dogs inside', 'sushi', { dogs: 'inside' }],
  ['hotel for a large dog', '', { kind: ['stay'], dogSize: 'large' }],
  ['bark and brew', 'bark and brew', {}],
  ['cafe near', '', { category: ['cafe'] }],
  ['constructor', 'constructor', {}],
  ['cafe near Alexanderplatz', '', { category: ['cafe'] }, 'Alexanderplatz'],
  ['pizza close to Hyde Park open now', 'pizza', { openNow: true }, 'Hyde Park'],
  ['near Frankfurt am Main', '', {}, 'Frankfurt am Main'],
])('"%s" leaves "%s"', (typed, text, filters, location = undefined) => {
  const parsed = parseSearch(typed);
  expect([parsed.text, parsed.filters, parsed.location]).toEqual([text, filters, location]);
});

test('further words for kinds count, and never overrule the English ones', () => {
  const words = { vet: ['tierarzt'], cafe: ['bar'] };
  expect(parseSearch('Tierarzt bar', words).filters).toEqual({ category: ['vet'], kind: ['pub'] });
});

test('taking back a part always shortens the text', () => {
  const words = 'open now dog park cafe near in the Mitte off leash , ? with'.split(' ');
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 8 }), (chosen) => {
      const typed = chosen.join(' ');
      for (const part of parseSearch(typed).parts) {
        expect(part.textWithout.length).toBeLessThan(typed.length);
      }
    }),
  );
});
