import { PUNCTUATION, spellingsOf } from './fold-text';
import { shortFormOf } from './word-variants';

// Thai, Lao, Tibetan, Burmese, Khmer, kana, Han and Hangul.
const UNSPACED =
  '\\u0e00-\\u0fff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f\\u{20000}-\\u{3ffff}';
const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u');
const GAP_IN_UNSPACED = new RegExp(`([${UNSPACED}])\\s+(?=[${UNSPACED}])`, 'gu');
const WORD = new RegExp(`[${UNSPACED}]+|[^${UNSPACED} ]+`, 'gu');
const BARE = /^[a-z0-9]+$/;
const BEYOND_ALPHABETS = /[\u0e00-\uffff]/;
const SEPARATORS = /[\s,;/]+/g;

/** A long run without spaces is compared in pieces of this many characters. */
const PIECE_LENGTH = 10;
const CONJUNCTIONS = ['and', 'und'];
// What every search here means anyway.
const DOGS_WELCOME =
  /\b((dog|pet)s?([\s-]*friendly|( are)? (allowed|welcome))|hundefreundlich\w*|hunde erlaubt)\b/gi;
const NEARBY =
  /\b((near|around|close to) (me|us|here|home|my location)|in my area|near ?by|close by|nearest|closest|in der nähe(?! vo))\b/gi;

/** Cuts a text into words in each way that its punctuation allows: "l osteria", "losteria". */
function cuttingsOf(spelling: string): string[][] {
  if (BARE.test(spelling)) return [[spelling]];
  const spaced = spelling.replace(SEPARATORS, ' ');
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

/** Cuts a text where no word can run on. Its words are those of its chunks. */
export function chunksOf(text: string): string[] {
  const joined = BEYOND_ALPHABETS.test(text) ? text.replace(GAP_IN_UNSPACED, '$1') : text;
  return joined.split(SEPARATORS);
}

/** In scripts without spaces a word starts at every character, so they match from the middle. */
export function wordsOfChunk(chunk: string): string[] {
  const spellings = spellingsOf(chunk);
  const short = shortFormOf(spellings[0] as string);
  if (short) return [...spellings, short];
  if (spellings.every((spelling) => BARE.test(spelling))) return spellings;
  const words = spellings
    .flatMap(cuttingsOf)
    .flat()
    .flatMap((word) => piecesOf(word, PIECE_LENGTH + 1, 1));
  return [...new Set(spellings[0]?.includes('&') ? [...words, ...CONJUNCTIONS] : words)];
}

/** Every word by which a text can be found. */
export function findableWords(text: string): string[] {
  return [...new Set(chunksOf(text).flatMap(wordsOfChunk))];
}

/** Drops "dog friendly", "near me" and the like. */
export function withoutGivens(typed: string): string {
  return typed.replace(DOGS_WELCOME, ' ').replace(NEARBY, ' ');
}

/**
 * The ways to read what was typed, each a list of terms. A venue matches when, in one reading,
 * every term starts one of its words. Text without a letter or digit has no reading.
 */
export function readingsOf(typed: string): string[][] {
  const readings = new Map<string, string[]>();
  for (const cutting of spellingsOf(withoutGivens(typed)).flatMap(cuttingsOf)) {
    const all = cutting.flatMap((word) => piecesOf(word, PIECE_LENGTH, PIECE_LENGTH));
    const telling = all.filter((term) => !CONJUNCTIONS.includes(term));
    const terms = [...new Set(telling.length > 0 ? telling : all)];
    if (terms.length > 0) readings.set(terms.join(' '), terms);
  }
  return [...readings.values()];
}

export function asksThatDogsAreWelcome(typed: string): boolean {
  return typed.search(DOGS_WELCOME) >= 0;
}
