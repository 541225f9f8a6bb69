import { venueSearchEndpoints, type ListedVenue } from '@pet-friends/contracts/venue-search';
import { searchKept } from '@pet-friends/core/kept-venues';
import { DEFAULT_RADIUS_M } from '@pet-friends/core/venue-filters';
import { useEffect, useEffectEvent, useState } from 'react';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useVenueSearch, type VenueSearch } from '@/hooks/venues/use-venue-search';
import { callApi } from '@/lib/api/call-api';
import { voiceWrite } from '@/lib/outbox/writes/venues';
import { hasVotedOnDogs } from '@/lib/venues/unsent-votes';
import { useVenueStore } from '@/stores/venue-store';
import { voteOnDogs, type PolicyAnswer } from './confirm-actions';

const PAGE_SIZE = 100;
/** With fewer rows than this, there may be no end of the list to scroll to. */
const FULL_SCREEN = 10;

interface ConfirmingRun {
  venues: ListedVenue[];
  answers: Record<string, PolicyAnswer | null>;
  answer: (id: string, answer: PolicyAnswer | null) => void;
  found: VenueSearch;
  hasPosition: boolean;
  loadMore: () => void;
}

/** Unconfirmed venues, nearest first. One that has been listed keeps its place, answered or not. */
export function useConfirmingRun(): ConfirmingRun {
  const { position } = useOrigin();
  const found = useVenueSearch({
    name: 'unconfirmed',
    asked: position && { ...position, radius: DEFAULT_RADIUS_M, limit: PAGE_SIZE },
    ask: (asked, signal, cursor) =>
      callApi(venueSearchEndpoints.search, { query: { ...asked, cursor }, signal }),
    askKept: ({ venues }, query) => ({ ...searchKept(venues, query), nextCursor: null }),
    isSlowOnDevice: true,
  });
  const [venues, setVenues] = useState<ListedVenue[]>([]);
  const listed = new Set(venues.map(({ id }) => id));
  const records = useVenueStore((store) => store.venues);
  const votes = useQueuedWrites(voiceWrite);
  // One "No dogs" leaves the policy unknown, but that member has answered.
  const more = found.venues.filter(
    ({ id, dogPolicy }) =>
      dogPolicy === 'unknown' && !listed.has(id) && !hasVotedOnDogs(id, records[id]?.venue, votes),
  );
  if (more.length > 0) setVenues([...venues, ...more]);

  const { hasNextPage, isFetching, isError, fetchNextPage } = found.query;
  const loadMore = (): void => void (hasNextPage && !isFetching && !isError && fetchNextPage());
  const fill = useEffectEvent(() => venues.length < FULL_SCREEN && loadMore());
  useEffect(() => void fill(), [isFetching]);

  const [answers, setAnswers] = useState<ConfirmingRun['answers']>({});
  async function answer(id: string, given: PolicyAnswer | null): Promise<void> {
    if (await voteOnDogs(id, given)) setAnswers((earlier) => ({ ...earlier, [id]: given }));
  }
  return { venues, answers, answer, found, hasPosition: position !== null, loadMore };
}
