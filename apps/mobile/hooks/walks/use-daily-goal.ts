import { walkEndpoints } from '@pet-friends/contracts/walks';
import type { DailyGoal } from '@pet-friends/core/walk-goal';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';

const goalQuery = queryOptions({
  queryKey: ['walks', 'goal'],
  queryFn: ({ signal }) => callApi(walkEndpoints.readGoal, { signal }),
  meta: { keepOffline: true },
});

export function useDailyGoal(): UseQueryResult<DailyGoal> {
  return useQuery(goalQuery);
}

export async function saveDailyGoal(body: DailyGoal): Promise<void> {
  queryClient.setQueryData(goalQuery.queryKey, await callApi(walkEndpoints.setGoal, { body }));
}
