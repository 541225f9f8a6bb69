import type { Criteria } from './criteria';
import { keysOf, type Vocabulary } from './kind-words';
import { startsAPhrase } from './search-phrases';
import { asksThatDogsAreWelcome, readingsOf } from './search-words';
import { canForgive } from './slips';
import {
  countsAsOpen,
  keyOfFilters,
  traitsPass,
  type VenueFilters,
  type VenueQuery,
  type VenueTraits,
} from './venue-filters';
import { CATEGORY_OF_KIND, type VenueCategory } from './venue-kinds';
import { FOUND, IN_NAME, soleNameWord, wholeWord, type Reading } from './venue-text';
import { splitsOf, variantsOf } from './word-variants';

/** A query with its text understood. */
export interface Search {
  /** Its position is that of the location, if the text named one. */
  query: VenueQuery;
  /** The filters that the text meant, if any, and what is left of it. */
  meant?: VenueFilters;
  text: string;
  vocabulary: Vocabulary;
}

// Words that were taken for filters may also be a name. Venues that have them all as words, or one
// of them as their whole name, are flagged apart, and need not pass those filters.
const LITERAL = 2;
const SOLE_NAME = 4;
const EVERY_FOUND = FOUND | (FOUND << LITERAL) | (FOUND << SOLE_NAME);
const EVERY_IN_NAME = IN_NAME | (IN_NAME << LITERAL) | (IN_NAME << SOLE_NAME);
const MEANT_FLAGS = FOUND | IN_NAME;

function plain(terms: string[], options: Omit<Reading, 'terms'>): Reading {
  return { terms: terms.map((text) => ({ text, kinds: [] })), ...options };
}

function withKinds(terms: string[], { vocabulary }: Search, isForgiving: boolean): Reading {
  const all = terms.map((text) => ({ text, kinds: vocabulary.kindsFoundBy(text, isForgiving) }));
  // A term that names no kind can rule out many venues at once, so those go first.
  return { terms: all.sort((a, b) => a.kinds.length - b.kinds.length), isForgiving };
}

function literalReadings({ query, text }: Search): Reading[] {
  return readingsOf(query.q ?? '').flatMap((terms) => {
    const whole = terms.map(wholeWord);
    const literal = plain(text ? terms : whole, { shift: LITERAL });
    return terms.length > 1
      ? literal
      : [literal, plain(whole.map(soleNameWord), { shift: SOLE_NAME })];
  });
}

/** "Park" is in the name of many a restaurant, so one word for a kind stays within its category. */
function categoriesOfLoneKind({ query, meant }: Search): readonly VenueCategory[] | undefined {
  if (!meant || readingsOf(query.q ?? '').some((terms) => terms.length > 1)) return undefined;
  return meant.category ?? meant.kind?.map((kind) => CATEGORY_OF_KIND[kind]);
}

function criteriaOf(search: Search, readings: Reading[]): Criteria {
  const { query, meant } = search;
  const hidesEveryBan = query.q !== undefined && asksThatDogsAreWelcome(query.q);
  const within = categoriesOfLoneKind(search);
  const needs = (traits: VenueTraits): number => {
    if (!traitsPass(query, traits) || (hidesEveryBan && traits.dogPolicy === 'no')) return 0;
    // A venue that bans dogs is listed only when its name has a part in the match.
    let flags = traits.dogPolicy === 'no' && !traits.membersSayNo ? EVERY_IN_NAME : EVERY_FOUND;
    if (meant && !traitsPass(meant, traits)) flags &= ~MEANT_FLAGS;
    if (within && !within.includes(traits.category)) flags &= MEANT_FLAGS << SOLE_NAME;
    return flags;
  };
  const hoursPass: Criteria['hoursPass'] = (state, traits, flags) =>
    countsAsOpen(state, traits, query) || (!query.openNow && (flags & ~MEANT_FLAGS) !== 0);
  return {
    from: query,
    radius: query.radius,
    at: query.at,
    readings: readings.length > 0 ? readings : undefined,
    needs,
    needsKey: `${keyOfFilters(query)} ${meant && keyOfFilters(meant)} ${hidesEveryBan} ${within}`,
    hoursPass: query.openNow || meant?.openNow ? hoursPass : undefined,
  };
}

export function asTyped(search: Search): Criteria {
  const readings = readingsOf(search.text)
    .flatMap(variantsOf)
    .map((terms) => withKinds(terms, search, false));
  if (!search.meant) return criteriaOf(search, readings);
  const rest = readings.length > 0 ? readings : [{ terms: [] }];
  return criteriaOf(search, [...rest, ...literalReadings(search)]);
}

function unlessEmpty(search: Search, readings: Reading[]): Criteria | undefined {
  return readings.length > 0 ? criteriaOf(search, readings) : undefined;
}

export function withSpacesPutBack(search: Search): Criteria | undefined {
  const splits = readingsOf(search.text).flatMap(splitsOf);
  return unlessEmpty(
    search,
    splits.map((terms) => plain(terms, {})),
  );
}

/** The list stays while "vet" grows into "vet open now". */
export function withoutHalfTypedPhrase(search: Search): Criteria | undefined {
  const { query, meant, text } = search;
  const isLast = meant && text && query.q?.trimEnd().endsWith(text);
  return isLast && keysOf(text).some(startsAPhrase) ? criteriaOf(search, []) : undefined;
}

export function withSlipsForgiven(search: Search): Criteria | undefined {
  const forgivable = readingsOf(search.text).filter((terms) => terms.some(canForgive));
  return unlessEmpty(
    search,
    forgivable.map((terms) => withKinds(terms, search, true)),
  );
}

/** Venues whose names hold every word that is left, or every word that was typed, whole. */
export function byExactName(search: Search): Criteria | undefined {
  const named = (text: string, shift: number): Reading[] =>
    readingsOf(text).map((terms) => plain(terms.map(wholeWord), { isName: true, shift }));
  const literal = search.meant && search.text ? named(search.query.q ?? '', LITERAL) : [];
  return unlessEmpty(search, [...named(search.text, 0), ...literal]);
}

/** Venues that have every word of a text, whole, in their names or addresses. */
export function byWholeWords(search: Search): Criteria | undefined {
  const readings = readingsOf(search.text).map((terms) => plain(terms.map(wholeWord), {}));
  return unlessEmpty(search, readings);
}
