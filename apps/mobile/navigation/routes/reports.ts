import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type ReportParams = {
  ModerationQueue: undefined;
  DecidedReports: undefined;
  Suspensions: undefined;
  Overview: undefined;
  MemberRecord: { id: string };
  EditPlace: { id: string };
};

export const reportRoutes: StackRoutes<ReportParams> = {
  ModerationQueue: {
    path: 'moderation',
    title: 'reports.queue.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/QueueScreens')).ModerationQueueScreen,
    ),
  },
  DecidedReports: {
    path: 'moderation/decided',
    title: 'reports.decided.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/QueueScreens')).DecidedReportsScreen,
    ),
  },
  Overview: {
    path: 'moderation/overview',
    title: 'reports.overview.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/OverviewScreen')).OverviewScreen,
    ),
  },
  MemberRecord: {
    path: 'moderation/members/:id',
    title: 'reports.record.title',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/MemberRecordScreen')).MemberRecordScreen,
    ),
  },
  EditPlace: {
    path: 'moderation/places/:id',
    title: 'reports.place.edit',
    screen: lazyScreen(
      async () => (await import('@/screens/reports/EditPlaceScreen')).EditPlaceScreen,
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
