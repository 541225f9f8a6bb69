import type { PageQuery } from '@pet-friends/contracts/fields';
import type { QueuedReport, ReportedContent } from '@pet-friends/contracts/reports';
import type { Db } from '@/db/database';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';
import { suggestedPlaceOf, toReport, type ReportRow } from './report-rows';
import { NO_CONTENT, readContent } from './reported-content';

/** Reads the rows' content with one query for each kind, and returns a way to look it up. */
async function contentFinder(
  db: Db,
  rows: ReportRow[],
): Promise<(row: ReportRow) => ReportedContent | null> {
  const found = new Map<string, ReportedContent>();
  for (const type of new Set(rows.map((row) => row.targetType))) {
    const ids = rows.filter((row) => row.targetType === type).map((row) => row.targetId);
    for (const content of await readContent(db, type, ids)) {
      found.set(`${type}:${content.id}`, content);
    }
  }
  return (row) => {
    const place = suggestedPlaceOf(row);
    if (place) return { ...NO_CONTENT, subject: place.name, place };
    return found.get(`${row.targetType}:${row.targetId}`) ?? null;
  };
}

export async function listOpenReports(
  { db }: Context,
  page: PageQuery,
): Promise<{ reports: QueuedReport[]; nextCursor: string | null }> {
  const query = db
    .selectFrom('reports')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .leftJoin('users as author', 'author.id', 'reports.authorId')
    .selectAll('reports')
    .select([
      'reporter.username as reporterName',
      'author.username as authorName',
      'author.status as authorStatus',
    ])
    .where('reports.status', '=', 'open');
  const { rows, nextCursor } = await readPage(
    query,
    ['reports.createdAt', 'reports.id'],
    'asc',
    page,
  );
  const contentOf = await contentFinder(db, rows);
  const reports = rows.map((row) => ({
    ...toReport(row),
    matter: row.matter,
    reporter: row.reporterId === null ? null : { id: row.reporterId, username: row.reporterName },
    author: row.authorId === null ? null : { id: row.authorId, username: row.authorName },
    authorSuspended: row.authorStatus === 'suspended',
    content: contentOf(row),
  }));
  return { reports, nextCursor };
}
