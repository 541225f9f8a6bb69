import { feedServerEvents } from '@pet-friends/contracts/feed';
import { matchEndpoints, type Block } from '@pet-friends/contracts/match';
import type { PublicMember } from '@pet-friends/contracts/members';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCatchUp, useServerEvent } from '@/hooks/use-server-event';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { dropCardsOf } from '@/lib/match/card-cache';

export function useBlockedMembers(): UseInfiniteQueryResult<PublicMember[]> {
  return useInfiniteQuery({
    queryKey: ['blocks'],
    queryFn: ({ pageParam, signal }) =>
      callApi(matchEndpoints.blocks, {
        query: { cursor: pageParam, limit: 20 },
        signal,
      }),
    ...byCursor,
    select: ({ pages }) => pages.flatMap((page) => page.blocks.map((block) => block.member)),
  });
}

/** Asked only once a member's profile is not found, to tell one's own block from any other cause. */
export function useOwnBlock(id: string): UseQueryResult<Block> {
  return useQuery({
    queryKey: ['blocks', id],
    queryFn: ({ signal }) => callApi(matchEndpoints.readBlock, { params: { id }, signal }),
    gcTime: 0,
  });
}

/** Keeps profiles and Match current when another member blocks this one, or goes. */
export function useBlockUpdates(): void {
  useServerEvent(feedServerEvents.changed, ({ goneAuthorId }) => {
    if (!goneAuthorId) return;
    void refresh(['member', goneAuthorId]);
    dropCardsOf(goneAuthorId);
  });
  useCatchUp(() => {
    void refresh(['member']);
    void refresh(['match']);
  });
}
