import { randomUUID } from 'node:crypto';
import type { Comment, CommentFields } from '@pet-friends/contracts/feed';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { fieldError, notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { announcePostChange } from './announce';
import { selectComments, toComment } from './read-comments';
import { isStanding, lockVisiblePost } from './visibility';

export async function addComment(
  context: Context,
  authorId: string,
  postId: string,
  { id = randomUUID(), body }: CommentFields,
): Promise<Comment> {
  const comment = await context.db.transaction().execute(async (trx) => {
    await lockNames(trx, `comment:${id}`);
    const stored = selectComments(trx).where('comments.id', '=', id);
    const first = await stored.executeTakeFirst();
    if (first?.authorId === authorId && first.postId === postId)
      return toComment({ ...first, body });
    if (first) throw fieldError('id', 'This id is taken.', 'conflict');

    await lockVisiblePost(trx, authorId, postId);
    await trx
      .insertInto('comments')
      .values({ id, postId, authorId, body, createdAt: context.now() })
      .execute();
    await trx
      .updateTable('posts')
      .set((eb) => ({ commentCount: eb('commentCount', '+', 1) }))
      .where('id', '=', postId)
      .execute();
    return toComment(await stored.executeTakeFirstOrThrow());
  });
  announcePostChange(context, postId);
  return comment;
}

/** For the comment's writer, and the author of its post. */
export async function deleteComment(context: Context, memberId: string, id: string): Promise<void> {
  const { postId } = await context.db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .select('postId')
    .where('comments.id', '=', id)
    .where((eb) => eb.or({ 'comments.authorId': memberId, 'posts.authorId': memberId }))
    .where(isStanding)
    .executeTakeFirstOrThrow(() => notFound('comment'));
  await context.db.transaction().execute((trx) => removeComment(trx, id));
  announcePostChange(context, postId);
}

/** The post's row is locked first, as when the whole post goes, so that the two cannot deadlock. */
export async function removeComment(trx: Trx, id: string): Promise<void> {
  await lockNames(trx, `comment:${id}`);
  await trx
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '-', 1) }))
    .where(
      'id',
      'in',
      trx.selectFrom('comments').select('postId').where('id', '=', id).where(isStanding),
    )
    .execute();
  await trx.updateTable('comments').set({ body: '' }).where('id', '=', id).execute();
}

export async function restoreComment(trx: Trx, id: string, body: string): Promise<void> {
  await lockNames(trx, `comment:${id}`);
  await trx
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '+', 1) }))
    .where('id', 'in', trx.selectFrom('comments').select('postId').where('id', '=', id))
    .execute();
  await trx.updateTable('comments').set({ body }).where('id', '=', id).execute();
}
