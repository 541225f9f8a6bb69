import { cityMapEndpoints, type NamedLocation } from '@pet-friends/contracts/city-map';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { callApi } from '@/lib/api/call-api';
import { useOrigin } from './use-origin';

/** Streets, stations, districts and cities by name, those near the origin first. */
export function useLocationSearch(text: string): UseQueryResult<NamedLocation[]> {
  const q = useDebounced(text.trim(), 120);
  const query = { q, ...useOrigin().position };
  return useQuery({
    queryKey: ['locations', query],
    queryFn: async ({ signal }) =>
      (await callApi(cityMapEndpoints.locations, { query, signal })).locations,
    enabled: q !== '',
    placeholderData: q === '' ? undefined : keepPreviousData,
  });
}
