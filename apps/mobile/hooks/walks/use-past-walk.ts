import { walkEndpoints, type RoutedWalk } from '@pet-friends/contracts/walks';
import { useQuery } from '@tanstack/react-query';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { callApi } from '@/lib/api/call-api';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { walkUpload } from '@/lib/outbox/writes/walks';
import { previewWalk } from '@/lib/walks/finished-walk';
import { routeKey } from '@/lib/walks/walk-queries';
import { useWalkHistory } from './use-walk-history';

interface PastWalk {
  data: RoutedWalk | undefined;
  error: unknown;
  refetch: () => unknown;
  unsent: QueuedWrite | undefined;
}

/** The list's outline stands in for the route while that loads, and offline. */
export function usePastWalk(id: string): PastWalk {
  const unsent = useQueuedWrites(walkUpload).find(({ input }) => input.id === id);
  const listed = useWalkHistory().walks.find((walk) => walk.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: routeKey(id),
    queryFn: ({ signal }) => callApi(walkEndpoints.read, { params: { id }, signal }),
    enabled: !unsent,
    staleTime: Infinity,
  });
  const outline = listed && { ...listed, route: [listed.sketch] };
  return { data: unsent ? previewWalk(unsent.input) : (data ?? outline), error, refetch, unsent };
}
