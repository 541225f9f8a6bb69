import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyVotes,
  contradicts,
  DOG_FACTS,
  leadingTally,
  outranksVote,
  standingValue,
  votesCountFrom,
  type FactValue,
} from './votes';
import { DAY_MS } from './time';
import { DOG_FACT_VALUES, type DogFact } from './venue-kinds';

const countOf = (said: FactValue[], value: FactValue | undefined) =>
  said.filter((vote) => vote === value).length;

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
  ['one vote fills in an unknown', undefined, ['inside'], 'inside'],
  ['one vote does not ban dogs', undefined, ['no'], undefined],
  ['two votes ban dogs', undefined, ['no', 'no'], 'no'],
  ['one vote does not overturn an import', 'outside', ['inside'], 'outside'],
  ['two votes overturn an import', 'no', ['inside', 'inside'], 'inside'],
  ['the majority stands', 'outside', ['inside', 'outside', 'inside'], 'inside'],
  ['a tie leaves the import', 'welcome', ['inside', 'inside', 'no', 'no'], 'welcome'],
  ['a tie leaves an unknown', undefined, ['inside', 'no'], undefined],
  ['a split yes holds off a ban', 'welcome', ['no', 'no', 'inside', 'outside'], 'welcome'],
  ['a welcome does not weaken inside', undefined, ['inside', 'welcome', 'welcome'], 'inside'],
  ['a welcome does not weaken outside only', undefined, ['outside', 'welcome'], 'outside'],
  ['one vote adds detail to an imported welcome', 'welcome', ['outside'], 'outside'],
  ['a welcome helps to lift a ban', 'no', ['inside', 'welcome'], 'inside'],
  ['a welcome takes no side on the way', 'outside', ['inside', 'welcome'], 'outside'],
  ['a tie on the way is a plain welcome', undefined, ['inside', 'outside'], 'welcome'],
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

test('the order of votes makes no difference', () => {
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
      const backers = said.filter((value) => !contradicts(value, standing!)).length;
      for (const other of said.filter((value) => contradicts(value, standing!)))
        expect(backers).toBeGreaterThan(countOf(said, other));
      expect(backers).toBeGreaterThanOrEqual(imported && contradicts(imported, standing!) ? 2 : 1);
    }),
  );
});

test('two or more members who are over half of all votes always stand', () => {
  fc.assert(
    fc.property(dispute, ({ fact, imported, said }) => {
      const majority = said.find((value) => countOf(said, value) > Math.max(1, said.length / 2));
      fc.pre(majority !== undefined && majority !== 'welcome');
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

test('votes count for 18 calendar months', () => {
  const from = (now: string) => new Date(votesCountFrom(Date.parse(now))).toISOString();
  expect(from('2027-01-06T12:00:00Z')).toBe('2025-07-06T12:00:00.000Z');
  expect(from('2027-08-31T00:00:00Z')).toBe('2026-03-01T00:00:00.000Z');
});

test('a lapsed vote never counts again', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1.7e12, max: 1.9e12 }), fc.nat(4 * DAY_MS), (now, later) => {
      expect(votesCountFrom(now + later)).toBeGreaterThanOrEqual(votesCountFrom(now));
    }),
    { numRuns: 3000 },
  );
});

test('a welcome never unseats inside or outside only', () => {
  const policy = fc.constantFrom(...DOG_FACT_VALUES.policy);
  fc.assert(
    fc.property(fc.option(policy, { nil: undefined }), fc.array(policy), (imported, said) => {
      const standing = verdict('policy', imported, said);
      fc.pre((standing === 'inside' || standing === 'outside') && standing !== imported);
      expect(verdict('policy', imported, [...said, 'welcome'])).toBe(standing);
    }),
  );
});

test("a moderator's correction outranks the votes against it for 90 days", () => {
  const corrected = { value: 'inside', source: 'moderator', at: 0 } as const;
  expect(outranksVote(corrected, 'no', 90 * DAY_MS - 1)).toBe(true);
  expect(outranksVote(corrected, 'no', 90 * DAY_MS)).toBe(false);
  expect(outranksVote(corrected, 'welcome', 1)).toBe(false);
  expect(outranksVote({ ...corrected, source: 'osm' }, 'no', 1)).toBe(false);
});
