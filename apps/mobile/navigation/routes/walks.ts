import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type WalkParams = { ActiveWalk: undefined; PastWalk: { id: string } };

export const walkRoutes: StackRoutes<WalkParams> = {
  ActiveWalk: {
    path: 'active-walk',
    title: 'walks.activeTitle',
    screen: memberScreen('ActiveWalkScreen'),
  },
  PastWalk: {
    path: 'walks/:id',
    title: 'walks.pastTitle',
    screen: memberScreen('PastWalkScreen'),
  },
};
