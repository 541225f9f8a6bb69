import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startsWithinOneSlip } from './slips';

const LETTERS = ['a', 'b', 'c'];

function withOneSlip(term: string) {
  return [...term].flatMap((letter, at) => {
    const [before, after] = [term.slice(0, at), term.slice(at + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}

test('a word starts within one slip exactly when it starts with one of the slips', () => {
  const word = (minLength: number) =>
    fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 7 });
  fc.assert(
    fc.property(word(0), word(5), (text, term) => {
      expect(startsWithinOneSlip(text, term)).toBe(
        withOneSlip(term).some((slip) => text.startsWith(slip)),
      );
    }),
    { numRuns: 5000 },
  );
});
