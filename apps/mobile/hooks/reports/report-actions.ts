import { reportEndpoints, type Report, type ReportFields } from '@pet-friends/contracts/reports';
import { callApi } from '@/lib/api/call-api';

export function sendReport(body: ReportFields): Promise<Report> {
  return callApi(reportEndpoints.create, { body });
}
