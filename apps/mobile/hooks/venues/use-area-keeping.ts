import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { snapToGrid } from '@pet-friends/core/grid';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@pet-friends/core/time';
import { unpackArea } from '@pet-friends/core/venue-area';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useDebounced } from '@/hooks/use-debounced';
import { useNow } from '@/hooks/use-now';
import { callApi } from '@/lib/api/call-api';
import { DEVICE_LANGUAGE } from '@/lib/format';
import { useVenueSearchChoices } from '@/stores/venue-search-store';
import { dropArea, keepArea, keepVenues, useVenueStore } from '@/stores/venue-store';

/** A place that is only passed on the way to another is not worth a download. */
const LINGER_MS = 2 * SECOND_MS;

function cellOf(position: LatLon): string {
  const { lat, lon } = snapToGrid(position);
  return `${lat},${lon}`;
}

function useKeptArea(position: LatLon | null, here: LatLon | null): void {
  const now = useNow(HOUR_MS);
  const cell = position ? cellOf(position) : '';
  const fetchedAt = useVenueStore(({ areas }) => areas[cell]?.fetchedAt ?? 0);
  useQuery({
    queryKey: ['venue-area', cell],
    enabled: now - fetchedAt >= DAY_MS,
    queryFn: position
      ? async ({ signal }) => {
          const query = { ...snapToGrid(position), lang: DEVICE_LANGUAGE };
          const area = await callApi(venueSearchEndpoints.area, { query, signal });
          const count = unpackArea(area).length;
          if (count === 0) dropArea(cell);
          else keepArea(cell, area, here ? cellOf(here) : undefined);
          return count;
        }
      : skipToken,
  });
}

/** Keeps the venues around the member and around the chosen place for 24 h, and the member's vets. */
export function useAreaKeeping(): void {
  const { position: here } = useWhereabouts();
  const place = useVenueSearchChoices((choices) => choices.place);
  useKeptArea(here, here);
  useKeptArea(useDebounced(place, LINGER_MS), here);

  const query = here && snapToGrid(here);
  useQuery({
    queryKey: ['nearby-vets', query],
    queryFn: query
      ? async ({ signal }) => {
          const { venues } = await callApi(venueSearchEndpoints.emergency, { query, signal });
          keepVenues(venues, { vets: venues.map(({ id }) => id) });
          return venues.length;
        }
      : skipToken,
    staleTime: DAY_MS,
    gcTime: 0,
  });
}
