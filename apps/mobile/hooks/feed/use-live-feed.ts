import { feedEndpoints, feedServerEvents } from '@pet-friends/contracts/feed';
import { SECOND_MS } from '@pet-friends/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useCatchUp, useServerEvent } from '@/hooks/use-server-event';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';
import { feedKeys } from '@/lib/feed/feed-cache';
import { withNewestPage, type PostPages } from '@/lib/feed/newest-page';
import { POSTS_PER_PAGE } from './use-posts';

const LOOK_EVERY_MS = 2 * SECOND_MS;

async function renewTop(signal: AbortSignal): Promise<void> {
  const newest = await callApi(feedEndpoints.list, { query: { limit: POSTS_PER_PAGE }, signal });
  queryClient.setQueryData<PostPages>(feedKeys.community, (list) => withNewestPage(list, newest));
}

/** Keeps an open feed current, with one call at a time however busy the community is. */
export function useLiveFeed(): void {
  const isFocused = useIsFocused();
  const isBehind = useRef(false);
  const fallBehind = (): void => void (isBehind.current = true);
  useServerEvent(feedServerEvents.changed, fallBehind);
  // While the socket was down, posts may have gone from any page.
  useCatchUp(
    () =>
      void queryClient
        .invalidateQueries({ queryKey: feedKeys.community }, { cancelRefetch: false })
        .then(fallBehind),
  );

  useEffect(() => {
    if (!isFocused) {
      // Likes and comments are announced only while in view, so coming back always looks again.
      isBehind.current = true;
      return undefined;
    }
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    async function look(): Promise<void> {
      if (isBehind.current && queryClient.isFetching({ queryKey: feedKeys.community }) === 0) {
        isBehind.current = false;
        await renewTop(stop.signal).catch(() => (isBehind.current = true));
      }
      if (!stop.signal.aborted) timer = setTimeout(look, LOOK_EVERY_MS);
    }
    void look();
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, [isFocused]);
}
