import type { FactAccount } from '@pet-friends/contracts/venues';
import { addsNothingTo, type FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { lastsAllYear, type DogSeason } from '@pet-friends/core/dog-seasons';
import { t, type ParseKeys } from 'i18next';
import { dateText } from '@/lib/format';

export interface FactWording {
  statement: string;
  /** Who says so and when, a line for each. */
  sources: string[];
  /** The views that do not stand. */
  dispute: string | undefined;
}

export function claimOf(fact: DogFact, value: FactValue): string {
  return t(`venues.page.facts.values.${fact}.${value}` as ParseKeys);
}

/** Nobody has said anything of it. */
export function isBlank({ value, tallies, own }: FactAccount): boolean {
  return !value && !own && tallies.length === 0;
}

export function describeSeason(
  season: DogSeason,
  month: 'long' | 'short' = 'long',
): { label: string; detail: string } {
  const { from, to, policy, leash, times } = season;
  // In a leap year, so that 29 February is a day.
  const day = (monthAndDay: string): string =>
    dateText(`2000-${monthAndDay}`, { day: 'numeric', month, timeZone: 'UTC' });
  const dates =
    !lastsAllYear(season) && t('venues.page.seasons.dates', { from: day(from), to: day(to) });
  return {
    label: leash && policy !== 'no' ? claimOf('leash', leash) : claimOf('policy', policy),
    detail: [dates, times].filter(Boolean).join(', '),
  };
}

export function dated(text: string, at: string | null): string {
  if (!at) return text;
  const unbrokenDate = t('venues.page.date', { date: new Date(at) }).replace(/ /g, '\u00a0');
  return `${text} · ${unbrokenDate}`;
}

function statementOf({ fact, value }: FactAccount): string {
  if (value) return claimOf(fact, value);
  if (fact === 'policy') return t('venues.page.facts.notConfirmed');
  return t('venues.page.facts.unknown', { name: t(`venues.page.facts.names.${fact}`) });
}

function contradicts(view: FactValue, standing: FactValue | null): boolean {
  return view !== standing && !addsNothingTo(standing, view);
}

export function describeFact(account: FactAccount): FactWording {
  const { fact, value, recorded, tallies } = account;
  const sources: string[] = [];
  const views: string[] = [];
  if (recorded) {
    const source = t(`venues.page.facts.sources.${recorded.source}`);
    if (recorded.value === value) sources.push(dated(source, recorded.at));
    else if (recorded.source !== 'assumed' && contradicts(recorded.value, value)) {
      views.push(
        t('venues.page.facts.sourceSays', { source, claim: claimOf(fact, recorded.value) }),
      );
    }
  }
  for (const { value: view, voices: count, latestAt } of tallies) {
    if (view === value) {
      const backing = recorded?.value === value ? 'confirmed' : 'reported';
      sources.push(dated(t(`venues.page.facts.${backing}`, { count }), latestAt));
    } else if (contradicts(view, value)) {
      views.push(t('venues.page.facts.membersSay', { count, claim: claimOf(fact, view) }));
    }
  }
  // A lone view on an unknown fact has nobody to disagree with, nor has detail on a welcome.
  const isDetail = value === 'welcome' && tallies.every((tally) => tally.value !== 'no');
  const isOnlyView =
    views.length === 1 && (value === null || (isDetail && recorded?.value !== 'no'));
  const said = views.join('; ') || undefined;
  const dispute = said && !isOnlyView ? t('venues.page.facts.disputed', { views: said }) : said;
  return { statement: statementOf(account), sources, dispute };
}
