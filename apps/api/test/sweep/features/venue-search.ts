import { venueSearchEndpoints } from '@pet-friends/contracts/venue-search';
import { importVenues } from '../../support/venues';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ server }) => {
  await importVenues(server, [
    { ...HOME, tags: { name: 'Corner Café', amenity: 'cafe', dog: 'yes' } },
    { ...HOME, tags: { name: 'Night Vet', amenity: 'veterinary', opening_hours: '24/7' } },
  ]);
  return [
    exercise(venueSearchEndpoints.search, () => ({
      query: { ...HOME, radius: 1000, q: 'corner' },
    })),
    exercise(venueSearchEndpoints.count, () => ({ query: { ...HOME, q: 'open vet' } })),
    exercise(venueSearchEndpoints.map, () => ({
      query: { ...HOME, west: -180, south: -80, east: 180, north: 80 },
    })),
    exercise(venueSearchEndpoints.shelf, () => ({ query: { ...HOME, dogSize: 'large' } })),
    exercise(venueSearchEndpoints.waysOut, () => ({ query: { ...HOME, minRating: 4 } })),
    exercise(venueSearchEndpoints.emergency, () => ({ query: HOME })),
    exercise(venueSearchEndpoints.area, () => ({ query: HOME })),
  ];
};
