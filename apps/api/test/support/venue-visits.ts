import { venueSearchEndpoints, type VenueSearchInput } from '@pet-friends/contracts/venue-search';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { samplePhoto } from './samples';
import { startTestServer, type TestMember } from './test-server';
import { importVenues } from './venues';

export const CAFE_AT = { lat: 52.52, lon: 13.4 };

/** A server with one café and three members. */
export async function openCafe(tags: Record<string, string> = {}) {
  const server = await startTestServer();
  async function importCafe(changed: Record<string, string>) {
    const cafe = { id: 'node/1', amenity: 'cafe', name: 'Corner Cup', ...changed };
    return (await importVenues(server, [{ ...CAFE_AT, tags: cafe }]))[0]!;
  }
  const id = await importCafe(tags);
  const params = { id };
  const ada = await server.member('ada');
  const read = (member = ada) => member.call(venueEndpoints.read, { params, query: {} });
  return {
    server,
    id,
    params,
    ada,
    bob: await server.member('bob'),
    cat: await server.member('cat'),
    importCafe,
    read,
    readFact: async (fact: DogFact) => (await read()).facts.find((told) => told.fact === fact)!,
    search: async (query: Partial<VenueSearchInput> = {}) =>
      (await ada.call(venueSearchEndpoints.search, { query: { ...CAFE_AT, ...query } })).venues,
    say: (member: TestMember, fact: DogFact, value: FactValue) =>
      member.call(venueEndpoints.setFact, { params: { id, fact }, body: { value } }),
    rate: (member: TestMember, stars: number, tip?: string) =>
      member.call(venueEndpoints.rate, { params, body: { stars, tip } }),
    async addPhoto(member: TestMember) {
      const { key } = JSON.parse((await member.upload(await samplePhoto())).text);
      const photo = await member.call(venueEndpoints.addPhoto, { params, body: { key } });
      return { ...photo, key: key as string };
    },
  };
}
