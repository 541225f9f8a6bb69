import { venueSearchEndpoints, type ListedVenue } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import type { LatLon } from '@pet-friends/core/distance';
import { LIMITS } from '@pet-friends/core/limits';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useVenueFilters } from '@/hooks/venues/use-venue-filters';
import { callApi } from '@/lib/api/call-api';
import { nearestArea, useKeptAreas } from '@/stores/venue-area-store';

export interface MapVenues {
  venues: ListedVenue[];
  /** More places match than the map shows. */
  isCutShort: boolean;
  isSearching: boolean;
  /** The server cannot answer, and the places kept on the device did instead. */
  isFromDevice: boolean;
  error: unknown;
  retry: () => void;
}

/**
 * The places nearest to `centre` that pass Discover's filters now, whatever time is planned there.
 * Old pins stay until new ones come.
 */
export function useMapVenues({ lat, lon }: LatLon, radius: number): MapVenues {
  const now = useNow(MINUTE_MS);
  const limit = LIMITS.page.max;
  const query = { ...useVenueFilters(), lat, lon, radius, limit };
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['map', query],
    queryFn: ({ signal }) => callApi(venueSearchEndpoints.search, { query, signal }),
    placeholderData: keepPreviousData,
    // Places open and close while the map is on the screen.
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
    gcTime: 5 * MINUTE_MS,
  });
  const retry = (): void => void refetch();
  const area = nearestArea(useKeptAreas().areas, query);
  const isCutOff = !useOnline() || error !== null;

  if (area && isCutOff) {
    const { venues } = searchKept(area.places, { ...query, at: now });
    return {
      venues: venues.slice(0, limit),
      isCutShort: venues.length > limit,
      isSearching: false,
      isFromDevice: true,
      error: null,
      retry,
    };
  }
  return {
    venues: data?.venues ?? [],
    isCutShort: Boolean(data?.nextCursor),
    isSearching: isPending || isPlaceholderData,
    isFromDevice: false,
    error,
    retry,
  };
}
