import type { VenueSearchInput } from '@pet-friends/contracts/venue-search';
import type { Criteria } from '@pet-friends/core/criteria';
import { parseSearch } from '@pet-friends/core/parse-search';
import {
  understand,
  type NamedSpot,
  type ReadText,
  type UnderstoodSearch,
} from '@pet-friends/core/run-search';
import { chooseLocation, parseAmong } from '@pet-friends/core/search-location';
import { DAY_MS } from '@pet-friends/core/time';
import { MAX_RADIUS_M, type VenueQuery } from '@pet-friends/core/venue-filters';
import { YEAR_DAYS } from '@/search/hours/venue-hours';
import { fieldError } from '@/services/app-error';
import { isCityCalled } from '@/services/cities/city-list';
import type { Context } from '@/services/context';
import { timeZoneAt } from '@/services/venues/locale';
import { kindWordsFor } from './kind-words';

/** `lang` is the member's language. */
export type Query = VenueQuery & { lang?: string };

const LOCATIONS_TRIED = 10;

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

/** Parses a query's text in the languages that apply, and looks up the location that it names. */
export async function readText(
  { venueSearch: { index }, cityMap }: Context,
  query: Query,
): Promise<ReadText> {
  if (!query.q) return NO_TEXT;
  const { lat, lon, lang } = query;
  const text = parseAmong(
    index,
    query,
    kindWordsFor(index.countryAround(query, MAX_RADIUS_M), lang),
  );
  const { location: q } = text.parsed;
  if (!q) return text;

  const found = await cityMap.findLocations({ q, lat, lon, limit: LOCATIONS_TRIED });
  const suggested = found.map((one) => ({
    ...one,
    isNamedCity: ['city', 'district'].includes(one.kind) && isCityCalled(one, q),
  }));
  const nearest = (criteria: Criteria, limit: number): NamedSpot[] =>
    index.listed(index.nearest(criteria, limit), query.at);
  const location = chooseLocation({ nearest }, query, text, suggested);
  return { ...text, location: location && { ...location, timeZone: timeZoneAt(location) } };
}

export async function readSearch(context: Context, query: Query): Promise<UnderstoodSearch> {
  return understand(context.venueSearch.index, query, await readText(context, query));
}
