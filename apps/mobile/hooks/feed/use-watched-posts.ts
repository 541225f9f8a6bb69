import { feedClientEvents, feedServerEvents, MAX_WATCHED_POSTS } from '@pet-friends/contracts/feed';
import { SECOND_MS } from '@pet-friends/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { emitEvent, onServerEvent, onSocketConnect } from '@/lib/api/socket';
import { renewPost } from '@/lib/feed/feed-changes';

const RENEW_EVERY_MS = SECOND_MS;

/** Screens hand over in no set order, so the server is told of all that are watching. */
const watchLists = new Set<string[]>();

function tellServer(): void {
  const ids = [...watchLists].flat().slice(-MAX_WATCHED_POSTS);
  emitEvent(feedClientEvents.watch, { ids });
}

function watch(ids: string[]): () => void {
  const changed = new Set<string>();
  const timer = setInterval(() => {
    for (const id of changed) void renewPost(id);
    changed.clear();
  }, RENEW_EVERY_MS);
  const stops = [
    onServerEvent(feedServerEvents.postChanged, ({ id }) => ids.includes(id) && changed.add(id)),
    onSocketConnect(() => {
      tellServer();
      for (const id of ids) changed.add(id);
    }),
  ];
  watchLists.add(ids);
  tellServer();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
    for (const id of changed) void renewPost(id);
    watchLists.delete(ids);
    tellServer();
  };
}

/** Keeps the likes and comments of the posts in view current, with at most one call a second each. */
export function useWatchedPosts(ids: string[]): void {
  const list = useIsFocused() ? ids.join() : '';
  useEffect(() => (list ? watch(list.split(',')) : undefined), [list]);
}
