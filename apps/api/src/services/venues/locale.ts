import type { LatLon } from '@pet-friends/core/distance';
import timeZoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { Place } from './stored-venue';

/** Whose clock and holidays a position follows. */
export function localeAt({ lat, lon }: LatLon): Pick<Place, 'timeZone' | 'country'> {
  return { timeZone: timeZoneAt(lat, lon), country: iso1A2Code([lon, lat]) };
}
