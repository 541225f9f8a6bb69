import { cityMapEndpoints, type AmenityKind } from '@pet-friends/contracts/city-map';
import { venueSearchEndpoints, type ListedVenue } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import { HOUR_MS } from '@pet-friends/core/time';
import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { useOutingDog } from './use-outing';
import { useVenueSearch } from './use-venue-search';

const NEARBY_RADIUS_M = 1500;
const CANDIDATES = 40;

export function useVenueAmenities({
  id,
  category,
}: KnownVenue): { kind: AmenityKind; count: number }[] {
  const { data } = useQuery({
    queryKey: ['amenities', id],
    queryFn: ({ signal }) => callApi(cityMapEndpoints.venueAmenities, { params: { id }, signal }),
    enabled: category === 'park',
    staleTime: HOUR_MS,
  });
  return data?.amenities ?? [];
}

/**
 * The next stop of an outing: those that admit the member's dog, measured from this venue. Ones
 * that are confirmed and open come first, and then the nearest.
 */
export function useNearbyVenues(
  venue: KnownVenue,
  category: VenueCategory[],
  at: string | undefined,
): ListedVenue[] {
  const { lat, lon } = venue;
  const dogSize = useOutingDog()?.size;
  const { venues } = useVenueSearch({
    name: 'nearby',
    asked: { lat, lon, radius: NEARBY_RADIUS_M, category, dogSize, at, limit: CANDIDATES },
    ask: (query, signal) => callApi(venueSearchEndpoints.search, { query, signal }),
    askKept: (kept, query) => ({ ...searchKept(kept.venues, query), nextCursor: null }),
    isSlowOnDevice: true,
  });
  const doubts = ({ petFriendly, open, noPostedHours }: ListedVenue): number =>
    4 * Number(open.state === 'closed') +
    2 * Number(!petFriendly) +
    Number(open.state !== 'open' && !noPostedHours);
  return venues
    .filter(({ id, dogPolicy }) => id !== venue.id && dogPolicy !== 'no')
    .slice(0, CANDIDATES)
    .sort((a, b) => doubts(a) - doubts(b));
}
