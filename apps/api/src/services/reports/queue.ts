import type { PageQuery } from '@pet-friends/contracts/fields';
import type { QueuedReport, ReportedContent } from '@pet-friends/contracts/reports';
import type { Db } from '@/db/database';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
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
  { limit, cursor }: PageQuery,
): Promise<{ reports: QueuedReport[]; nextCursor: string | null }> {
  const from = readCursor(cursor);
  let query = db
    .selectFrom('reports')
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .leftJoin('users as author', 'author.id', 'reports.authorId')
    .selectAll('reports')
    .select([
      'reporter.username as reporterName',
      'author.username as authorName',
      'author.status as authorStatus',
    ])
    .where('reports.status', '=', 'open')
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(limit + 1);
  if (from) {
    query = query.where((eb) =>
      eb(eb.refTuple('reports.createdAt', 'reports.id'), '>', eb.tuple(...from)),
    );
  }
  const { rows, nextCursor } = cutPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.id,
  ]);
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
