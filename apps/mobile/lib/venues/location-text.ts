import type { NamedLocation } from '@pet-friends/contracts/city-map';
import { foldedForms } from '@pet-friends/core/fold-text';
import { parseSearch } from '@pet-friends/core/parse-search';
import type { Understood } from '@pet-friends/core/run-search';

const LEAST_LETTERS = 3;

/** The part of a search's text that may name a location, and what stays once one is picked. */
export function splitForLocation(
  text: string,
  understood: readonly Understood[],
): { phrase: string; rest: string } {
  const { location, parts } = parseSearch(text);
  if (location) {
    const isFound = understood.some((part) => part.location);
    return { phrase: isFound ? '' : location, rest: parts.at(-1)?.textWithout ?? '' };
  }
  // The server knows words for kinds of venue in more languages than the app does.
  const meant = [...new Set([...parts, ...understood].map(({ typed }) => typed))].filter((typed) =>
    text.includes(typed),
  );
  const phrase = meant.reduce((left, typed) => left.replace(typed, ''), text).trim();
  return { phrase: phrase.length < LEAST_LETTERS ? '' : phrase, rest: meant.join(' ') };
}

/** Beside venues that match, a town that only begins alike would be in the way. */
export function locationsWorthShowing(
  locations: NamedLocation[],
  phrase: string,
  hasMatches: boolean,
): NamedLocation[] {
  if (phrase === '') return [];
  if (!hasMatches) return locations.slice(0, 3);
  const [typed] = foldedForms(phrase);
  return locations
    .filter(({ kind, name }) => kind !== 'city' || foldedForms(name)[0] === typed)
    .slice(0, 2);
}
