import { reportEndpoints } from '@pet-friends/contracts/reports';
import type { Bind } from '@/http/bind';
import type { Context } from '@/services/context';
import { fileReport, suggestPlace } from '@/services/reports/file-report';
import { listOpenReports } from '@/services/reports/queue';
import { liftSuspension, listSuspended } from '@/services/reports/suspensions';
import { decideReport } from '@/services/reports/verdicts';

export function reportRoutes(bind: Bind, context: Context): void {
  bind(reportEndpoints.create, ({ caller, body }) => fileReport(context, caller.id, body));
  bind(reportEndpoints.suggestPlace, ({ caller, body }) => suggestPlace(context, caller.id, body));
  bind(reportEndpoints.listOpen, ({ query }) => listOpenReports(context, query));
  bind(reportEndpoints.decide, ({ caller, params, body }) =>
    decideReport(context, caller.id, params.id, body),
  );
  bind(reportEndpoints.listSuspended, ({ query }) => listSuspended(context, query));
  bind(reportEndpoints.liftSuspension, ({ params }) => liftSuspension(context, params.id));
}
