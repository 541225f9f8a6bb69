import type { LinkingOptions } from '@react-navigation/native';
import { SERVER_URL } from '@/lib/server-address';
import { signedOutRoutes } from './routes/account';
import { STACK_ROUTES, type RootParams } from './stack-routes';
import { TAB_ROUTES } from './tab-routes';

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

/** Page addresses start with /app, clear of the API's routes. */
export const LINKING: LinkingOptions<RootParams> = {
  prefixes: ['petfriends://', SERVER_URL],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Onboarding: 'welcome',
      FirstDog: 'welcome/dog',
      Tabs: { screens: pathsOf(TAB_ROUTES) },
      ...pathsOf({ ...signedOutRoutes, ...STACK_ROUTES }),
    },
  },
};
