import type { Comment, CommentPage } from '@pet-friends/contracts/feed';
import type { PageQuery } from '@pet-friends/contracts/fields';
import { toIso } from '@pet-friends/core/time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { notBlocked } from '@/services/match/not-blocked';
import { cutPage, readCursor } from '@/services/paging';
import { postVisibleTo } from './visibility';

type CommentRow = Selectable<Tables['comments']> & { username: string | null };

export function selectComments(
  db: Db,
): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select('users.username');
}

export function toComment({
  id,
  postId,
  authorId,
  username,
  body,
  createdAt,
}: CommentRow): Comment {
  return { id, postId, author: { id: authorId, username }, body, createdAt: toIso(createdAt) };
}

export async function listComments(
  { db }: Context,
  viewerId: string,
  postId: string,
  { limit, cursor }: PageQuery,
): Promise<CommentPage> {
  const from = readCursor(cursor);
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where(postVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => notFound('post'));
  let query = selectComments(db)
    .where('postId', '=', postId)
    .where(notBlocked(viewerId, 'comments.authorId'))
    .orderBy('comments.createdAt')
    .orderBy('comments.id')
    .limit(limit + 1);
  if (from) {
    query = query.where((eb) =>
      eb(eb.refTuple('comments.createdAt', 'comments.id'), '>', eb.tuple(...from)),
    );
  }
  const page = cutPage(await query.execute(), limit, (row) => [row.createdAt, row.id]);
  return { comments: page.rows.map(toComment), nextCursor: page.nextCursor };
}
