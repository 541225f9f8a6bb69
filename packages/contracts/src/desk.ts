import { z } from 'zod';
import type { Endpoint } from './declare';
import { done, idParams, instant, latitude, longitude, queryNumber } from './fields';
import { publicMember } from './members';
import { standingFields, editableFields } from './venue-edits';
import { castVote, report } from './reports';
import { weekHours } from './venue-cards';

// What moderators use besides the queue of reports.

const overview = z.object({
  members: z.number(),
  activeThisWeek: z.number().describe('Members who used the app in the last seven days'),
  venues: z.number().describe('Samples aside'),
  confirmedVenues: z.number().describe('Those whose dog policy is known'),
  lastImportAt: instant.nullable(),
});
export type Overview = z.output<typeof overview>;

const memberRecord = z.object({
  member: publicMember,
  isSuspended: z.boolean(),
  joinedAt: instant,
  votes: z.array(castVote.extend({ venueId: z.string(), venueName: z.string() })),
  reports: z.array(report),
});
export type MemberRecord = z.output<typeof memberRecord>;

const editedVenue = z.object({ id: z.string(), isClosed: z.boolean(), fields: standingFields });
export type EditedVenue = z.output<typeof editedVenue>;

const duplicate = z.object({
  id: z.string(),
  name: z.string(),
  distanceM: z.number(),
});
export type Duplicate = z.output<typeof duplicate>;

const hoursPreview = z.object({
  openingHours: z.string().describe('As they would be stored'),
  timeZone: z.string(),
  hours: weekHours.nullable(),
});
export type HoursPreview = z.output<typeof hoursPreview>;

const venueParams = z.object({ id: z.string().regex(/^\w{1,20}$/, 'This is not a valid id.') });
const position = { lat: queryNumber(latitude), lon: queryNumber(longitude) };

export const deskEndpoints = {
  overview: {
    method: 'GET',
    path: '/moderation/overview',
    summary: 'How many members and places there are, and the last import',
    access: 'moderator',
    ratePerMinute: 60,
    output: overview,
  },
  readMember: {
    method: 'GET',
    path: '/moderation/members/:id',
    summary: "A member's latest votes and reports",
    access: 'moderator',
    params: idParams,
    output: memberRecord,
  },
  readVenue: {
    method: 'GET',
    path: '/moderation/venues/:id',
    summary: 'The fields of a place that can be corrected',
    access: 'moderator',
    params: venueParams,
    output: editedVenue,
  },
  editVenue: {
    method: 'PATCH',
    path: '/moderation/venues/:id',
    summary: 'Correct fields of a place, close it down or reopen it; no import undoes this',
    access: 'moderator',
    params: venueParams,
    body: editableFields.extend({ isClosed: z.boolean() }).partial(),
    output: done,
  },
  mergeVenues: {
    method: 'POST',
    path: '/moderation/venues/:id/duplicates',
    summary: 'Merge a duplicate into this place, with its votes, ratings, photos and saves',
    access: 'moderator',
    params: venueParams,
    body: z.object({ duplicateId: venueParams.shape.id }),
    output: done,
  },
  findDuplicates: {
    method: 'GET',
    path: '/moderation/duplicates',
    summary: 'Places that a new one is likely to repeat',
    access: 'moderator',
    query: editableFields.pick({ name: true, category: true }).extend(position),
    output: z.object({ duplicates: z.array(duplicate) }),
  },
  previewHours: {
    method: 'GET',
    path: '/moderation/hours',
    summary: 'The coming week as typed hours would give it; nothing is saved',
    access: 'moderator',
    query: editableFields.pick({ openingHours: true }).extend(position),
    output: hoursPreview,
  },
} as const satisfies Record<string, Endpoint>;
