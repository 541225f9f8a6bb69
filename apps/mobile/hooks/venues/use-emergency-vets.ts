import { venueSearchEndpoints, type EmergencyVet } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { rankEmergencyVets } from '@pet-friends/core/emergency';
import { SECOND_MS } from '@pet-friends/core/time';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '@/hooks/use-now';
import { callApi } from '@/lib/api/call-api';
import { useKeptVets } from '@/stores/venue-area-store';

export async function fetchAndKeepVets(query: LatLon, signal: AbortSignal): Promise<number> {
  const { venues } = await callApi(venueSearchEndpoints.emergency, { query, signal });
  useKeptVets.setState({ vets: venues, fetchedAt: Date.now() });
  return venues.length;
}

interface EmergencyVets {
  data: EmergencyVet[] | undefined;
  error: unknown;
  refetch: () => unknown;
  fetchedAt: number | null;
  now: number;
}

/** The last known list shows at once, ranked for this position and this minute. */
export function useEmergencyVets(position: LatLon): EmergencyVets {
  const now = useNow(30 * SECOND_MS);
  const { vets, fetchedAt } = useKeptVets();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['venues', 'emergency', position],
    queryFn: ({ signal }) => fetchAndKeepVets(position, signal),
    gcTime: 0,
  });
  const ranked = rankEmergencyVets(vets, position, now);
  return {
    data: ranked.length > 0 || isSuccess ? ranked : undefined,
    error,
    refetch,
    fetchedAt,
    now,
  };
}
