import { authEndpoints } from '@pet-friends/contracts/auth';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = ({ newAddress }) => [
  exercise(authEndpoints.signIn, ({ email, password }) => ({ body: { email, password } })),
  exercise(authEndpoints.signIn, ({ password }) => ({ body: { email: newAddress(), password } })),
  exercise(authEndpoints.signOut, () => ({}), { disposable: true }),
];
