import { systemEndpoints } from '@pet-friends/contracts/system';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { TOWN } from '../support/friends';
import type { TestMember } from '../support/test-server';

export const VET = { ...TOWN, tags: { amenity: 'veterinary', name: 'Night Vet' } };

/** The statuses of a search, the emergency list and `/health`. */
export async function lifelines({ send }: Pick<TestMember, 'send'>) {
  const [search, emergency, health] = await Promise.all([
    send(venueSearchEndpoints.search, { query: TOWN }),
    send(venueSearchEndpoints.emergency, { query: TOWN }),
    send(systemEndpoints.health),
  ]);
  return { search: search.status, emergency: emergency.status, health: health.status };
}

export const ALL_ANSWER = { search: 200, emergency: 200, health: 200 };
