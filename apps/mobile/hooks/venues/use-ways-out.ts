import type { OutputOf } from '@pet-friends/contracts/declare';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import { findWaysOut } from '@pet-friends/core/ways-out';
import { callApi } from '@/lib/api/call-api';
import { useSearchQuery, type AskedSearch } from './use-search-query';
import { useVenueSearch } from './use-venue-search';

type WaysOut = OutputOf<typeof venueSearchEndpoints.waysOut>;

const NONE: WaysOut = { waysOut: [], nearestCity: null };

/** Each change that would make the shared search find something. */
export function useWaysOut(): WaysOut {
  const { answer, kept, query } = useVenueSearch<AskedSearch, WaysOut & { venues: [] }>({
    name: 'ways-out',
    asked: useSearchQuery().asked,
    async ask(asked, signal) {
      return {
        ...(await callApi(venueSearchEndpoints.waysOut, { query: asked, signal })),
        venues: [],
      };
    },
    askKept: ({ venues, kindWords }, search) => ({
      ...NONE,
      waysOut: findWaysOut(
        search,
        (changed) => searchKept(venues, changed, kindWords).venues.length,
      ),
      venues: [],
    }),
    isSlowOnDevice: true,
  });
  // The last search's ways would lead astray.
  return (query.isPlaceholderData && !kept ? undefined : answer) ?? NONE;
}
