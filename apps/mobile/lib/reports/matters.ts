import type { QueuedReport, ReportedContent } from '@pet-friends/contracts/reports';

/** The first report of a matter, with all the reports that one verdict settles or settled. */
export type Matter = QueuedReport & { reports: QueuedReport[] };

export function groupByMatter(reports: QueuedReport[]): Matter[] {
  const matters = new Map<string, Matter>();
  for (const report of reports) {
    const key = `${report.matter} ${report.decision?.at}`;
    const matter = matters.get(key) ?? { ...report, reports: [] };
    matter.reports.push(report);
    matters.set(key, matter);
  }
  return [...matters.values()];
}

/** An author can edit a tip or a dog between two reports of it. */
export function versionsOf({ reports }: Matter): ReportedContent[] {
  const versions = reports.flatMap(({ content }) => content ?? []);
  return [...new Map(versions.map((content) => [JSON.stringify(content), content])).values()];
}
