import { venueSummary } from '@pet-friends/contracts/venues';
import { DOG_POLICIES } from '@pet-friends/core/venue-kinds';
import { kindOf, textsOfVenue } from '@pet-friends/core/venue-text';
import { z } from 'zod';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { hoursSourceOf, scheduleKeyOf } from '../hours/venue-hours';
import { isOnCall, parkTraitsOf, toVenueSummary } from '../venue-views';
import { TEXT_BREAK, type Entry } from './rows';
import { SharedHours, type Pools, type Traits } from './shared-parts';
import { pointOf } from './sphere';

const allowList = z.compile(venueSummary);

/** A venue holds no member data, so it passes its allow-list once, here, for all replies. */
export function entryOf(venue: StoredVenue, pools: Pools): Entry {
  const summary = allowList.parse(toVenueSummary(venue));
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
  const flags = +sample + 2 * +fenced + 4 * +offLeash + 8 * +onCall;
  const traitsKey =
    (Math.round((rating ?? 0) * 10) * 8 + DOG_POLICIES.indexOf(dogPolicy)) * 16 + flags;
  const hours = hoursSourceOf(venue);
  return {
    point: pointOf(venue),
    number: venue.number,
    traitsId: pools.traits.idOf(kind, traitsKey, createTraits),
    hoursId: pools.hours.idOf(hours.timeZone, scheduleKeyOf(hours), () => new SharedHours(hours)),
    ratingCount,
    json: JSON.stringify({ id, name, lat, lon, address, photoRefs }).slice(0, -1),
    text: textsOfVenue(venue).join(TEXT_BREAK),
  };
}
