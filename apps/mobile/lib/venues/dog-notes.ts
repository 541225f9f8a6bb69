import type { OwnDog as Dog } from '@pet-friends/contracts/dogs';
import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import { fitsDog, isConfirmed } from '@pet-friends/core/venue-filters';
import type { DogPolicy } from '@pet-friends/core/venue-kinds';
import { t } from 'i18next';
import { dateText } from '@/lib/format';
import type { Tone } from '@/theme/tokens';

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

/** `05-01` is "1 May". The year is a leap year. */
function dayOfYearText(monthAndDay: string): string {
  return dateText(`2000-${monthAndDay}`, { day: 'numeric', month: 'short', timeZone: 'UTC' });
}

function seasonalBans({ dogSeasons = [], dogPolicy }: VenueSummary): DogNote[] {
  return dogSeasons
    .filter(({ policy }) => policy === 'no')
    .map(({ from, to }) => ({
      label: t('venues.notes.inSeason', {
        policy: t('venues.policies.no'),
        from: dayOfYearText(from),
        to: dayOfYearText(to),
      }),
      tone: dogPolicy === 'no' ? 'red' : 'orange',
    }));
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
export function dogNotes(venue: VenueSummary, dog: OutingDog): [DogNote, ...DogNote[]] {
  const { dogPolicy, membersSayNo, dogFacts } = venue;
  const policy = { label: t(`venues.policies.${dogPolicy}`), tone: POLICY_TONES[dogPolicy] };
  const bans = seasonalBans(venue);
  if (dogPolicy === 'no') {
    return [
      membersSayNo ? { ...policy, label: t('venues.notes.membersSayNo') } : (bans[0] ?? policy),
    ];
  }
  if (dog && !fitsDog(venue, dog.size)) {
    const limit = t(dogFacts.sizeLimit === 'small' ? 'venues.notes.small' : 'venues.notes.medium');
    return [{ label: t('venues.notes.notFor', { limit, dog: dog.name }), tone: 'red' }];
  }
  return [policy, ...bans, ...details(venue)];
}
