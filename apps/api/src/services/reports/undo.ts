import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@pet-friends/core/time';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { removePost } from '@/services/feed/write-posts';
import { purgeDeletedMedia } from '@/services/media/purge';
import { releaseFiles } from './evidence';
import { reviewPostsReportedBy } from './hiding';
import { moderate } from './moderate';
import { lockVenues, undoOnVenue } from './venue-verdicts';
import { restoreContent } from './removals';
import { requireReport } from './report-rows';
import { setSuspended } from './suspensions';
import type { Undo } from './verdicts';

const UNDO_WINDOW_MS = 30 * DAY_MS;
const REOPENED = {
  status: 'open',
  verdict: null,
  moderatorId: null,
  decidedAt: null,
  undo: null,
} as const;

/** Takes back what the verdict did, and returns its reports to the queue. */
export async function undoVerdict(context: Context, id: string): Promise<void> {
  const { authorId, targetType } = await requireReport(context.db, id);
  await moderate(context, authorId, async (moderation) => {
    const { trx } = moderation;
    if (targetType === 'venue') await lockVenues(trx);
    const report = await requireReport(trx, id);
    const { matter, decidedAt } = report;
    if (decidedAt === null) throw new AppError('conflict', 'This verdict has already been undone.');
    if (report.undo === null) throw new AppError('conflict', 'This verdict is final.');

    const reopened = await trx
      .updateTable('reports')
      .set(REOPENED)
      .where((eb) => eb.and({ matter, decidedAt }))
      .returning('reporterId')
      .execute();
    const undo = JSON.parse(report.undo) as Undo;
    if (undo.removed) await restoreContent(moderation, undo.removed);
    if (undo.suspendedId) await setSuspended(moderation, undo.suspendedId, false);
    await undoOnVenue(moderation, report, undo);
    await reviewPostsReportedBy(
      moderation,
      reopened.map((row) => row.reporterId),
    );
  });
  await context.venueSearch.catchUp();
}

/** Erases what was kept for undoing old verdicts, the files of removed content included. */
export async function finaliseVerdicts(context: Context): Promise<void> {
  const before = context.now() - UNDO_WINDOW_MS;
  const due = await context.db
    .selectFrom('reports')
    .select(['id', 'undo'])
    .where('undo', 'is not', null)
    .where('decidedAt', '<', before)
    .execute();
  for (const { id, undo } of due) {
    await moderate(context, null, async ({ trx }) => {
      const { numUpdatedRows } = await trx
        .updateTable('reports')
        .set({ undo: null })
        .where('id', '=', id)
        .where('decidedAt', '<', before)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) return;
      const { removed } = JSON.parse(undo ?? '{}') as Undo;
      if (removed?.type === 'post') await removePost(trx, removed.content.id);
      await releaseFiles(trx, id);
    });
    await setImmediate();
  }
  if (due.length > 0) await purgeDeletedMedia(context);
}
