import { venuesWhere, type Criteria, type VenueFinder } from './criteria';
import { metresBetween, type LatLon } from './distance';
import { keysOf, vocabularyOf, type KindWords } from './kind-words';
import { parseSearch, parseWithBareLocation } from './parse-search';
import { attempt, FURTHER_OFF_M, understand, type NamedSpot, type ReadText } from './run-search';
import { byExactName, byWholeWords } from './search-criteria';
import { filtersOfKind } from './search-phrases';
import { findableWords, readingsOf } from './search-words';
import { MAX_RADIUS_M, traitsPass, type VenueQuery } from './venue-filters';

// Where a text such as "cafe near Alexanderplatz" wants the search to start from.

/** What the city map or the city list offers for a phrase, perhaps for half of it or for a slip. */
export interface SuggestedLocation extends NamedSpot {
  context: string;
  /** It is a city, and the phrase is its whole name in some language. */
  isNamedCity: boolean;
}

/** Parses a query's text. "Kreuzberg" in "vet Kreuzberg" is a location if no vet has that word. */
export function parseAmong(
  finder: VenueFinder<unknown>,
  query: VenueQuery,
  kindWords?: KindWords,
): ReadText {
  const { lat, lon, radius, at, q = '' } = query;
  const text = { parsed: parseSearch(q, kindWords), kindWords };
  if (text.parsed.location || !text.parsed.text || text.parsed.parts.length === 0) return text;
  // Without the query's own filters, so that a chip never moves the search.
  const search = understand(finder, { lat, lon, radius, at, q }, text);
  const { criteria, closeMatches } = attempt(finder, search);
  if (criteria && !closeMatches) return text;
  return { parsed: parseWithBareLocation(q, kindWords), kindWords };
}

function isSameName(phrase: string, name: string): boolean {
  return keysOf(name).some((key) => keysOf(phrase).includes(key));
}

function isCalled(phrase: string, { name, isNamedCity }: SuggestedLocation): boolean {
  return isNamedCity || isSameName(phrase, name);
}

function hasEveryWord(phrase: string, { name, context }: SuggestedLocation): boolean {
  const words = findableWords(`${name} ${context}`);
  return readingsOf(phrase).some((terms) => terms.every((term) => words.includes(term)));
}

/** The likeliest meaning of a text's location phrase. `suggested` has the best first. */
export function chooseLocation(
  finder: VenueFinder<NamedSpot>,
  { lat, lon, at }: VenueQuery,
  { parsed: { location: phrase, preposition }, kindWords }: ReadText,
  suggested: SuggestedLocation[] = [],
): NamedSpot | undefined {
  if (!phrase) return undefined;
  const query = { lat, lon, at, radius: FURTHER_OFF_M };
  const around = { from: query, radius: FURTHER_OFF_M, at };
  const search = { query, text: phrase, vocabulary: vocabularyOf(kindWords) };
  const nearest = (criteria?: Criteria): NamedSpot | undefined =>
    criteria && finder.nearest(criteria, 1)[0];

  const isNear = (spot: LatLon): boolean => metresBetween(query, spot) <= MAX_RADIUS_M;
  const hasVenues = (from: LatLon): boolean =>
    Boolean(nearest(venuesWhere({ ...around, from }, ({ sample }) => !sample)));
  const fits = (one: SuggestedLocation): boolean =>
    isCalled(phrase, one) || hasEveryWord(phrase, one);
  const park = nearest(byExactName({ ...search, query: { ...query, category: ['park'] } }));
  // Nearly every word is the name of a town somewhere in the world.
  const isCoveredCity = (one: SuggestedLocation): boolean =>
    one.isNamedCity && !(park && isSameName(phrase, park.name)) && hasVenues(one);

  function venueOfKind(): NamedSpot | undefined {
    const kind = search.vocabulary.kindCalled(keysOf(search.text)[0] ?? '');
    return kind && nearest(venuesWhere(around, (one) => traitsPass(filtersOfKind(kind), one)));
  }

  function guessNearby(): NamedSpot | undefined {
    const venue = nearest(byWholeWords(search));
    return venue ? { ...venue, name: search.text } : suggested.find(isNear);
  }

  /** It is named with its whereabouts, since it may be a namesake of what was meant. */
  function farOff(): NamedSpot | undefined {
    const far = suggested.find((one) => one.isNamedCity || (fits(one) && hasVenues(one)));
    return far && { ...far, name: [far.name, far.context].filter(Boolean).join(', ') };
  }

  const found = preposition
    ? (venueOfKind() ??
      suggested.find((one) => (isNear(one) ? fits(one) : isCoveredCity(one))) ??
      park ??
      (preposition === 'near' ? guessNearby() : undefined) ??
      farOff())
    : suggested.find((one) =>
        isNear(one) ? isCalled(phrase, one) : isCoveredCity(one) && !nearest(byExactName(search)),
      );
  return found && { name: found.name, lat: found.lat, lon: found.lon };
}
