import { z } from 'zod';
import type { Endpoint, ServerEvent } from './declare';
import { done, idParams, instant, nextCursor, pageQuery } from './fields';

/** Tells a member what reports or a moderator did to something of theirs. */
const notice = z.object({
  id: z.string(),
  targetType: z.enum(['post', 'comment', 'dog', 'message', 'tip', 'venue_photo']),
  outcome: z.enum(['hidden', 'removed', 'restored']),
  /** Enough of it to know it by: a dog's or a place's name, or the start of its text. */
  excerpt: z.string(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;

export const noticeRecords = z.object({ notices: z.array(notice) });

export const noticeEndpoints = {
  list: {
    method: 'GET',
    path: '/me/notices',
    summary: 'What was hidden, removed or restored of yours, oldest first',
    access: 'member',
    query: pageQuery,
    output: noticeRecords.extend({ nextCursor }),
  },
  acknowledge: {
    method: 'DELETE',
    path: '/me/notices/:id',
    summary: 'Take a notice off your list once you have read it',
    access: 'member',
    params: idParams,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;

export const noticeServerEvents = {
  added: { name: 'notice:new', output: done },
} as const satisfies Record<string, ServerEvent>;
