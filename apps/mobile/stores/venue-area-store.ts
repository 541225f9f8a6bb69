import type { VenueArea } from '@pet-friends/contracts/venue-search';
import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { createMemberStore } from '@/lib/storage/kept-store';

// Three areas stay well below the 2 MB that Android reads as one value.
const AREAS_KEPT = 3;

export type KeptArea = VenueArea & { places: KeptVenue[]; cell: string; fetchedAt: number };

export const useKeptAreas = createMemberStore<{ areas: KeptArea[] }>('venue-areas', { areas: [] });

/** The last emergency list. */
export const useKeptVets = createMemberStore<{ vets: KeptVenue[]; fetchedAt: number | null }>(
  'emergency-vets',
  { vets: [], fetchedAt: null },
);

export function keepArea(area: KeptArea): void {
  useKeptAreas.setState(({ areas }) => ({
    areas: [area, ...areas.filter(({ cell }) => cell !== area.cell)].slice(0, AREAS_KEPT),
  }));
}

export function nearestArea(areas: KeptArea[], position: LatLon): KeptArea | undefined {
  const away = ({ centre }: KeptArea): number => metresBetween(centre, position);
  return areas.filter((area) => away(area) < MAX_RADIUS_M).sort((a, b) => away(a) - away(b))[0];
}
