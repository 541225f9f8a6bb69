import { venueEndpoints, type ListedVenue } from '@pet-friends/contracts/venues';
import type { LatLon } from '@pet-friends/core/distance';
import { LIMITS } from '@pet-friends/core/limits';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useVenueFilters } from '@/hooks/venues/use-venue-filters';
import { callApi } from '@/lib/api/call-api';

export interface MapVenues {
  venues: ListedVenue[];
  /** More places match than the map shows. */
  isCutShort: boolean;
  isSearching: boolean;
  error: unknown;
  retry: () => void;
}

/** The places nearest to `centre` that pass Discover's filters. Old pins stay until new ones come. */
export function useMapVenues({ lat, lon }: LatLon, radius: number): MapVenues {
  const query = { ...useVenueFilters(), lat, lon, radius, limit: LIMITS.page.max };
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['map', query],
    queryFn: ({ signal }) => callApi(venueEndpoints.search, { query, signal }),
    placeholderData: keepPreviousData,
    // Places open and close while the map is on the screen.
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
    gcTime: 5 * MINUTE_MS,
  });
  return {
    venues: data?.venues ?? [],
    isCutShort: Boolean(data?.nextCursor),
    isSearching: isPending || isPlaceholderData,
    error,
    retry: () => void refetch(),
  };
}
