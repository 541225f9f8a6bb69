import { feedEndpoints, type FeedChange, type Post } from '@pet-friends/contracts/feed';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';
import { failedWith } from '@/lib/failure';
import {
  cachedPosts,
  changeCachedPost,
  dropCachedPost,
  dropCachedPosts,
  feedKeys,
  findCachedPost,
} from './feed-cache';

/** Reads a post, and tells every list that shows it. */
export async function fetchPost(id: string, signal?: AbortSignal): Promise<Post> {
  try {
    const post = await callApi(feedEndpoints.read, { params: { id }, signal });
    changeCachedPost(id, () => post);
    return post;
  } catch (error) {
    if (failedWith(error, 'not_found')) dropCachedPost(id);
    throw error;
  }
}

/** Brings a post's counts up to date, and its comments if they have changed. */
export async function renewPost(id: string): Promise<void> {
  const queryKey = feedKeys.post(id);
  const held = (): Post | undefined =>
    queryClient.getQueryData<Post>(queryKey) ?? findCachedPost(id);
  const before = held();
  // An open Post screen goes through its query, so that it also learns of a post that is gone.
  if (queryClient.getQueryState(queryKey)) await refresh(queryKey);
  else await fetchPost(id).catch(() => undefined);
  const after = held();
  if (
    before?.commentCount !== after?.commentCount ||
    before?.latestComment?.id !== after?.latestComment?.id
  )
    await refresh(feedKeys.comments(id));
}

/** Takes away what the server says is gone, however far down the Feed it lies. */
export function applyFeedChange({ goneId, goneAuthorId }: FeedChange): void {
  if (goneId) {
    dropCachedPosts(({ id }) => id === goneId, feedKeys.community);
    // Its author still has a post that was only hidden.
    if (findCachedPost(goneId)) void refresh(feedKeys.own);
    void refresh(feedKeys.post(goneId));
  }
  if (goneAuthorId) {
    dropCachedPosts(({ author }) => author.id === goneAuthorId, feedKeys.community);
    for (const { id, latestComment } of cachedPosts())
      if (latestComment?.author.id === goneAuthorId) void renewPost(id);
    void refresh(feedKeys.openPosts);
    void refresh(feedKeys.allComments);
  }
}
