import { venueSummary } from '@pet-friends/contracts/venues';
import { kindOf, wordsOfVenue } from '@pet-friends/core/venue-text';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { hoursKeyOf, hoursSourceOf } from '../hours/venue-hours';
import { isOnCall, parkTraitsOf, toVenueSummary } from '../venue-views';
import type { Entry } from './rows';
import { SharedHours, type Pools, type Traits } from './shared-parts';
import { pointOf } from './sphere';

/** A venue holds no member data, so it passes its allow-list once, here, for all replies. */
export function entryOf(venue: StoredVenue, pools: Pools): Entry {
  const summary = venueSummary.parse(toVenueSummary(venue));
  const { id, name, lat, lon, address, photoRefs, ratingCount } = summary;
  const { category, rating, petFriendly, dogPolicy, sample } = summary;
  const { fenced, offLeash } = parkTraitsOf(venue);
  const kind = kindOf(venue);
  const onCall = isOnCall(venue);
  const createTraits = (): Traits => {
    const shown = { category, rating, petFriendly, dogPolicy, sample };
    const json = Buffer.from(`,${JSON.stringify(shown).slice(1, -1)},"distanceM":`);
    return { ...shown, kind, fenced, offLeash, isOnCall: onCall, json };
  };
  const traitsKey = `${kind} ${rating} ${dogPolicy} ${+sample}${+fenced}${+offLeash}${+onCall}`;
  const hours = hoursSourceOf(venue);
  const words = wordsOfVenue(venue);
  return {
    point: pointOf(venue),
    number: venue.number,
    traitsId: pools.traits.idOf(traitsKey, createTraits),
    hoursId: pools.hours.idOf(hoursKeyOf(hours), () => new SharedHours(hours)),
    ratingCount,
    json: JSON.stringify({ id, name, lat, lon, address, photoRefs }).slice(0, -1),
    words: `${words.name.join(' ')}\t${words.other.join(' ')}`,
  };
}
