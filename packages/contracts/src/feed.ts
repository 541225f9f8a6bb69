import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import type { ClientEvent, Endpoint, ServerEvent } from './declare';
import {
  done,
  idParams,
  instant,
  mediaKey,
  nextCursor,
  pageQuery,
  requiredText,
  typedText,
  uuid,
} from './fields';
import { MEDIA_TYPES } from './media';
import { publicMember } from './members';

const comment = z.object({
  id: z.string(),
  postId: z.string(),
  author: publicMember,
  body: z.string(),
  createdAt: instant,
});
export type Comment = z.output<typeof comment>;

const post = z.object({
  id: z.string(),
  author: publicMember,
  dog: z.object({ id: z.string(), name: z.string(), photoKey: z.string().nullable() }).nullable(),
  mediaKeys: z.array(z.string()),
  mediaType: z.enum(MEDIA_TYPES),
  /** Width over height of the first file. */
  aspectRatio: z.number(),
  caption: z.string(),
  likeCount: z.number(),
  liked: z.boolean(),
  commentCount: z.number().describe('Of the comments that you can see'),
  latestComment: comment.nullable(),
  /** Only its author sees a `hidden` post, which waits for a moderator. */
  status: z.enum(['published', 'hidden', 'removed']),
  createdAt: instant,
});
export type Post = z.output<typeof post>;

export const captionField = typedText(LIMITS.caption);
export const commentField = requiredText(LIMITS.comment);

const postFields = z
  .object({
    id: uuid.optional(),
    mediaKeys: z
      .array(mediaKey)
      .min(1, 'Add a photo or a video.')
      .max(LIMITS.postPhotos, `Choose at most ${LIMITS.postPhotos} photos.`),
    mediaType: z.enum(MEDIA_TYPES),
    caption: captionField.default(''),
    dogId: uuid.nullish(),
  })
  .refine(({ mediaType, mediaKeys }) => mediaType === 'photo' || mediaKeys.length === 1, {
    path: ['mediaKeys'],
    error: 'A post holds one video.',
  });
export type PostFields = z.output<typeof postFields>;

const commentFields = z.object({ id: uuid.optional(), body: commentField });
export type CommentFields = z.output<typeof commentFields>;

const postPage = z.object({ posts: z.array(post), nextCursor });
export type PostPage = z.output<typeof postPage>;

const commentPage = z.object({ comments: z.array(comment), nextCursor });
export type CommentPage = z.output<typeof commentPage>;

const commentQuery = pageQuery.extend({ order: z.enum(['oldest', 'newest']).default('oldest') });
export type CommentQuery = z.output<typeof commentQuery>;

const likeState = post.pick({ liked: true, likeCount: true });
export type LikeState = z.output<typeof likeState>;

export const feedRecords = z.object({
  posts: z.array(post.omit({ latestComment: true })),
  comments: z.array(comment),
  likedPostIds: z.array(z.string()),
});

export const feedEndpoints = {
  list: {
    method: 'GET',
    path: '/posts',
    summary: "The community's posts, newest first",
    access: 'member',
    query: pageQuery,
    output: postPage,
  },
  listOwn: {
    method: 'GET',
    path: '/me/posts',
    summary: 'Your own posts, newest first, with those that reports have hidden',
    access: 'member',
    query: pageQuery,
    output: postPage,
  },
  read: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'member',
    params: idParams,
    output: post,
  },
  create: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish 1 to 10 of your uploaded photos, or one video',
    access: 'active',
    body: postFields,
    ratePerMinute: 30,
    output: post,
  },
  remove: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete one of your posts, with its files, likes and comments',
    access: 'member',
    params: idParams,
    output: done,
  },
  withdraw: {
    method: 'PUT',
    path: '/posts/:id/withdrawal',
    summary: 'Delete a post that you sent, or refuse it in advance if it has yet to arrive',
    access: 'member',
    params: idParams,
    ratePerMinute: 30,
    output: done,
  },
  like: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    access: 'active',
    params: idParams,
    output: likeState,
  },
  unlike: {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take back your like',
    access: 'member',
    params: idParams,
    output: likeState,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, oldest first unless you ask otherwise",
    access: 'member',
    params: idParams,
    query: commentQuery,
    output: commentPage,
  },
  comment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'active',
    params: idParams,
    body: commentFields,
    ratePerMinute: 120,
    output: comment,
  },
  removeComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete a comment that you wrote, or one on your post',
    access: 'member',
    params: idParams,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

export const MAX_WATCHED_POSTS = 20;

export const feedClientEvents = {
  /** Replaces the posts that this device hears `post:changed` of, until it disconnects. */
  watch: {
    name: 'post:watch',
    access: 'member',
    input: z.object({ ids: z.array(uuid).max(MAX_WATCHED_POSTS) }),
    output: done,
  },
} as const satisfies Record<string, ClientEvent>;

const feedChange = z.object({
  /** A post that has left the feed. Its author still sees it if it was only hidden. */
  goneId: z.string().optional(),
  /** A member whose posts and comments the receiver no longer sees. */
  goneAuthorId: z.string().optional(),
});
export type FeedChange = z.output<typeof feedChange>;

// Neither event carries content, since each member's feed has its own blocks applied.
export const feedServerEvents = {
  changed: { name: 'feed:changed', output: feedChange },
  /** The likes or comments of a watched post have changed. */
  postChanged: { name: 'post:changed', output: z.object({ id: z.string() }) },
} as const satisfies Record<string, ServerEvent>;
