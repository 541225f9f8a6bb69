import type { KeptVenue } from '@pet-friends/contracts/venue-cards';
import type { VenueArea } from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { AreaPacker } from '@pet-friends/core/venue-area';
import { VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';

export const HOME: LatLon = { lat: 52.52, lon: 13.4 };

export function sampleArea(venues: KeptVenue[]): VenueArea {
  const packer = new AreaPacker<KeptVenue>();
  for (const venue of venues) packer.add(venue);
  const reachM = Object.fromEntries(VENUE_CATEGORIES.map((category) => [category, 3700]));
  return {
    centre: HOME,
    reachM: reachM as VenueArea['reachM'],
    kindWords: {},
    packed: packer.finish(),
  };
}
