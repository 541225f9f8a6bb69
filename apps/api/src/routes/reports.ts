import { noticeEndpoints } from '@pet-friends/contracts/notices';
import { reportEndpoints } from '@pet-friends/contracts/reports';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { fileReport, suggestVenue } from '@/services/reports/file-report';
import { acknowledgeNotice, listNotices } from '@/services/reports/notices';
import { countOpenReports, listReports } from '@/services/reports/queue';
import { liftSuspension, listSuspended, suspendMember } from '@/services/reports/suspensions';
import { undoVerdict } from '@/services/reports/undo';
import { decideReport } from '@/services/reports/verdicts';

export function reportRoutes(bind: Bind, context: Context): void {
  bind(reportEndpoints.create, ({ caller, body }) => fileReport(context, caller.id, body));
  bind(reportEndpoints.suggestVenue, ({ caller, body }) => suggestVenue(context, caller.id, body));
  bind(reportEndpoints.listOpen, ({ query }) => listReports(context, query));
  bind(reportEndpoints.countOpen, () => countOpenReports(context));
  bind(reportEndpoints.decide, ({ caller, params, body }) =>
    decideReport(context, caller.id, params.id, body),
  );
  bind(reportEndpoints.undo, ({ params }) => undoVerdict(context, params.id));
  bind(reportEndpoints.suspend, ({ caller, params }) =>
    suspendMember(context, caller.id, params.id),
  );
  bind(reportEndpoints.listSuspended, ({ query }) => listSuspended(context, query));
  bind(reportEndpoints.liftSuspension, ({ params }) => liftSuspension(context, params.id));
  bind(noticeEndpoints.list, ({ caller, query }) => listNotices(context, caller.id, query));
  bind(noticeEndpoints.acknowledge, ({ caller, params }) =>
    acknowledgeNotice(context, caller.id, params.id),
  );
}
