import { AMENITY_KINDS, type AmenityKind } from '@pet-friends/contracts/city-map';
import { metresTo } from '@pet-friends/core/outline';
import { boundsOf, widened } from '@/city-map/geometry';
import type { Context } from '../context';
import { requireVenue } from '../venues/read-venues';

/** A bin at the gate is the park's. A park that is mapped as a point has to be guessed at. */
const REACH_M = { fromOutline: 15, fromPoint: 60 };

export async function countVenueAmenities(
  { db, cityMap }: Context,
  id: string,
): Promise<{ kind: AmenityKind; count: number }[]> {
  const venue = await requireVenue(db, id);
  const reach = venue.outline ? REACH_M.fromOutline : REACH_M.fromPoint;
  const bounds = widened(boundsOf(venue.outline ?? [[[venue.lon, venue.lat]]]), reach);
  const around = await cityMap.amenitiesIn(bounds, venue.source === 'sample');
  const own = around.filter((amenity) => metresTo(venue, amenity) <= reach);
  return AMENITY_KINDS.map((kind) => ({
    kind,
    count: own.filter((amenity) => amenity.kind === kind).length,
  })).filter(({ count }) => count > 0);
}
