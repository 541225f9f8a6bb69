import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { snapToGrid } from '@pet-friends/core/grid';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { unpackArea } from '@pet-friends/core/venue-area';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { useNow } from '@/hooks/use-now';
import { callApi } from '@/lib/api/call-api';
import { keepArea, useKeptAreas } from '@/stores/venue-area-store';
import { fetchAndKeepVets } from './use-emergency-vets';
import { useOrigin } from './use-origin';

/** Keeps the places of the origin's grid cell for 24 h, and the vets near the member. */
export function useAreaKeeping(): void {
  const now = useNow(HOUR_MS);
  const { position: origin } = useOrigin();
  const centre = origin && snapToGrid(origin);
  const cell = `${centre?.lat},${centre?.lon}`;
  const isFresh = useKeptAreas().areas.some(
    (area) => area.cell === cell && now - area.fetchedAt < DAY_MS,
  );
  useQuery({
    queryKey: ['venue-area', cell],
    enabled: !isFresh,
    queryFn: centre
      ? async ({ signal }) => {
          const area = await callApi(venueSearchEndpoints.area, { query: centre, signal });
          keepArea({ ...area, places: unpackArea(area), cell, fetchedAt: Date.now() });
          return area.packed.count;
        }
      : skipToken,
  });

  const { position: here } = useWhereabouts();
  const near = here && snapToGrid(here);
  useQuery({
    queryKey: ['nearby-vets', near],
    queryFn: near ? ({ signal }) => fetchAndKeepVets(near, signal) : skipToken,
    staleTime: DAY_MS,
    gcTime: 0,
  });
}
