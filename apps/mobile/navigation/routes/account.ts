import { memberScreen } from '@/navigation/screen-scripts';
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
    screen: memberScreen('PublicProfileScreen'),
  },
  StoredData: {
    path: 'profile/stored',
    title: 'account.stored.title',
    screen: memberScreen('StoredDataScreen'),
  },
  ChangeAddress: {
    path: 'profile/email',
    title: 'account.address.title',
    screen: memberScreen('ChangeAddressScreen'),
  },
  ChangePassword: {
    path: 'profile/password',
    title: 'account.password.title',
    screen: memberScreen('ChangePasswordScreen'),
  },
  RenewRecoveryCode: {
    path: 'profile/recovery-code',
    title: 'account.code.title',
    screen: memberScreen('RenewRecoveryCodeScreen'),
  },
  Devices: {
    path: 'profile/devices',
    title: 'account.devices.title',
    screen: memberScreen('DevicesScreen'),
  },
  Export: {
    path: 'profile/export',
    title: 'account.export.title',
    screen: memberScreen('ExportScreen'),
  },
  DeleteAccount: {
    path: 'profile/delete',
    title: 'account.remove.title',
    screen: memberScreen('DeleteAccountScreen'),
  },
};

export type SignedOutParams = { RecoverAccount: undefined };

export const signedOutRoutes: StackRoutes<SignedOutParams> = {
  RecoverAccount: {
    path: 'recover',
    title: 'account.recover.title',
    screen: memberScreen('RecoverAccountScreen'),
  },
};
