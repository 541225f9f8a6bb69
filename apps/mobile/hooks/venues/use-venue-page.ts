import type { FullVenue } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useKnownVenue } from '@/hooks/venues/use-known-venue';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { fetchVenue, venueKey } from '@/lib/venues/queries';

interface VenuePage {
  /** Until the server answers, and offline, this is what the device knows. */
  venue: KnownVenue | undefined;
  query: UseQueryResult<FullVenue>;
}

export function useVenuePage(id: string, plannedAt: number | undefined): VenuePage {
  const at = plannedAt === undefined ? undefined : toIso(plannedAt);
  const query = useQuery({
    queryKey: [...venueKey(id), 'page', at],
    queryFn: ({ signal }) => fetchVenue(id, at, signal),
  });
  const known = useKnownVenue(id);
  return { venue: query.data ?? known, query };
}
