import type { Post, PostPage } from '@pet-friends/contracts/feed';
import type { PageQuery } from '@pet-friends/contracts/fields';
import type { Db } from '@/db/database';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { notBlocked } from '@/services/member-filters';
import { readPage } from '@/services/paging';
import { selectPosts, toPosts, type PostQuery } from './post-rows';
import { postVisibleTo } from './visibility';

async function readPostPage(db: Db, posts: PostQuery, page: PageQuery): Promise<PostPage> {
  const { rows, nextCursor } = await readPage(posts, ['posts.createdAt', 'posts.id'], 'desc', page);
  return { posts: await toPosts(db, rows), nextCursor };
}

export function listFeed({ db }: Context, viewerId: string, page: PageQuery): Promise<PostPage> {
  const posts = selectPosts(db, viewerId)
    .where('posts.status', '=', 'published')
    .where(notBlocked(viewerId, 'posts.authorId'));
  return readPostPage(db, posts, page);
}

export function selectOwnPosts(db: Db, authorId: string): PostQuery {
  return selectPosts(db, authorId)
    .where('posts.authorId', '=', authorId)
    .where('posts.status', '!=', 'removed');
}

export function listOwnPosts(
  { db }: Context,
  authorId: string,
  page: PageQuery,
): Promise<PostPage> {
  return readPostPage(db, selectOwnPosts(db, authorId), page);
}

export async function requirePost(db: Db, posts: PostQuery, id: string): Promise<Post> {
  const [post] = await toPosts(db, await posts.where('posts.id', '=', id).execute());
  if (!post) throw notFound('post');
  return post;
}

export function readPost({ db }: Context, viewerId: string, id: string): Promise<Post> {
  return requirePost(db, selectPosts(db, viewerId).where(postVisibleTo(viewerId)), id);
}
