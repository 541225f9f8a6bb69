import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';
import type * as Desk from '@/screens/reports/desk';

export type ReportParams = {
  ModerationQueue: undefined;
  DecidedReports: undefined;
  Suspensions: undefined;
  Overview: undefined;
  MemberRecord: { id: string };
  EditVenue: { id: string };
};

const loadDesk = (): Promise<typeof Desk> => import('@/screens/reports/desk');

export const reportRoutes: StackRoutes<ReportParams> = {
  ModerationQueue: {
    path: 'moderation',
    title: 'reports.queue.title',
    screen: lazyScreen(async () => (await loadDesk()).ModerationQueueScreen),
  },
  DecidedReports: {
    path: 'moderation/decided',
    title: 'reports.decided.title',
    screen: lazyScreen(async () => (await loadDesk()).DecidedReportsScreen),
  },
  Overview: {
    path: 'moderation/overview',
    title: 'reports.overview.title',
    screen: lazyScreen(async () => (await loadDesk()).OverviewScreen),
  },
  MemberRecord: {
    path: 'moderation/members/:id',
    title: 'reports.record.title',
    screen: lazyScreen(async () => (await loadDesk()).MemberRecordScreen),
  },
  EditVenue: {
    path: 'moderation/places/:id',
    title: 'reports.venue.edit',
    screen: lazyScreen(async () => (await loadDesk()).EditVenueScreen),
  },
  Suspensions: {
    path: 'moderation/suspensions',
    title: 'reports.suspended.title',
    screen: lazyScreen(async () => (await loadDesk()).SuspensionsScreen),
  },
};
