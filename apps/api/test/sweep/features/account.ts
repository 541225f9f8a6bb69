import { accountEndpoints } from '@pet-friends/contracts/account';
import { exercise, type FeatureSweep } from '../exercise';

const DISPOSABLE = { disposable: true };

export const sweep: FeatureSweep = ({ newAddress }) => [
  exercise(
    accountEndpoints.changeAddress,
    ({ password }) => ({ body: { email: newAddress(), password } }),
    DISPOSABLE,
  ),
  exercise(accountEndpoints.changePassword, ({ password }) => ({
    body: { password, newPassword: password },
  })),
  exercise(accountEndpoints.renewRecoveryCode, ({ password }) => ({ body: { password } })),
  exercise(accountEndpoints.checkRecoveryCode, () => ({ body: { recoveryCode: 'AAAAA' } })),
  exercise(accountEndpoints.exportData, ({ password }) => ({ body: { password } })),
  exercise(accountEndpoints.remove, ({ password }) => ({ body: { password } }), DISPOSABLE),
];
