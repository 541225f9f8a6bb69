import { venueEndpoints, type FullVenue } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useKnownVenue } from '@/hooks/venues/use-known-venue';
import { callApi } from '@/lib/api/call-api';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { venueKey } from '@/lib/venues/queries';
import { useSavedPlaces } from './use-saved-places';

interface VenuePage {
  /** Until the server answers, and offline, this is what a card or the saved places know. */
  venue: KnownVenue | undefined;
  query: UseQueryResult<FullVenue>;
}

export function useVenuePage(id: string, plannedAt: number | undefined): VenuePage {
  const at = plannedAt === undefined ? undefined : toIso(plannedAt);
  const query = useQuery({
    queryKey: [...venueKey(id), 'page', at],
    queryFn: ({ signal }) =>
      callApi(venueEndpoints.read, { params: { id }, query: { at }, signal }),
  });
  const savedNow = useSavedPlaces().find((place) => place.id === id);
  // Unsaving a place offline must not take its open page away.
  const [saved, setSaved] = useState(savedNow);
  if (savedNow && savedNow !== saved) setSaved(savedNow);
  const listed = useKnownVenue(id);
  const remembered = saved?.id === id ? { ...listed, ...saved } : listed;
  return { venue: query.data ?? remembered, query };
}
