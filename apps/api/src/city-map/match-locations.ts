import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { foldedForms } from '@pet-friends/core/fold-text';
import { readingsOf } from '@pet-friends/core/search-words';
import { canForgive, termFinds } from '@pet-friends/core/slips';
import { CONTEXT_MARK, FACTS_EACH, WHOLE_NAME_MARK, type LocationIndex } from './location-index';

export interface Sought {
  text: string;
  from?: LatLon;
  isForgiving: boolean;
}

export interface Match {
  number: number;
  score: number;
}

/** A score is the location's weight, plus one of these, less up to `MAX_DISTANCE_COST`. */
export const FIT = { wholeName: 6, startOfName: 2, wordsOfName: 1, withContext: 0.5 };
const MAX_DISTANCE_COST = 3;
const HALF_COST_AT_M = 6000;
const MAX_TERMS = 12;
/** Sorts after every character of a word. */
const LAST_CHARACTER = '\uffff';

export function distanceCost(from: LatLon | undefined, lon: number, lat: number): number {
  if (!from) return 0;
  // A flat Earth is exact enough to rank by, and thousands of locations may match.
  const across = (((lon - from.lon + 540) % 360) - 180) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const metres = METRES_PER_DEGREE * Math.sqrt(across ** 2 + (lat - from.lat) ** 2);
  return (MAX_DISTANCE_COST * metres) / (metres + HALF_COST_AT_M);
}

function firstFrom(words: string[], word: string): number {
  let low = 0;
  for (let high = words.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((words[middle] as string) < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The postings of the words from `first` up to `last`. */
function postingsBetween(index: LocationIndex, first: string, last: string): Uint32Array {
  const { words, starts, postings } = index;
  return postings.subarray(starts[firstFrom(words, first)], starts[firstFrom(words, last)]);
}

/** The locations that have a word, of names or of contexts, which the term finds. */
function foundBy(
  index: LocationIndex,
  term: string,
  mark: string,
  forgives: boolean,
): Uint32Array[] {
  if (!forgives || !canForgive(term)) {
    return [postingsBetween(index, mark + term, mark + term + LAST_CHARACTER)];
  }
  const { words, starts, postings } = index;
  const lists: Uint32Array[] = [];
  const end = firstFrom(words, mark + LAST_CHARACTER);
  const opening = term.slice(0, 2);
  for (let at = firstFrom(words, `${mark} `); at < end; at++) {
    const word = (words[at] as string).slice(mark.length);
    // One slip leaves one of the first two letters there, so other openings are passed over.
    if (word.length > 1 && !opening.includes(word.charAt(0)) && !opening.includes(word.charAt(1))) {
      at = Math.max(at, firstFrom(words, mark + word.slice(0, 2) + LAST_CHARACTER) - 1);
    } else if (termFinds(term, word, true))
      lists.push(postings.subarray(starts[at], starts[at + 1]));
  }
  return lists;
}

/** Calls `onMatch` for each location in which every term finds a word, one at least in its name. */
function matchTerms(
  index: LocationIndex,
  terms: string[],
  isForgiving: boolean,
  onMatch: (number: number, isAllInName: boolean) => void,
): void {
  const count = index.facts.length / FACTS_EACH;
  const met = new Uint8Array(count);
  const metByName = new Uint8Array(count);
  terms.forEach((term, done) => {
    for (const mark of ['', CONTEXT_MARK]) {
      for (const list of foundBy(index, term, mark, isForgiving)) {
        for (const number of list) {
          if (met[number] !== done) continue;
          met[number] = done + 1;
          if (!mark) metByName[number] = (metByName[number] as number) + 1;
        }
      }
    }
  });
  for (let at = met.indexOf(terms.length); at >= 0; at = met.indexOf(terms.length, at + 1)) {
    if (metByName[at]) onMatch(at, metByName[at] === terms.length);
  }
}

/** The best matches in one extract, best first. */
export function matchLocations(index: LocationIndex, sought: Sought, limit: number): Match[] {
  const { facts } = index;
  const fits = new Float32Array(facts.length / FACTS_EACH);
  const matched: number[] = [];
  function note(number: number, fit: number): void {
    if (fits[number] === 0) matched.push(number);
    fits[number] = Math.max(fits[number] as number, fit);
  }

  for (const terms of readingsOf(sought.text)) {
    // "Friedrich Straße" is also "Friedrichstraße".
    for (const reading of terms.length === 2 ? [terms, [terms.join('')]] : [terms]) {
      matchTerms(index, reading.slice(0, MAX_TERMS), sought.isForgiving, (number, isAllInName) =>
        note(number, isAllInName ? FIT.wordsOfName : FIT.withContext),
      );
    }
  }
  for (const form of foldedForms(sought.text).filter(Boolean)) {
    const name = WHOLE_NAME_MARK + form;
    for (const number of postingsBetween(index, name, name + LAST_CHARACTER)) {
      note(number, FIT.startOfName);
    }
    for (const number of postingsBetween(index, name, `${name} `)) note(number, FIT.wholeName);
  }

  const best: Match[] = [];
  for (const number of matched) {
    const at = number * FACTS_EACH;
    const cost = distanceCost(sought.from, facts[at] as number, facts[at + 1] as number);
    const score = (fits[number] as number) + (facts[at + 2] as number) - cost;
    if (score <= (best[limit - 1]?.score ?? -Infinity)) continue;
    best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { number, score });
    best.length = Math.min(best.length, limit);
  }
  return best;
}
