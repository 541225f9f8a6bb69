import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type SettingsParams = { Settings: undefined; Invite: undefined };

export const settingsRoutes: StackRoutes<SettingsParams> = {
  Settings: {
    path: 'settings',
    title: 'settings.title',
    screen: lazyScreen(
      async () => (await import('@/screens/settings/PreferencesScreen')).PreferencesScreen,
    ),
  },
  Invite: {
    path: 'invite',
    title: 'settings.invite.title',
    screen: lazyScreen(async () => (await import('@/screens/settings/InviteScreen')).InviteScreen),
  },
};
