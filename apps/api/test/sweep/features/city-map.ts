import { cityMapEndpoints } from '@pet-friends/contracts/city-map';
import { importVenues } from '../../support/venues';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ server }) => {
  const [park = ''] = await importVenues(server, [
    { ...HOME, tags: { name: 'Tap Green', leisure: 'park' } },
  ]);
  return [
    exercise(cityMapEndpoints.coverage),
    exercise(cityMapEndpoints.tile, () => ({ params: { z: 14, x: 8802, y: 5373 }, query: {} })),
    exercise(cityMapEndpoints.locations, () => ({ query: { ...HOME, q: 'Berlin' } })),
    exercise(cityMapEndpoints.amenities, () => ({ query: { ...HOME, kind: 'water' } })),
    exercise(cityMapEndpoints.venueAmenities, () => ({ params: { id: park } })),
  ];
};
