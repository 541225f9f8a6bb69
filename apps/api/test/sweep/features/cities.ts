import { cityEndpoints } from '@pet-friends/contracts/cities';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = () => [
  exercise(cityEndpoints.search, () => ({ query: { q: 'Berlin' } })),
];
