import type { LatLon } from '@pet-friends/core/distance';
import { useWhereabouts } from '@/hooks/members/use-whereabouts';
import { deviceTimeZone } from '@/lib/device/time-zone';
import { nearestArea, venuesOf } from '@/lib/venues/device-venues';
import { useSearchText, useVenueSearchChoices } from '@/stores/venue-search-store';
import { useVenueStore } from '@/stores/venue-store';

export interface Origin {
  position: LatLon | null;
  /** The chosen place or the member's city; `null` for the device's position. */
  name: string | null;
  isChosen: boolean;
  isLocating: boolean;
  isOutdated: boolean;
  timeZone: string;
}

/** Where searches measure from: the chosen place, or else where the member is. */
export function useOrigin(): Origin {
  const { position, city, isLocating, isOutdated } = useWhereabouts();
  const place = useVenueSearchChoices((choices) => choices.place);
  // A street or a spot on the map has the clock of the venues around it.
  const zoneNearby = useVenueStore(({ areas }) => {
    const area = place && !place.timeZone && nearestArea(areas, place);
    return area ? venuesOf(area)[0]?.timeZone : undefined;
  });
  const typedZone = useSearchText((text) => text.timeZone);
  const timeZone = typedZone ?? (place ?? city)?.timeZone ?? zoneNearby ?? deviceTimeZone();
  if (!place)
    return {
      position,
      name: city?.name ?? null,
      isChosen: false,
      isLocating,
      isOutdated,
      timeZone,
    };
  const { name, lat, lon } = place;
  return {
    position: { lat, lon },
    name,
    isChosen: true,
    isLocating: false,
    isOutdated: false,
    timeZone,
  };
}
