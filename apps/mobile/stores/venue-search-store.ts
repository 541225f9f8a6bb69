import type { City } from '@pet-friends/contracts/cities';
import { DEFAULT_RADIUS_M, type VenueFilters } from '@pet-friends/core/venue-filters';
import type { LocalTime } from '@pet-friends/core/zoned-time';
import { createMemberStore } from '@/lib/storage/kept-store';

const RECENT_KEPT = 6;

export type SearchFilters = VenueFilters & { radius: number };

interface VenueSearchChoices {
  filters: SearchFilters;
  /** Where to look, in place of where the member is. */
  city: City | null;
  /** A day and time at the place, in place of now. */
  when: LocalTime | null;
  recent: string[];
}

export const NO_FILTERS: SearchFilters = { radius: DEFAULT_RADIUS_M };

export const useVenueSearchChoices = createMemberStore<VenueSearchChoices>('venue-search', {
  filters: NO_FILTERS,
  city: null,
  when: null,
  recent: [],
});

export function changeFilters(changes: Partial<SearchFilters>): void {
  useVenueSearchChoices.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function rememberSearch(typed: string): void {
  const text = typed.trim();
  if (text === '') return;
  useVenueSearchChoices.setState(({ recent }) => ({
    recent: [text, ...recent.filter((old) => old.toLowerCase() !== text.toLowerCase())].slice(
      0,
      RECENT_KEPT,
    ),
  }));
}
