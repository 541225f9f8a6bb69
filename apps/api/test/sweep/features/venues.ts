import { venueEndpoints } from '@pet-friends/contracts/venues';
import { importPlaces } from '../../support/venues';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ server }) => {
  await importPlaces(server, [
    { ...HOME, tags: { name: 'Corner Café', amenity: 'cafe', dog: 'yes' } },
    { ...HOME, tags: { name: 'Night Vet', amenity: 'veterinary', opening_hours: '24/7' } },
  ]);
  return [
    exercise(venueEndpoints.search, () => ({ query: { ...HOME, radius: 1000, q: 'corner' } })),
    exercise(venueEndpoints.waysOut, () => ({ query: { ...HOME, minRating: 4 } })),
    exercise(venueEndpoints.emergency, () => ({ query: HOME })),
    exercise(venueEndpoints.area, () => ({ query: HOME })),
  ];
};
