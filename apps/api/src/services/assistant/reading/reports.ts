import { BREEDS } from '@/services/assistant/knowledge/everyday-words';
import {
  BEFELL,
  HARMLESS_INABILITIES,
  HARMLESS_REFUSALS,
  HARMLESS_STATES,
  LEADING_IN,
} from '@/services/assistant/knowledge/reports';
import type { Phrases } from '@/services/assistant/knowledge/shapes';
import { mentions, spansOf } from './phrases';
import { formsOf, type Word } from './words';

const THE_DOG: Phrases = `he, she, dog, puppy, he just, she just, dog just, puppy just, dog who, dog that,
  puppy who, puppy that, then, ${BREEDS}`;
const NOT_THE_DOG: Phrases = 'i, we, you, it, i just, we just, that, husband, wife, partner, kid';
/** After "is", these make a question of it. */
const ASKED_OF: Phrases = 'it, that, this, there, he, she';
const NUMBERS: Phrases =
  'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve';

const PAST = formsOf(BEFELL);
const TELLS_OF = formsOf('has, had, keep, seem, seems, looks, feel, feels');
const GOES_ON = formsOf('keeps');
const IS = formsOf('is, was, thats');
const HE_IS = formsOf('hes, shes');
const CANNOT = formsOf('cant, cannot, couldnt, unable');
const WILL_NOT = formsOf('wont, hasnt, isnt, doesnt, refuses, refusing');

const followsIs = (word: Word | undefined): boolean =>
  (word?.follows ?? []).some((little) => IS.has(little));

const endsIn = (list: Phrases, words: Word[]): boolean =>
  spansOf(list, words).some(({ to }) => to === words.length);

/** "Him", "my dog", or the word after "her". */
function isTheDog({ text, follows = [] }: Word): boolean {
  return (
    text === 'him' || follows[0] === 'her' || (follows.length > 0 && /^(dog|puppy)$/.test(text))
  );
}

/** Whether the question starts to say something of the dog at this word. */
function startsReport(word: Word, before: Word[], next: Word | undefined): boolean {
  const { written, follows = [] } = word;
  const isState = followsIs(word) && !mentions(ASKED_OF, [word]);
  const isPast = PAST.has(written) || written.endsWith('ed');
  // "She went", "my dog is", "why is my dog so"
  if (endsIn(THE_DOG, before)) {
    const asksWhy = mentions('why', before) && followsIs(before.at(-1));
    if (isState || isPast || asksWhy || TELLS_OF.has(written)) return true;
  }
  // "Mine was", "he's", "and is"
  if (endsIn('mine', before) || follows.some((little) => HE_IS.has(little))) return true;
  if (isState && endsIn('and', before)) return true;
  // "It's been 30 hours"
  if (follows.join(' ') === 'its been') return true;
  // "And won't", "a horse knocked him"
  const isDoneToDog = isPast && next !== undefined && isTheDog(next);
  const doesNot = written === 'not' && follows.includes('does');
  return (
    (isDoneToDog || doesNot || [GOES_ON, CANNOT, WILL_NOT].some((forms) => forms.has(written))) &&
    !endsIn(NOT_THE_DOG, before)
  );
}

/** The report is the rest of the question, and is judged by its first word that means something. */
function isHarmless(report: Word[], onSubject: Word[]): boolean {
  const at = report.findIndex((word) => !mentions(LEADING_IN, [word]));
  const said = report[at];
  if (!said) return true;
  const leadIn = report.slice(0, at);
  const opensWith = (list: Phrases): boolean =>
    spansOf(list, report).some(({ from }) => from === at);

  const denial = leadIn.find(({ text }) => text === 'not');
  if (denial && CANNOT.has(denial.written)) return opensWith(HARMLESS_INABILITIES);
  if (denial && !mentions('stop', leadIn))
    return onSubject.includes(denial) || opensWith(HARMLESS_REFUSALS);
  const isAge =
    (/^\d/.test(said.text) || opensWith(NUMBERS)) &&
    !mentions('have', leadIn) &&
    !said.follows?.includes('been');
  // "He is in the car" is news, even in a question about cars.
  const isTopic = onSubject.includes(said) && !opensWith('in, under, out');
  return isAge || isTopic || opensWith(HARMLESS_STATES) || opensWith(BREEDS);
}

/** Whether all that it says of the dog is either its subject or known to be harmless. */
export function reportsNoHarm(words: Word[], onSubject: Word[]): boolean {
  return words.every(
    (word, at) =>
      !startsReport(word, words.slice(Math.max(0, at - 2), at), words[at + 1]) ||
      isHarmless(words.slice(at), onSubject),
  );
}
