import { venueEndpoints, type FullVenue, type VenueProfile } from '@pet-friends/contracts/venues';
import { LIMITS } from '@pet-friends/core/limits';
import { HOUR_MS } from '@pet-friends/core/time';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';
import { keepVenues, useVenueStore } from '@/stores/venue-store';
import { findOnDevice } from './device-venues';

/** Every search's query starts with this key. */
export const SEARCHES_KEY = ['venues'];

/** Every query about one venue starts with this key. */
export function venueKey(id: string): string[] {
  return ['venue', id];
}

/** Reads a venue in full and keeps it, so that what its page says also holds offline. */
export async function fetchVenue(
  id: string,
  at: string | undefined,
  signal: AbortSignal,
): Promise<FullVenue> {
  const venue = await callApi(venueEndpoints.read, { params: { id }, query: { at }, signal });
  // The hours of a planned week would say nothing about today.
  const known = at ? findOnDevice(useVenueStore.getState(), id) : undefined;
  if (!signal.aborted) keepVenues([{ ...venue, hours: known?.hours ?? venue.hours }]);
  return venue;
}

/** Fills the store's saved list, and has the count as its own data. */
export const savedVenuesQuery = queryOptions({
  queryKey: ['saved-venues'],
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
    await useVenueStore.loaded;
    if (!signal.aborted) keepVenues(venues, { saved: venues.map(({ id }) => id) });
    return venues.length;
  },
});

export function refreshSavedVenues(): Promise<void> {
  return refresh(savedVenuesQuery.queryKey);
}

/** After a member's say on a venue: its page first, then wherever else it shows. */
export async function refreshVenue(id: string): Promise<void> {
  await refresh(venueKey(id));
  void queryClient.invalidateQueries({ queryKey: SEARCHES_KEY });
}
