import {
  DEFAULT_RADIUS_M,
  DOG_FILTERS,
  MAX_RADIUS_M,
  MAX_SEARCH_TEXT,
} from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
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
  queryNumber,
  typedText,
} from './fields';
import { cachedPlace, openStatus, venueSummary } from './venues';

const sighting = { distanceM: z.number(), open: openStatus };

export const listedVenue = venueSummary.extend(sighting);
export type ListedVenue = z.output<typeof listedVenue>;

export const emergencyVet = cachedPlace.extend(sighting);
export type EmergencyVet = z.output<typeof emergencyVet>;

const metresByCategory = Object.fromEntries(
  VENUE_CATEGORIES.map((category) => [category, z.number()]),
) as Record<VenueCategory, z.ZodNumber>;

export const venueArea = z.object({
  centre: z.object({ lat: z.number(), lon: z.number() }),
  reachM: z.object(metresByCategory).describe('Within this distance no place is missing'),
  places: z.array(cachedPlace),
});
export type VenueArea = z.output<typeof venueArea>;

const categoryList = z.pipe(
  z.transform<readonly VenueCategory[] | string, unknown>((list) =>
    typeof list === 'string' ? list.split(/ *, */).filter(Boolean) : list,
  ),
  z.array(z.enum(VENUE_CATEGORIES)) as z.ZodArray<z.ZodEnum<{ [C in VenueCategory]: C }>> &
    z.ZodType<VenueCategory[], unknown>,
);
const queryFlag = z.union([z.stringbool(), z.boolean()], 'Use true or false.').optional();

const position = z.object({ lat: queryNumber(latitude), lon: queryNumber(longitude) });
const at = instantInput.optional().describe('Within a year of now; now by default');

const venueSearch = position.extend({
  radius: queryNumber(z.number().positive().max(MAX_RADIUS_M)).default(DEFAULT_RADIUS_M),
  q: typedText(MAX_SEARCH_TEXT).optional(),
  category: categoryList.optional().describe('Comma-separated'),
  openNow: queryFlag,
  unknownHours: queryFlag.describe('Lets places with unknown hours pass openNow'),
  minRating: queryNumber(z.number().min(0).max(5)).optional(),
  dogs: z.enum(DOG_FILTERS).optional(),
  fenced: queryFlag,
  offLeash: queryFlag,
  at,
});
export type VenueSearchInput = z.output<typeof venueSearch>;

export const venueSearchEndpoints = {
  search: {
    method: 'GET',
    path: '/venues',
    summary: 'Find places, nearest first',
    access: 'signedIn',
    query: venueSearch.extend(pageQuery.shape),
    output: z.object({
      venues: z.array(listedVenue),
      closeMatches: z.boolean().describe('Nothing matched as typed, so slips were forgiven'),
      nextCursor,
    }),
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
        .describe('The nearest city with places, when there is no place within 50 km'),
    }),
    ratePerMinute: 300,
  },
  emergency: {
    method: 'GET',
    path: '/venues/emergency',
    summary: 'Vets within 50 km: open first, then unknown hours, then closed',
    access: 'signedIn',
    query: position.extend({ at, limit: listLimit.optional() }),
    output: z.object({ venues: z.array(emergencyVet) }),
    ratePerMinute: 300,
  },
  area: {
    method: 'GET',
    path: '/venues/area',
    summary: 'The nearest places of every category with a week of hours, to keep for offline use',
    access: 'signedIn',
    query: position,
    output: venueArea,
    ratePerMinute: 300,
  },
} as const satisfies Record<string, Endpoint>;
