import type { DogSeason } from '@pet-friends/core/dog-seasons';
import { DOG_FACT_VALUES } from '@pet-friends/core/venue-kinds';
import { z } from 'zod';

export const VENUE_SOURCES = ['osm', 'file', 'sample', 'moderator'] as const;
export type VenueSource = (typeof VENUE_SOURCES)[number];

export const outline = z
  .array(z.array(z.tuple([z.number(), z.number()])))
  .describe('Closed rings of [lon, lat]; a point is inside if an odd number enclose it');

export const dogSeason = z.object({
  from: z.string().describe('The first day of each year, as 05-01'),
  to: z.string().describe('The last day; it may come before the first'),
  policy: z.enum(DOG_FACT_VALUES.policy),
  leash: z.enum(DOG_FACT_VALUES.leash).optional(),
  times: z.string().optional().describe('The hours or weekdays that it is limited to'),
}) satisfies z.ZodType<DogSeason>;
