import { cityEndpoints, type City } from '@pet-friends/contracts/cities';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { callApi } from '@/lib/api/call-api';
import { failedWith } from '@/lib/failure';

/** A server that has just started may still be reading the city list. */
export function retryIfSlow(failures: number, error: Error): boolean {
  return failures < 2 && failedWith(error, 'timeout');
}

export function useCitySearch(text: string): UseQueryResult<City[]> {
  const q = useDebounced(text.trim(), 120);
  return useQuery({
    queryKey: ['cities', q],
    queryFn: async ({ signal }) =>
      (await callApi(cityEndpoints.search, { query: { q }, signal })).cities,
    enabled: q !== '',
    staleTime: Infinity,
    retry: retryIfSlow,
    placeholderData: keepPreviousData,
  });
}
