import type { feedRecords } from '@pet-friends/contracts/feed';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { everyPage } from '@/services/paging';
import { FEED_ERASURE } from './erasure';
import { toBarePost } from './post-rows';
import { selectComments, toComment } from './read-comments';
import { selectOwnPosts } from './read-posts';
import { isStanding } from './visibility';

export const feedData: MemberData<z.output<typeof feedRecords>> = {
  tables: ['posts', 'postLikes', 'comments'],
  async export({ db }, memberId) {
    const posts = selectOwnPosts(db, memberId);
    const comments = selectComments(db).where('authorId', '=', memberId).where(isStanding);
    const likes = await db
      .selectFrom('postLikes')
      .select('postId')
      .where('userId', '=', memberId)
      .execute();
    return {
      posts: everyPage(posts, ['posts.createdAt', 'posts.id'], toBarePost, { direction: 'desc' }),
      comments: everyPage(comments, ['comments.createdAt', 'comments.id'], toComment),
      likedPostIds: likes.map(({ postId }) => postId),
    };
  },
  batches: FEED_ERASURE,
};
