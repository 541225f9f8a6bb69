import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type ReportParams = { ModerationQueue: undefined; Suspensions: undefined };

export const reportRoutes: StackRoutes<ReportParams> = {
  ModerationQueue: {
    path: 'moderation',
    title: 'reports.queue.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/ModerationQueueScreen')).ModerationQueueScreen,
    ),
  },
  Suspensions: {
    path: 'moderation/suspensions',
    title: 'reports.suspended.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/SuspensionsScreen')).SuspensionsScreen,
    ),
  },
};
