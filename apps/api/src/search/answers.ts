import type { PageQuery } from '@pet-friends/contracts/fields';
import type { EmergencyVet, ListedVenue, VenueArea } from '@pet-friends/contracts/venue-search';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { EMERGENCY_RADIUS_M, emergencyRank } from '@pet-friends/core/emergency';
import { LIMITS } from '@pet-friends/core/limits';
import { MAX_RADIUS_M, type VenueQuery } from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { readVenues } from '@/services/venues/read-venues';
import { venueIdOf, venueNumberOf, type StoredVenue } from '@/services/venues/stored-venue';
import { findVenues } from './find-venues';
import { openStatusOf } from './hours/venue-hours';
import { Nearest, type Hit } from './index/collectors';
import { listJson } from './index/list-json';
import { NEEDS, scan, type Criteria } from './index/scan';
import { toCachedPlace, toListedVenue } from './venue-views';

const AREA_PLACES = 250;
/** So that a street of restaurants does not crowd out the nearest vets and parks. */
const AREA_PLACES_A_CATEGORY = 40;

export async function readHits({ db }: Context, hits: Hit[]): Promise<StoredVenue[]> {
  const ids = [...new Set(hits.map(({ number }) => venueIdOf(number)))];
  const venues = await readVenues(db, ids);
  return ids.flatMap((id) => venues.get(id) ?? []);
}

/** A page of a search as JSON, from the index alone. */
export function venuePageJson(
  { venueSearch: { index } }: Context,
  query: VenueQuery,
  { limit, cursor }: PageQuery,
): Buffer {
  const last = readCursor(cursor);
  const after = last && { millimetres: last[0], number: venueNumberOf(last[1]) ?? 0 };
  const { hits, closeMatches } = findVenues(index, query, limit + 1, after);
  const { rows, nextCursor } = cutPage(hits, limit, (hit) => [
    hit.millimetres,
    venueIdOf(hit.number),
  ]);
  return listJson(rows, { closeMatches, nextCursor }, index.pools, query.at);
}

/** The first places of a search, for other services. */
export async function listVenues(
  context: Context,
  query: VenueQuery,
  limit: number,
): Promise<ListedVenue[]> {
  const { hits } = findVenues(context.venueSearch.index, query, limit);
  return (await readHits(context, hits)).map((venue) => toListedVenue(venue, query, query.at));
}

export async function listEmergencyVets(
  context: Context,
  from: LatLon,
  at: number,
): Promise<EmergencyVet[]> {
  const vetsOfRank = (rank: number): Criteria => ({
    from,
    radius: EMERGENCY_RADIUS_M,
    needs: ({ category, sample }) =>
      category === 'vet' && !sample ? NEEDS.nothingMore : NEEDS.never,
    passes: (hours, { isOnCall }) => emergencyRank(hours.at(at).state, isOnCall) === rank,
  });
  // Each rank has its own limit, so a list kept for tonight still has the nearest that are shut now.
  const hits = [0, 1, 2].flatMap(
    (rank) => scan(context.venueSearch.index, vetsOfRank(rank), new Nearest(LIMITS.page.max)).hits,
  );
  return (await readHits(context, hits)).map((vet) => ({
    ...toCachedPlace(vet, at),
    distanceM: Math.round(metresBetween(from, vet)),
    open: openStatusOf(vet, at),
  }));
}

/** The places around a position, banned ones included, for the phone to search by itself. */
export async function readArea(context: Context, centre: LatLon): Promise<VenueArea> {
  const nearest = (limit: number, only?: VenueCategory): { hits: Hit[]; reach: number } => {
    const needs: Criteria['needs'] = ({ category }) =>
      !only || category === only ? NEEDS.nothingMore : NEEDS.never;
    const criteria = { from: centre, radius: MAX_RADIUS_M, needs };
    const { hits } = scan(context.venueSearch.index, criteria, new Nearest(limit + 1));
    const firstLeftOut = hits[limit];
    const reach = firstLeftOut ? Math.floor((firstLeftOut.millimetres - 1) / 1000) : MAX_RADIUS_M;
    return { hits: hits.slice(0, limit), reach: Math.max(0, reach) };
  };
  const { hits, reach } = nearest(AREA_PLACES);
  const reaches = VENUE_CATEGORIES.map((category) => {
    const own = nearest(AREA_PLACES_A_CATEGORY, category);
    hits.push(...own.hits);
    return [category, Math.max(reach, own.reach)];
  });
  const now = context.now();
  return {
    centre,
    reachM: Object.fromEntries(reaches) as VenueArea['reachM'],
    places: (await readHits(context, hits)).map((venue) => toCachedPlace(venue, now)),
  };
}
