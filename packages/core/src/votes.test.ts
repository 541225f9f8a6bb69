import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addsNothingTo,
  applyVotes,
  DOG_FACTS,
  leadingTally,
  standingValue,
  voicesCountFrom,
  type FactValue,
} from './votes';
import { DAY_MS } from './time';
import { DOG_FACT_VALUES, type DogFact } from './venue-kinds';

const countOf = (said: FactValue[], value: FactValue | undefined) =>
  said.filter((voice) => voice === value).length;

function verdict(fact: DogFact, imported: FactValue | undefined, said: FactValue[]) {
  const tallies = [...new Set(said)].map((value) => ({ value, voices: countOf(said, value) }));
  return standingValue(fact, imported, leadingTally(fact, tallies));
}

const dispute = fc.constantFrom(...DOG_FACTS).chain((fact) => {
  const value = fc.constantFrom<FactValue>(...DOG_FACT_VALUES[fact]);
  return fc.record({
    fact: fc.constant(fact),
    imported: fc.option(value, { nil: undefined }),
    said: fc.array(value, { maxLength: 9 }),
  });
});

test.each<[string, FactValue | undefined, FactValue[], FactValue | undefined]>([
  ['one voice fills in an unknown', undefined, ['inside'], 'inside'],
  ['one voice does not ban dogs', undefined, ['no'], undefined],
  ['two voices ban dogs', undefined, ['no', 'no'], 'no'],
  ['one voice does not overturn an import', 'outside', ['inside'], 'outside'],
  ['two voices overturn an import', 'no', ['inside', 'inside'], 'inside'],
  ['the majority stands', 'outside', ['inside', 'outside', 'inside'], 'inside'],
  ['a tie leaves the import', 'welcome', ['inside', 'inside', 'no', 'no'], 'welcome'],
  ['a tie leaves an unknown', undefined, ['inside', 'no'], undefined],
  ['a split yes holds off a ban', 'welcome', ['no', 'no', 'inside', 'outside'], 'welcome'],
  ['two kinds of yes confirm an unknown', undefined, ['inside', 'welcome'], 'welcome'],
  ['a split yes overturns a ban', 'no', ['inside', 'outside', 'welcome', 'no', 'no'], 'welcome'],
  ['a split yes leaves the imported kind', 'inside', ['inside', 'outside'], 'inside'],
  ['a plain welcome takes no detail away', 'outside', ['welcome', 'welcome'], 'outside'],
])('%s', (_rule, imported, said, standing) => {
  expect(verdict('policy', imported, said)).toBe(standing);
});

test('one "no" fills in any fact but the policy', () => {
  const one = { value: 'no', voices: 1 } as const;
  expect(applyVotes({ leash: 'required' }, { policy: one, fenced: one })).toStrictEqual({
    leash: 'required',
    fenced: 'no',
  });
});

test('the order of voices makes no difference', () => {
  fc.assert(
    fc.property(dispute, ({ fact, imported, said }) => {
      expect(verdict(fact, imported, [...said].sort())).toBe(verdict(fact, imported, said));
    }),
  );
});

test('members change a fact only by outnumbering every other view, and never alone against data', () => {
  fc.assert(
    fc.property(dispute, ({ fact, imported, said }) => {
      const standing = verdict(fact, imported, said);
      fc.pre(standing !== imported);
      // Every kind of yes backs a plain welcome.
      const backs = (value: FactValue) =>
        value === standing || (standing === 'welcome' && value !== 'no');
      const backers = said.filter(backs).length;
      for (const other of said.filter((value) => !backs(value)))
        expect(backers).toBeGreaterThan(countOf(said, other));
      expect(backers).toBeGreaterThanOrEqual(imported ? 2 : 1);
    }),
  );
});

test('two or more members who are over half of all voices always stand', () => {
  fc.assert(
    fc.property(dispute, ({ fact, imported, said }) => {
      const majority = said.find((value) => countOf(said, value) > Math.max(1, said.length / 2));
      fc.pre(majority !== undefined && !addsNothingTo(imported, majority));
      expect(verdict(fact, imported, said)).toBe(majority);
    }),
  );
});

test('confirming what members have established never unseats it', () => {
  fc.assert(
    fc.property(dispute, ({ fact, imported, said }) => {
      const standing = verdict(fact, imported, said);
      fc.pre(standing !== imported);
      expect(verdict(fact, imported, [...said, standing!])).toBe(standing);
    }),
  );
});

test('voices count for 18 calendar months', () => {
  const from = (now: string) => new Date(voicesCountFrom(Date.parse(now))).toISOString();
  expect(from('2027-01-06T12:00:00Z')).toBe('2025-07-06T12:00:00.000Z');
  expect(from('2027-08-31T00:00:00Z')).toBe('2026-03-01T00:00:00.000Z');
});

test('a lapsed voice never counts again', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 1.9e12 }), fc.nat(4 * DAY_MS), (now, later) => {
      expect(voicesCountFrom(now + later)).toBeGreaterThanOrEqual(voicesCountFrom(now));
    }),
    { numRuns: 3000 },
  );
});
