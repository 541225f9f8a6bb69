import { venueEndpoints, type VenueProfile } from '@pet-friends/contracts/venues';
import { LIMITS } from '@pet-friends/core/limits';
import { HOUR_MS } from '@pet-friends/core/time';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';
import { useSavedStore } from '@/stores/saved-places-store';

/** Every query about one venue starts with this key. */
export function venueKey(id: string): string[] {
  return ['venue-details', id];
}

/** Fills the saved store, and has the count as its own data. */
export const savedPlacesQuery = queryOptions({
  queryKey: ['saved-places'],
  staleTime: HOUR_MS,
  async queryFn({ signal }) {
    const venues: VenueProfile[] = [];
    let cursor: string | undefined;
    do {
      const query = { limit: LIMITS.page.max, cursor };
      const page = await callApi(venueEndpoints.listSaved, { query, signal });
      venues.push(...page.venues);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    await useSavedStore.loaded;
    if (!signal.aborted) useSavedStore.setState({ venues });
    return venues.length;
  },
});

export function refreshSavedPlaces(): Promise<void> {
  return refresh(savedPlacesQuery.queryKey);
}

/** After a member's word on a venue: its page first, then wherever else it shows. */
export async function refreshVenue(id: string): Promise<void> {
  await refresh(venueKey(id));
  void queryClient.invalidateQueries({ queryKey: ['venues'] });
  if (useSavedStore.getState().venues.some((venue) => venue.id === id)) void refreshSavedPlaces();
}
