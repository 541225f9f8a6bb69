import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import type { Bind } from '@/http/bind';
import { GzippedReply } from '@/http/gzipped-reply';
import { notFound } from '@/services/app-error';
import { countVenueAmenities } from '@/services/city-map/venue-amenities';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/cursors';
import { timeZoneAt } from '@/services/venues/locale';

export function cityMapRoutes(bind: Bind, context: Context): void {
  const { cityMap } = context;
  bind(cityMapEndpoints.coverage, () => cityMap.coverage());
  bind(cityMapEndpoints.tile, async ({ params, query }) => {
    if (Math.max(params.x, params.y) >= 2 ** params.z) throw notFound('tile');
    const { gzipped, version } = await cityMap.tile(params, query.sample);
    return new GzippedReply(gzipped, {
      'content-type': cityMapEndpoints.tile.fileType,
      'cache-control': query.v === version ? 'public, max-age=31536000, immutable' : 'no-cache',
    });
  });
  bind(cityMapEndpoints.locations, async ({ query }) => {
    const found = await cityMap.findLocations(query);
    return { locations: found.map((one) => ({ ...one, timeZone: timeZoneAt(one) })) };
  });
  bind(cityMapEndpoints.amenities, async ({ query }) => {
    const sought = { ...query, limit: query.limit + 1, after: readCursor(query.cursor) };
    const found = await cityMap.findAmenities(sought, query.sample);
    const { rows, nextCursor } = cutPage(found, query.limit, ({ rank }) => rank);
    return { amenities: rows.map(({ amenity }) => amenity), nextCursor };
  });
  bind(cityMapEndpoints.venueAmenities, async ({ params }) => ({
    amenities: await countVenueAmenities(context, params.id),
  }));
}
