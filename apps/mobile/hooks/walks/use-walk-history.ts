import type { ListedWalk } from '@pet-friends/contracts/walks';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { walkDeletion, walkUpload } from '@/lib/outbox/writes/walks';
import { previewWalk } from '@/lib/walks/finished-walk';
import { historyQuery } from '@/lib/walks/walk-queries';

export interface HistoryEntry extends ListedWalk {
  /** Set while the walk is only on this device. */
  unsent?: QueuedWrite;
}

interface WalkHistory {
  query: UseInfiniteQueryResult<unknown>;
  /** Newest first, with those that have not been sent. */
  walks: HistoryEntry[];
  hasHidden: boolean;
}

export function useWalkHistory(): WalkHistory {
  const query = useInfiniteQuery(historyQuery);
  const queued = useQueuedWrites(walkUpload);
  const deleted = useQueuedWrites(walkDeletion).map(({ input }) => input.id);

  // The tier decides how far back the list goes.
  const tier = useOwnProfile().data?.tier;
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [tier, refetch]);

  const pages = query.data?.pages ?? [];
  const entries = [
    ...queued.map((unsent) => ({ ...previewWalk(unsent.input), unsent })),
    ...pages.flatMap((page) => page.walks),
  ].filter(({ id }) => !deleted.includes(id));
  const walks = [...new Map(entries.map((walk) => [walk.id, walk])).values()].sort((a, b) =>
    b.startedAt.localeCompare(a.startedAt),
  );
  return { query, walks, hasHidden: !query.hasNextPage && pages.at(-1)?.hasHidden === true };
}
