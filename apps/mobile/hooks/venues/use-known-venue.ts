import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { savingWrite, voiceWrite } from '@/lib/outbox/writes/venues';
import { findOnDevice } from '@/lib/venues/device-venues';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { SEARCHES_KEY } from '@/lib/venues/queries';
import { withUnsentVotes } from '@/lib/venues/unsent-votes';
import { useVenueStore } from '@/stores/venue-store';

/** What the device already knows of a venue, for its page to show at once, and offline. */
export function useKnownVenue(id: string): KnownVenue | undefined {
  const queryClient = useQueryClient();
  const store = useVenueStore();
  const votes = useQueuedWrites(voiceWrite);
  const savings = useQueuedWrites(savingWrite);
  const known =
    findOnDevice(store, id) ??
    savings.find(({ input }) => input.venue.id === id)?.input.venue ??
    queryClient
      .getQueriesData<Partial<InfiniteData<{ venues: ListedVenue[] }>>>({ queryKey: SEARCHES_KEY })
      .flatMap(([, list]) => list?.pages?.flatMap((page) => page.venues) ?? [])
      .find((venue) => venue.id === id);
  return known && withUnsentVotes(known, votes);
}
