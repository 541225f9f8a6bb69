import { accountEndpoints } from '@pet-friends/contracts/account';
import { authEndpoints } from '@pet-friends/contracts/auth';
import { exercise, type FeatureSweep } from '../exercise';

export const sweep: FeatureSweep = ({ newAddress }) => [
  exercise(authEndpoints.signIn, ({ email, password }) => ({ body: { email, password } })),
  exercise(authEndpoints.signIn, ({ password }) => ({
    body: { email: newAddress(), password, create: true },
  })),
  exercise(
    authEndpoints.recover,
    async ({ call, email, password }) => {
      const { recoveryCode } = await call(accountEndpoints.renewRecoveryCode, {
        body: { password },
      });
      return { body: { email, recoveryCode, newPassword: password } };
    },
    { disposable: true },
  ),
  exercise(authEndpoints.signOut, () => ({}), { disposable: true }),
  exercise(authEndpoints.listDevices),
  exercise(
    authEndpoints.signOutDevice,
    async ({ call }) => ({
      params: { id: (await call(authEndpoints.listDevices)).devices[0]!.id },
    }),
    { disposable: true },
  ),
  exercise(authEndpoints.signOutOtherDevices),
];
