import type { Phrases, Rule } from '@/services/assistant/knowledge/shapes';
import { simplify, splitWords, type Word } from './words';

/** The words of a question from `from` up to `to`. */
export interface Span {
  from: number;
  to: number;
}

/** How many words may stand between the parts of a rule of two, and of three. */
const WIDEST_GAP = [0, 0, 4, 9];

const compiled = new Map<Phrases, Map<string, Word[][]>>();

/** A list's phrases, by the stem of their first word. Pass only the fixed lists: they are kept. */
function compile(list: Phrases): Map<string, Word[][]> {
  const known = compiled.get(list);
  if (known) return known;
  const byFirst = new Map<string, Word[][]>();
  for (const phrase of list.split(',').map(splitWords).map(simplify)) {
    const stem = phrase[0]?.stem;
    if (stem) byFirst.set(stem, [...(byFirst.get(stem) ?? []), phrase]);
  }
  compiled.set(list, byFirst);
  return byFirst;
}

function finds(listed: Word, word: Word | undefined): boolean {
  const hasEnding = listed.text !== listed.stem && /(ing|ed|[^s]s)$/.test(listed.text);
  return hasEnding ? word?.text === listed.text : word?.stem === listed.stem;
}

/** Every place where a phrase of the list stands, from left to right. */
export function spansOf(list: Phrases, words: Word[]): Span[] {
  const byFirst = compile(list);
  return words.flatMap(({ stem }, from) =>
    (byFirst.get(stem) ?? [])
      .filter((phrase) => phrase.every((listed, offset) => finds(listed, words[from + offset])))
      .map(({ length }) => ({ from, to: from + length })),
  );
}

export function mentions(list: Phrases | undefined, words: Word[]): boolean {
  return list !== undefined && spansOf(list, words).length > 0;
}

export function holds({ says, unless }: Rule, words: Word[]): boolean {
  const [first = [], ...others] = says.map((list) => spansOf(list, words));
  const areClose = (a: Span, b: Span): boolean => {
    const gap = Math.max(a.from - b.to, b.from - a.to);
    return gap >= 0 && gap <= (WIDEST_GAP[says.length] ?? 0);
  };
  return (
    first.some((span) => others.every((spans) => spans.some((other) => areClose(span, other)))) &&
    !mentions(unless, words)
  );
}

/** The words that no phrase of the list accounts for. Numbers need none. */
export function wordsBeyond(list: Phrases, words: Word[]): Word[] {
  const spans = spansOf(list, words);
  return words.filter(
    ({ text }, at) => !/^\d/.test(text) && !spans.some(({ from, to }) => at >= from && at < to),
  );
}

export function phrasesOf(rules: Rule[]): Phrases {
  return rules.flatMap(({ says }) => says).join();
}
