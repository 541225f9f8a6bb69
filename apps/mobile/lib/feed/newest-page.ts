import type { PostPage } from '@pet-friends/contracts/feed';
import type { InfiniteData } from '@tanstack/react-query';

export type PostPages = InfiniteData<PostPage>;

/** Renews the top of a feed, and keeps the older posts that join on to it without a gap. */
export function withNewestPage(cached: PostPages | undefined, newest: PostPage): PostPages {
  const lastId = newest.posts.at(-1)?.id;
  const { pages = [], pageParams = [] } = cached ?? {};
  const index = pages.findIndex(({ posts }) => posts.some(({ id }) => id === lastId));
  const joint = pages[index];
  if (!joint || newest.nextCursor === null) return { pages: [newest], pageParams: [null] };

  const older = joint.posts.slice(joint.posts.findIndex(({ id }) => id === lastId) + 1);
  return {
    pages: [{ ...joint, posts: [...newest.posts, ...older] }, ...pages.slice(index + 1)],
    pageParams: [null, ...pageParams.slice(index + 1)],
  };
}
