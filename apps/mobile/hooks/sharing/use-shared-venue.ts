import { sharedVenueEndpoints } from '@pet-friends/contracts/shared-venues';
import { MINUTE_MS, toIso } from '@pet-friends/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { venueKey } from '@/lib/venues/queries';

/** What anyone with the link may see of a venue. */
export function useSharedVenue(
  id: string,
  plannedAt: number | undefined,
): UseQueryResult<KnownVenue> {
  const at = plannedAt === undefined ? undefined : toIso(plannedAt);
  return useQuery({
    queryKey: [...venueKey(id), 'shared', at],
    queryFn: async ({ signal }): Promise<KnownVenue> => ({
      ...(await callApi(sharedVenueEndpoints.read, { params: { id }, query: { at }, signal })),
      photoRefs: [],
    }),
    staleTime: 5 * MINUTE_MS,
  });
}
