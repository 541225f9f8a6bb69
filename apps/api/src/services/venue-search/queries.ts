import type { VenueSearchInput } from '@pet-friends/contracts/venue-search';
import type { Criteria } from '@pet-friends/core/criteria';
import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { foldedForms } from '@pet-friends/core/fold-text';
import { keysOf } from '@pet-friends/core/kind-words';
import { parseSearch, type ParsedSearch } from '@pet-friends/core/parse-search';
import {
  locateByVenues,
  understand,
  type ReadText,
  type UnderstoodSearch,
} from '@pet-friends/core/run-search';
import { DAY_MS } from '@pet-friends/core/time';
import { MAX_RADIUS_M, type VenueQuery } from '@pet-friends/core/venue-filters';
import { YEAR_DAYS } from '@/search/hours/venue-hours';
import { fieldError } from '@/services/app-error';
import { citiesNamed } from '@/services/cities/city-list';
import type { Context } from '@/services/context';
import { kindWordsFor } from './kind-words';

/** `lang` is the member's language. */
export type Query = VenueQuery & { lang?: string };

export const NO_TEXT: ReadText = { parsed: parseSearch('') };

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

async function locate(
  { venueSearch: { index } }: Context,
  query: Query,
  parsed: ParsedSearch,
): Promise<ReadText['location']> {
  const { location: q = '', isLocationInDoubt } = parsed;
  const [found] = citiesNamed(foldedForms(q)[0] ?? '', 1);
  if (found) {
    const isExact = keysOf(found.name).some((key) => keysOf(q).includes(key));
    // Half a name fits some town somewhere in the world.
    const isLikely = !isLocationInDoubt && metresBetween(query, found) <= MAX_RADIUS_M;
    if (isExact || isLikely) return { name: found.name, lat: found.lat, lon: found.lon };
  }
  const nearest = (criteria: Criteria, limit: number): LatLon[] =>
    index.listed(index.nearest(criteria, limit), query.at);
  return locateByVenues({ nearest }, query, parsed);
}

/** Parses a query's text in the languages that apply, and looks up the location that it names. */
export async function readText(context: Context, query: Query): Promise<ReadText> {
  if (!query.q) return NO_TEXT;
  const country = context.venueSearch.index.countryAround(query, MAX_RADIUS_M);
  const kindWords = kindWordsFor(country, query.lang);
  const parsed = parseSearch(query.q, kindWords);
  const location = parsed.location ? await locate(context, query, parsed) : undefined;
  return { parsed, kindWords, location };
}

export async function readSearch(context: Context, query: Query): Promise<UnderstoodSearch> {
  return understand(context.venueSearch.index, query, await readText(context, query));
}
