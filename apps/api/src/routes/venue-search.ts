import { venueSearchEndpoints, type VenueSearchInput } from '@pet-friends/contracts/venue-search';
import type { VenueQuery } from '@pet-friends/core/venue-filters';
import { findWaysOut } from '@pet-friends/core/ways-out';
import type { Bind } from '@/http/bind';
import { PreparedJson } from '@/http/replies';
import { listEmergencyVets, readArea, venuePageJson } from '@/search/answers';
import { nearestCoveredCity } from '@/search/covered-city';
import { countVenues } from '@/search/find-venues';
import { askedInstant } from '@/search/hours/venue-hours';
import type { Context } from '@/services/context';

export function venueSearchRoutes(bind: Bind, context: Context): void {
  // Every field is spelled out: queries of one shape keep the search's inner loop fast.
  const toQuery = (input: VenueSearchInput): VenueQuery => ({
    lat: input.lat,
    lon: input.lon,
    radius: input.radius,
    q: input.q,
    category: input.category,
    openNow: input.openNow,
    unknownHours: input.unknownHours,
    minRating: input.minRating,
    dogs: input.dogs,
    fenced: input.fenced,
    offLeash: input.offLeash,
    at: askedInstant(input.at, context.now()),
  });

  bind(
    venueSearchEndpoints.search,
    ({ query }) => new PreparedJson(venuePageJson(context, toQuery(query), query)),
  );
  bind(venueSearchEndpoints.waysOut, async ({ query }) => ({
    waysOut: findWaysOut(toQuery(query), (changed) =>
      countVenues(context.venueSearch.index, changed),
    ),
    nearestCity: await nearestCoveredCity(context, query),
  }));
  bind(venueSearchEndpoints.emergency, async ({ query }) => {
    const vets = await listEmergencyVets(context, query, askedInstant(query.at, context.now()));
    return { venues: vets.slice(0, query.limit) };
  });
  bind(venueSearchEndpoints.area, ({ query }) => readArea(context, query));
}
