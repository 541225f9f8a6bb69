import type { Report, Verdict } from '@pet-friends/contracts/reports';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { AppError, fieldError, notFound } from '@/services/app-error';
import { removeMessage } from '@/services/chat/moderation';
import type { Context, Live } from '@/services/context';
import { eraseDog } from '@/services/dogs/write-dogs';
import { removeComment } from '@/services/feed/write-comments';
import { announceFeedChange } from '@/services/feed/announce';
import { removePost, setPostHidden } from '@/services/feed/write-posts';
import { purgeDeletedMedia } from '@/services/media/purge';
import { memberLock } from '@/services/member-lock';
import { removeTip } from '@/services/venues/moderation';
import { removeVenuePhoto } from '@/services/venues/photos';
import { closeVenue } from '@/services/venues/write-venues';
import { addPlace, correctPlace } from './place-verdicts';
import { suggestedPlaceOf, toReport, type ReportRow } from './report-rows';
import { setSuspended } from './suspensions';

/** What is left to tell open sockets after the commit. */
type Announcement = ((live: Live) => void) | void;

const REMOVERS: Partial<
  Record<Report['targetType'], (trx: Trx, id: string) => Promise<Announcement>>
> = {
  post: removePost,
  comment: removeComment,
  dog: eraseDog,
  message: removeMessage,
  tip: removeTip,
  venue_photo: removeVenuePhoto,
};

function doesNotApply(): AppError {
  return fieldError('action', 'This action does not apply to this report.');
}

function removeContent(trx: Trx, { targetType, targetId }: ReportRow): Promise<Announcement> {
  const remove = REMOVERS[targetType];
  if (!remove) throw doesNotApply();
  return remove(trx, targetId);
}

async function keepContent(trx: Trx, { targetType, targetId }: ReportRow): Promise<void> {
  if (targetType === 'post') await setPostHidden(trx, targetId, false);
}

async function carryOut(
  trx: Trx,
  report: ReportRow,
  verdict: Verdict,
  now: number,
): Promise<Announcement> {
  switch (verdict.action) {
    case 'dismiss':
      return keepContent(trx, report);
    case 'remove':
      return removeContent(trx, report);
    case 'suspend':
      if (report.authorId === null) throw doesNotApply();
      await setSuspended(trx, report.authorId, true);
      return verdict.removeContent ? removeContent(trx, report) : keepContent(trx, report);
    case 'correct_venue':
      if (report.targetType !== 'venue') throw doesNotApply();
      return correctPlace(trx, report.targetId, verdict.changes, now);
    case 'close_venue':
      if (report.targetType !== 'venue') throw doesNotApply();
      return closeVenue(trx, report.targetId);
    case 'add_venue': {
      const suggested = suggestedPlaceOf(report);
      if (!suggested) throw doesNotApply();
      await addPlace(trx, { ...suggested, ...verdict.changes }, now);
    }
  }
}

/** Carries out a verdict, and closes every open report of the same matter. */
export async function decideReport(
  context: Context,
  moderatorId: string,
  id: string,
  verdict: Verdict,
): Promise<Report> {
  const { db } = context;
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('report'));
  const { matter, authorId } = report;
  if (verdict.action === 'suspend' && authorId === moderatorId) {
    throw fieldError('action', 'You cannot suspend yourself.');
  }

  const status = verdict.action === 'dismiss' ? 'dismissed' : 'actioned';
  const announce = await db.transaction().execute(async (trx) => {
    await lockNames(trx, `matter:${matter}`, ...(authorId ? [memberLock(authorId)] : []));
    const closed = await trx
      .updateTable('reports')
      .set({ status })
      .where('matter', '=', matter)
      .where('status', '=', 'open')
      .returning('id')
      .execute();
    if (!closed.some((row) => row.id === id)) {
      throw new AppError('conflict', 'A moderator has already decided this report.');
    }
    return carryOut(trx, report, verdict, context.now());
  });

  if (announce) announce(context.live);
  if (report.targetType === 'post') announceFeedChange(context);
  await Promise.all([purgeDeletedMedia(context), context.venueSearch.catchUp()]);
  return toReport({ ...report, status });
}
