import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { inSeason } from '@pet-friends/core/in-season';
import { metresTo } from '@pet-friends/core/outline';
import { isPetFriendly } from '@pet-friends/core/venue-kinds';
import { openStatusOf, weekHoursOf } from '@/search/hours/venue-hours';
import { joinParts, type IndexedVenue } from '@/search/indexed-venue';
import { chainOf } from '@/search/venue-index';
import {
  membersSayNo,
  standingFacts,
  standingRating,
  standingSeasons,
} from '@/services/venues/standing';
import type { StoredVenue } from '@/services/venues/stored-venue';
import type { SearchCalls } from './thread/calls';

/** All that search knows of a venue, with members' votes counted in. */
export function toIndexedVenue(venue: StoredVenue): IndexedVenue {
  const { id, name, lat, lon, address, category, kind } = venue;
  const {
    policy = 'unknown',
    leash,
    waterBowl,
    sizeLimit,
    outdoorSeating,
    fenced,
  } = standingFacts(venue);
  const { rating, ratingCount } = standingRating(venue);
  const isVet = category === 'vet';
  return {
    number: venue.number,
    label: {
      id,
      name,
      lat,
      lon,
      address,
      near: venue.near ?? undefined,
      areaM2: venue.areaM2 ?? undefined,
      photoRefs: venue.community.photoKeys.slice(0, 1),
    },
    traits: {
      category,
      kind,
      rating,
      petFriendly: isPetFriendly(policy),
      dogPolicy: policy,
      dogFacts: { leash, waterBowl, sizeLimit, outdoorSeating, fenced },
      membersSayNo: (policy === 'no' && membersSayNo(venue)) || undefined,
      dogSeasons: standingSeasons(venue),
      noPostedHours: (category === 'park' && !venue.openingHours) || undefined,
      sample: venue.source === 'sample',
      callFirst: isVet && venue.emergency,
    },
    extras: {
      otherNames: [...venue.otherNames],
      cuisine: venue.cuisine,
      brand: venue.brand ?? undefined,
      operator: venue.operator ?? undefined,
      phone: venue.phone,
      emergencyPhone: venue.emergencyPhone ?? undefined,
      website: isVet ? venue.website : undefined,
      outline: venue.outline ?? undefined,
    },
    ratingCount,
    hours: venue,
  };
}

/** With their hours for the week that starts at `at`. They need not be active. */
export async function toKeptVenues(
  ask: SearchCalls,
  venues: StoredVenue[],
  at: number,
): Promise<KeptVenue[]> {
  const indexed = venues.map(toIndexedVenue);
  const branches = await ask.welcomingBranches(
    indexed.map((parts) => ({ chain: chainOf(parts), dogPolicy: parts.traits.dogPolicy })),
  );
  return indexed.map((parts, index) =>
    joinParts(parts, {
      timeZone: parts.hours.timeZone,
      hours: weekHoursOf(parts.hours, at),
      welcomingBranches: branches[index],
    }),
  );
}

export function toListedVenue(venue: StoredVenue, from: LatLon, at: number): ListedVenue {
  const { label, traits, ratingCount } = toIndexedVenue(venue);
  return {
    ...inSeason({ ...label, ...traits, ratingCount, timeZone: venue.timeZone }, at),
    distanceM: Math.round(metresTo(venue, from)),
    open: openStatusOf(venue, at),
  };
}
