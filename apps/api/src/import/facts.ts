import type { DogSeason } from '@pet-friends/core/dog-seasons';
import type { DogFact, DogFacts, VenueKind } from '@pet-friends/core/venue-kinds';
import type { VenueDetails } from '@/services/venues/stored-venue';
import { textOf, choiceOf, choicesOf, type Tags } from './tags';

/** Of several values in one tag, as in `leashed;outside`, the one listed first here decides. */
type Reading<Fact extends DogFact> = [key: string, values: Record<string, DogFacts[Fact]>];

function each<const Value>(choices: string, value: Value): Record<string, Value> {
  return Object.fromEntries(choices.split(' ').map((choice) => [choice, value]));
}

// Spreadsheets and cities' lists have their own ways to say yes and no.
const YES = 'yes true y 1';
const NO = 'no false n 0';
const YES_OR_NO = { ...each(YES, 'yes'), ...each(NO, 'no') };
const LEASHED = 'leashed on_leash';
const UNLEASHED = 'unleashed off_leash';

const POLICIES = {
  inside: 'inside',
  outside: 'outside',
  ...each(`${YES} ${LEASHED} ${UNLEASHED} designated welcome`, 'welcome'),
  ...each(NO, 'no'),
} as const;
const LEASHES = { ...each(LEASHED, 'required'), ...each(UNLEASHED, 'off_leash') };
const SEATS =
  'only seasonal summer terrace garden patio veranda balcony roof sidewalk street parklet pedestrian_zone';

/** For each fact, the tags that can tell it. The first with a known value decides. */
const READINGS: { [Fact in DogFact]: Reading<Fact>[] } = {
  policy: [
    ['dog', POLICIES],
    ['dogs', POLICIES],
  ],
  leash: [
    ['leash', { ...LEASHES, ...each(`${YES} required`, 'required'), ...each(NO, 'off_leash') }],
    ['off_leash', { ...LEASHES, ...each(YES, 'off_leash'), ...each(NO, 'required') }],
    ['dog', LEASHES],
    ['dogs', LEASHES],
  ],
  waterBowl: [
    ['dog:water_bowl', YES_OR_NO],
    ['drinking_water:dog', YES_OR_NO],
    ['water_bowl', YES_OR_NO],
    ['bowl', YES_OR_NO],
  ],
  sizeLimit: [['dog:size', { ...each('large any all', 'any'), medium: 'medium', small: 'small' }]],
  outdoorSeating: [
    ['outdoor_seating', { ...each(SEATS, 'yes'), ...YES_OR_NO }],
    ['amenity', { biergarten: 'yes' }],
    ['beer_garden', { yes: 'yes' }],
  ],
  fenced: [
    [
      'fenced',
      {
        ...YES_OR_NO,
        ...each('fenced fully_fenced enclosed', 'yes'),
        ...each('unfenced not_fenced partial partially partially_fenced', 'no'),
      },
    ],
    ['barrier', { fence: 'yes', wall: 'yes', no: 'no' }],
  ],
};
const FACT_READINGS = Object.entries(READINGS) as [DogFact, Reading<DogFact>[]][];

export const CHECK_DATE_KEYS = ['check_date', 'survey:date'];

export function saysYes(tags: Tags, key: string): boolean {
  return YES_OR_NO[choiceOf(tags, key) ?? ''] === 'yes';
}

/** Only with the year first: 03/04/2026 is March in one country and April in the next. */
export function dateOf(tags: Tags, ...keys: string[]): number | undefined {
  const date = textOf(tags, ...keys)?.replaceAll('/', '-');
  const at = date && /^\d{4}(-\d\d){0,2}$/.test(date) ? Date.parse(date) : NaN;
  return Number.isNaN(at) ? undefined : at;
}

export function readFacts(
  tags: Tags,
  kind?: VenueKind,
): Pick<VenueDetails, 'facts' | 'factsCheckedAt'> {
  const facts: Record<string, string | undefined> = {};
  const factsCheckedAt: VenueDetails['factsCheckedAt'] = {};
  for (const [fact, readings] of FACT_READINGS) {
    for (const [key, values] of readings) {
      if (!tags[key]) continue;
      const given = choicesOf(tags, key);
      const choice = Object.keys(values).find((known) => given.includes(known));
      if (!choice) continue;
      facts[fact] = values[choice];
      const checkedAt = dateOf(tags, `check_date:${key}`, ...CHECK_DATE_KEYS);
      if (checkedAt !== undefined) factsCheckedAt[fact] = checkedAt;
      break;
    }
  }
  // OpenStreetMap defines a dog park as a place to let dogs off the leash.
  if (kind === 'dog_park' && facts.policy !== 'no') facts.leash ??= 'off_leash';
  return { facts, factsCheckedAt };
}

/** What a `dog` tag says by itself. */
export function dogRuleOf(tags: Tags): Pick<DogSeason, 'policy' | 'leash'> | undefined {
  const { policy, leash } = readFacts(tags).facts;
  return policy && (leash ? { policy, leash } : { policy });
}

/** More than putting up with dogs on a leash. */
export function isMeantForDogs(tags: Tags): boolean {
  const rule = dogRuleOf(tags);
  const isDesignated = READINGS.policy.some(([key]) => choicesOf(tags, key).includes('designated'));
  return isDesignated || (rule?.policy === 'welcome' && rule.leash !== 'required');
}
