import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { CachedPlace, VenueSummary } from '@pet-friends/contracts/venues';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import type { VenueTraits } from '@pet-friends/core/venue-filters';
import { isPetFriendly } from '@pet-friends/core/venue-kinds';
import { standingFacts, standingRating } from '@/services/venues/standing';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { openStatusOf, weekHoursOf } from './hours/venue-hours';

export function toVenueSummary(venue: StoredVenue): VenueSummary {
  const dogPolicy = standingFacts(venue).policy ?? 'unknown';
  const { rating, ratingCount } = standingRating(venue);
  return {
    id: venue.id,
    name: venue.name,
    category: venue.category,
    lat: venue.lat,
    lon: venue.lon,
    address: venue.address,
    rating,
    ratingCount,
    petFriendly: isPetFriendly(dogPolicy),
    dogPolicy,
    photoRefs: venue.community.photoKeys.slice(0, 1),
    sample: venue.source === 'sample',
    timeZone: venue.timeZone,
  };
}

export function toListedVenue(venue: StoredVenue, from: LatLon, at: number): ListedVenue {
  const distanceM = Math.round(metresBetween(from, venue));
  return { ...toVenueSummary(venue), distanceM, open: openStatusOf(venue, at) };
}

export function parkTraitsOf(venue: StoredVenue): Pick<VenueTraits, 'fenced' | 'offLeash'> {
  const { fenced, leash } = venue.category === 'park' ? standingFacts(venue) : {};
  return { fenced: fenced === 'yes', offLeash: leash === 'off_leash' };
}

export function isOnCall({ category, emergency }: StoredVenue): boolean {
  return category === 'vet' && emergency;
}

/** With its hours for the week that starts at `at`. */
export function toCachedPlace(venue: StoredVenue, at: number): CachedPlace {
  // Spreading is several times slower, and an area has hundreds of these.
  return Object.assign(toVenueSummary(venue), parkTraitsOf(venue), {
    otherNames: [...venue.otherNames],
    cuisine: venue.cuisine,
    phone: venue.phone,
    isDogPark: venue.isDogPark,
    callFirst: isOnCall(venue),
    hours: weekHoursOf(venue, at),
  });
}
