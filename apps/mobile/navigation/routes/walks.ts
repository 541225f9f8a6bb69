import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type WalkParams = { ActiveWalk: undefined; PastWalk: { id: string } };

export const walkRoutes: StackRoutes<WalkParams> = {
  ActiveWalk: {
    path: 'active-walk',
    title: 'walks.activeTitle',
    screen: lazyScreen(
      async () => (await import('@/screens/walks/ActiveWalkScreen')).ActiveWalkScreen,
    ),
  },
  PastWalk: {
    path: 'walks/:id',
    title: 'walks.pastTitle',
    screen: lazyScreen(async () => (await import('@/screens/walks/PastWalkScreen')).PastWalkScreen),
  },
};
