import type { OwnDog as Dog } from '@pet-friends/contracts/dogs';
import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import { seasonOn, type DogSeason } from '@pet-friends/core/dog-seasons';
import { fitsDog, isConfirmed } from '@pet-friends/core/venue-filters';
import type { DogPolicy } from '@pet-friends/core/venue-kinds';
import { t } from 'i18next';
import type { Tone } from '@/theme/tokens';
import { describeSeason } from './describe-fact';
import { dateAtVenue } from './known-venue';

export interface DogNote {
  label: string;
  /** `secondary` is a hint or a detail; only a welcome that holds for this dog is green. */
  tone: Tone;
}

type OutingDog = Pick<Dog, 'name' | 'size'> | undefined;

const POLICY_TONES: Record<DogPolicy, Tone> = {
  inside: 'green',
  welcome: 'green',
  outside: 'orange',
  no: 'red',
  unknown: 'secondary',
};

function banText(ban: DogSeason): string {
  return t('venues.notes.banned', { when: describeSeason(ban, 'short').detail });
}

/** Why dogs may not come at an instant. */
function refusalOf(venue: VenueSummary, at: number): string {
  if (venue.membersSayNo) return t('venues.notes.membersSayNo');
  const season = venue.dogSeasons && seasonOn(venue.dogSeasons, dateAtVenue(venue, at));
  return season?.policy === 'no' ? banText(season) : t('venues.policies.no');
}

function seasonalBans({ dogSeasons = [] }: VenueSummary): DogNote[] {
  return dogSeasons
    .filter(({ policy }) => policy === 'no')
    .map((ban) => ({ label: banText(ban), tone: 'orange' }));
}

function details({ category, dogFacts, dogPolicy, welcomingBranches }: VenueSummary): DogNote[] {
  const { leash, fenced, waterBowl, outdoorSeating, sizeLimit = 'any' } = dogFacts;
  const isPark = category === 'park';
  const labels = [
    leash && (isPark || leash === 'off_leash') && t(`venues.notes.${leash}`),
    fenced === 'yes' && t('venues.notes.fenced'),
    fenced === 'no' && isPark && t('venues.notes.notFenced'),
    sizeLimit !== 'any' && t(`venues.notes.${sizeLimit}`),
    waterBowl === 'yes' && t('venues.notes.waterBowl'),
    outdoorSeating === 'yes' && t('venues.notes.outdoorSeating'),
    !isConfirmed(dogPolicy) &&
      welcomingBranches &&
      t('venues.notes.branches', { count: welcomingBranches }),
  ];
  return labels.flatMap((label) => (label ? { label, tone: 'secondary' } : []));
}

/** What a card says about bringing this dog: first whether it may come, then what else is known. */
export function dogNotes(venue: VenueSummary, dog: OutingDog, at: number): [DogNote, ...DogNote[]] {
  const { dogPolicy, dogFacts } = venue;
  const policy = { label: t(`venues.policies.${dogPolicy}`), tone: POLICY_TONES[dogPolicy] };
  if (dogPolicy === 'no') return [{ ...policy, label: refusalOf(venue, at) }];
  if (dog && !fitsDog(venue, dog.size)) {
    const limit = t(dogFacts.sizeLimit === 'small' ? 'venues.notes.small' : 'venues.notes.medium');
    return [{ label: t('venues.notes.notFor', { limit, dog: dog.name }), tone: 'red' }];
  }
  return [policy, ...seasonalBans(venue), ...details(venue)];
}
