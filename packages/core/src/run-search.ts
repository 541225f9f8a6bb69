import type { Criteria, VenueFinder } from './criteria';
import type { LatLon } from './distance';
import { vocabularyOf, type KindWords } from './kind-words';
import type { ParsedSearch, SearchPart } from './parse-search';
import {
  asTyped,
  byExactName,
  byWholeWords,
  withSlipsForgiven,
  withSpacesPutBack,
  type Search,
} from './search-criteria';
import type { VenueQuery } from './venue-filters';

// The steps of a search, which are the same on the server and on a phone that is offline.

/** Across a large city. From further away, a slip is likelier than that venue being meant. */
const FURTHER_OFF_M = 25_000;
const MOST_FURTHER_OFF = 5;

export interface Understood extends SearchPart {
  location?: LatLon & { name: string };
}

export interface UnderstoodSearch extends Search {
  understood: Understood[];
}

/** The text of a query as `parseSearch` read it, with what its location phrase turned out to name. */
export interface ReadText {
  parsed: ParsedSearch;
  kindWords?: KindWords;
  location?: Understood['location'];
}

/** Where no map knows a location: the nearest park of that name, or else a venue at that address. */
export function locateByVenues(
  finder: VenueFinder<LatLon>,
  { lat, lon, at }: VenueQuery,
  { location: text = '', isLocationInDoubt }: ParsedSearch,
): Understood['location'] {
  const query = { lat, lon, at, radius: FURTHER_OFF_M };
  const search = { query, text, vocabulary: vocabularyOf() };
  const park = byExactName({ ...search, query: { ...query, category: ['park'] } });
  for (const criteria of [park, !isLocationInDoubt && byWholeWords(search)]) {
    const [venue] = criteria ? finder.nearest(criteria, 1) : [];
    if (venue) return { name: text, lat: venue.lat, lon: venue.lon };
  }
  return undefined;
}

/** Takes the text for what it means, unless a venue within reach is really called that. */
export function understand(
  finder: VenueFinder<unknown>,
  query: VenueQuery,
  { parsed, kindWords, location }: ReadText,
): UnderstoodSearch {
  const vocabulary = vocabularyOf(kindWords);
  const literal = { query, text: query.q ?? '', vocabulary, understood: [] };
  const understood = parsed.parts.flatMap((part): Understood[] => {
    if (part.filters) return [part];
    return location ? [{ ...part, location }] : [];
  });
  if (parsed.parts.length === 0) return literal;
  const named = (parsed.text || parsed.location) && byExactName(literal);
  if (named && finder.nearest(named, 1).length > 0) return literal;
  return {
    query: location ? { ...query, lat: location.lat, lon: location.lon } : query,
    meant: parsed.filters,
    text: location ? parsed.text : `${parsed.text} ${parsed.location ?? ''}`.trim(),
    vocabulary,
    understood,
  };
}

export interface Outcome<Hit> {
  /** Those of the attempt that found something. */
  criteria?: Criteria;
  closeMatches: boolean;
  /** Venues of exactly the typed name beyond the radius. They beat near misses within it. */
  furtherOff: Hit[];
}

/**
 * Reads the text ever more freely until something is found. A caller that wants more than to know
 * which attempt that was passes a `findsAny` of its own, and keeps what that found.
 */
export function attempt<Hit>(
  finder: VenueFinder<Hit>,
  search: Search,
  findsAny = (criteria: Criteria): boolean => finder.nearest(criteria, 1).length > 0,
): Outcome<Hit> {
  for (const read of [asTyped, withSpacesPutBack]) {
    const criteria = read(search);
    if (criteria && findsAny(criteria)) return { criteria, closeMatches: false, furtherOff: [] };
  }
  const named = search.query.radius < FURTHER_OFF_M && byExactName(search);
  const furtherOff = named
    ? finder.nearest({ ...named, radius: FURTHER_OFF_M }, MOST_FURTHER_OFF)
    : [];
  const criteria = furtherOff.length === 0 && withSlipsForgiven(search);
  return criteria && findsAny(criteria)
    ? { criteria, closeMatches: true, furtherOff }
    : { closeMatches: false, furtherOff };
}
