import { BODY_WORDS } from '@/services/assistant/knowledge/everyday-words';
import { BEFELL, HARMLESS_STATES } from '@/services/assistant/knowledge/requests';
import type { Intent } from './intent';
import { mentions, spansOf, wordsBeyond } from './phrases';
import { unusualWords } from './vocabulary';
import { formsOf, type Word } from './words';

const PAST_FORMS = formsOf(BEFELL);
const STATES = formsOf(HARMLESS_STATES);

/** "Went" in "she went off the balcony". */
function eventsIn(words: Word[]): Word[] {
  return spansOf('he, she, dog, puppy, he just, she just, dog just, puppy just', words)
    .flatMap(({ to }) => words[to] ?? [])
    .filter(
      ({ written }) => PAST_FORMS.has(written) || (written.endsWith('ed') && !STATES.has(written)),
    );
}

/** Whether the request accounts for every word, so that none is left to tell of harm. */
export function explainsAll(intent: Intent, words: Word[]): boolean {
  const location = intent.kind === 'venues' ? intent.locationWords : [];
  const subjects = intent.kind === 'guide' ? [intent.entry.about, intent.entry.also ?? ''] : [];
  const offSubject = subjects.reduce(
    (rest, list) => rest.filter((word) => wordsBeyond(list, words).includes(word)),
    words,
  );
  return (
    unusualWords(words).every((word) => location.includes(word)) &&
    !mentions(BODY_WORDS, offSubject) &&
    !(intent.kind === 'guide' && eventsIn(words).some((word) => offSubject.includes(word)))
  );
}
