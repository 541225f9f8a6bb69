import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { METRES_PER_DEGREE } from '@pet-friends/core/distance';
import { startTestServer } from '../support/test-server';
import { importVenues } from '../support/venues';

export const HERE = { lat: 49.3, lon: 8.8 };

export function north(metres: number, from = HERE) {
  return { lat: from.lat + metres / METRES_PER_DEGREE, lon: from.lon };
}

export const cafe = (name: string, tags = {}) => ({ amenity: 'cafe', name, ...tags });
export const park = (name: string, tags = {}) => ({ leisure: 'park', name, ...tags });
export const vet = (name: string, tags = {}) => ({ amenity: 'veterinary', name, ...tags });

/** A server with these venues, 100 m apart in a line north of `from`. */
export async function startSearching(venues: Record<string, string>[] = [], from = HERE) {
  const server = await startTestServer();
  const member = await server.member('ada');
  const ids = await importVenues(
    server,
    venues.map((tags, index) => ({ ...north(100 * (index + 1), from), tags })),
  );
  const search = (query = {}) =>
    member.call(venueSearchEndpoints.search, { query: { ...from, ...query } });
  const names = async (query = {}) => (await search(query)).venues.map(({ name }) => name);
  return { server, member, ids, search, names };
}
