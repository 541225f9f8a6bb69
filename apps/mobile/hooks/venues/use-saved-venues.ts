import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { savingWrite, withSaving } from '@/lib/outbox/writes/venues';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { savedVenuesQuery } from '@/lib/venues/queries';
import { useVenueStore } from '@/stores/venue-store';

/** What the phone holds, with the changes that wait to be sent. */
export function useSavedVenues(): KnownVenue[] {
  const { venues, lists } = useVenueStore();
  const unsent = useQueuedWrites(savingWrite).map(({ input }) => input);
  return unsent
    .reduce(withSaving, lists.saved)
    .flatMap((id) => (venues[id] ?? unsent.find(({ venue }) => venue.id === id))?.venue ?? []);
}

/** Keeps the phone's copy fresh while mounted. */
export function useSavedVenuesSync(refetchOnMount: true | 'always' = true): UseQueryResult<number> {
  return useQuery({ ...savedVenuesQuery, refetchOnMount });
}
