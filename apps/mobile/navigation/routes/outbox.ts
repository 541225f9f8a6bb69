import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type OutboxParams = { SetAside: undefined };

export const outboxRoutes: StackRoutes<OutboxParams> = {
  SetAside: {
    path: 'set-aside',
    title: 'outbox.title',
    screen: memberScreen('SetAsideScreen'),
  },
};
