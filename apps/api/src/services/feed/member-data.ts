import type { feedRecords } from '@pet-friends/contracts/feed';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { FEED_ERASURE } from './erasure';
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
  batches: FEED_ERASURE,
};
