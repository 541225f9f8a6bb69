import { reportEndpoints, type Verdict } from '@pet-friends/contracts/reports';
import type { PublicMember } from '@pet-friends/contracts/members';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { groupByMatter, type Matter } from '@/lib/reports/matters';

// Nothing here is kept on the device: the queue holds private messages.
const MODERATION = ['moderation'];

export function useOpenMatters(): UseInfiniteQueryResult<Matter[]> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: [...MODERATION, 'reports'],
    queryFn: ({ pageParam, signal }) =>
      callApi(reportEndpoints.listOpen, { query: { cursor: pageParam }, signal }),
    select: ({ pages }) => groupByMatter(pages.flatMap((page) => page.reports)),
    staleTime: 0,
  });
}

export function useSuspendedMembers(): UseInfiniteQueryResult<PublicMember[]> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: [...MODERATION, 'suspended'],
    queryFn: ({ pageParam, signal }) =>
      callApi(reportEndpoints.listSuspended, { query: { cursor: pageParam }, signal }),
    select: ({ pages }) => pages.flatMap((page) => page.members),
    staleTime: 0,
  });
}

/** A verdict can change anything that the app shows. A refusal may mean that another came first. */
async function refreshAfter(action: Promise<unknown>): Promise<void> {
  await action.finally(async () => {
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await queryClient.refetchQueries({ queryKey: MODERATION, type: 'active' });
  });
}

export function decideMatter({ id }: Matter, body: Verdict): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.decide, { params: { id }, body }));
}

export function liftSuspension({ id }: PublicMember): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.liftSuspension, { params: { id } }));
}
