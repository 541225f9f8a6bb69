import { chatEndpoints, type Friendship } from '@pet-friends/contracts/chat';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { chatKeys, fetchFriendship, listedFriendship } from '@/lib/chat/chat-cache';

export function useFriendships(): {
  query: UseInfiniteQueryResult<unknown>;
  friendships: Friendship[];
  unread: number;
} {
  const query = useInfiniteQuery({
    queryKey: chatKeys.list,
    queryFn: ({ pageParam, signal }) =>
      callApi(chatEndpoints.friendships, { query: { cursor: pageParam }, signal }),
    ...byCursor,
    meta: { keepOffline: true },
  });
  const pages = query.data?.pages ?? [];
  return {
    query,
    friendships: pages.flatMap((page) => page.friendships),
    unread: pages[0]?.unread ?? 0,
  };
}

/** Its data is `null` once the friendship has ended. */
export function useChatFriendship(id: string): UseQueryResult<Friendship | null> {
  return useQuery({
    queryKey: chatKeys.friendship(id),
    queryFn: ({ signal }) => fetchFriendship(id, signal),
    initialData: () => listedFriendship(id),
    staleTime: 0,
    meta: { keepOffline: true },
  });
}
