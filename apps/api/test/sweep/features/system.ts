import { systemEndpoints } from '@pet-friends/contracts/system';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = () => [
  exercise(systemEndpoints.health),
  exercise(systemEndpoints.appSettings),
];
