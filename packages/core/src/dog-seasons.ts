import type { DogFacts } from './venue-kinds';

/** A dog rule that holds for part of each year, such as a beach's summer ban. */
export interface DogSeason {
  /** The first and last day, as `05-01`. A season may run over New Year. */
  from: string;
  to: string;
  policy: NonNullable<DogFacts['policy']>;
  leash?: DogFacts['leash'];
  /** The hours or weekdays that it is limited to, in the source's words: `09:00-18:00`. */
  times?: string;
}

export const WHOLE_YEAR = { from: '01-01', to: '12-31' } as const;

export function lastsAllYear({ from, to }: DogSeason): boolean {
  return from === WHOLE_YEAR.from && to === WHOLE_YEAR.to;
}

/** Rules are judged by the day. One for some hours only is shown, but only a season's ban counts. */
function counts(season: DogSeason): boolean {
  return !season.times || (season.policy === 'no' && !lastsAllYear(season));
}

/** The rule in force on a date such as `2027-07-10`, at the venue. The last that fits wins. */
export function seasonOn(seasons: readonly DogSeason[], date: string): DogSeason | undefined {
  const day = date.slice(5, 10);
  return seasons
    .filter(counts)
    .filter(({ from, to }) => (from <= to ? from <= day && day <= to : from <= day || day <= to))
    .at(-1);
}

/** A venue's facts on a date such as `2027-07-10`. */
export function factsOn(facts: DogFacts, seasons: readonly DogSeason[], date: string): DogFacts {
  const season = seasonOn(seasons, date);
  if (!season) return facts;
  const { leash: usualLeash, ...rest } = facts;
  if (season.policy === 'no') return { ...rest, policy: 'no' };
  // "On a leash in spring" says nothing against "outside only".
  const isVaguer = season.policy === 'welcome' && facts.policy !== 'no';
  const policy = (isVaguer && facts.policy) || season.policy;
  const leash = season.leash ?? usualLeash;
  return leash ? { ...rest, policy, leash } : { ...rest, policy };
}
