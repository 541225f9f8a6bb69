import { BODY_WORDS } from '@/services/assistant/knowledge/everyday-words';
import { CHANGES } from '@/services/assistant/knowledge/reports';
import { OWN_DATA } from '@/services/assistant/knowledge/requests';
import { namesOutright, wordsOn } from './guide-search';
import type { Intent } from './intent';
import { mentions, phrasesOf, spansOf } from './phrases';
import { reportsNoHarm } from './reports';
import { unusualWords, worryingWords } from './vocabulary';
import type { Word } from './words';

const MOST_UNKNOWN_WORDS = 2;

function subjectOf(intent: Intent, words: Word[]): Word[] {
  if (intent.kind === 'guide') return wordsOn(intent.entry, words);
  if (intent.kind !== 'ownData' || intent.subject === 'plan') return [];
  return spansOf(phrasesOf(OWN_DATA[intent.subject]), words).flatMap(({ from, to }) =>
    words.slice(from, to),
  );
}

/** The unknown words, but for the name of the location that is asked for. */
function unknownWords(intent: Intent, words: Word[]): Word[] {
  const location = intent.kind === 'venues' ? intent.locationWords : [];
  return unusualWords(words).filter((word) => !location.includes(word));
}

/** Whether the request accounts for every word, so that none is left to tell of harm. */
export function explainsAll(intent: Intent, words: Word[]): boolean {
  const onSubject = subjectOf(intent, words);
  const offSubject = words.filter((word) => !onSubject.includes(word));
  const notOwners = offSubject.filter(({ follows }) => follows?.at(-1) !== 'my');
  return (
    unknownWords(intent, words).length === 0 &&
    !mentions(BODY_WORDS, notOwners) &&
    reportsNoHarm(words, onSubject) &&
    (intent.kind !== 'guide' || (namesOutright(intent.entry, words) && !mentions(CHANGES, words)))
  );
}

/** Whether it is worth answering after the vet advice. A hint of harm in a report of the dog is not. */
export function explainsMost(intent: Intent, words: Word[]): boolean {
  const unknown = unknownWords(intent, words);
  return (
    unknown.length <= Math.min(MOST_UNKNOWN_WORDS, words.length / 3) &&
    (worryingWords(words).length === 0 || reportsNoHarm(words, subjectOf(intent, words)))
  );
}
