import { randomUUID } from 'node:crypto';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { MINUTE_MS } from '@pet-friends/core/time';
import type { Socket } from 'socket.io-client';
import type { Db } from '@/db/database';
import { venueIdOf } from '@/services/venues/stored-venue';
import type { Owner } from '../support/friends';
import { sampleKey } from '../support/media';
import { sampleStroll } from '../support/walks';

export type Writer = Owner & { photoKey: string };
export type Phone = Writer & { socket: Socket };

/** Can be sent again and again. Once acknowledged, it gives the row that must now be stored. */
export type Write = (phone: Phone) => Promise<object>;

export interface Targets {
  friendshipId: string;
  dogIds: string[];
  postIds: string[];
}

interface WriteKind {
  /** A member's nth write of this kind, if there is anything left to aim it at. */
  make(n: number, targets: Targets): Write | undefined;
  /** Without the phone's ids, so that a write which was stored twice shows as two equal rows. */
  stored(db: Db): Promise<object[]>;
}

export const WRITE_KINDS: Record<string, WriteKind> = {
  messages: {
    make(n, { friendshipId }) {
      const fields = { id: randomUUID(), friendshipId, body: `Message ${n}` };
      return async ({ id: senderId, socket }) => {
        const { message } = await socket.emitWithAck('message:send', fields);
        return { senderId, body: fields.body, seq: message.seq };
      };
    },
    stored: (db) => db.selectFrom('messages').select(['senderId', 'body', 'seq']).execute(),
  },
  likes: {
    make(n, { dogIds }) {
      const toDogId = dogIds[n];
      if (!toDogId) return undefined;
      return async ({ call, dog }) => {
        const body = { fromDogId: dog.id, toDogId, kind: 'like' as const };
        await call(matchEndpoints.like, { body });
        return body;
      };
    },
    stored: (db) =>
      db
        .selectFrom('likes')
        .select(['fromDogId', 'toDogId', 'kind'])
        .where('toDogId', 'not in', db.selectFrom('likes').select('fromDogId'))
        .execute(),
  },
  posts: {
    make(n, { postIds }) {
      const fields = { id: randomUUID(), mediaType: 'photo' as const, caption: `Post ${n}` };
      let key: string | undefined;
      return async (phone) => {
        // An upload is slow, and would keep most kills away from the posting itself.
        key ??= n % 3 ? phone.photoKey : await sampleKey(phone);
        await phone.call(feedEndpoints.create, { body: { ...fields, mediaKeys: [key] } });
        if (!postIds.includes(fields.id)) postIds.push(fields.id);
        return { authorId: phone.id, caption: fields.caption, mediaKeys: JSON.stringify([key]) };
      };
    },
    stored: (db) => db.selectFrom('posts').select(['authorId', 'caption', 'mediaKeys']).execute(),
  },
  postLikes: {
    make(n, { postIds }) {
      const postId = postIds[n];
      if (!postId) return undefined;
      return async ({ id: userId, call }) => {
        await call(feedEndpoints.like, { params: { id: postId } });
        return { postId, userId };
      };
    },
    stored: (db) => db.selectFrom('postLikes').select(['postId', 'userId']).execute(),
  },
  comments: {
    make(n, { postIds: [postId] }) {
      if (!postId) return undefined;
      const body = { id: randomUUID(), body: `Comment ${n}` };
      return async ({ id: authorId, call }) => {
        await call(feedEndpoints.comment, { params: { id: postId }, body });
        return { authorId, body: body.body };
      };
    },
    stored: (db) => db.selectFrom('comments').select(['authorId', 'body']).execute(),
  },
  walks: {
    make(n) {
      const startedAt = Date.parse('2020-01-01T00:00:00Z') + n * 10 * MINUTE_MS;
      const walk = sampleStroll(startedAt, 4);
      return async ({ id: userId, call }) => {
        await call(walkEndpoints.save, walk);
        return { userId, startedAt };
      };
    },
    stored: (db) => db.selectFrom('walks').select(['userId', 'startedAt']).execute(),
  },
  ratings: {
    make(n) {
      const [venueId, stars] = [venueIdOf(n + 1), 1 + (n % 5)];
      return async ({ id: userId, call }) => {
        await call(venueEndpoints.rate, { params: { id: venueId }, body: { stars } });
        return { userId, venueId, stars };
      };
    },
    stored: (db) => db.selectFrom('venueRatings').select(['userId', 'venueId', 'stars']).execute(),
  },
};
