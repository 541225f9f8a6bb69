import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

export type ReportParams = {
  ModerationQueue: undefined;
  DecidedReports: undefined;
  Suspensions: undefined;
  Overview: undefined;
  MemberRecord: { id: string };
  EditVenue: { id: string };
};

export const reportRoutes: StackRoutes<ReportParams> = {
  ModerationQueue: {
    path: 'moderation',
    title: 'reports.queue.title',
    screen: memberScreen('ModerationQueueScreen'),
  },
  DecidedReports: {
    path: 'moderation/decided',
    title: 'reports.decided.title',
    screen: memberScreen('DecidedReportsScreen'),
  },
  Overview: {
    path: 'moderation/overview',
    title: 'reports.overview.title',
    screen: memberScreen('OverviewScreen'),
  },
  MemberRecord: {
    path: 'moderation/members/:id',
    title: 'reports.record.title',
    screen: memberScreen('MemberRecordScreen'),
  },
  EditVenue: {
    path: 'moderation/places/:id',
    title: 'reports.venue.edit',
    screen: memberScreen('EditVenueScreen'),
  },
  Suspensions: {
    path: 'moderation/suspensions',
    title: 'reports.suspended.title',
    screen: memberScreen('SuspensionsScreen'),
  },
};
