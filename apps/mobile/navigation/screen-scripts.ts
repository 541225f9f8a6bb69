import type { FunctionComponent } from 'react';
import { lazyScreen } from './lazy-screen';

// Metro moves whatever two lazy scripts share into the script that loads first, so there are few.

type PropsOf<Screen> = Screen extends FunctionComponent<infer Props> ? Props & object : never;

function screensIn<Screens>(
  importScript: () => Promise<Screens>,
): <Name extends keyof Screens>(name: Name) => FunctionComponent<PropsOf<Screens[Name]>> {
  return (name) =>
    lazyScreen(async () => (await importScript())[name] as FunctionComponent<object>);
}

export const joiningScreen = screensIn(() => import('@/screens/joining-screens'));
export const venueScreen = screensIn(() => import('@/screens/venues/venue-pages'));
export const memberScreen = screensIn(() => import('@/screens/member-screens'));
