import { spellingsOf } from '@pet-friends/core/fold-text';
import { stemmer } from 'stemmer';
import { LITTLE_WORDS, READ_AS } from '@/services/assistant/knowledge/spellings';

/** One word of a question, or of a phrase in the lists. */
export interface Word {
  typed: string;
  /** In lower case, with any typo mended. */
  written: string;
  /** What it is read as. */
  text: string;
  stem: string;
  /** It is the first of a sentence or a clause. */
  opensClause: boolean;
  /** The little words that were left out just before it. */
  follows?: string[];
}

/** The stemmer would make "on" of "one", "at" of "ate", "pi" of "pies" and "snif" of "sniffing". */
export function stemOf(word: string): string {
  if (/ff(ed|ing)$/.test(word)) return word.replace(/(ed|ing)$/, '');
  return /^(one|ate|pie)s?$/.test(word) ? word.slice(0, 3) : stemmer(word);
}

export function wordOf(written: string, from: Pick<Word, 'typed' | 'opensClause'>): Word {
  return { ...from, written, text: written, stem: stemOf(written) };
}

/** "Whyyy", "helppp". */
const DRAWN_OUT = /([a-z])\1{2,}$/;

/** Numbers stand apart from their units, and "can't" is "cant". */
export function splitWords(text: string): Word[] {
  const found = text.matchAll(
    /([.,;:!?\n]\s*)?(\p{N}+(?:[.,]\p{N}+)?|[\p{L}\p{M}]+(?:['’]\p{L}+)?)/gu,
  );
  return [...found].map(([, stop, typed = ''], index) =>
    wordOf((spellingsOf(typed)[0] ?? '').replaceAll("'", '').replace(DRAWN_OUT, '$1'), {
      typed,
      opensClause: index === 0 || stop !== undefined,
    }),
  );
}

/** For a list whose words count only exactly as written. */
export function formsOf(list: string): Set<string> {
  return new Set(splitWords(list).map(({ written }) => written));
}

const keyOf = (words: Word[]): string => words.map(({ written }) => written).join(' ');
const keysIn = (phrases: string): string[] => phrases.split(',').map(splitWords).map(keyOf);

const LITTLE = new Set(keysIn(LITTLE_WORDS));
const READINGS = new Map(
  Object.entries(READ_AS).flatMap(([reading, phrases]) =>
    keysIn(phrases).map((key) => [key, reading]),
  ),
);
const LONGEST_READING = Math.max(...[...READINGS.keys()].map((key) => key.split(' ').length));

/** Puts expressions into their one usual wording, and leaves the little words out. */
export function simplify(words: Word[]): Word[] {
  const simple: Word[] = [];
  let opensClause = false;
  let follows: string[] = [];
  for (let at = 0, length = 1; at < words.length; at += length) {
    const word = words[at] as Word;
    length = Math.min(LONGEST_READING, words.length - at);
    while (length > 1 && !READINGS.has(keyOf(words.slice(at, at + length)))) length -= 1;
    opensClause ||= word.opensClause;
    for (const text of (READINGS.get(keyOf(words.slice(at, at + length))) ?? word.written).split(
      ' ',
    )) {
      if (LITTLE.has(text)) {
        follows.push(text);
        continue;
      }
      simple.push({ ...word, text, stem: stemOf(text), opensClause, follows });
      opensClause = false;
      follows = [];
    }
  }
  return simple;
}
