import { LIMITS } from '@pet-friends/core/limits';
import { DOG_POLICIES, VENUE_CATEGORIES } from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  done,
  idParams,
  instant,
  latitude,
  longitude,
  nextCursor,
  pageQuery,
  requiredText,
  typedText,
  uuid,
} from './fields';
import { MEDIA_TYPES } from './media';
import { publicMember } from './members';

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

/** This many different members' reports hide a post until a moderator has seen it. */
export const REPORTS_THAT_HIDE = 3;

export const reportFields = z.object({
  id: uuid.optional(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string().regex(/^[\w:/.-]{1,200}$/, 'This is not a valid id.'),
  reason: requiredText(LIMITS.reportReason),
  venueProblem: z.enum(VENUE_PROBLEMS).optional(),
});
export type ReportFields = z.output<typeof reportFields>;

/** What a member can suggest about a place, and a moderator correct. */
export const placeFields = z.object({
  name: requiredText(120),
  category: z.enum(VENUE_CATEGORIES),
  lat: latitude,
  lon: longitude,
  address: typedText(200),
  /** Written as in OpenStreetMap; empty where unknown. */
  openingHours: typedText(255),
  dogPolicy: z.enum(DOG_POLICIES),
});
export type PlaceFields = z.output<typeof placeFields>;

export const suggestionFields = placeFields.extend({
  id: uuid.optional(),
  address: placeFields.shape.address.default(''),
  openingHours: placeFields.shape.openingHours.default(''),
  dogPolicy: placeFields.shape.dogPolicy.default('unknown'),
  note: typedText(LIMITS.reportReason).default(''),
});
export type SuggestionFields = z.output<typeof suggestionFields>;

const place = z.object({
  name: z.string(),
  category: z.enum(VENUE_CATEGORIES),
  lat: z.number(),
  lon: z.number(),
  address: z.string(),
  openingHours: z.string(),
  dogPolicy: z.enum(DOG_POLICIES),
});

const report = z.object({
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
  /** The name of the dog or the place that the content is about, if any. */
  subject: z.string().nullable(),
  text: z.string(),
  mediaKeys: z.array(z.string()),
  mediaType: z.enum(MEDIA_TYPES),
  /** Whether reports have taken it out of the feed. */
  hidden: z.boolean(),
  /** A reported venue as it stands, or a suggested one. */
  place: place.nullable(),
});
export type ReportedContent = z.output<typeof reportedContent>;

const queuedReport = report.extend({
  /** Reports of the same matter are decided together. */
  matter: z.string(),
  /** `null` once the account is deleted. */
  reporter: publicMember.nullable(),
  /** Whose content it is. A place has no author. */
  author: publicMember.nullable(),
  authorSuspended: z.boolean(),
  /** `null` once the author has deleted it. */
  content: reportedContent.nullable(),
});
export type QueuedReport = z.output<typeof queuedReport>;

const verdict = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss') }),
  z.object({ action: z.literal('remove') }),
  z.object({ action: z.literal('suspend'), removeContent: z.boolean().default(true) }),
  z.object({ action: z.literal('correct_venue'), changes: placeFields.partial() }),
  z.object({ action: z.literal('close_venue') }),
  z.object({ action: z.literal('add_venue'), changes: placeFields.partial().default({}) }),
]);
export type Verdict = z.output<typeof verdict>;

export const reportRecords = z.object({
  reports: z.array(report.extend({ place: place.nullable() })),
});

export const reportEndpoints = {
  create: {
    method: 'POST',
    path: '/reports',
    summary: 'Report content or a venue; sending the same report again changes nothing',
    access: 'active',
    body: reportFields,
    ratePerMinute: 30,
    output: report,
  },
  suggestPlace: {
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
    summary: 'Open reports with the reported content, oldest first',
    access: 'moderator',
    query: pageQuery,
    output: z.object({ reports: z.array(queuedReport), nextCursor }),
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
