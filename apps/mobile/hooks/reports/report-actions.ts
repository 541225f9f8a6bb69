import { reportEndpoints, type ReportFields } from '@pet-friends/contracts/reports';
import { callApi } from '@/lib/api/call-api';

export async function sendReport(body: ReportFields): Promise<void> {
  await callApi(reportEndpoints.create, { body });
}
