import { feedEndpoints, type CommentPage, type Post } from '@pet-friends/contracts/feed';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from '@/lib/api/call-api';
import { byCursor } from '@/lib/api/by-cursor';
import { feedKeys, findCachedPost } from '@/lib/feed/feed-cache';
import { fetchPost } from '@/lib/feed/feed-changes';
import type { PostPages } from '@/lib/feed/newest-page';

export const POSTS_PER_PAGE = 12;
const COMMENTS_PER_PAGE = 30;

const ENDPOINTS = { community: feedEndpoints.list, own: feedEndpoints.listOwn };

export function usePostList(list: keyof typeof ENDPOINTS): UseInfiniteQueryResult<PostPages> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: feedKeys[list],
    queryFn: ({ pageParam, signal }) =>
      callApi(ENDPOINTS[list], {
        query: { limit: POSTS_PER_PAGE, cursor: pageParam },
        signal,
      }),
    meta: { keepOffline: true },
  });
}

/** Starts from a list's copy, which is also what shows offline. */
export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: feedKeys.post(id),
    queryFn: ({ signal }) => fetchPost(id, signal),
    initialData: () => findCachedPost(id),
    staleTime: 0,
    gcTime: 0,
  });
}

/** The latest comments come first, and each further page is an earlier one. */
export function useComments(postId: string): UseInfiniteQueryResult<InfiniteData<CommentPage>> {
  return useInfiniteQuery({
    ...byCursor,
    queryKey: feedKeys.comments(postId),
    queryFn: ({ pageParam, signal }) =>
      callApi(feedEndpoints.listComments, {
        params: { id: postId },
        query: { order: 'newest', limit: COMMENTS_PER_PAGE, cursor: pageParam },
        signal,
      }),
    staleTime: 0,
    meta: { keepOffline: true },
  });
}
