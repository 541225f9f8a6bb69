import {
  matchEndpoints,
  type Deck,
  type LikeFields,
  type MatchCard,
} from '@pet-friends/contracts/match';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import { matchKeys } from '@/lib/match/card-cache';
import { queueWrite } from '@/lib/outbox/queue';
import { likeWrite } from '@/lib/outbox/writes/match';
import { showFailure } from '@/stores/toast-store';

export type Answer = LikeFields['kind'];

interface Cards {
  cards: MatchCard[];
  answer(card: MatchCard, kind: Answer): Promise<void>;
}

function useUnanswered(fromDogId: string, fetched: MatchCard[] = []): Cards {
  const queued = useQueuedWrites(likeWrite).filter(({ input }) => input.fromDogId === fromDogId);
  return {
    cards: fetched.filter(({ id }) => !queued.some(({ input }) => input.toDogId === id)),
    answer: ({ id }, kind) =>
      queueWrite(likeWrite, { fromDogId, toDogId: id, kind }).catch(showFailure),
  };
}

/** Answered dogs leave the server's deck, so its first page is always the one to show. */
export function useDeck(
  dogId: string,
  radiusM: number,
): Cards & { query: UseQueryResult<Deck>; likesLeft: number | null } {
  const query = useQuery({
    queryKey: [...matchKeys.decks(dogId), radiusM],
    queryFn: ({ signal }) => callApi(matchEndpoints.deck, { query: { dogId }, signal }),
    // Coming back to the tab fetches again: the member may have moved, or changed their plan.
    enabled: useIsFocused(),
    staleTime: 0,
    meta: { keepOffline: true },
  });
  const waiting = useQueuedWrites(likeWrite).filter(({ input }) => input.kind === 'like').length;
  const counted = query.data?.likesLeft ?? null;
  const likesLeft = counted === null ? null : Math.max(0, counted - waiting);
  return { query, likesLeft, ...useUnanswered(dogId, query.data?.dogs) };
}

export function useAdmirers(dogId: string): Cards & { query: UseInfiniteQueryResult<unknown> } {
  const query = useInfiniteQuery({
    queryKey: matchKeys.admirers(dogId),
    queryFn: ({ pageParam, signal }) =>
      callApi(matchEndpoints.admirers, {
        query: { dogId, cursor: pageParam },
        signal,
      }),
    ...byCursor,
    staleTime: 0,
  });
  return {
    query,
    ...useUnanswered(
      dogId,
      query.data?.pages.flatMap((page) => page.dogs),
    ),
  };
}
