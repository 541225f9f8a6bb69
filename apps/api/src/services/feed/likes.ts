import type { LikeState } from '@pet-friends/contracts/feed';
import type { Context } from '@/services/context';
import { announcePostChange } from './announce';
import { lockVisiblePost } from './visibility';

export async function setLiked(
  context: Context,
  userId: string,
  postId: string,
  liked: boolean,
): Promise<LikeState> {
  const state = await context.db.transaction().execute(async (trx) => {
    const before = await lockVisiblePost(trx, userId, postId);
    const write = liked
      ? trx
          .insertInto('postLikes')
          .values({ postId, userId })
          .onConflict((conflict) => conflict.doNothing())
          .returning('postId')
      : trx
          .deleteFrom('postLikes')
          .where('postId', '=', postId)
          .where('userId', '=', userId)
          .returning('postId');
    const changed = (await write.execute()).length;
    const likeCount = before.likeCount + (liked ? changed : -changed);
    await trx.updateTable('posts').set({ likeCount }).where('id', '=', postId).execute();
    return { liked, likeCount };
  });
  announcePostChange(context, postId);
  return state;
}
