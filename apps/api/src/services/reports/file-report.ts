import { randomUUID } from 'node:crypto';
import {
  REPORTS_THAT_HIDE,
  type Report,
  type ReportFields,
  type SuggestionFields,
} from '@pet-friends/contracts/reports';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { fieldError, notFound } from '@/services/app-error';
import { requireFriendId } from '@/services/chat/chats';
import type { Context } from '@/services/context';
import { announceFeedChange } from '@/services/feed/announce';
import { setPostHidden } from '@/services/feed/write-posts';
import { toReport, type ReportRow } from './report-rows';
import { readContent } from './reported-content';

type NewReport = Omit<ReportRow, 'authorId' | 'reporterId' | 'status' | 'createdAt'> & {
  reporterId: string;
};

export function fileReport(
  context: Context,
  reporterId: string,
  { id = randomUUID(), targetType, targetId, reason, venueProblem }: ReportFields,
): Promise<Report> {
  const target = `${targetType}:${targetId}`;
  const isVenue = targetType === 'venue';
  return store(context, {
    id,
    reporterId,
    targetType,
    targetId,
    matter: isVenue ? `${target}:${venueProblem ?? 'other'}` : target,
    reason,
    venueProblem: (isVenue && venueProblem) || null,
    place: null,
  });
}

export function suggestPlace(
  context: Context,
  reporterId: string,
  { id = randomUUID(), note, ...place }: SuggestionFields,
): Promise<Report> {
  return store(context, {
    id,
    reporterId,
    targetType: 'suggested_place',
    targetId: id,
    matter: `suggested_place:${id}`,
    reason: note,
    venueProblem: null,
    place: JSON.stringify(place),
  });
}

async function store(context: Context, report: NewReport): Promise<Report> {
  const { row, hidPost } = await context.db.transaction().execute(async (trx) => {
    await lockNames(trx, `matter:${report.matter}`, `report:${report.id}`);
    const earlier = await findEarlier(trx, report);
    if (earlier) return { row: earlier, hidPost: false };

    const authorId = report.place === null ? await requireAuthor(trx, report) : null;
    const row: ReportRow = { ...report, authorId, status: 'open', createdAt: context.now() };
    await trx.insertInto('reports').values(row).execute();
    return { row, hidPost: report.targetType === 'post' && (await hideIfDue(trx, report)) };
  });
  if (hidPost) announceFeedChange(context, { goneId: report.targetId });
  return toReport(row);
}

/** A post cannot be edited, so a member reports it once: the same three cannot hide it again. */
async function findEarlier(trx: Trx, report: NewReport): Promise<ReportRow | undefined> {
  const { id, reporterId, matter, reason, targetType } = report;
  const reports = trx.selectFrom('reports').selectAll();
  const replayed = await reports.where('id', '=', id).executeTakeFirst();
  if (replayed?.reporterId === reporterId) return replayed;
  if (replayed) throw fieldError('id', 'This id is taken.', 'conflict');
  return reports
    .where('reporterId', '=', reporterId)
    .where('matter', '=', matter)
    .$if(targetType !== 'post', (query) =>
      query.where('status', '=', 'open').where('reason', '=', reason),
    )
    .executeTakeFirst();
}

async function requireAuthor(trx: Trx, report: NewReport): Promise<string | null> {
  const { targetType, targetId, reporterId } = report;
  const [content] = await readContent(trx, targetType, [targetId]);
  if (!content) throw notFound('content');
  if (targetType === 'message') await requireOwnChat(trx, reporterId, targetId);
  return content.authorId;
}

/** Only its two friends can show a message to moderators, also once the friendship has ended. */
async function requireOwnChat(trx: Trx, memberId: string, messageId: string): Promise<void> {
  const { friendshipId } = await trx
    .selectFrom('messages')
    .select('friendshipId')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  await requireFriendId(trx, memberId, friendshipId);
}

async function hideIfDue(trx: Trx, { matter, targetId }: NewReport): Promise<boolean> {
  const reports = await trx
    .selectFrom('reports')
    .select('id')
    .where('matter', '=', matter)
    .where('status', '=', 'open')
    .where('reporterId', 'is not', null)
    .limit(REPORTS_THAT_HIDE)
    .execute();
  return reports.length === REPORTS_THAT_HIDE && setPostHidden(trx, targetId, true);
}
