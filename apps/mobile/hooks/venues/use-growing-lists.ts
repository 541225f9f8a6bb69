import { venueEndpoints, type Tip, type VenuePhoto } from '@pet-friends/contracts/venues';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { byCursor } from '@/lib/api/by-cursor';
import { callApi } from '@/lib/api/call-api';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { venueKey } from '@/lib/venues/queries';

const PAGE_SIZE = 20;

export interface GrowingList<Item> {
  items: Item[];
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
}

type ReadPage<Item> = (
  query: { limit: number; cursor: string | undefined },
  signal: AbortSignal,
) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** A list whose first items came with the venue, and whose others are fetched on request. */
function useGrowingList<Item>(
  key: string[],
  first: Item[],
  cursor: string | null | undefined,
  readPage: ReadPage<Item>,
): GrowingList<Item> {
  const [isWanted, setIsWanted] = useState(false);
  const rest = useInfiniteQuery({
    queryKey: [...key, cursor],
    enabled: isWanted && Boolean(cursor),
    ...byCursor,
    queryFn: ({ pageParam, signal }) =>
      readPage({ limit: PAGE_SIZE, cursor: pageParam ?? cursor ?? undefined }, signal),
  });
  const pages = isWanted ? rest.data?.pages : undefined;
  const hasMore = pages ? rest.hasNextPage : Boolean(cursor);
  return {
    items: [...first, ...(pages?.flatMap(({ items }) => items) ?? [])],
    hasMore,
    isLoading: rest.isFetching,
    error: rest.error,
    loadMore() {
      if (!isWanted) setIsWanted(true);
      else if (hasMore && !rest.isFetching) void rest.fetchNextPage();
    },
  };
}

export function useTips({ id, tips = [], tipsCursor }: KnownVenue): GrowingList<Tip> {
  return useGrowingList([...venueKey(id), 'tips'], tips, tipsCursor, async (query, signal) => {
    const page = await callApi(venueEndpoints.listTips, { params: { id }, query, signal });
    return { items: page.tips, nextCursor: page.nextCursor };
  });
}

export function useVenuePhotos({
  id,
  photos = [],
  photosCursor,
}: KnownVenue): GrowingList<VenuePhoto> {
  return useGrowingList(
    [...venueKey(id), 'photos'],
    photos,
    photosCursor,
    async (query, signal) => {
      const page = await callApi(venueEndpoints.listPhotos, {
        params: { id },
        query,
        signal,
      });
      return { items: page.photos, nextCursor: page.nextCursor };
    },
  );
}
