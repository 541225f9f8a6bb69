import type { PackedVenues } from '@pet-friends/core/venue-area';
import {
  DEFAULT_RADIUS_M,
  DOG_FILTERS,
  DOG_SIZES,
  MAX_RADIUS_M,
  MAX_SEARCH_TEXT,
} from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES, VENUE_KINDS } from '@pet-friends/core/venue-kinds';
import { WAYS_OUT } from '@pet-friends/core/ways-out';
import { z } from 'zod';
import { city } from './cities';
import type { Endpoint } from './declare';
import {
  instantInput,
  latitude,
  listLimit,
  longitude,
  nextCursor,
  pageQuery,
  queryFlag,
  queryList,
  queryNumber,
  typedText,
} from './fields';
import { hoursSpan, keptVenue, openStatus, venueSummary, type KeptVenue } from './venue-cards';
import { outline } from './venue-fields';

const sighting = {
  distanceM: z.number().describe("To a park's nearest edge, and 0 from inside"),
  open: openStatus,
};

export const listedVenue = venueSummary.extend(sighting);
export type ListedVenue = z.output<typeof listedVenue>;

export const emergencyVet = keptVenue.extend({
  ...sighting,
  usualPhone: z
    .string()
    .nullish()
    .describe('The everyday number, where `phone` is the emergency one'),
});
export type EmergencyVet = z.output<typeof emergencyVet>;

const point = z.object({ lat: z.number(), lon: z.number() });

const packedVenues: z.ZodType<PackedVenues<KeptVenue>> = z.object({
  count: z.number(),
  fields: z
    .record(
      z.string(),
      z.object({ values: z.array(z.unknown()), picks: z.array(z.number()).optional() }),
    )
    .describe('Venue N has values[picks[N] - 1]; without picks, values[N] or the only value'),
  days: z.array(z.array(hoursSpan)),
});

export const venueArea = z.object({
  centre: point,
  reachM: z
    .record(z.enum(VENUE_CATEGORIES), z.number())
    .describe('Within this distance no venue is missing'),
  kindWords: z.partialRecord(z.enum(VENUE_KINDS), z.array(z.string()).readonly()),
  packed: packedVenues,
});
export type VenueArea = z.output<typeof venueArea>;

const position = z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) });
const at = instantInput.optional().describe('Within a year of now; now by default');
const radius = queryNumber(z.number().positive().max(MAX_RADIUS_M));
const lang = z.string().max(35).optional().describe("The member's language, such as `fi`");
const dogSize = z.enum(DOG_SIZES).optional().describe('Leaves out venues with a lower size limit');

const venueSearch = position.extend({
  radius: radius.default(DEFAULT_RADIUS_M),
  q: typedText(MAX_SEARCH_TEXT).optional(),
  lang,
  category: queryList(VENUE_CATEGORIES).optional().describe('Comma-separated'),
  kind: queryList(VENUE_KINDS).optional().describe('Comma-separated; adds to `category`'),
  openNow: queryFlag.optional(),
  unknownHours: queryFlag.optional().describe('Lets venues with unknown hours pass openNow'),
  minRating: queryNumber(z.number().min(0).max(5)).optional(),
  dogs: z.enum(DOG_FILTERS).optional(),
  dogSize,
  outdoorSeating: queryFlag.optional(),
  waterBowl: queryFlag.optional(),
  fenced: queryFlag.optional(),
  offLeash: queryFlag.optional(),
  at,
});
export type VenueSearchInput = z.output<typeof venueSearch>;

const meantFilters = z
  .object({
    category: z.array(z.enum(VENUE_CATEGORIES)).readonly(),
    kind: z.array(z.enum(VENUE_KINDS)).readonly(),
    openNow: z.boolean(),
    dogs: z.enum(DOG_FILTERS),
    dogSize: z.enum(DOG_SIZES),
    outdoorSeating: z.boolean(),
    waterBowl: z.boolean(),
    fenced: z.boolean(),
    offLeash: z.boolean(),
  })
  .partial();

const understood = z
  .array(
    z.object({
      typed: z.string(),
      textWithout: z.string().describe('The `q` that takes this part back'),
      filters: meantFilters.optional(),
      location: point
        .extend({ name: z.string(), timeZone: z.string().optional() })
        .optional()
        .describe('Distances are from here'),
    }),
  )
  .describe('The parts of `q` that were taken for filters or for a location');

const box = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });

export const venueSearchEndpoints = {
  search: {
    method: 'GET',
    path: '/venues',
    summary: 'Find venues, nearest first',
    access: 'signedIn',
    query: venueSearch.extend(pageQuery.shape),
    output: z.object({
      venues: z.array(listedVenue),
      nextCursor,
      closeMatches: z.boolean().describe('Nothing matched as typed, so slips were forgiven'),
      understood,
      furtherOff: z
        .array(listedVenue)
        .describe('When nothing matched: a few venues of exactly that name within 25 km'),
    }),
  },
  count: {
    method: 'GET',
    path: '/venues/count',
    summary: 'Count what a search lists',
    access: 'signedIn',
    query: venueSearch,
    output: z.object({ total: z.number() }),
  },
  map: {
    method: 'GET',
    path: '/venues/map',
    summary: 'Every match of a search that lies in a box, clustered where dense',
    access: 'signedIn',
    query: venueSearch
      .extend({
        radius: radius.default(MAX_RADIUS_M),
        west: queryNumber(longitude),
        south: queryNumber(latitude),
        east: queryNumber(longitude),
        north: queryNumber(latitude),
        columns: queryNumber(z.number().min(1).max(24))
          .default(8)
          .describe('About how many pins fit side by side'),
      })
      .refine(({ south, north }) => south <= north, {
        path: ['south'],
        error: 'South must not lie north of north.',
      }),
    output: z.object({
      total: z.number().describe('In the box'),
      venues: z.array(listedVenue).describe('Those that stand alone'),
      clusters: z.array(
        point.extend({
          count: z.number(),
          category: z.enum(VENUE_CATEGORIES).describe('The commonest'),
          box,
          venues: z.array(listedVenue).describe('Up to 20, if they all stand on one spot'),
        }),
      ),
      outlines: z.array(z.object({ id: z.string(), outline })),
      understood,
    }),
    ratePerMinute: 600,
  },
  shelf: {
    method: 'GET',
    path: '/venues/shelf',
    summary: 'The nearest dog parks, parks and confirmed places to eat that admit a dog',
    access: 'signedIn',
    query: position.extend({ dogSize, at }),
    output: z.object({ venues: z.array(listedVenue) }),
  },
  waysOut: {
    method: 'GET',
    path: '/venues/ways-out',
    summary: 'Count what each change to an empty search would find',
    access: 'signedIn',
    query: venueSearch,
    output: z.object({
      waysOut: z.array(z.object({ kind: z.enum(WAYS_OUT), count: z.number(), radius: z.number() })),
      nearestCity: city
        .extend({ distanceM: z.number() })
        .nullable()
        .describe('The nearest city with venues, when there is none within 50 km'),
    }),
    ratePerMinute: 300,
  },
  emergency: {
    method: 'GET',
    path: '/venues/emergency',
    summary:
      'Vets within 50 km: open, unknown hours, then closed; in each, those with a number first',
    access: 'signedIn',
    query: position.extend({ at, limit: listLimit.optional() }),
    output: z.object({ venues: z.array(emergencyVet) }),
    ratePerMinute: 300,
  },
  area: {
    method: 'GET',
    path: '/venues/area',
    summary: 'The venues around a position with a week of hours, packed, to keep for offline use',
    access: 'signedIn',
    query: position.extend({ lang }),
    output: venueArea,
    ratePerMinute: 60,
  },
} as const satisfies Record<string, Endpoint>;
