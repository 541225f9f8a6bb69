import { walkEndpoints, type ListedWalk } from '@pet-friends/contracts/walks';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/api/query-client';

export const historyQuery = infiniteQueryOptions({
  queryKey: ['walks', 'history'],
  queryFn: ({ pageParam, signal }) =>
    callApi(walkEndpoints.list, { query: { cursor: pageParam }, signal }),
  ...byCursor,
  meta: { keepOffline: true },
});

export const routeKey = (id: string): string[] => ['walks', 'route', id];

function changeHistory(change: (walks: ListedWalk[], page: number) => ListedWalk[]): void {
  queryClient.setQueryData(
    historyQuery.queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({ ...page, walks: change(page.walks, index) })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: historyQuery.queryKey });
}

/** Puts a walk that has just been saved into the cached history, so the ring never dips. */
export function addToHistory(walk: ListedWalk): void {
  changeHistory((walks, page) => (page === 0 ? [walk, ...walks] : walks));
}

export function dropFromHistory(id: string): void {
  changeHistory((walks) => walks.filter((walk) => walk.id !== id));
  queryClient.removeQueries({ queryKey: routeKey(id) });
}
