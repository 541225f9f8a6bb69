import type { City } from '@pet-friends/contracts/cities';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { citiesAround } from '@/services/cities/city-list';
import type { Context } from '@/services/context';
import { readHits } from './answers';
import { findVenues } from './find-venues';

const PLACES_TRIED = 50;
/** Fewer places than this within a city's reach are strays, not coverage. */
const PLACES_OF_A_TOWN = 5;
const CITY_REACH_M = 30_000;

/** For someone with no place within 50 km: the main town of the nearest region that has places. */
export async function nearestCoveredCity(
  context: Context,
  from: LatLon,
): Promise<(City & { distanceM: number }) | null> {
  const { index } = context.venueSearch;
  const nearest = (
    { lat, lon }: LatLon,
    radius: number,
    limit: number,
  ): ReturnType<typeof findVenues>['hits'] =>
    findVenues(index, { lat, lon, radius, at: context.now() }, limit).hits;
  if (nearest(from, MAX_RADIUS_M, 1).length > 0) return null;

  const venues = await readHits(context, nearest(from, Infinity, PLACES_TRIED));
  const inCompany = venues.filter(
    (venue) => nearest(venue, CITY_REACH_M, PLACES_OF_A_TOWN).length === PLACES_OF_A_TOWN,
  );
  for (const venue of [...inCompany, ...venues]) {
    const city = citiesAround(venue, CITY_REACH_M).find(
      (one) => nearest(one, DEFAULT_RADIUS_M, 1).length > 0,
    );
    if (city) return { ...city, distanceM: Math.round(metresBetween(from, city)) };
  }
  return null;
}
