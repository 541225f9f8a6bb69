import { DISTANCE_UNITS } from '@pet-friends/core/distance-text';
import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  instant,
  latitude,
  longitude,
  nextCursor,
  pageQuery,
  queryNumber,
  requiredText,
} from './fields';
import { listedVenue } from './venue-search';

const MAX_QUESTION_LENGTH = 500;

const question = z.object({
  text: requiredText(MAX_QUESTION_LENGTH),
  lat: latitude.optional(),
  lon: longitude.optional(),
  unit: z.enum(DISTANCE_UNITS).default('km').describe("For distances in the answer's text"),
  locale: z
    .string()
    .regex(/^en(-[A-Z]{2}|-\d{3})?(-u-hc-h(12|23))?$/, 'Give an English locale, such as en-US.')
    .default('en-GB')
    .describe('For its dates and times'),
});
export type AskedQuestion = z.output<typeof question>;

const storedMessage = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  venueIds: z.array(z.string()),
  isUrgent: z.boolean().describe('The answer leads with the emergency vets'),
  createdAt: instant,
});
export type StoredAssistantMessage = z.output<typeof storedMessage>;

const assistantMessage = storedMessage.extend({
  venues: z
    .array(listedVenue.extend({ phone: z.string().nullable().describe('For vets') }))
    .describe('Those still listed; none without a position'),
  at: instant.optional().describe('The planned time that the venues are shown for'),
});
export type AssistantMessage = z.output<typeof assistantMessage>;

const questionsLeft = z.number().nullable().describe('Today; null means unlimited');

const reply = assistantMessage.extend({ question: assistantMessage, questionsLeft });
export type AssistantReply = z.output<typeof reply>;

const historyQuery = pageQuery.extend({
  lat: queryNumber(latitude).optional(),
  lon: queryNumber(longitude).optional(),
});
export type AssistantHistoryQuery = z.output<typeof historyQuery>;

const historyPage = z.object({ messages: z.array(assistantMessage), nextCursor, questionsLeft });
export type AssistantHistoryPage = z.output<typeof historyPage>;

export const assistantRecords = z.object({ assistantMessages: z.array(storedMessage) });

export const assistantEndpoints = {
  ask: {
    method: 'POST',
    path: '/assistant',
    summary: 'Ask a question; only an everyday answer counts against the daily limit',
    access: 'member',
    body: question,
    output: reply,
    ratePerMinute: 120,
  },
  history: {
    method: 'GET',
    path: '/assistant/messages',
    summary: 'Your questions and their answers, newest first',
    access: 'member',
    query: historyQuery,
    output: historyPage,
  },
} as const satisfies Record<string, Endpoint>;
