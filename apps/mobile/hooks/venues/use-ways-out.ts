import type { OutputOf } from '@pet-friends/contracts/declare';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import { findWaysOut } from '@pet-friends/core/ways-out';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import type { VenueList } from './use-venue-list';

export function useWaysOut({
  search,
  plannedAt,
  offlineArea,
}: VenueList): OutputOf<typeof venueSearchEndpoints.waysOut> {
  const query = { ...search, at: plannedAt };
  const { data } = useQuery({
    queryKey: ['venues', 'ways-out', query],
    queryFn: ({ signal }) => callApi(venueSearchEndpoints.waysOut, { query, signal }),
    enabled: !offlineArea,
    gcTime: 0,
  });
  if (!offlineArea) return data ?? { waysOut: [], nearestCity: null };
  return {
    waysOut: findWaysOut(
      search,
      (changed) => searchKept(offlineArea.places, changed).venues.length,
    ),
    nearestCity: null,
  };
}
