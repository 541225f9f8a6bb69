import { expect, test } from 'vitest';
import { factsOn, WHOLE_YEAR, type DogSeason } from './dog-seasons';

const SUMMER_BAN: DogSeason = { from: '05-01', to: '09-30', policy: 'no' };
const WINTER_RUN: DogSeason = { from: '11-01', to: '02-29', policy: 'welcome', leash: 'off_leash' };
const USUAL = { policy: 'outside', leash: 'required' } as const;

test.each([
  ['2027-04-30', USUAL],
  ['2027-05-01', { policy: 'no' }],
  ['2027-09-30', { policy: 'no' }],
  ['2027-10-01', USUAL],
  ['2027-12-31', { policy: 'outside', leash: 'off_leash' }],
  ['2028-02-29', { policy: 'outside', leash: 'off_leash' }],
])('on %s the rule is %j', (date, facts) => {
  expect(factsOn(USUAL, [SUMMER_BAN, WINTER_RUN], date)).toEqual(facts);
});

test('a season can lift a ban', () => {
  expect(factsOn({ policy: 'no' }, [WINTER_RUN], '2027-01-06').policy).toBe('welcome');
});

test("of rules for some hours only, a season's ban counts all day, and the others not at all", () => {
  const times = '09:00-18:00';
  const on = (season: DogSeason) => factsOn(USUAL, [{ ...season, times }], '2027-07-10');
  expect(on(SUMMER_BAN)).toEqual({ policy: 'no' });
  expect(on({ ...SUMMER_BAN, ...WHOLE_YEAR })).toEqual(USUAL);
  expect(on({ ...SUMMER_BAN, policy: 'inside' })).toEqual(USUAL);
});
