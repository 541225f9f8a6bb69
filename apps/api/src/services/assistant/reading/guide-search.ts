import MiniSearch from 'minisearch';
import { GUIDE } from '@/services/assistant/knowledge/guide/all';
import type { GuideEntry } from '@/services/assistant/knowledge/shapes';
import { spansOf } from './phrases';
import { simplify, splitWords, type Word } from './words';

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
  fields: ['about', 'also'],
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

/** The best of the entries whose subject the question names. A subject named in more words counts more. */
export function findInGuide(words: Word[]): GuideEntry | undefined {
  const longestMention = (id: string): number =>
    Math.max(0, ...spansOf(GUIDE[id]?.about ?? '', words).map(({ from, to }) => to - from));
  const [best] = index.search(stemsOf(words).join(' '), { boostDocument: longestMention });
  return best && GUIDE[best.id as string];
}
