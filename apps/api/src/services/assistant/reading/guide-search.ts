import MiniSearch from 'minisearch';
import { GUIDE } from '@/services/assistant/knowledge/guide/all';
import type { GuideEntry } from '@/services/assistant/knowledge/shapes';
import { spansOf, type Span } from './phrases';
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

/** The best of the entries whose subject the question names. A longer and an earlier mention count more. */
export function findInGuide(words: Word[]): GuideEntry | undefined {
  const weightOf = ({ from, to }: Span): number =>
    (1 + (to - from) / 2) * (1.5 - from / words.length / 2);
  const boostDocument = (id: string): number =>
    Math.max(0, ...spansOf(GUIDE[id]?.about ?? '', words).map(weightOf));
  const found = index
    .search(stemsOf(words).join(' '), { boostDocument })
    .flatMap(({ id }) => GUIDE[id as string] ?? []);
  return found.find(({ isSetting }) => !isSetting) ?? found[0];
}
