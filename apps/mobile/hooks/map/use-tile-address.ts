import { systemEndpoints } from '@pet-friends/contracts/system';
import { HOUR_MS } from '@pet-friends/core/time';
import { useQuery } from '@tanstack/react-query';
import { useOnline } from '@/hooks/use-online';
import { callApi } from '@/lib/api/call-api';

/** The operator's tiles for the browser map; `null` where there are none, or no link to them. */
export function useTileAddress(): string | null {
  const { data } = useQuery({
    queryKey: ['settings'],
    queryFn: ({ signal }) => callApi(systemEndpoints.appSettings, { signal }),
    staleTime: HOUR_MS,
    meta: { keepOffline: true },
  });
  return useOnline() ? (data?.mapTileUrl ?? null) : null;
}
