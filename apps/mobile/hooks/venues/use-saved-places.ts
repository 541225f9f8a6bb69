import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { savingWrite, withSaving } from '@/lib/outbox/writes/venues';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { savedPlacesQuery } from '@/lib/venues/queries';
import { useSavedStore } from '@/stores/saved-places-store';

/** What the phone holds, with the changes that wait to be sent. */
export function useSavedPlaces(): KnownVenue[] {
  const stored = useSavedStore(({ venues }) => venues);
  return useQueuedWrites(savingWrite).reduce(
    (saved, { input }) => withSaving(saved, input),
    stored,
  );
}

/** Keeps the phone's copy fresh while mounted. */
export function useSavedPlacesSync(refetchOnMount: true | 'always' = true): UseQueryResult<number> {
  return useQuery({ ...savedPlacesQuery, refetchOnMount });
}
