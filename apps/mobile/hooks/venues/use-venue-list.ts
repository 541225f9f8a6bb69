import { venueSearchEndpoints, type ListedVenue } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import type { LatLon } from '@pet-friends/core/distance';
import { MINUTE_MS } from '@pet-friends/core/time';
import type { VenueQuery } from '@pet-friends/core/venue-filters';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { useOnline } from '@/hooks/use-online';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { nearestArea, useKeptAreas, type KeptArea } from '@/stores/venue-area-store';
import { useOutingTime } from './use-outing-time';
import { useVenueFilters } from './use-venue-filters';

export const VENUE_LIST_KEY = ['venues', 'list'];

/** How long the last search's results may stand while the next are on their way. */
const PATIENCE_MS = 400;

export interface VenueList {
  search: VenueQuery;
  plannedAt: string | undefined;
  query: UseInfiniteQueryResult<unknown>;
  venues: ListedVenue[];
  closeMatches: boolean;
  /** The server has yet to answer this search, so an empty list means nothing. */
  isAwaited: boolean;
  /** Set where the server cannot answer, and these places did instead. */
  offlineArea?: KeptArea;
}

/** The server's answer or, until it comes and where it cannot, the answer from the kept places. */
export function useVenueList(position: LatLon, q: string): VenueList {
  const { at, plannedAt } = useOutingTime();
  const asked = { ...useVenueFilters(), ...position, q, at: plannedAt };
  const search = { ...asked, at };
  const query = useInfiniteQuery({
    // Each search has its own key, so a slow old reply cannot replace a newer one.
    queryKey: [...VENUE_LIST_KEY, asked],
    queryFn: ({ pageParam, signal }) =>
      callApi(venueSearchEndpoints.search, { query: { ...asked, cursor: pageParam }, signal }),
    ...byCursor,
    placeholderData: keepPreviousData,
    // Places open and close while the list is on the screen.
    refetchInterval: useIsFocused() && MINUTE_MS,
    gcTime: MINUTE_MS,
  });
  const area = nearestArea(useKeptAreas().areas, position);
  const isCutOff = !useOnline() || (query.isError && !query.isFetchNextPageError);
  const replacing = query.isPlaceholderData && JSON.stringify(asked);
  const isOverdue = useDebounced(replacing, PATIENCE_MS) === replacing && replacing !== false;
  const answer = isOverdue ? undefined : query.data;
  const list = { search, plannedAt, query, isAwaited: !answer && !query.isError };

  if (area && (isCutOff || !answer)) {
    return {
      ...list,
      ...searchKept(area.places, search),
      offlineArea: isCutOff ? area : undefined,
    };
  }
  const pages = answer?.pages ?? [];
  return {
    ...list,
    venues: pages.flatMap((page) => page.venues),
    closeMatches: pages[0]?.closeMatches ?? false,
  };
}
