import { matchEndpoints } from '@pet-friends/contracts/match';
import type { PublicMember } from '@pet-friends/contracts/members';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';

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
