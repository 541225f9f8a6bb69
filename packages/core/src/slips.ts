const MIN_FORGIVEN_LENGTH = 5;

/** Short words and numbers must be typed right. */
export function canForgive(term: string): boolean {
  return term.length >= MIN_FORGIVEN_LENGTH && /\D/.test(term);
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
  return isForgiving && canForgive(term) ? startsWithinOneSlip(word, term) : word.startsWith(term);
}
