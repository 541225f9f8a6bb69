import type { DogFact, DogFacts } from '@pet-friends/core/venue-kinds';
import type { PlaceDetails } from '@/services/venues/stored-venue';
import { textOf, wordsOf, type Tags } from './tags';

type Reading<Fact extends DogFact> = [key: string, values: Record<string, DogFacts[Fact]>];

const YES_OR_NO = { yes: 'yes', no: 'no' } as const;

/** For each fact, the tags that can tell it. The first with a known value decides. */
const READINGS: { [Fact in DogFact]: Reading<Fact>[] } = {
  policy: [
    [
      'dog',
      {
        yes: 'welcome',
        leashed: 'welcome',
        unleashed: 'welcome',
        designated: 'welcome',
        inside: 'inside',
        outside: 'outside',
        no: 'no',
        // What a spreadsheet or GeoJSON makes of yes and no, and our own word.
        true: 'welcome',
        false: 'no',
        welcome: 'welcome',
      },
    ],
  ],
  leash: [['dog', { leashed: 'required', unleashed: 'off_leash' }]],
  waterBowl: [
    ['dog:water_bowl', YES_OR_NO],
    ['drinking_water:dog', YES_OR_NO],
    ['bowl', YES_OR_NO],
  ],
  sizeLimit: [['dog:size', { small: 'small', medium: 'medium', large: 'any', any: 'any' }]],
  outdoorSeating: [
    [
      'outdoor_seating',
      {
        ...YES_OR_NO,
        ...Object.fromEntries(
          'only seasonal summer terrace garden patio veranda balcony roof sidewalk street parklet pedestrian_zone'
            .split(' ')
            .map((where) => [where, 'yes'] as const),
        ),
      },
    ],
    ['amenity', { biergarten: 'yes' }],
    ['beer_garden', { yes: 'yes' }],
  ],
  fenced: [
    ['fenced', YES_OR_NO],
    ['barrier', { fence: 'yes', wall: 'yes', no: 'no' }],
  ],
};
const FACT_READINGS = Object.entries(READINGS) as [DogFact, Reading<DogFact>[]][];

function checkDateOf(tags: Tags, key: string): number | undefined {
  const date = textOf(tags, `check_date:${key}`, 'check_date', 'survey:date');
  const at = date && /^\d{4}(-\d\d){0,2}$/.test(date) ? Date.parse(date) : NaN;
  return Number.isNaN(at) ? undefined : at;
}

export function readFacts(
  tags: Tags,
  isDogPark: boolean,
): Pick<PlaceDetails, 'facts' | 'factsCheckedAt'> {
  const facts: Record<string, string | undefined> = {};
  const factsCheckedAt: PlaceDetails['factsCheckedAt'] = {};
  for (const [fact, readings] of FACT_READINGS) {
    for (const [key, values] of readings) {
      const word = wordsOf(tags, key).find((part) => Object.hasOwn(values, part));
      if (!word) continue;
      facts[fact] = values[word];
      const checkedAt = checkDateOf(tags, key);
      if (checkedAt !== undefined) factsCheckedAt[fact] = checkedAt;
      break;
    }
  }
  // OpenStreetMap defines a dog park as a place to let dogs off the leash.
  if (isDogPark && facts.policy !== 'no') facts.leash ??= 'off_leash';
  return { facts, factsCheckedAt };
}
