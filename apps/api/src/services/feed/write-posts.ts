import { randomUUID } from 'node:crypto';
import type { Post, PostFields } from '@pet-friends/contracts/feed';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { fieldError, notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { purgeDeletedMedia } from '@/services/media/purge';
import { holderOf, holdMedia, releaseMedia } from '@/services/media/uses';
import { withMembersLocked, memberLock } from '@/services/member-lock';
import { announceFeedChange } from './announce';
import { clearRestOf, deleteReactionsTo } from './erasure';
import { selectPosts } from './post-rows';
import { requirePost } from './read-posts';

const EMPTIED = {
  status: 'removed',
  dogId: null,
  mediaKeys: '[]',
  caption: '',
  likeCount: 0,
  commentCount: 0,
} as const;

function findAuthor(trx: Trx, id: string): Promise<{ authorId: string } | undefined> {
  return trx.selectFrom('posts').select('authorId').where('id', '=', id).executeTakeFirst();
}

export async function publishPost(
  context: Context,
  authorId: string,
  fields: PostFields,
): Promise<Post> {
  const { id = randomUUID(), mediaKeys, mediaType, caption, dogId = null } = fields;
  const { post, isNew } = await context.db.transaction().execute(async (trx) => {
    await lockNames(trx, memberLock(authorId), `post:${id}`);
    const first = await findAuthor(trx, id);
    if (first && first.authorId !== authorId)
      throw fieldError('id', 'This id is taken.', 'conflict');
    if (!first) {
      if (dogId) await requireOwnDog(trx, authorId, dogId);
      await holdMedia(trx, {
        holderId: holderOf('post', id),
        ownerId: authorId,
        keys: mediaKeys,
        type: mediaType,
        field: 'mediaKeys',
      });
      await trx
        .insertInto('posts')
        .values(({ selectFrom }) => ({
          id,
          authorId,
          dogId,
          mediaKeys: JSON.stringify(mediaKeys),
          mediaType,
          aspectRatio: selectFrom('media')
            .select('aspectRatio')
            .where('key', 'in', mediaKeys.slice(0, 1)),
          caption,
          createdAt: context.now(),
        }))
        .execute();
    }
    return { post: await requirePost(trx, selectPosts(trx, authorId), id), isNew: !first };
  });
  if (isNew) announceFeedChange(context);
  return post;
}

async function requireOwnDog(trx: Trx, ownerId: string, id: string): Promise<void> {
  await trx
    .selectFrom('dogs')
    .select('id')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => fieldError('dogId', 'This dog was not found.', 'not_found'));
}

async function finishRemoval(context: Context, authorId: string, id: string): Promise<void> {
  await purgeDeletedMedia(context, authorId);
  announceFeedChange(context, { goneId: id });
  clearRestOf(context, id);
}

export async function removeOwnPost(context: Context, authorId: string, id: string): Promise<void> {
  await withMembersLocked(context.db, [authorId], async (trx) => {
    if ((await findAuthor(trx, id))?.authorId !== authorId) throw notFound('post');
    await removePost(trx, id);
  });
  await finishRemoval(context, authorId, id);
}

/** An emptied row under the post's id keeps a request that is still on its way from publishing. */
export async function withdrawPost(context: Context, authorId: string, id: string): Promise<void> {
  const hadArrived = await context.db.transaction().execute(async (trx) => {
    await lockNames(trx, memberLock(authorId), `post:${id}`);
    const arrived = await findAuthor(trx, id);
    if (arrived?.authorId === authorId) await removePost(trx, id);
    if (!arrived) {
      await trx
        .insertInto('posts')
        .values({ ...EMPTIED, id, authorId, mediaType: 'photo', createdAt: context.now() })
        .execute();
    }
    return arrived?.authorId === authorId;
  });
  if (!hadArrived) return;
  await finishRemoval(context, authorId, id);
}

/** Call `purgeDeletedMedia` after the commit. A chore clears the reactions that are left. */
export async function removePost(trx: Trx, id: string): Promise<void> {
  await trx.updateTable('posts').set(EMPTIED).where('id', '=', id).execute();
  await deleteReactionsTo(trx, id);
  await releaseMedia(trx, holderOf('post', id));
}

/** Changes nothing else of the post, and says whether it had one of the `from` statuses. */
export async function changePostStatus(
  trx: Trx,
  id: string,
  from: Post['status'][],
  status: Post['status'],
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('posts')
    .set({ status })
    .where('id', '=', id)
    .where('status', 'in', from)
    .where('mediaKeys', '!=', EMPTIED.mediaKeys)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
