import { fileURLToPath } from 'node:url';
import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { expect } from '@playwright/test';
import type { Member } from './members';
import type { Server } from './server';

export const CENTRE = { lat: 52.52, lon: 13.4 };

/** Puts a few invented places round the centre, in place of the samples. Gives their ids by name. */
export async function importPlaces(server: Server, member: Member) {
  await server.cli('import-venues', fileURLToPath(new URL('places.csv', import.meta.url)));
  const nearby = async () =>
    (await member.call(venueSearchEndpoints.search, { query: CENTRE })).venues;
  await expect
    .poll(async () => (await nearby()).map(({ sample }) => sample))
    .toEqual(Array(8).fill(false));
  const places = await nearby();
  return (name: string) => places.find((place) => place.name.includes(name))!.id;
}
