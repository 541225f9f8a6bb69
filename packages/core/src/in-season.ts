import { factsOn, type DogSeason } from './dog-seasons';
import type { VenueTraits } from './venue-filters';
import { isPetFriendly } from './venue-kinds';
import { dateOfDay, localTimeAt } from './zoned-time';

type DogRules = Pick<VenueTraits, 'dogPolicy' | 'dogFacts'>;

export interface Seasonal extends DogRules, Pick<VenueTraits, 'membersSayNo'> {
  dogSeasons?: readonly DogSeason[];
  /** The usual rules, while a season's stand in their place. */
  offSeason?: DogRules;
  timeZone: string;
}

/** Undoes `inSeason`. */
export function outOfSeason<Venue extends Seasonal>(venue: Venue): Venue {
  const { offSeason } = venue;
  if (!offSeason) return venue;
  const petFriendly = isPetFriendly(offSeason.dogPolicy);
  return { ...venue, ...offSeason, petFriendly, offSeason: undefined };
}

/** A venue with the dog rules that hold at an instant. No season lifts members' "No dogs". */
export function inSeason<Venue extends Seasonal>(seen: Venue, at: number): Venue {
  const { dogSeasons, timeZone } = seen;
  if (!dogSeasons || seen.membersSayNo) return seen;
  const venue = outOfSeason(seen);
  const { dogPolicy, dogFacts } = venue;
  const usual = { ...dogFacts, policy: dogPolicy === 'unknown' ? undefined : dogPolicy };
  const inForce = factsOn(usual, dogSeasons, dateOfDay(localTimeAt(at, timeZone).day));
  if (inForce === usual) return venue;
  const { policy = 'unknown', ...facts } = inForce;
  return {
    ...venue,
    dogPolicy: policy,
    petFriendly: isPetFriendly(policy),
    dogFacts: facts,
    offSeason: { dogPolicy, dogFacts },
  };
}
