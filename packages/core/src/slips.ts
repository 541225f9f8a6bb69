/** Ends a term that must be a whole word. It sorts before every letter. */
export const WORD_END = '\n';

const MIN_FORGIVEN_LENGTH = 4;

/** Short words and numbers must be typed right. */
export function canForgive(term: string): boolean {
  return term.length >= MIN_FORGIVEN_LENGTH && /\D/.test(term) && !term.endsWith(WORD_END);
}

/** A slip in four letters leaves the start of too many words, so there it must leave a whole one. */
export function asForgiven(term: string): string {
  return term.length === MIN_FORGIVEN_LENGTH ? term + WORD_END : term;
}

/** Whether a word starts with a term but for one letter missing, added, wrong or swapped. */
export function startsWithinOneSlip(word: string, term: string): boolean {
  let at = 0;
  while (at < term.length && word[at] === term[at]) at += 1;
  const rest = term.slice(at + 1);
  return (
    word.startsWith(rest, at) ||
    word.startsWith(rest, at + 1) ||
    (word[at + 1] === term[at] &&
      (word.startsWith(rest, at + 2) ||
        (word[at] === term[at + 1] && word.startsWith(rest.slice(1), at + 2))))
  );
}

/** Whether a typed term finds a word. */
export function termFinds(term: string, word: string, isForgiving: boolean): boolean {
  if (isForgiving && canForgive(term))
    return startsWithinOneSlip(word + WORD_END, asForgiven(term));
  return term.endsWith(WORD_END) ? word + WORD_END === term : word.startsWith(term);
}
