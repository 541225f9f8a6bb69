import type { Post } from '@pet-friends/contracts/feed';
import { toIso } from '@pet-friends/core/time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { acrossABlock, notBlocked } from '@/services/member-filters';
import { selectComments, toComment } from './read-comments';
import { isStanding } from './visibility';

export type PostRow = Selectable<Tables['posts']> & {
  username: string | null;
  dogName: string | null;
  dogPhotoKeys: string | null;
  likerId: string | null;
  latestCommentId: string | null;
  blockedComments: number | null;
};
export type PostQuery = SelectQueryBuilder<Tables, 'posts', PostRow>;

/** Posts with what a viewer is shown beside them. */
export function selectPosts(db: Db, viewerId: string): PostQuery {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('dogs', 'dogs.id', 'posts.dogId')
    .selectAll('posts')
    .select(['users.username', 'dogs.name as dogName', 'dogs.photoKeys as dogPhotoKeys'])
    .select(({ selectFrom }) => [
      selectFrom('postLikes')
        .select('userId')
        .whereRef('postId', '=', 'posts.id')
        .where('userId', '=', viewerId)
        .as('likerId'),
      selectFrom('comments')
        .select('comments.id')
        .whereRef('postId', '=', 'posts.id')
        .where(isStanding)
        .where(notBlocked(viewerId, 'comments.authorId'))
        .orderBy('comments.createdAt', 'desc')
        .orderBy('comments.id', 'desc')
        .limit(1)
        .as('latestCommentId'),
      selectFrom('comments')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('postId', '=', 'posts.id')
        .where('comments.authorId', 'in', acrossABlock(viewerId))
        .where(isStanding)
        .as('blockedComments'),
    ]) as PostQuery;
}

export function toBarePost(row: PostRow): Omit<Post, 'latestComment'> {
  const { id, dogId, dogName, mediaType, aspectRatio, caption, likeCount } = row;
  const [photoKey = null] = JSON.parse(row.dogPhotoKeys ?? '[]') as string[];
  return {
    id,
    author: { id: row.authorId, username: row.username },
    dog: dogId !== null && dogName !== null ? { id: dogId, name: dogName, photoKey } : null,
    mediaKeys: JSON.parse(row.mediaKeys) as string[],
    mediaType,
    aspectRatio,
    caption,
    likeCount,
    liked: row.likerId !== null,
    commentCount: row.commentCount - (row.blockedComments ?? 0),
    status: row.status,
    createdAt: toIso(row.createdAt),
  };
}

export async function toPosts(db: Db, rows: PostRow[]): Promise<Post[]> {
  const ids = rows.flatMap((row) => row.latestCommentId ?? []);
  const comments =
    ids.length > 0 ? await selectComments(db).where('comments.id', 'in', ids).execute() : [];
  const latest = new Map(comments.map((row) => [row.postId, toComment(row)]));
  return rows.map((row) => ({ ...toBarePost(row), latestComment: latest.get(row.id) ?? null }));
}
