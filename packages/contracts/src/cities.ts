import { z } from 'zod';
import type { Endpoint } from './declare';
import { listLimit, typedText } from './fields';

export const city = z.object({
  id: z.number().describe('GeoNames id'),
  name: z.string(),
  region: z.string(),
  country: z.string().describe('ISO 3166 code'),
  lat: z.number(),
  lon: z.number(),
  timeZone: z.string(),
});
export type City = z.output<typeof city>;

export const cityId = z.number().int().positive();

export const cityEndpoints = {
  search: {
    method: 'GET',
    path: '/cities',
    summary: 'Find a city in the bundled list',
    access: 'signedIn',
    query: z.object({ q: typedText(100), limit: listLimit.default(30) }),
    output: z.object({ cities: z.array(city) }),
  },
} as const satisfies Record<string, Endpoint>;
