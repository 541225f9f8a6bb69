import type { feedRecords } from '@pet-friends/contracts/feed';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { toBarePost } from './post-rows';
import { selectComments, toComment } from './read-comments';
import { selectOwnPosts } from './read-posts';
import { isStanding } from './visibility';

export const feedData: MemberData<z.output<typeof feedRecords>> = {
  tables: ['posts', 'postLikes', 'comments'],
  async export({ db }, memberId) {
    const posts = await selectOwnPosts(db, memberId)
      .orderBy('posts.createdAt', 'desc')
      .orderBy('posts.id', 'desc')
      .execute();
    const comments = await selectComments(db)
      .where('authorId', '=', memberId)
      .where(isStanding)
      .orderBy('comments.createdAt')
      .execute();
    const likes = await db
      .selectFrom('postLikes')
      .select('postId')
      .where('userId', '=', memberId)
      .execute();
    return {
      posts: posts.map(toBarePost),
      comments: comments.map(toComment),
      likedPostIds: likes.map(({ postId }) => postId),
    };
  },
  /** The posts' files go with the rest of the member's media. */
  async erase(trx, memberId) {
    const likes = trx.selectFrom('postLikes').where('userId', '=', memberId);
    const comments = trx
      .selectFrom('comments')
      .where('comments.authorId', '=', memberId)
      .where(isStanding);
    await trx
      .updateTable('posts')
      .set((eb) => ({ likeCount: eb('likeCount', '-', 1) }))
      .where('id', 'in', likes.select('postId'))
      .execute();
    await trx
      .updateTable('posts')
      .set((eb) => ({
        commentCount: eb(
          'commentCount',
          '-',
          comments
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .where('postId', '=', eb.ref('posts.id')),
        ),
      }))
      .where('id', 'in', comments.select('postId'))
      .execute();
    await trx.deleteFrom('postLikes').where('userId', '=', memberId).execute();
    await trx.deleteFrom('comments').where('authorId', '=', memberId).execute();
    await trx.deleteFrom('posts').where('authorId', '=', memberId).execute();
  },
};
