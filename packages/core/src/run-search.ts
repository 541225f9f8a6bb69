import type { Criteria, VenueFinder } from './criteria';
import type { LatLon } from './distance';
import { vocabularyOf, type KindWords } from './kind-words';
import type { ParsedSearch, SearchPart } from './parse-search';
import {
  asTyped,
  byExactName,
  withoutHalfTypedPhrase,
  withSlipsForgiven,
  withSpacesPutBack,
  type Search,
} from './search-criteria';
import type { VenueQuery } from './venue-filters';

// The steps of a search, which are the same on the server and on a phone that is offline.

/** Across a large city. From further away, a slip is likelier than that venue being meant. */
export const FURTHER_OFF_M = 25_000;
const MOST_FURTHER_OFF = 5;

export interface NamedSpot extends LatLon {
  name: string;
  timeZone?: string;
}

export interface Understood extends SearchPart {
  location?: NamedSpot;
}

export interface UnderstoodSearch extends Search {
  understood: Understood[];
}

/** The text of a query as `parseSearch` read it, with what its location phrase turned out to name. */
export interface ReadText {
  parsed: ParsedSearch;
  kindWords?: KindWords;
  location?: NamedSpot;
}

/** Takes the text for what it means, unless a venue within reach is really called that. */
export function understand(
  finder: VenueFinder<unknown>,
  query: VenueQuery,
  { parsed, kindWords, location }: ReadText,
): UnderstoodSearch {
  const vocabulary = vocabularyOf(kindWords);
  const literal = { query, text: query.q ?? '', vocabulary, understood: [] };
  if (parsed.text === literal.text) return literal;
  const understood = parsed.parts.flatMap((part): Understood[] => {
    if (part.filters) return [part];
    return location ? [{ ...part, location }] : [];
  });
  const named = !parsed.isAllFilters && byExactName(literal);
  if (named && finder.nearest(named, 1).length > 0) return literal;
  return {
    query: location ? { ...query, lat: location.lat, lon: location.lon } : query,
    meant: parsed.parts.length > 0 ? parsed.filters : undefined,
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
  for (const read of [asTyped, withSpacesPutBack, withoutHalfTypedPhrase]) {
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
