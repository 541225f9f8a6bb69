import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { MINUTE_MS } from '@pet-friends/core/time';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';

/** Where the server has streets. */
export const coverageQuery = queryOptions({
  queryKey: ['map-coverage'],
  queryFn: ({ signal }) => callApi(cityMapEndpoints.coverage, { signal }),
  staleTime: MINUTE_MS,
  meta: { keepOffline: true },
});
