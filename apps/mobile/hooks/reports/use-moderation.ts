import { deskEndpoints, type MemberRecord, type Overview } from '@pet-friends/contracts/desk';
import type { PublicMember } from '@pet-friends/contracts/members';
import { reportEndpoints, type QueueQuery, type Verdict } from '@pet-friends/contracts/reports';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { groupByMatter, type Matter } from '@/lib/reports/matters';
import { holdTaps } from '@/stores/tap-store';
import { MODERATION } from './use-moderator';

export function useMatters(status: QueueQuery['status']): UseInfiniteQueryResult<Matter[]> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: [...MODERATION, 'reports', status],
    queryFn: ({ pageParam, signal }) =>
      callApi(reportEndpoints.listOpen, { query: { status, cursor: pageParam }, signal }),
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

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: [...MODERATION, 'overview'],
    queryFn: ({ signal }) => callApi(deskEndpoints.overview, { signal }),
  });
}

export function useMemberRecord(id: string): UseQueryResult<MemberRecord> {
  return useQuery({
    queryKey: [...MODERATION, 'member', id],
    queryFn: ({ signal }) => callApi(deskEndpoints.readMember, { params: { id }, signal }),
    staleTime: 0,
  });
}

/**
 * A moderator's act can change anything that the app shows, and a refusal may mean that another
 * came first. Rows move up when the answer arrives, which may be between the taps of a double tap.
 */
export async function refreshAfter(action: Promise<unknown>): Promise<void> {
  holdTaps();
  await action.finally(async () => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== MODERATION[0],
    });
    await queryClient.invalidateQueries({ queryKey: MODERATION });
    holdTaps();
  });
}

export function decideMatter({ id }: Matter, body: Verdict): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.decide, { params: { id }, body }));
}

export function undoVerdict({ id }: Matter): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.undo, { params: { id } }));
}

export function suspendMember({ id }: PublicMember): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.suspend, { params: { id } }));
}

export function liftSuspension({ id }: PublicMember): Promise<void> {
  return refreshAfter(callApi(reportEndpoints.liftSuspension, { params: { id } }));
}
