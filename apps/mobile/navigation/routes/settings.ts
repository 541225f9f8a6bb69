import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type SettingsParams = { Settings: undefined; Invite: undefined };

export const settingsRoutes: StackRoutes<SettingsParams> = {
  Settings: {
    path: 'settings',
    title: 'settings.title',
    screen: memberScreen('PreferencesScreen'),
  },
  Invite: {
    path: 'invite',
    title: 'settings.invite.title',
    screen: memberScreen('InviteScreen'),
  },
};
