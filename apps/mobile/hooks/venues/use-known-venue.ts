import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { sight } from '@pet-friends/core/kept-venues';
import { SECOND_MS } from '@pet-friends/core/time';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useNow } from '@/hooks/use-now';
import { useKeptAreas, useKeptVets } from '@/stores/venue-area-store';
import { useOrigin } from './use-origin';
import { VENUE_LIST_KEY } from './use-venue-list';

/** What the device already knows of a venue, for its page to show at once, and offline. */
export function useKnownVenue(id: string): ListedVenue | undefined {
  const queryClient = useQueryClient();
  const now = useNow(30 * SECOND_MS);
  const { position } = useOrigin();
  const { areas } = useKeptAreas();
  const { vets } = useKeptVets();
  const kept = [...areas.flatMap((area) => area.places), ...vets].find((place) => place.id === id);
  if (kept) return sight(kept, position ?? kept, now);
  return queryClient
    .getQueriesData<InfiniteData<{ venues: ListedVenue[] }>>({ queryKey: VENUE_LIST_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.venues) ?? [])
    .find((venue) => venue.id === id);
}
