import { z } from 'zod';
import type { Endpoint, ServerEvent } from './declare';
import { friendship } from './chat';
import { publicDog } from './dogs';
import { done, idParams, instant, nextCursor, pageQuery, uuid } from './fields';
import { publicMember } from './members';

const matchCard = publicDog.extend({
  owner: publicMember,
  withinM: z
    .number()
    .nullable()
    .describe('The upper edge of the distance band, in metres; null when farther or unknown'),
});
export type MatchCard = z.output<typeof matchCard>;

const cardPage = z.object({ dogs: z.array(matchCard), nextCursor });
export type CardPage = z.output<typeof cardPage>;

const cardQuery = pageQuery.extend({ dogId: uuid });
export type CardQuery = z.output<typeof cardQuery>;

const likesLeft = z
  .number()
  .nullable()
  .describe("What is left of today's likes; null if unlimited");

const deck = cardPage.extend({ likesLeft });
export type Deck = z.output<typeof deck>;

const likeFields = z.object({ fromDogId: uuid, toDogId: uuid, kind: z.enum(['like', 'pass']) });
export type LikeFields = z.output<typeof likeFields>;

const likeResult = z.object({ friendship: z.object({ id: z.string() }).nullable(), likesLeft });
export type LikeResult = z.output<typeof likeResult>;

const block = z.object({ member: publicMember, createdAt: instant });
export type Block = z.output<typeof block>;

export const matchRecords = z.object({
  likes: z.array(
    z.object({
      fromDogId: z.string(),
      toDogId: z.string(),
      kind: likeFields.shape.kind,
      createdAt: instant,
    }),
  ),
  blocks: z.array(block),
});

export const matchEndpoints = {
  deck: {
    method: 'GET',
    path: '/match',
    summary: 'Dogs within your Match radius that your dog has not answered, nearest band first',
    access: 'member',
    query: cardQuery,
    output: deck,
  },
  like: {
    method: 'POST',
    path: '/likes',
    summary: 'Like or pass a dog; a mutual like makes a friendship',
    access: 'active',
    body: likeFields,
    output: likeResult,
  },
  admirers: {
    method: 'GET',
    path: '/likes/received',
    summary: 'Dogs that liked your dog and await its answer, newest first (Premium)',
    access: 'member',
    query: cardQuery,
    output: cardPage,
  },
  blocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The members you have blocked, newest first',
    access: 'member',
    query: pageQuery,
    output: z.object({ blocks: z.array(block), nextCursor }),
  },
  readBlock: {
    method: 'GET',
    path: '/blocks/:id',
    summary: 'Your block on a member, whose profile is then not found',
    access: 'member',
    params: idParams,
    output: block,
  },
  block: {
    method: 'PUT',
    path: '/blocks/:id',
    summary: 'Block a member, which hides you from each other everywhere',
    access: 'member',
    params: idParams,
    output: done,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:id',
    summary: 'Lift your block on a member',
    access: 'member',
    params: idParams,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

export const matchServerEvents = {
  friendshipNew: { name: 'friendship:new', output: friendship },
} as const satisfies Record<string, ServerEvent>;
