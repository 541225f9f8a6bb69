import type { City } from '@pet-friends/contracts/cities';
import type { OutputOf } from '@pet-friends/contracts/declare';
import type { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { venuesWhere } from '@pet-friends/core/criteria';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { understand } from '@pet-friends/core/run-search';
import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { findWaysOut } from '@pet-friends/core/ways-out';
import type { Hit } from '@/search/venue-index';
import type { Query } from '../queries';
import type { SearchContext } from './context';
import { countMatches } from './answers';
import { NO_TEXT, readText } from './read-text';

const VENUES_TRIED = 50;
/** Fewer venues than this within a city's reach are strays, not coverage. */
const VENUES_OF_A_TOWN = 5;
const CITY_REACH_M = 30_000;

/** For someone with no venue within 50 km: the main town of the nearest region that has venues. */
async function nearestCoveredCity(
  { index, server }: SearchContext,
  from: LatLon,
  at: number,
): Promise<(City & { distanceM: number }) | null> {
  // Once there are real venues, nobody is sent abroad to look at samples.
  const hasOnlySamples = index.census().venues === 0;
  const nearest = (
    centre: LatLon,
    radius: number,
    limit: number,
    withSamples = hasOnlySamples,
  ): Hit[] =>
    index.nearest(
      venuesWhere(
        { from: centre, radius, at },
        ({ dogPolicy, sample }) => dogPolicy !== 'no' && (withSamples || !sample),
      ),
      limit,
    );
  if (nearest(from, MAX_RADIUS_M, 1, true).length > 0) return null;

  const venues = index.listed(nearest(from, Infinity, VENUES_TRIED), at);
  const inCompany = venues.filter(
    (venue) => nearest(venue, CITY_REACH_M, VENUES_OF_A_TOWN).length === VENUES_OF_A_TOWN,
  );
  for (const venue of [...inCompany, ...venues]) {
    const city = (await server.citiesAround(venue, CITY_REACH_M)).find(
      (one) => nearest(one, DEFAULT_RADIUS_M, 1).length > 0,
    );
    if (city) return { ...city, distanceM: Math.round(metresBetween(from, city)) };
  }
  return null;
}

export async function readWaysOut(
  context: SearchContext,
  query: Query,
): Promise<OutputOf<typeof venueSearchEndpoints.waysOut>> {
  const { index } = context;
  const text = await readText(context, query);
  return {
    waysOut: findWaysOut(query, (changed) =>
      countMatches(index, understand(index, changed, changed.q ? text : NO_TEXT)),
    ),
    nearestCity: await nearestCoveredCity(context, text.location ?? query, query.at),
  };
}
