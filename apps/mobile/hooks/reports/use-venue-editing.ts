import {
  deskEndpoints,
  type Duplicate,
  type EditedVenue,
  type HoursPreview,
} from '@pet-friends/contracts/desk';
import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import { venueSearchEndpoints, type ListedVenue } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/use-debounced';
import { callApi } from '@/lib/api/call-api';
import { MODERATION } from './use-moderator';
import { refreshAfter } from './use-moderation';

const TYPING_PAUSE_MS = 250;
const NEIGHBOURS = { radius: 1000, limit: 8 };

export function useEditedVenue(id: string): UseQueryResult<EditedVenue> {
  return useQuery({
    queryKey: [...MODERATION, 'venue', id],
    queryFn: ({ signal }) => callApi(deskEndpoints.readVenue, { params: { id }, signal }),
    // The form starts from the first answer, which must not be an old one.
    gcTime: 0,
  });
}

export function editVenue(
  id: string,
  body: Partial<EditableFields & { isClosed: boolean }>,
): Promise<void> {
  return refreshAfter(callApi(deskEndpoints.editVenue, { params: { id }, body }));
}

export function mergeDuplicate(id: string, duplicateId: string): Promise<void> {
  return refreshAfter(
    callApi(deskEndpoints.mergeVenues, { params: { id }, body: { duplicateId } }),
  );
}

/** `isAwaited` holds from a keystroke until the week for that very text is there. */
export function useHoursPreview(
  typed: string,
  { lat, lon }: LatLon,
): { preview: HoursPreview | undefined; error: unknown; isAwaited: boolean } {
  const openingHours = useDebounced(typed, TYPING_PAUSE_MS);
  const { data, error, isFetching } = useQuery({
    queryKey: ['typed-hours', openingHours, lat, lon],
    queryFn: ({ signal }) =>
      callApi(deskEndpoints.previewHours, { query: { openingHours, lat, lon }, signal }),
    enabled: openingHours !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  if (typed === '') return { preview: undefined, error: null, isAwaited: false };
  return { preview: data, error, isAwaited: typed !== openingHours || isFetching };
}

export function useLikelyDuplicates(
  venue: Pick<EditableFields, 'name' | 'category' | 'lat' | 'lon'>,
): UseQueryResult<Duplicate[]> {
  const query = { ...venue, name: useDebounced(venue.name.trim(), TYPING_PAUSE_MS) };
  return useQuery({
    queryKey: [...MODERATION, 'duplicates', query],
    queryFn: ({ signal }) => callApi(deskEndpoints.findDuplicates, { query, signal }),
    select: ({ duplicates }) => duplicates,
    enabled: query.name !== '',
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useNeighbours(
  { id, fields: { lat, lon } }: EditedVenue,
  text: string,
): UseQueryResult<ListedVenue[]> {
  const query = { ...NEIGHBOURS, lat, lon, q: useDebounced(text, TYPING_PAUSE_MS) };
  return useQuery({
    queryKey: [...MODERATION, 'neighbours', query],
    queryFn: ({ signal }) => callApi(venueSearchEndpoints.search, { query, signal }),
    select: ({ venues }) => venues.filter((venue) => venue.id !== id),
    placeholderData: keepPreviousData,
  });
}
