import { useWhereabouts, type Whereabouts } from '@/hooks/members/use-whereabouts';
import { useVenueSearchChoices } from '@/stores/venue-search-store';

/** Where Discover measures from: the city chosen there, or else where the member is. */
export function useOrigin(): Whereabouts {
  const here = useWhereabouts();
  const city = useVenueSearchChoices((choices) => choices.city);
  return city
    ? { ...here, city, position: { lat: city.lat, lon: city.lon }, isLocating: false }
    : here;
}
