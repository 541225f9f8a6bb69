import { billingEndpoints } from '@pet-friends/contracts/billing';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = async () => [
  exercise(billingEndpoints.purchase, () => ({ body: { tier: 'premium' as const } })),
  exercise(billingEndpoints.restore, () => ({})),
  exercise(billingEndpoints.cancel, () => ({})),
];
