import { randomUUID } from 'node:crypto';
import type { Report, ReportFields, SuggestionFields } from '@pet-friends/contracts/reports';
import type { Trx } from '@/db/database';
import { fieldError, notFound } from '@/services/app-error';
import { requireFriendId } from '@/services/chat/chats';
import type { Context } from '@/services/context';
import { addressMaskFor } from '@/services/members/own-address';
import { evidenceOf, isSameContent, keepFiles } from './evidence';
import { reviewPost } from './hiding';
import { moderate } from './moderate';
import { maskSuggestion, toReport, type ReportRow } from './report-rows';
import { readContent, type FoundContent } from './reported-content';

type NewReport = Pick<
  ReportRow,
  'id' | 'targetType' | 'targetId' | 'matter' | 'reason' | 'venueProblem' | 'place'
> & { reporterId: string };

export async function fileReport(
  context: Context,
  reporterId: string,
  { id = randomUUID(), targetType, targetId, reason, venueProblem }: ReportFields,
): Promise<Report> {
  const mask = await addressMaskFor(context.db, reporterId);
  const target = `${targetType}:${targetId}`;
  const isVenue = targetType === 'venue';
  return store(context, {
    id,
    reporterId,
    targetType,
    targetId,
    matter: isVenue ? `${target}:${venueProblem ?? 'other'}` : target,
    reason: mask(reason),
    venueProblem: (isVenue && venueProblem) || null,
    place: null,
  });
}

export async function suggestVenue(
  context: Context,
  reporterId: string,
  { id = randomUUID(), note, ...fields }: SuggestionFields,
): Promise<Report> {
  const mask = await addressMaskFor(context.db, reporterId);
  return store(context, {
    id,
    reporterId,
    targetType: 'suggested_place',
    targetId: id,
    matter: `suggested_place:${id}`,
    reason: mask(note),
    venueProblem: null,
    place: JSON.stringify(maskSuggestion(fields, mask)),
  });
}

function store(context: Context, report: NewReport): Promise<Report> {
  return moderate(context, null, async (moderation) => {
    const { trx, now } = moderation;
    const [content] = await readContent(trx, report.targetType, [report.targetId]);
    const earlier = await findEarlier(trx, report, content);
    if (earlier) return toReport(earlier);
    if (report.place === null && !content) throw notFound('content');
    if (report.targetType === 'message') await requireOwnChat(trx, report);

    const authorId = content?.authorId ?? null;
    const evidence = authorId && JSON.stringify(content);
    const row = { ...report, authorId, evidence, status: 'open', createdAt: now } as const;
    await trx.insertInto('reports').values(row).execute();
    if (content) await keepFiles(trx, 'report', report.id, content);
    if (report.targetType === 'post') await reviewPost(moderation, report.targetId);
    return toReport(row);
  });
}

/** A post cannot be edited, so a member reports it once: the same three cannot hide it again. */
async function findEarlier(
  trx: Trx,
  { id, reporterId, matter, reason, targetType }: NewReport,
  content: FoundContent | undefined,
): Promise<ReportRow | undefined> {
  const reports = trx.selectFrom('reports').selectAll();
  const replayed = await reports.where('id', '=', id).executeTakeFirst();
  if (replayed?.reporterId === reporterId) return replayed;
  if (replayed) throw fieldError('id', 'This id is taken.', 'conflict');
  const own = reports.where((eb) => eb.and({ reporterId, matter }));
  if (targetType === 'post') return own.executeTakeFirst();
  const alike = await own.where((eb) => eb.and({ status: 'open', reason })).execute();
  return alike.find((row) => {
    const reported = evidenceOf(row);
    return !reported || !content || isSameContent(reported, content);
  });
}

/** Only its two friends can show a message to moderators, also once the friendship has ended. */
async function requireOwnChat(trx: Trx, { reporterId, targetId }: NewReport): Promise<void> {
  const { friendshipId } = await trx
    .selectFrom('messages')
    .select('friendshipId')
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow();
  await requireFriendId(trx, reporterId, friendshipId);
}
