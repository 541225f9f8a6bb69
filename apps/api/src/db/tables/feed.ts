import type { Post } from '@pet-friends/contracts/feed';
import type { MediaType } from '@pet-friends/contracts/media';
import type { Generated } from 'kysely';

export interface FeedTables {
  /** A `removed` post keeps an emptied row, so that a late replay cannot publish it again. */
  posts: {
    id: string;
    authorId: string;
    dogId: string | null;
    /** JSON list. */
    mediaKeys: string;
    mediaType: MediaType;
    aspectRatio: Generated<number>;
    caption: string;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    status: Generated<Post['status']>;
    createdAt: number;
  };
  postLikes: { postId: string; userId: string };
  /** A removed comment keeps its row with an empty body, for the same reason. */
  comments: { id: string; postId: string; authorId: string; body: string; createdAt: number };
}
