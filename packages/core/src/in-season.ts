import { factsOn, type DogSeason } from './dog-seasons';
import type { VenueTraits } from './venue-filters';
import { isPetFriendly } from './venue-kinds';
import { dateOfDay, localTimeAt } from './zoned-time';

export interface Seasonal extends Pick<VenueTraits, 'dogPolicy' | 'dogFacts' | 'membersSayNo'> {
  dogSeasons?: readonly DogSeason[];
  timeZone: string;
}

/** A venue with the dog rules that hold at an instant. One without seasons is returned as it is. */
export function inSeason<Venue extends Seasonal>(venue: Venue, at: number): Venue {
  const { dogSeasons, dogPolicy, dogFacts, timeZone } = venue;
  if (!dogSeasons) return venue;
  const usual = { ...dogFacts, policy: dogPolicy === 'unknown' ? undefined : dogPolicy };
  const date = dateOfDay(localTimeAt(at, timeZone).day);
  const { policy = 'unknown', ...facts } = factsOn(usual, dogSeasons, date);
  return {
    ...venue,
    dogPolicy: policy,
    petFriendly: isPetFriendly(policy),
    dogFacts: facts,
    membersSayNo: policy === 'no' ? venue.membersSayNo : undefined,
  };
}
