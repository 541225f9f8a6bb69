import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { BATCH_ROWS, deleteBatch, inBatches } from '@/db/batches';
import type { Db, Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { ErasureBatch } from '@/services/account/erasure';
import type { Context } from '@/services/context';
import { isStanding } from './visibility';

const reaction = expressionBuilder<Tables, 'postLikes' | 'comments'>();
const post = expressionBuilder<Tables, 'posts'>();

async function deleteReactions(db: Db, onPosts: Expression<SqlBool>): Promise<number> {
  const likes = await deleteBatch(db, ['postLikes', 'postId', 'userId'], onPosts);
  return likes + (await deleteBatch(db, ['comments', 'id'], onPosts));
}

/** One batch of a post's likes and comments, which for most posts is all of them. */
export function deleteReactionsTo(db: Db, postId: string): Promise<number> {
  return deleteReactions(db, reaction('postId', '=', postId));
}

/** Nobody can see what a popular post has left, so its author need not wait for this. */
export function clearRestOf({ db, log }: Context, postId: string): void {
  inBatches(() => deleteReactionsTo(db, postId)).catch((err: unknown) =>
    log.warn({ err }, 'Clearing a deleted post is left to the next chore'),
  );
}

/** Clears the likes and comments that posts have left which are gone for good. */
export async function tidyPosts({ db }: Context): Promise<void> {
  const gone = await db
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.and({ status: 'removed', mediaKeys: '[]' }))
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('postLikes').select('postId').whereRef('postId', '=', 'posts.id')),
        exists(selectFrom('comments').select('postId').whereRef('postId', '=', 'posts.id')),
      ]),
    )
    .execute();
  for (const { id } of gone) await inBatches(() => deleteReactionsTo(db, id));
}

async function hidePosts(trx: Trx, authorId: string): Promise<number> {
  const shown = trx
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', authorId)
    .where('status', '!=', 'removed')
    .limit(BATCH_ROWS);
  const hiding = trx.updateTable('posts').set({ status: 'removed' }).where('id', 'in', shown);
  return Number((await hiding.executeTakeFirst()).numUpdatedRows);
}

/** Some of the posts on which the member has left a row in this table. */
async function postsWith(
  trx: Trx,
  table: 'postLikes' | 'comments',
  isMembers: Expression<SqlBool>,
): Promise<string[]> {
  const rows = await trx
    .selectFrom(table)
    .select('postId')
    .where(isMembers)
    .limit(BATCH_ROWS)
    .execute();
  return rows.map(({ postId }) => postId);
}

// Each post's row is locked before its likes and comments, as everywhere else.

async function takeBackLikes(trx: Trx, userId: string): Promise<number> {
  const ids = await postsWith(trx, 'postLikes', reaction('userId', '=', userId));
  if (ids.length === 0) return 0;
  await trx
    .updateTable('posts')
    .set((eb) => ({ likeCount: eb('likeCount', '-', 1) }))
    .where('id', 'in', ids)
    .execute();
  await trx
    .deleteFrom('postLikes')
    .where('userId', '=', userId)
    .where('postId', 'in', ids)
    .execute();
  return ids.length;
}

async function takeBackComments(trx: Trx, authorId: string): Promise<number> {
  const isMembers = reaction('comments.authorId', '=', authorId);
  const ids = await postsWith(trx, 'comments', isMembers);
  if (ids.length === 0) return 0;
  const counted = trx
    .selectFrom('comments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(isMembers)
    .where(isStanding)
    .where('postId', '=', post.ref('posts.id'));
  await trx
    .updateTable('posts')
    .set((eb) => ({ commentCount: eb('commentCount', '-', counted) }))
    .where('id', 'in', ids)
    .execute();
  await trx.deleteFrom('comments').where(isMembers).where('postId', 'in', ids).execute();
  return ids.length;
}

/** The posts' files go with the rest of the member's media. */
export const FEED_ERASURE: ErasureBatch[] = [
  hidePosts,
  takeBackLikes,
  takeBackComments,
  (trx, authorId) => {
    const posts = trx.selectFrom('posts').select('id').where('authorId', '=', authorId);
    return deleteReactions(trx, reaction('postId', 'in', posts));
  },
  (trx, authorId) => deleteBatch(trx, ['posts', 'id'], post('authorId', '=', authorId)),
];
