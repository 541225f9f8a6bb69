import { useVenueSearchChoices, type SearchFilters } from '@/stores/venue-search-store';

export function useVenueFilters(): SearchFilters {
  return useVenueSearchChoices((choices) => choices.filters);
}
