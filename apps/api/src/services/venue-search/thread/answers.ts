import type { OutputOf } from '@pet-friends/contracts/declare';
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
import { cutPage, type ListPosition } from '@/services/cursors';
import { venueIdOf, venueNumberOf } from '@/services/venues/stored-venue';
import type { Query } from '../queries';
import type { SearchContext } from './context';
import { readSearch } from './read-text';

// Every answer here comes from the index alone, whatever state the database is in.

/** A page of `GET /venues`, in the form of `listJson`, as the one item of a list. */
export async function venuePageJson(
  context: SearchContext,
  query: Query,
  limit: number,
  last?: ListPosition,
): Promise<string[]> {
  const { index } = context;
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
  return [index.listJson('{"venues":', rows, `,${JSON.stringify(rest).slice(1)}`, query.at)];
}

/** The first venues of a search, for other services. */
export async function listVenues(
  context: SearchContext,
  query: Query,
  limit: number,
): Promise<ListedVenue[]> {
  const { index } = context;
  const { criteria } = attempt(index, await readSearch(context, query));
  return criteria ? index.listed(index.nearest(criteria, limit), query.at) : [];
}

export function countMatches(index: VenueIndex, search: Search): number {
  let total = 0;
  attempt(index, search, (criteria) => (total = index.count(criteria)) > 0);
  return total;
}

export async function countVenues(context: SearchContext, query: Query): Promise<number> {
  return countMatches(context.index, await readSearch(context, query));
}

export async function mapVenues(
  context: SearchContext,
  query: Query,
  view: MapView,
): Promise<OutputOf<typeof venueSearchEndpoints.map>> {
  const { index } = context;
  const search = await readSearch(context, query);
  const { criteria } = attempt(index, search);
  const map = criteria
    ? index.map(criteria, view)
    : { total: 0, venues: [], clusters: [], outlines: [] };
  return { ...map, understood: search.understood };
}

export function listShelf({ index }: SearchContext, query: ShelfQuery): ListedVenue[] {
  return index.listed(shelfOf(index, query), query.at);
}

export function listEmergencyVets(
  { index }: SearchContext,
  from: LatLon,
  at: number,
  limit?: number,
): EmergencyVet[] {
  // Each group has its own limit, so a list kept for tonight still has the nearest that are shut now.
  const vets = emergencyGroups(from, at)
    .flatMap((group) => index.nearest(group, LIMITS.page.max))
    .flatMap((hit) => index.kept(hit, at) ?? []);
  return rankEmergencyVets(vets, from, at).slice(0, limit);
}
