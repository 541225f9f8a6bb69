import { verdictsOn, type Report, type Verdict } from '@pet-friends/contracts/reports';
import { AppError, fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { reviewPost, reviewPostsReportedBy } from './hiding';
import { moderate, type Moderation } from './moderate';
import { decideOnVenue, lockVenues, type VenueUndo } from './venue-verdicts';
import { isRemovable, removeContent, type Removed } from './removals';
import { requireReport, toReport, type ReportRow } from './report-rows';
import { refuseOwnSuspension, setSuspended } from './suspensions';

/** What a verdict changed. It is stored with its reports. */
export interface Undo extends VenueUndo {
  removed?: Removed;
  suspendedId?: string;
}

async function decideOnContent(
  moderation: Moderation,
  { id, targetType, targetId, authorId }: ReportRow,
  verdict: Verdict,
): Promise<Undo> {
  const undo: Undo = {};
  const suspends = verdict.action === 'suspend';
  if ((suspends ? verdict.removeContent : verdict.action === 'remove') && isRemovable(targetType)) {
    undo.removed = await removeContent(moderation, id, targetType, targetId);
  }
  if (targetType === 'post') await reviewPost(moderation, targetId);
  if (suspends && authorId && (await setSuspended(moderation, authorId, true))) {
    undo.suspendedId = authorId;
  }
  return undo;
}

/** Carries out a verdict, and closes every open report of the same matter. */
export async function decideReport(
  context: Context,
  moderatorId: string,
  id: string,
  verdict: Verdict,
): Promise<Report> {
  const report = await requireReport(context.db, id);
  const { matter, authorId } = report;
  const { action } = verdict;
  if (!verdictsOn(report.targetType).includes(action) || (action === 'suspend' && !authorId)) {
    throw fieldError('action', 'This action does not apply to this report.');
  }
  if (action === 'suspend') refuseOwnSuspension(moderatorId, authorId);

  const status = action === 'dismiss' ? 'dismissed' : 'actioned';
  const isOnVenue = report.targetType === 'venue' || report.targetType === 'suggested_place';
  await moderate(context, authorId, async (moderation) => {
    const { trx, now } = moderation;
    if (isOnVenue) await lockVenues(trx);
    const closed = await trx
      .updateTable('reports')
      .set({ status, verdict: action, moderatorId, decidedAt: now })
      .where((eb) => eb.and({ matter, status: 'open' }))
      .returning(['id', 'reporterId'])
      .execute();
    if (!closed.some((row) => row.id === id)) {
      throw new AppError('conflict', 'A moderator has already decided this report.');
    }
    const undo = await (isOnVenue ? decideOnVenue : decideOnContent)(moderation, report, verdict);
    await trx
      .updateTable('reports')
      .set({ undo: JSON.stringify(undo) })
      .where((eb) => eb.and({ matter, decidedAt: now, undo: null }))
      .execute();
    await reviewPostsReportedBy(
      moderation,
      closed.map((row) => row.reporterId),
    );
  });
  await context.venueSearch.catchUp();
  return toReport({ ...report, status });
}
