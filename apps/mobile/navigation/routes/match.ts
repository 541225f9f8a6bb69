import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type MatchParams = { Admirers: { dogId: string } };

export const matchRoutes: StackRoutes<MatchParams> = {
  Admirers: {
    path: 'dogs/:dogId/likes',
    title: 'match.admirers.title',
    screen: memberScreen('AdmirersScreen'),
  },
};
