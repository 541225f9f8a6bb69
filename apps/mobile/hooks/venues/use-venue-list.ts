import type { OutputOf } from '@pet-friends/contracts/declare';
import {
  venueSearchEndpoints as endpoints,
  type EmergencyVet,
} from '@pet-friends/contracts/venue-search';
import { rankEmergencyVets } from '@pet-friends/core/emergency';
import { searchKept } from '@pet-friends/core/kept-venues';
import { shelfOfKept } from '@pet-friends/core/shelf';
import type { VenueQuery } from '@pet-friends/core/venue-filters';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import type { DeviceVenues } from '@/lib/venues/device-venues';
import { SEARCHES_KEY } from '@/lib/venues/queries';
import { useOrigin } from './use-origin';
import { useOutingDog } from './use-outing';
import { useOutingTime, useSearchQuery, type AskedSearch } from './use-search-query';
import { useVenueSearch, type VenueSearch } from './use-venue-search';

type ListAnswer = Omit<OutputOf<typeof endpoints.search>, 'nextCursor'>;
export type VenueList = VenueSearch<ListAnswer>;

const lastAnswers = new WeakMap<DeviceVenues, { key: string; answer: ListAnswer }>();

/** The controls and the list ask the same thing, which is worked out once. */
function listKept(kept: DeviceVenues, query: VenueQuery): ListAnswer {
  const key = JSON.stringify(query);
  const last = lastAnswers.get(kept);
  const answer = last?.key === key ? last.answer : searchKept(kept.venues, query, kept.kindWords);
  lastAnswers.set(kept, { key, answer });
  return answer;
}

/** The shared search's venues, nearest first. */
export function useVenueList(): VenueList {
  return useVenueSearch<AskedSearch, ListAnswer>({
    name: 'list',
    asked: useSearchQuery().asked,
    ask: (asked, signal, cursor) =>
      callApi(endpoints.search, { query: { ...asked, cursor }, signal }),
    askKept: listKept,
  });
}

/** How many venues match in all. Only a list with further pages has to ask. */
export function useMatchCount({
  venues,
  answer,
  kept,
  isAwaited,
  query,
}: VenueList): number | undefined {
  const { asked } = useSearchQuery();
  const { hasNextPage, isPlaceholderData, isEnabled } = query;
  const isCutShort = !kept && (hasNextPage || (isPlaceholderData && Boolean(answer)));
  const { data } = useQuery({
    queryKey: [...SEARCHES_KEY, 'count', asked],
    queryFn: asked ? ({ signal }) => callApi(endpoints.count, { query: asked, signal }) : skipToken,
    enabled: isEnabled && isCutShort,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (!answer || (isAwaited && venues.length === 0)) return undefined;
  return isCutShort ? data?.total : venues.length;
}

/** The nearest dog parks, parks and confirmed venues that admit the member's dog. */
export function useShelf(): VenueSearch {
  const { position } = useOrigin();
  const { plannedAt } = useOutingTime();
  const dogSize = useOutingDog()?.size;
  return useVenueSearch({
    name: 'shelf',
    asked: position && { ...position, dogSize, at: plannedAt },
    ask: (query, signal) => callApi(endpoints.shelf, { query, signal }),
    askKept: ({ venues }, query) => ({ venues: shelfOfKept(venues, query) }),
  });
}

/** Always for now, whatever time is planned. */
export function useEmergencyVets(): VenueSearch<{ venues: EmergencyVet[] }> {
  return useVenueSearch({
    name: 'emergency',
    categories: ['vet'],
    asked: useOrigin().position,
    ask: (query, signal) => callApi(endpoints.emergency, { query, signal }),
    askKept: ({ venues }, { at, ...from }) => ({ venues: rankEmergencyVets(venues, from, at) }),
  });
}
