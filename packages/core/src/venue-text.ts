import { findableWords } from './search-words';
import { termFinds, WORD_END } from './slips';
import type { VenueKind } from './venue-kinds';

// The one piece of logic that matches text with venues. The server runs it over a tile's sorted
// words, and the phone over the venues that it keeps.

export interface VenueText {
  name: string;
  otherNames: readonly string[];
  address: string;
  near?: string;
  cuisine: string | null;
  brand?: string;
  operator?: string;
}

/** A venue's names, and the rest of what a search looks at. */
export function textsOfVenue(venue: VenueText): [names: string, others: string] {
  const { name, otherNames, brand = '', address, near = '', cuisine, operator = '' } = venue;
  return [[name, ...otherNames, brand].join(';'), [address, near, cuisine, operator].join(';')];
}

/** The word that only venues with exactly this one-word name have. No typed term holds a `=`. */
export function soleNameWord(word: string): string {
  return `=${word}`;
}

/** Only a name that could be taken for a kind or a filter needs it, and those are letters. */
export function soleNameWordsOf(name: string): string[] {
  return /^\p{L}+$/u.test(name) ? findableWords(name).map(soleNameWord) : [];
}

/** The bits that say how a venue met a term or a reading. */
export const FOUND = 1;
export const IN_NAME = 2;

/** Some venues, by row, whose words can be looked up. */
export interface Wordlist {
  readonly count: number;
  /** Sets `FOUND` and `IN_NAME` for the rows with a word that the term finds. False if none has. */
  mark(term: string, isForgiving: boolean, flags: Uint8Array): boolean;
  kindAt(row: number): VenueKind | undefined;
}

export interface Term {
  text: string;
  /** Venues of these kinds meet it, whatever their words. */
  kinds: readonly VenueKind[];
}

/** One way to read a text. A venue meets it by meeting every term; no terms are met by all. */
export interface Reading {
  terms: Term[];
  isForgiving?: boolean;
  /** Whether every term must be in a name. */
  isName?: boolean;
  /** How far left its `FOUND` and `IN_NAME` go in the result, to tell it from other readings. */
  shift?: number;
}

// A search never waits, so all of them can share these.
let termFlags = new Uint8Array(0);
let readingFlags = termFlags;
let matchFlags = termFlags;
/** The many ways to split a long word begin with the same few terms, one after another. */
let lastMissed: string | undefined;

function markTerm(list: Wordlist, term: string, isForgiving = false): boolean {
  const isFound = (isForgiving || term !== lastMissed) && list.mark(term, isForgiving, termFlags);
  if (!isFound) lastMissed = term;
  return isFound;
}

/** Keeps in `readingFlags` the rows that also meet a term, and says whether any is left. */
function narrow(list: Wordlist, reading: Reading, at: number): boolean {
  const { text, kinds } = reading.terms[at] as Term;
  const { count } = list;
  if (!markTerm(list, text, reading.isForgiving) && kinds.length === 0) return false;
  if (at === 0 && kinds.length === 0 && !reading.isName) {
    // The usual case needs no pass over the rows.
    [readingFlags, termFlags] = [termFlags, readingFlags.fill(0)];
    return true;
  }
  const needed = reading.isName ? IN_NAME : FOUND;
  let left = 0;
  for (let row = 0; row < count; row += 1) {
    const before = at === 0 ? FOUND : (readingFlags[row] as number);
    let flags = before && (termFlags[row] as number) & needed && (termFlags[row] as number);
    if (before && !flags && kinds.length > 0 && kinds.includes(list.kindAt(row) as VenueKind)) {
      flags = FOUND;
    }
    readingFlags[row] = flags && flags | (before & IN_NAME);
    left |= flags;
  }
  termFlags.fill(0, 0, count);
  return left !== 0;
}

function meetsAll(list: Wordlist, reading: Reading): boolean {
  if (reading.terms.length === 0) readingFlags.fill(FOUND, 0, list.count);
  for (let at = 0; at < reading.terms.length; at += 1) if (!narrow(list, reading, at)) return false;
  return true;
}

/** Each row's flags, good until the next call; undefined if no row meets any reading. */
export function matchText(list: Wordlist, readings: Reading[]): Uint8Array | undefined {
  const { count } = list;
  if (matchFlags.length < count) {
    termFlags = new Uint8Array(count);
    readingFlags = new Uint8Array(count);
    matchFlags = new Uint8Array(count);
  }
  lastMissed = undefined;
  let isMet = false;
  for (const reading of readings) {
    if (!meetsAll(list, reading)) continue;
    if (readings.length === 1 && !reading.shift) return readingFlags;
    if (!isMet) matchFlags.fill(0, 0, count);
    const shift = reading.shift ?? 0;
    for (let row = 0; row < count; row += 1) {
      matchFlags[row] = (matchFlags[row] as number) | ((readingFlags[row] as number) << shift);
    }
    isMet = true;
  }
  return isMet ? matchFlags : undefined;
}

type VenueWords = [names: string[], others: string[]];
const knownWords = new WeakMap<VenueText, VenueWords>();

export function wordsOfVenue(venue: VenueText): VenueWords {
  let words = knownWords.get(venue);
  if (!words) {
    const [names, others] = textsOfVenue(venue);
    words = [[...findableWords(names), ...soleNameWordsOf(venue.name)], findableWords(others)];
    knownWords.set(venue, words);
  }
  return words;
}

/** Looks at every word of every venue, which is quick enough for what a phone keeps. */
export function wordlistOf(venues: readonly (VenueText & { kind: VenueKind })[]): Wordlist {
  return {
    count: venues.length,
    kindAt: (row) => venues[row]?.kind,
    mark(term, isForgiving, flags) {
      const isFound = (word: string): boolean => termFinds(term, word, isForgiving);
      let hasFound = false;
      venues.forEach((venue, row) => {
        const [names, others] = wordsOfVenue(venue);
        flags[row] = names.some(isFound) ? FOUND | IN_NAME : others.some(isFound) ? FOUND : 0;
        hasFound ||= flags[row] !== 0;
      });
      return hasFound;
    },
  };
}

export function wholeWord(term: string): string {
  return term.endsWith(WORD_END) ? term : term + WORD_END;
}
