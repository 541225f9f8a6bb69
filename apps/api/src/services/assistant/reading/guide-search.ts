import MiniSearch from 'minisearch';
import { BREEDS } from '@/services/assistant/knowledge/everyday-words';
import { GUIDE } from '@/services/assistant/knowledge/guide/all';
import type { GuideEntry, Phrases } from '@/services/assistant/knowledge/shapes';
import { mentions, spansOf, wordsBeyond, type Span } from './phrases';
import { simplify, splitWords, wordOf, type Word } from './words';

/** These say nothing of the subject. */
const COMMON = new Set([
  'dog',
  'i',
  'to',
  'how',
  'what',
  'should',
  'when',
  'in',
  'on',
  'at',
  'for',
  'not',
  'can',
  'me',
  'it',
  'with',
  'and',
  'or',
]);

const stemsOf = (words: Word[]): string[] =>
  words.filter(({ text }) => !COMMON.has(text)).map(({ stem }) => stem);

const index = new MiniSearch<GuideEntry & { id: string }>({
  fields: ['about', 'orElse', 'also'],
  tokenize: (text) => [...new Set(stemsOf(simplify(splitWords(text))))],
  searchOptions: {
    tokenize: (stems) => stems.split(' '),
    boost: { about: 2 },
    fuzzy: (stem) => stem.length > 5 && 1,
    // An entry is no worse for listing many wordings.
    bm25: { k: 1.2, b: 0.1, d: 0.5 },
  },
});
index.addAll(Object.entries(GUIDE).map(([id, entry]) => ({ id, ...entry })));

/** How the subject is named outweighs how rare its words are in the guide. */
const MENTION_POWER = 3;

/** After these comes the setting rather than the subject: "matting in winter". */
const BEFORE_AN_ASIDE: Phrases = 'in, during, after, before';

/** These may stand inside a phrase: "keep Max busy" names "keep busy". */
const IN_BETWEEN: Phrases = `dog, puppy, him, them, it, he, she, they, i, we, me, more, new, little, big, small, wet, dry, good, daily, ${BREEDS}`;

/** These stand for "dog" in a phrase, but not in a pair such as "dog guard". */
const A_DOG: Phrases = `he, she, him, puppy, ${BREEDS}`;

/** Gives the words of each phrase of a list that the question holds. */
function finderIn(words: Word[]): (list: Phrases | undefined) => Word[][] {
  const close = wordsBeyond(IN_BETWEEN, words);
  const asDog = words.map((word) => (mentions(A_DOG, [word]) ? wordOf('dog', word) : word));
  const wordsAt =
    (read: Word[]) =>
    ({ from, to }: Span): Word[] =>
      read.slice(from, to);
  return (list = '') => [
    ...[
      ...spansOf(list, words),
      ...spansOf(list, asDog).filter(({ from, to }) => to - from > 2),
    ].map(wordsAt(words)),
    ...spansOf(list, close).map(wordsAt(close)),
  ];
}

/** The words of the question that belong to the entry's subject. */
export function wordsOn({ about, orElse, also }: GuideEntry, words: Word[]): Word[] {
  return [about, orElse, also].flatMap(finderIn(words)).flat();
}

/** Whether the question names the entry by more than one of its `orElse`. */
export function namesOutright({ about }: GuideEntry, words: Word[]): boolean {
  return finderIn(words)(about).length > 0;
}

/** The best of the entries whose subject the question names. A longer and an earlier mention count more. */
export function findInGuide(words: Word[]): GuideEntry | undefined {
  const find = finderIn(words);
  const weightOf = (named: Word[]): number => {
    const at = words.indexOf(named[0] as Word);
    const isAside = mentions(BEFORE_AN_ASIDE, words.slice(Math.max(0, at - 1), at));
    const weight = (1 + named.length / 2) * (1.5 - at / words.length / 2) * (isAside ? 0.8 : 1);
    return weight ** MENTION_POWER;
  };
  const bestBy = (field: 'about' | 'orElse'): GuideEntry | undefined => {
    const boostDocument = (id: string): number =>
      Math.max(0, ...find(GUIDE[id]?.[field]).map(weightOf));
    const found = index
      .search(stemsOf(words).join(' '), { boostDocument })
      .flatMap(({ id }) => GUIDE[id as string] ?? []);
    return found.find(({ isSetting }) => !isSetting) ?? found[0];
  };
  return bestBy('about') ?? bestBy('orElse');
}
