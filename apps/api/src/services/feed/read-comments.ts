import type { Comment, CommentPage, CommentQuery } from '@pet-friends/contracts/feed';
import { toIso } from '@pet-friends/core/time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { notBlocked } from '@/services/member-filters';
import { readPage } from '@/services/paging';
import { isStanding, postVisibleTo } from './visibility';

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
  { order, ...page }: CommentQuery,
): Promise<CommentPage> {
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where(postVisibleTo(viewerId))
    .executeTakeFirstOrThrow(() => notFound('post'));
  const query = selectComments(db)
    .where('postId', '=', postId)
    .where(isStanding)
    .where(notBlocked(viewerId, 'comments.authorId'));
  const { rows, nextCursor } = await readPage(
    query,
    ['comments.createdAt', 'comments.id'],
    order === 'oldest' ? 'asc' : 'desc',
    page,
  );
  return { comments: rows.map(toComment), nextCursor };
}
