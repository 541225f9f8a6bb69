import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type AccountParams = {
  PublicProfile: { id: string };
  StoredData: undefined;
  ChangeAddress: undefined;
  ChangePassword: undefined;
  RenewRecoveryCode: undefined;
  Devices: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const accountRoutes: StackRoutes<AccountParams> = {
  PublicProfile: {
    path: 'members/:id',
    title: 'account.publicProfile.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/PublicProfileScreen')).PublicProfileScreen,
    ),
  },
  StoredData: {
    path: 'profile/stored',
    title: 'account.stored.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/StoredDataScreen')).StoredDataScreen,
    ),
  },
  ChangeAddress: {
    path: 'profile/email',
    title: 'account.address.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/ChangeAddressScreen')).ChangeAddressScreen,
    ),
  },
  ChangePassword: {
    path: 'profile/password',
    title: 'account.password.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/ChangePasswordScreen')).ChangePasswordScreen,
    ),
  },
  RenewRecoveryCode: {
    path: 'profile/recovery-code',
    title: 'account.code.title',
    screen: lazyScreen(
      async () =>
        (await import('@/screens/account/RenewRecoveryCodeScreen')).RenewRecoveryCodeScreen,
    ),
  },
  Devices: {
    path: 'profile/devices',
    title: 'account.devices.title',
    screen: lazyScreen(async () => (await import('@/screens/account/DevicesScreen')).DevicesScreen),
  },
  Export: {
    path: 'profile/export',
    title: 'account.export.title',
    screen: lazyScreen(async () => (await import('@/screens/account/ExportScreen')).ExportScreen),
  },
  DeleteAccount: {
    path: 'profile/delete',
    title: 'account.remove.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/DeleteAccountScreen')).DeleteAccountScreen,
    ),
  },
};

export type SignedOutParams = { RecoverAccount: undefined };

export const signedOutRoutes: StackRoutes<SignedOutParams> = {
  RecoverAccount: {
    path: 'recover',
    title: 'account.recover.title',
    screen: lazyScreen(
      async () => (await import('@/screens/account/RecoverAccountScreen')).RecoverAccountScreen,
    ),
  },
};
