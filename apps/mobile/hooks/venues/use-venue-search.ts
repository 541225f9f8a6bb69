import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { MINUTE_MS, SECOND_MS } from '@pet-friends/core/time';
import { reachFrom } from '@pet-friends/core/venue-area';
import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOverdue } from '@/hooks/use-is-overdue';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { failedWith } from '@/lib/failure';
import { voiceWrite } from '@/lib/outbox/writes/venues';
import {
  nearestArea,
  searchableAround,
  withNews,
  type DeviceVenues,
} from '@/lib/venues/device-venues';
import { SEARCHES_KEY } from '@/lib/venues/queries';
import { useVenueStore } from '@/stores/venue-store';

/** How long the last search's results may stand while the next are on their way. */
const PATIENCE_MS = 500;

type AnyAsked = LatLon & { at?: string };
interface AnyAnswer {
  venues: ListedVenue[];
  nextCursor?: string | null;
}

/** One question about venues, and how the server and the device each answer it. */
export interface VenueQuestion<Asked extends AnyAsked, Answer extends AnyAnswer> {
  name: string;
  /** `null` asks nothing. */
  asked: Asked | null;
  ask: (asked: Asked, signal: AbortSignal, cursor: string | undefined) => Promise<Answer>;
  askKept: (kept: DeviceVenues, query: Omit<Asked, 'at'> & { at: number }) => Answer;
  /** Where it is about only these, of which the device may know more than of the rest. */
  categories?: VenueCategory[];
  /** The device then answers only when the server is in trouble, and not while it is awaited. */
  isSlowOnDevice?: boolean;
}

export interface VenueSearch<Answer extends AnyAnswer = AnyAnswer> {
  /** The first page. */
  answer: Answer | undefined;
  /** Those of all pages, with the member's own votes in and what has closed down out. */
  venues: Answer['venues'];
  /** The server has yet to answer this search, so an empty list means nothing. */
  isAwaited: boolean;
  /** Why the server's present answer is missing. */
  trouble?: 'offline' | 'failing' | 'slow';
  /** Set where the device answered: when it last heard, and how far its knowledge is complete. */
  kept?: { fetchedAt: number; reachM: number };
  error: unknown;
  query: UseInfiniteQueryResult<unknown>;
}

/** A screen that is out of sight keeps its question, so that only the one in sight does work. */
function useLastInSight<Value>(value: Value, isInSight: boolean): Value {
  const [last, setLast] = useState<{ value: Value }>();
  if (isInSight !== !last) setLast(isInSight ? undefined : { value });
  return last && !isInSight ? last.value : value;
}

/** The server's answer or, until it comes and where it cannot, the device's. */
export function useVenueSearch<Asked extends AnyAsked, Answer extends AnyAnswer>(
  question: VenueQuestion<Asked, Answer>,
): VenueSearch<Answer> {
  const { name, ask, askKept } = question;
  const isInSight = useIsFocused();
  const asked = useLastInSight(question.asked, isInSight);
  const query = useInfiniteQuery({
    // Each search has its own key, so a slow old reply cannot replace a newer one.
    queryKey: [...SEARCHES_KEY, name, asked],
    queryFn: asked ? ({ pageParam, signal }) => ask(asked, signal, pageParam) : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Answer) => page.nextCursor,
    placeholderData: keepPreviousData,
    // Venues open and close while they are on the screen.
    refetchInterval: isInSight && MINUTE_MS,
    enabled: isInSight,
    gcTime: 5 * MINUTE_MS,
  });
  const { data, error, failureReason, dataUpdatedAt, isPlaceholderData } = query;
  const isPaging = query.isFetchingNextPage || query.isFetchNextPageError;
  const waitingFor =
    isInSight && asked && (!data || isPlaceholderData) ? JSON.stringify(asked) : null;
  const isOverdue = useIsOverdue(waitingFor, PATIENCE_MS);
  const isOnline = useOnline();
  const store = useVenueStore();
  const votes = useQueuedWrites(voiceWrite);
  const now = useNow(30 * SECOND_MS);
  if (!asked) return { answer: undefined, venues: [], isAwaited: false, error: null, query };

  // The first failure counts, though the call is tried again.
  const failure = isPaging ? null : (failureReason ?? error);
  const cutOff = !isOnline || failedWith(failure, 'offline') ? 'offline' : failure && 'failing';
  const trouble = cutOff ?? (isOverdue ? 'slow' : undefined);
  const pages = trouble && isPlaceholderData ? undefined : data?.pages;
  const state = { trouble, error, query, isAwaited: !pages && !cutOff } as const;

  const area = nearestArea(store.areas, asked);
  const reachM = area ? reachFrom(area, asked, question.categories) : 0;
  const isCovered = reachM > 0;
  const needsDevice = pages
    ? cutOff && isCovered
    : trouble || (isCovered && !question.isSlowOnDevice);
  const onDevice = needsDevice && searchableAround(store, votes, asked);
  const at = asked.at ? Date.parse(asked.at) : now - (now % MINUTE_MS);
  if (onDevice) {
    const answer = askKept(onDevice, { ...asked, at });
    const kept = { fetchedAt: area?.fetchedAt ?? onDevice.seenAt, reachM };
    return { ...state, answer, venues: answer.venues, kept };
  }
  const listed = pages?.flatMap((page) => page.venues) ?? [];
  const venues = withNews(listed, dataUpdatedAt, store.venues, votes, at);
  return { ...state, answer: pages?.[0], venues };
}
