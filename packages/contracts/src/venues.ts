import { DOG_FACTS } from '@pet-friends/core/votes';
import { DOG_FACT_VALUES } from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  done,
  idParams,
  instant,
  instantInput,
  mediaKey,
  nextCursor,
  pageQuery,
  typedText,
} from './fields';
import { publicMember } from './members';
import { keptVenue, openStatus } from './venue-cards';
import { VENUE_SOURCES } from './venue-fields';

export const MAX_TIP_LENGTH = 280;
export const MAX_SAVED_VENUES = 500;
/** For one member at one venue. */
export const MAX_VENUE_PHOTOS = 10;

const fact = z.enum(DOG_FACTS);
const factValue = z.enum([...new Set(Object.values(DOG_FACT_VALUES).flat())]);

const factAccount = z.object({
  fact,
  value: factValue.nullable().describe('What stands; null when unknown'),
  recorded: z
    .object({
      value: factValue,
      source: z.enum([...VENUE_SOURCES, 'assumed']),
      at: instant.nullable(),
    })
    .nullable()
    .describe("The imported data or a moderator's correction, whether or not it stands"),
  tallies: z
    .array(z.object({ value: factValue, voices: z.number(), latestAt: instant }))
    .describe('What members say, most voices first'),
  own: factValue.nullable().describe('What you say'),
});
export type FactAccount = z.output<typeof factAccount>;

/** All that is known of a venue itself, which is what the phone keeps of a saved one. */
const venueProfile = keptVenue.extend({
  website: z.string().nullable(),
  status: z.enum(['active', 'retired', 'closed']),
  source: z.enum(VENUE_SOURCES),
  fetchedAt: instant,
  hoursByModerator: z.literal(true).optional().describe('A moderator has corrected the hours'),
  facts: z.array(factAccount),
});
export type VenueProfile = z.output<typeof venueProfile>;

const tip = z.object({
  id: z.string(),
  author: publicMember,
  stars: z.number(),
  text: z.string(),
  ratedAt: instant,
});
export type Tip = z.output<typeof tip>;

const venuePhoto = z.object({
  id: z.string(),
  key: z.string(),
  author: publicMember,
  createdAt: instant,
});
export type VenuePhoto = z.output<typeof venuePhoto>;

const ownRating = z.object({ stars: z.number(), tip: z.string(), ratedAt: instant });

export const fullVenue = venueProfile.extend({
  open: openStatus,
  saved: z.boolean(),
  ownRating: ownRating.nullable(),
  tips: z.array(tip).describe('The newest few'),
  tipsCursor: nextCursor,
  photos: z.array(venuePhoto).describe('The newest few'),
  photosCursor: nextCursor,
});
export type FullVenue = z.output<typeof fullVenue>;

const STARS_PROBLEM = 'Choose 1 to 5 stars.';
export const ratingFields = z.object({
  stars: z.int(STARS_PROBLEM).min(1, STARS_PROBLEM).max(5, STARS_PROBLEM),
  tip: typedText(MAX_TIP_LENGTH).default(''),
});
export type RatingFields = z.output<typeof ratingFields>;

const venueId = z.string();
export const venueRecords = z.object({
  savedVenues: z.array(z.object({ venueId, createdAt: instant })),
  venueFacts: z.array(z.object({ venueId, fact, value: factValue, saidAt: instant })),
  venueRatings: z.array(ownRating.extend({ venueId })),
  venuePhotos: z.array(z.object({ venueId, key: z.string(), createdAt: instant })),
});

const venueParams = z.object({ id: venueId });
const factParams = venueParams.extend({ fact });

export const venueEndpoints = {
  read: {
    method: 'GET',
    path: '/venues/:id',
    summary: 'A venue in full, also when it is retired or has closed down',
    access: 'member',
    params: venueParams,
    query: z.object({
      at: instantInput.optional().describe('What open and hours refer to; within a year of now'),
    }),
    output: fullVenue,
  },
  listTips: {
    method: 'GET',
    path: '/venues/:id/tips',
    summary: "Members' tips on a venue, newest first",
    access: 'member',
    params: venueParams,
    query: pageQuery,
    output: z.object({ tips: z.array(tip), nextCursor }),
  },
  listPhotos: {
    method: 'GET',
    path: '/venues/:id/photos',
    summary: "Members' photos of a venue, newest first",
    access: 'member',
    params: venueParams,
    query: pageQuery,
    output: z.object({ photos: z.array(venuePhoto), nextCursor }),
  },
  setFact: {
    method: 'PUT',
    path: '/venues/:id/facts/:fact',
    summary: 'Confirm or correct a fact about bringing a dog; you have one voice on each',
    access: 'active',
    params: factParams,
    body: z.object({ value: factValue }),
    ratePerMinute: 120,
    output: done,
  },
  withdrawFact: {
    method: 'DELETE',
    path: '/venues/:id/facts/:fact',
    summary: 'Take back what you said on a fact',
    access: 'member',
    params: factParams,
    ratePerMinute: 120,
    output: done,
  },
  rate: {
    method: 'PUT',
    path: '/venues/:id/rating',
    summary: 'Rate a venue, with an optional tip, in place of your earlier rating',
    access: 'active',
    params: venueParams,
    body: ratingFields,
    ratePerMinute: 60,
    output: done,
  },
  withdrawRating: {
    method: 'DELETE',
    path: '/venues/:id/rating',
    summary: 'Take back your rating and its tip',
    access: 'member',
    params: venueParams,
    ratePerMinute: 60,
    output: done,
  },
  addPhoto: {
    method: 'POST',
    path: '/venues/:id/photos',
    summary: 'Add one of your uploads to the photos of a venue',
    access: 'active',
    params: venueParams,
    body: z.object({ key: mediaKey }),
    ratePerMinute: 60,
    output: z.object({ id: z.string() }),
  },
  removePhoto: {
    method: 'DELETE',
    path: '/venue-photos/:id',
    summary: 'Delete a photo that you added to a venue',
    access: 'member',
    params: idParams,
    output: done,
  },
  listSaved: {
    method: 'GET',
    path: '/me/saved-venues',
    summary: 'Your saved venues, last saved first, with what a phone needs to show them offline',
    access: 'member',
    query: pageQuery,
    output: z.object({ venues: z.array(venueProfile), nextCursor }),
  },
  save: {
    method: 'PUT',
    path: '/me/saved-venues/:id',
    summary: 'Save a venue',
    access: 'member',
    params: venueParams,
    output: done,
  },
  unsave: {
    method: 'DELETE',
    path: '/me/saved-venues/:id',
    summary: 'Take a venue off your saved venues',
    access: 'member',
    params: venueParams,
    output: done,
  },
} as const satisfies Record<string, Endpoint>;
