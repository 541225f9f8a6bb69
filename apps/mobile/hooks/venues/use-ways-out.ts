import type { OutputOf } from '@pet-friends/contracts/declare';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { searchPlaces } from '@pet-friends/core/cached-places';
import { findWaysOut } from '@pet-friends/core/ways-out';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import type { VenueList } from './use-venue-list';

export function useWaysOut({
  search,
  plannedAt,
  offlineArea,
}: VenueList): OutputOf<typeof venueEndpoints.waysOut> {
  const query = { ...search, at: plannedAt };
  const { data } = useQuery({
    queryKey: ['venues', 'ways-out', query],
    queryFn: ({ signal }) => callApi(venueEndpoints.waysOut, { query, signal }),
    enabled: !offlineArea,
    gcTime: 0,
  });
  if (!offlineArea) return data ?? { waysOut: [], nearestCity: null };
  return {
    waysOut: findWaysOut(
      search,
      (changed) => searchPlaces(offlineArea.places, changed).venues.length,
    ),
    nearestCity: null,
  };
}
