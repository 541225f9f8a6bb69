import type { VenueSearchInput } from '@pet-friends/contracts/venue-search';
import { DAY_MS } from '@pet-friends/core/time';
import type { VenueQuery } from '@pet-friends/core/venue-filters';
import { YEAR_DAYS } from '@/search/hours/venue-hours';
import { fieldError } from '@/services/app-error';

/** `lang` is the member's language. */
export type Query = VenueQuery & { lang?: string };

/** The instant that a request's `at` names, which must be within a year of now. */
export function askedInstant(at: string | undefined, now: number): number {
  const instant = at === undefined ? now : Date.parse(at);
  if (Math.abs(instant - now) <= YEAR_DAYS * DAY_MS) return instant;
  throw fieldError('at', 'Choose a time within a year of now.');
}

/** Every field is spelled out: queries of one shape keep the search's inner loop fast. */
export function toQuery(input: VenueSearchInput, now: number): Query {
  return {
    lat: input.lat,
    lon: input.lon,
    radius: input.radius,
    q: input.q,
    lang: input.lang,
    category: input.category,
    kind: input.kind,
    openNow: input.openNow,
    unknownHours: input.unknownHours,
    minRating: input.minRating,
    dogs: input.dogs,
    dogSize: input.dogSize,
    outdoorSeating: input.outdoorSeating,
    waterBowl: input.waterBowl,
    fenced: input.fenced,
    offLeash: input.offLeash,
    at: askedInstant(input.at, now),
  } satisfies Record<keyof VenueSearchInput, unknown>;
}
