import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type OutboxParams = { SetAside: undefined };

export const outboxRoutes: StackRoutes<OutboxParams> = {
  SetAside: {
    path: 'set-aside',
    title: 'outbox.title',
    screen: lazyScreen(
      async () => (await import('@/screens/outbox/SetAsideScreen')).SetAsideScreen,
    ),
  },
};
