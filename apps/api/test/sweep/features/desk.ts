import { randomUUID } from 'node:crypto';
import { deskEndpoints as desk } from '@pet-friends/contracts/desk';
import { importVenues } from '../../support/venues';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ server, owner }) => {
  const spot = { lat: HOME.lat + 0.02, lon: HOME.lon };
  async function newVenue() {
    const tags = { amenity: 'cafe', name: randomUUID() };
    return (await importVenues(server, [{ ...spot, tags }]))[0]!;
  }
  const params = { id: await newVenue() };
  return [
    exercise(desk.overview),
    exercise(desk.readMember, () => ({ params: { id: owner.id } })),
    exercise(desk.readVenue, () => ({ params })),
    exercise(desk.editVenue, () => ({ params, body: { name: 'Nook', openingHours: 'Sat 9-5' } })),
    exercise(desk.mergeVenues, async () => ({ params, body: { duplicateId: await newVenue() } })),
    exercise(desk.findDuplicates, () => ({
      query: { ...spot, name: 'Nook', category: 'cafe' as const },
    })),
    exercise(desk.previewHours, () => ({ query: { ...spot, openingHours: 'Mo-Fr 9-5' } })),
  ];
};
