import { cityEndpoints, type City } from '@pet-friends/contracts/cities';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { callApi } from '@/lib/api/call-api';

export function useCitySearch(text: string): UseQueryResult<City[]> {
  const q = useDebounced(text.trim(), 120);
  return useQuery({
    queryKey: ['cities', q],
    queryFn: async ({ signal }) =>
      (await callApi(cityEndpoints.search, { query: { q }, signal })).cities,
    enabled: q !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
