import { randomUUID } from 'node:crypto';
import type { PageQuery } from '@pet-friends/contracts/fields';
import { noticeServerEvents, type Notice } from '@pet-friends/contracts/notices';
import { toIso } from '@pet-friends/core/time';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';
import type { Moderation } from './moderate';
import type { FoundContent } from './reported-content';

const EXCERPT_LENGTH = 80;

export function toNotice(row: Tables['notices']): Notice {
  const { id, targetType, outcome, excerpt } = row;
  return { id, targetType, outcome, excerpt, createdAt: toIso(row.createdAt) };
}

function excerptOf({ subject, text }: FoundContent): string {
  const characters = [...(subject ?? text)];
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

/** The notice takes the place of an unread one about the same thing. It never names a reporter. */
export async function tellAuthor(
  { trx, now, afterwards }: Moderation,
  targetType: Notice['targetType'],
  content: FoundContent,
  outcome: Notice['outcome'],
): Promise<void> {
  const author = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', content.authorId)
    .where('status', '!=', 'deleted')
    .executeTakeFirst();
  if (!author) return;
  const news = { id: randomUUID(), outcome, excerpt: excerptOf(content), createdAt: now };
  await trx
    .insertInto('notices')
    .values({ ...news, userId: author.id, targetType, targetId: content.id })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'targetType', 'targetId']).doUpdateSet(news),
    )
    .execute();
  afterwards(({ live }) => live.send([author.id], noticeServerEvents.added, {}));
}

export async function listNotices(
  { db }: Context,
  memberId: string,
  page: PageQuery,
): Promise<{ notices: Notice[]; nextCursor: string | null }> {
  const query = db.selectFrom('notices').selectAll().where('userId', '=', memberId);
  const { rows, nextCursor } = await readPage(query, ['createdAt', 'id'], 'asc', page);
  return { notices: rows.map(toNotice), nextCursor };
}

export async function acknowledgeNotice(
  { db }: Context,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('notices')
    .where((eb) => eb.and({ id, userId }))
    .execute();
}
