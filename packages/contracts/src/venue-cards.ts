import { OPEN_STATES } from '@pet-friends/core/hours';
import {
  DOG_FACT_VALUES,
  DOG_POLICIES,
  VENUE_CATEGORIES,
  VENUE_KINDS,
} from '@pet-friends/core/venue-kinds';
import { z } from 'zod';
import { instant } from './fields';
import { dogSeason, outline } from './venue-fields';

// A venue as lists show it and as the phone keeps it. An optional field is left out unless known.

const flag = z.literal(true).optional();

export const openStatus = z.object({
  state: z.enum(OPEN_STATES),
  until: instant.nullable().describe('The next change'),
  late: flag.describe('Open with no fixed closing time'),
  comment: z.string().optional().describe('What the hours remark on this time'),
});

export const hoursSpan = z.object({
  from: z.number(),
  to: z.number(),
  note: z.enum(['late', 'unknown']).optional(),
  comment: z.string().optional(),
});

export const weekHours = z.object({
  firstDate: z.string().describe('The date of the first day, at the venue'),
  days: z.array(z.array(hoursSpan)).describe("Each day's spans, in minutes since its midnight"),
  holidaysMayDiffer: z.boolean(),
  comments: z
    .array(z.object({ when: z.string(), text: z.string() }))
    .optional()
    .describe('Hours that cannot be read are one comment, with no days'),
});

/** The part of a card that a venue shares with no other. */
export const venueLabel = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  address: z.string(),
  near: z.string().optional().describe('The nearest street, for a venue without an address'),
  areaM2: z.number().optional(),
  photoRefs: z.array(z.string()).describe('Media keys; in a list, the cover photo only'),
});

/** The part of a card that many venues have in common. */
export const venueTraits = z.object({
  category: z.enum(VENUE_CATEGORIES),
  kind: z.enum(VENUE_KINDS),
  rating: z.number().nullable(),
  petFriendly: z.boolean().nullable(),
  dogPolicy: z.enum(DOG_POLICIES),
  dogFacts: z.object({
    leash: z.enum(DOG_FACT_VALUES.leash).optional(),
    waterBowl: z.enum(DOG_FACT_VALUES.waterBowl).optional(),
    sizeLimit: z.enum(DOG_FACT_VALUES.sizeLimit).optional(),
    outdoorSeating: z.enum(DOG_FACT_VALUES.outdoorSeating).optional(),
    fenced: z.enum(DOG_FACT_VALUES.fenced).optional(),
  }),
  membersSayNo: flag.describe(
    "The `no` of dogPolicy comes from members' votes, so the venue stays listed",
  ),
  dogSeasons: z
    .array(dogSeason)
    .optional()
    .describe('Dates with other rules. Beside `open`, dogPolicy is already that of `at`'),
  noPostedHours: flag.describe('A park or beach without hours, which passes openNow'),
  sample: z.boolean(),
});

/** What a card shows of a venue, wherever and whenever it is seen from. */
export const venueSummary = z.object({
  ...venueLabel.shape,
  ...venueTraits.shape,
  ratingCount: z.number(),
  timeZone: z.string(),
  offSeason: venueTraits
    .pick({ dogPolicy: true, dogFacts: true })
    .optional()
    .describe('The usual rules, while one of dogSeasons is in force'),
  welcomingBranches: z
    .number()
    .optional()
    .describe('While dogPolicy is unknown: the other branches that welcome dogs. Only a hint'),
});
export type VenueSummary = z.output<typeof venueSummary>;

/** What is searched or dialled, but is not on a card. */
export const venueExtras = z.object({
  otherNames: z.array(z.string()),
  cuisine: z.string().nullable(),
  brand: z.string().optional(),
  operator: z.string().optional(),
  phone: z.string().nullable(),
  emergencyPhone: z.string().optional(),
  website: z.string().nullish().describe('In lists, only for vets'),
  outline: outline.nullish(),
});

/** A venue with all that the phone needs to search for it offline. */
export const keptVenue = venueSummary.extend({
  ...venueExtras.shape,
  callFirst: z.boolean().describe('A vet that takes emergencies at any hour'),
  hours: weekHours.nullable(),
});
export type KeptVenue = z.output<typeof keptVenue>;
