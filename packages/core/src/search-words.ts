import { PUNCTUATION, spellingsOf } from './fold-text';

// Thai, Lao, Tibetan, Burmese, Khmer, kana, Han and Hangul.
const UNSPACED =
  '\\u0e00-\\u0fff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}';
/* eslint-disable no-misleading-character-class -- These are ranges of single code points. */
const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u');
const GAP_IN_UNSPACED = new RegExp(`([${UNSPACED}])\\s+(?=[${UNSPACED}])`, 'gu');
const WORD = new RegExp(`[${UNSPACED}]+|[^${UNSPACED} ]+`, 'gu');
/* eslint-enable no-misleading-character-class */
const BARE = /^[a-z0-9 ]*$/;
const SEPARATORS = /[\s,;/]+/g;

/** A long run without spaces is compared in pieces of this many characters. */
const PIECE_LENGTH = 10;
const CONJUNCTIONS = ['and', 'und'];

/** Cuts a text into words in each way that its punctuation allows: "l osteria", "losteria". */
function cuttingsOf(spelling: string): string[][] {
  const spaced = spelling.replace(SEPARATORS, ' ');
  if (BARE.test(spaced)) return [spaced.split(' ').filter(Boolean)];
  const split = spaced.replace(PUNCTUATION, ' ');
  const cuttings = new Set([
    split.replace(/'/g, ''),
    split.replace(/'/g, ' '),
    spaced.replace(PUNCTUATION, '').replace(/'/g, ''),
  ]);
  return [...cuttings].map((cutting) => cutting.match(WORD) ?? []);
}

function piecesOf(word: string, length: number, step: number): string[] {
  if (!HAS_UNSPACED.test(word)) return [word];
  const characters = [...word];
  return Array.from({ length: Math.ceil(characters.length / step) }, (_, index) =>
    characters.slice(index * step, index * step + length).join(''),
  );
}

/**
 * Every word by which a text can be found. In scripts written without spaces a word starts at
 * every character, which is how they match from the middle.
 */
export function findableWords(text: string): string[] {
  const words = new Set<string>();
  for (const spelling of spellingsOf(text)) {
    const isUnspaced = HAS_UNSPACED.test(spelling);
    for (const cutting of cuttingsOf(
      isUnspaced ? spelling.replace(GAP_IN_UNSPACED, '$1') : spelling,
    )) {
      const found = isUnspaced
        ? cutting.flatMap((word) => piecesOf(word, PIECE_LENGTH + 1, 1))
        : cutting;
      for (const word of found) words.add(word);
    }
    if (spelling.includes('&')) for (const word of CONJUNCTIONS) words.add(word);
  }
  return [...words];
}

/**
 * The ways to read what was typed, each a list of terms. A place matches when, in one reading,
 * every term starts one of its words. Text without a letter or digit has no reading.
 */
export function readingsOf(typed: string): string[][] {
  const readings = new Map<string, string[]>();
  for (const cutting of spellingsOf(typed).flatMap(cuttingsOf)) {
    const all = cutting.flatMap((word) => piecesOf(word, PIECE_LENGTH, PIECE_LENGTH));
    const telling = all.filter((term) => !CONJUNCTIONS.includes(term));
    const terms = [...new Set(telling.length > 0 ? telling : all)];
    if (terms.length > 0) readings.set(terms.join(' '), terms);
  }
  return [...readings.values()];
}
