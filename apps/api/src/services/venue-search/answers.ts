import type { OutputOf } from '@pet-friends/contracts/declare';
import type { PageQuery } from '@pet-friends/contracts/fields';
import type {
  EmergencyVet,
  ListedVenue,
  venueSearchEndpoints,
} from '@pet-friends/contracts/venue-search';
import type { LatLon } from '@pet-friends/core/distance';
import { emergencyGroups, rankEmergencyVets } from '@pet-friends/core/emergency';
import { LIMITS } from '@pet-friends/core/limits';
import type { MapView } from '@pet-friends/core/pin-grid';
import { attempt } from '@pet-friends/core/run-search';
import type { Search } from '@pet-friends/core/search-criteria';
import { shelfOf, type ShelfQuery } from '@pet-friends/core/shelf';
import type { Hit, VenueIndex } from '@/search/venue-index';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { venueIdOf, venueNumberOf } from '@/services/venues/stored-venue';
import { readSearch, type Query } from './queries';

// Every answer here comes from the index alone, whatever state the database is in.

/** A page of `GET /venues`, as JSON. */
export async function venuePageJson(
  context: Context,
  query: Query,
  { limit, cursor }: PageQuery,
): Promise<Buffer> {
  const { index } = context.venueSearch;
  const last = readCursor(cursor);
  const after = last && { millimetres: last[0], number: venueNumberOf(last[1]) ?? 0 };
  const search = await readSearch(context, query);
  let hits: Hit[] = [];
  const { closeMatches, furtherOff } = attempt(index, search, (criteria) => {
    const page = index.page(criteria, limit + 1, after);
    hits = page.hits;
    return page.hasSeenAny;
  });
  const { rows, nextCursor } = cutPage(hits, limit, (hit) => [
    hit.millimetres,
    venueIdOf(hit.number),
  ]);
  const rest: Omit<OutputOf<typeof venueSearchEndpoints.search>, 'venues'> = {
    nextCursor,
    closeMatches,
    understood: search.understood,
    furtherOff: furtherOff.length > 0 ? index.listed(furtherOff, query.at) : [],
  };
  return index.listJson('{"venues":', rows, `,${JSON.stringify(rest).slice(1)}`, query.at);
}

/** The first venues of a search, for other services. */
export async function listVenues(
  context: Context,
  query: Query,
  limit: number,
): Promise<ListedVenue[]> {
  const { index } = context.venueSearch;
  const { criteria } = attempt(index, await readSearch(context, query));
  return criteria ? index.listed(index.nearest(criteria, limit), query.at) : [];
}

export function countMatches(index: VenueIndex, search: Search): number {
  let total = 0;
  attempt(index, search, (criteria) => (total = index.count(criteria)) > 0);
  return total;
}

export async function countVenues(context: Context, query: Query): Promise<number> {
  return countMatches(context.venueSearch.index, await readSearch(context, query));
}

export async function mapVenues(
  context: Context,
  query: Query,
  view: MapView,
): Promise<OutputOf<typeof venueSearchEndpoints.map>> {
  const { index } = context.venueSearch;
  const search = await readSearch(context, query);
  const { criteria } = attempt(index, search);
  const map = criteria
    ? index.map(criteria, view)
    : { total: 0, venues: [], clusters: [], outlines: [] };
  return { ...map, understood: search.understood };
}

export function listShelf({ venueSearch: { index } }: Context, query: ShelfQuery): ListedVenue[] {
  return index.listed(shelfOf(index, query), query.at);
}

export function listEmergencyVets(
  { venueSearch: { index } }: Context,
  from: LatLon,
  at: number,
): EmergencyVet[] {
  // Each group has its own limit, so a list kept for tonight still has the nearest that are shut now.
  const vets = emergencyGroups(from, at)
    .flatMap((group) => index.nearest(group, LIMITS.page.max))
    .flatMap((hit) => index.kept(hit, at) ?? []);
  return rankEmergencyVets(vets, from, at);
}
