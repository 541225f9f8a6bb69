import { LIMITS } from '@pet-friends/core/limits';
import { DOG_FACT_VALUES } from '@pet-friends/core/venue-kinds';
import { DOG_FACTS } from '@pet-friends/core/votes';
import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  done,
  idParams,
  instant,
  nextCursor,
  pageQuery,
  requiredText,
  typedText,
  uuid,
} from './fields';
import { MEDIA_TYPES } from './media';
import { publicMember } from './members';
import { standingFields, editableFields, suggestedFields, storedSuggestion } from './venue-edits';

export const REPORT_TARGETS = [
  'post',
  'comment',
  'dog',
  'member',
  'message',
  'venue',
  'tip',
  'venue_photo',
] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

/** What is wrong with a reported venue. */
export const VENUE_PROBLEMS = ['closed_down', 'hours', 'dog_policy', 'position'] as const;

export const reportFields = z.object({
  id: uuid.optional(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string().regex(/^[\w:/.-]{1,200}$/, 'This is not a valid id.'),
  reason: requiredText(LIMITS.reportReason),
  venueProblem: z.enum(VENUE_PROBLEMS).optional(),
});
export type ReportFields = z.output<typeof reportFields>;

export const suggestionFields = suggestedFields.extend({
  id: uuid.optional(),
  address: suggestedFields.shape.address.default(''),
  openingHours: suggestedFields.shape.openingHours.default(''),
  dogPolicy: suggestedFields.shape.dogPolicy.default('unknown'),
  note: typedText(LIMITS.reportReason).default(''),
});
export type SuggestionFields = z.output<typeof suggestionFields>;

export const report = z.object({
  id: z.string(),
  targetType: z.enum([...REPORT_TARGETS, 'suggested_place']),
  targetId: z.string(),
  reason: z.string(),
  venueProblem: z.enum(VENUE_PROBLEMS).nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: instant,
});
export type Report = z.output<typeof report>;

const reportedContent = z.object({
  /** The name of the dog or the venue that the content is about, if any. */
  subject: z.string().nullable(),
  text: z.string(),
  mediaKeys: z.array(z.string()),
  mediaType: z.enum(MEDIA_TYPES),
  /** Whether reports have taken it out of the feed. */
  hidden: z.boolean(),
  /** A reported venue as it stands, or a suggested one. */
  place: standingFields.nullable(),
  /** Where it is to be found. */
  postId: z.string().nullable(),
  venueId: z.string().nullable(),
});
export type ReportedContent = z.output<typeof reportedContent>;

const verdict = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  z.object({ action: z.literal('remove') }),
  z.object({ action: z.literal('suspend'), removeContent: z.boolean().default(true) }),
  z.object({ action: z.literal('correct_venue'), changes: editableFields.partial() }),
  z.object({ action: z.literal('close_venue') }),
  z.object({ action: z.literal('add_venue'), changes: editableFields.partial().default({}) }),
]);
export type Verdict = z.output<typeof verdict>;

/** The verdicts that suit a kind of report. Suspending also needs an author who is still a member. */
export function verdictsOn(targetType: Report['targetType']): Verdict['action'][] {
  if (targetType === 'suggested_place') return ['dismiss', 'add_venue'];
  if (targetType === 'venue') return ['dismiss', 'correct_venue', 'close_venue'];
  return targetType === 'member' ? ['dismiss', 'suspend'] : ['dismiss', 'remove', 'suspend'];
}

export const castVote = z.object({
  fact: z.enum(DOG_FACTS),
  value: z.enum([...new Set(Object.values(DOG_FACT_VALUES).flat())]),
  saidAt: instant,
});

const VERDICT_ACTIONS = verdict.options.map(({ shape }) => shape.action.value);

const queuedReport = report.extend({
  /** Reports of the same matter are decided together. */
  matter: z.string(),
  /** `null` once the account is deleted. */
  reporter: publicMember.nullable(),
  /** Whose content it is. A venue has no author. */
  author: publicMember.nullable(),
  authorSuspended: z.boolean(),
  /** As it was when it was reported. */
  content: reportedContent.nullable(),
  contentNow: z.enum(['same', 'changed', 'gone']),
  /** Votes raised it, so it has no reporter. `votes` has the newest of them. */
  isFromVotes: z.boolean(),
  votes: z.array(castVote.extend({ member: publicMember })),
  decision: z
    .object({
      action: z.enum(VERDICT_ACTIONS).nullable(),
      moderator: publicMember.nullable(),
      at: instant,
      canUndo: z.boolean(),
    })
    .nullable(),
});
export type QueuedReport = z.output<typeof queuedReport>;

const queueQuery = pageQuery.extend({ status: z.enum(['open', 'decided']).default('open') });
export type QueueQuery = z.output<typeof queueQuery>;

export const reportRecords = z.object({
  reports: z.array(report.extend({ place: storedSuggestion.nullable() })),
});

export const reportEndpoints = {
  create: {
    method: 'POST',
    path: '/reports',
    summary:
      'Report content, a member or a venue. A repeat returns the first report, with its status',
    access: 'active',
    body: reportFields,
    ratePerMinute: 30,
    output: report,
  },
  suggestVenue: {
    method: 'POST',
    path: '/reports/places',
    summary: 'Suggest a missing place, which a moderator can then add',
    access: 'active',
    body: suggestionFields,
    ratePerMinute: 10,
    output: report,
  },
  listOpen: {
    method: 'GET',
    path: '/reports',
    summary: 'Open reports with the reported content, oldest first; or decided ones, newest first',
    access: 'moderator',
    query: queueQuery,
    output: z.object({ reports: z.array(queuedReport), nextCursor }),
  },
  countOpen: {
    method: 'GET',
    path: '/reports/count',
    summary: 'The number of reports in the queue',
    access: 'moderator',
    output: z.object({ total: z.number() }),
  },
  decide: {
    method: 'POST',
    path: '/reports/:id/verdict',
    summary: 'Act on a report, which also closes the other open reports of its matter',
    access: 'moderator',
    params: idParams,
    body: verdict,
    output: report,
  },
  undo: {
    method: 'DELETE',
    path: '/reports/:id/verdict',
    summary: 'Undo a verdict within 30 days, which opens its reports again',
    access: 'moderator',
    params: idParams,
    output: done,
  },
  suspend: {
    method: 'PUT',
    path: '/suspensions/:id',
    summary: 'Suspend a member, whose votes, ratings and reports then stop counting',
    access: 'moderator',
    params: idParams,
    output: done,
  },
  listSuspended: {
    method: 'GET',
    path: '/suspensions',
    summary: 'Suspended members',
    access: 'moderator',
    query: pageQuery,
    output: z.object({ members: z.array(publicMember), nextCursor }),
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/suspensions/:id',
    summary: "Lift a member's suspension",
    access: 'moderator',
    params: idParams,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;
