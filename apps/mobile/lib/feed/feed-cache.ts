import type { Comment, CommentPage, Post } from '@pet-friends/contracts/feed';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import type { PostPages } from './newest-page';

const LISTS = ['posts', 'list'];

export const feedKeys = {
  community: [...LISTS, 'community'],
  own: [...LISTS, 'own'],
  openPosts: ['posts', 'one'],
  allComments: ['posts', 'comments'],
  post: (id: string) => ['posts', 'one', id],
  comments: (postId: string) => ['posts', 'comments', postId],
};

function changeLists(change: (posts: Post[], pageIndex: number) => Post[], queryKey = LISTS): void {
  queryClient.setQueriesData<PostPages>(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, posts: change(page.posts, index) })),
      },
  );
}

export function cachedPosts(): Post[] {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.posts) ?? []);
}

export function findCachedPost(id: string): Post | undefined {
  return cachedPosts().find((post) => post.id === id);
}

export function changeCachedPost(id: string, change: (post: Post) => Post): void {
  changeLists((posts) => posts.map((post) => (post.id === id ? change(post) : post)));
  queryClient.setQueryData<Post>(feedKeys.post(id), (post) => post && change(post));
}

export function dropCachedPosts(isGone: (post: Post) => boolean, lists = LISTS): void {
  changeLists((posts) => posts.filter((post) => !isGone(post)), lists);
}

export function dropCachedPost(id: string): void {
  dropCachedPosts((post) => post.id === id);
}

export function addCachedPost(post: Post): void {
  dropCachedPost(post.id);
  if (post.status !== 'published') return;
  changeLists((posts, pageIndex) => (pageIndex === 0 ? [post, ...posts] : posts));
}

/** The post's count is left to the server: this comment may be in it already. */
export function addCachedComment(comment: Comment): void {
  queryClient.setQueryData<InfiniteData<CommentPage>>(
    feedKeys.comments(comment.postId),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({
          ...page,
          comments: [
            ...(index === 0 ? [comment] : []),
            ...page.comments.filter(({ id }) => id !== comment.id),
          ],
        })),
      },
  );
}
