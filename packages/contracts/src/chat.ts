import { LIMITS } from '@pet-friends/core/limits';
import { z } from 'zod';
import type { ClientEvent, Endpoint, ServerEvent } from './declare';
import { publicDog } from './dogs';
import {
  done,
  idParams,
  instant,
  nextCursor,
  pageQuery,
  queryNumber,
  requiredText,
  uuid,
} from './fields';
import { publicMember } from './members';

const message = z.object({
  id: z.string(),
  friendshipId: z.string(),
  seq: z.number().describe("The message's place in its chat: 1, 2, 3, … without gaps"),
  senderId: z.string(),
  body: z.string(),
  removed: z.boolean().describe('A moderator removed it, and its body is empty'),
  sentAt: instant,
  readAt: instant.nullable(),
});
export type Message = z.output<typeof message>;

/** `null` once the dog has been deleted. */
const matchedDog = publicDog.pick({ id: true, name: true, photoKeys: true }).nullable();
export type MatchedDog = z.output<typeof matchedDog>;

/** A friendship as one of its two members sees it. */
export const friendship = z.object({
  id: z.string(),
  friend: publicMember,
  friendDog: matchedDog,
  ownDog: matchedDog,
  createdAt: instant,
  isNew: z.boolean().describe('You have not yet sent message:read for it'),
  lastMessage: message.nullable(),
  unread: z.number(),
  friendReadSeq: z.number().describe('Your friend has read up to this message'),
});
export type Friendship = z.output<typeof friendship>;

const friendshipPage = z.object({
  friendships: z.array(friendship),
  unread: z.number().describe('Unread messages in all your chats'),
  nextCursor,
});
export type FriendshipPage = z.output<typeof friendshipPage>;

const seq = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

const historyQuery = pageQuery.extend({
  after: queryNumber(seq).optional(),
  before: queryNumber(seq).optional(),
});
export type HistoryQuery = z.output<typeof historyQuery>;

const historyPage = z.object({
  messages: z.array(message),
  removedSeqs: z.array(z.number()).describe('Every removed message of the chat, to correct a copy'),
  nextCursor,
});
export type HistoryPage = z.output<typeof historyPage>;

export const messageBody = requiredText(LIMITS.message);
const newMessage = z.object({ id: uuid, friendshipId: uuid, body: messageBody });
export type NewMessage = z.output<typeof newMessage>;

const readMark = z.object({ friendshipId: uuid, seq });
export type ReadMark = z.output<typeof readMark>;

const friendshipRef = z.object({ friendshipId: z.string() });

export const chatRecords = z.object({
  friendships: z.array(
    z.object({
      id: z.string(),
      friendId: z.string(),
      status: z.enum(['active', 'ended']),
      createdAt: instant,
    }),
  ),
  sentMessages: z.array(message),
});

export const chatEndpoints = {
  friendships: {
    method: 'GET',
    path: '/friendships',
    summary: 'Your friendships, latest activity first',
    access: 'member',
    query: pageQuery,
    output: friendshipPage,
  },
  friendship: {
    method: 'GET',
    path: '/friendships/:id',
    summary: 'One of your friendships',
    access: 'member',
    params: idParams,
    output: friendship,
  },
  unfriend: {
    method: 'DELETE',
    path: '/friendships/:id',
    summary: 'End a friendship, which hides its chat for both',
    access: 'member',
    params: idParams,
    output: done,
  },
  history: {
    method: 'GET',
    path: '/friendships/:id/messages',
    summary: "A chat's messages, newest first; after and before bound their seq",
    access: 'member',
    params: idParams,
    query: historyQuery,
    output: historyPage,
  },
  send: {
    method: 'POST',
    path: '/friendships/:id/messages',
    summary: 'Send a message, as message:send does',
    access: 'active',
    params: idParams,
    body: newMessage.omit({ friendshipId: true }),
    output: z.object({ message }),
  },
  markRead: {
    method: 'POST',
    path: '/friendships/:id/read',
    summary: 'Mark a chat read up to a message, as message:read does',
    access: 'member',
    params: idParams,
    body: readMark.omit({ friendshipId: true }),
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

export const chatClientEvents = {
  send: {
    name: 'message:send',
    access: 'active',
    input: newMessage,
    output: chatEndpoints.send.output,
  },
  markRead: { name: 'message:read', access: 'member', input: readMark, output: done },
} as const satisfies Record<string, ClientEvent>;

export const chatServerEvents = {
  messageNew: { name: 'message:new', output: message },
  messageRead: {
    name: 'message:read',
    output: friendshipRef.extend({ seq: z.number(), readerId: z.string() }),
  },
  friendshipEnded: { name: 'friendship:ended', output: friendshipRef },
  /** A block was lifted or a message removed, so the chat is to be read again. */
  friendshipChanged: { name: 'friendship:changed', output: friendshipRef },
} as const satisfies Record<string, ServerEvent>;
