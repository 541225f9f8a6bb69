import type { Comment, CommentPage, Post } from '@pet-friends/contracts/feed';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import type { PostPages } from './newest-page';

const LISTS = ['posts', 'list'];

export const feedKeys = {
  community: [...LISTS, 'community'],
  own: [...LISTS, 'own'],
  post: (id: string) => ['posts', 'one', id],
  comments: (postId: string) => ['posts', 'comments', postId],
};

function changeLists(change: (posts: Post[], pageIndex: number) => Post[]): void {
  queryClient.setQueriesData<PostPages>(
    { queryKey: LISTS },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, posts: change(page.posts, index) })),
      },
  );
}

export function findCachedPost(id: string): Post | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: LISTS })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.posts) ?? [])
    .find((post) => post.id === id);
}

export function changeCachedPost(id: string, change: (post: Post) => Post): void {
  changeLists((posts) => posts.map((post) => (post.id === id ? change(post) : post)));
  queryClient.setQueryData<Post>(feedKeys.post(id), (post) => post && change(post));
}

export function dropCachedPost(id: string): void {
  changeLists((posts) => posts.filter((post) => post.id !== id));
}

export function addCachedPost(post: Post): void {
  dropCachedPost(post.id);
  if (post.status !== 'published') return;
  changeLists((posts, pageIndex) => (pageIndex === 0 ? [post, ...posts] : posts));
}

/** Where later pages are still to be loaded, the comment arrives with the last of them. */
export function addCachedComment(comment: Comment): void {
  const { id, postId } = comment;
  queryClient.setQueryData<InfiniteData<CommentPage>>(
    feedKeys.comments(postId),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map(({ comments, nextCursor }) => ({
          comments: [
            ...comments.filter((other) => other.id !== id),
            ...(nextCursor ? [] : [comment]),
          ],
          nextCursor,
        })),
      },
  );
  changeCachedPost(postId, (post) =>
    post.latestComment?.id === id
      ? post
      : { ...post, commentCount: post.commentCount + 1, latestComment: comment },
  );
}
