import type { QueuedReport } from '@pet-friends/contracts/reports';

/** The oldest report of a matter, with all of that matter's reports. */
export type Matter = QueuedReport & { reports: QueuedReport[] };

export function groupByMatter(reports: QueuedReport[]): Matter[] {
  const matters = new Map<string, Matter>();
  for (const report of reports) {
    const matter = matters.get(report.matter) ?? { ...report, reports: [] };
    matter.reports.push(report);
    matters.set(report.matter, matter);
  }
  return [...matters.values()];
}
