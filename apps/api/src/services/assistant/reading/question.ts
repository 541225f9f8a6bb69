import type { PublicDog } from '@pet-friends/contracts/dogs';
import { HAS_EATEN } from '@/services/assistant/knowledge/poisons';
import { TELLING } from '@/services/assistant/knowledge/reports';
import { ASKING, ASKING_OUTRIGHT, VENUE_NOUNS } from '@/services/assistant/knowledge/requests';
import { mentions } from './phrases';
import { mendTypo } from './vocabulary';
import { formsOf, simplify, splitWords, wordOf, type Word } from './words';

export interface Question {
  text: string;
  words: Word[];
  /** It asks or wishes for something, and does not only tell. */
  isAsked: boolean;
  /** The member's dogs that it names, or else all of them. */
  dogs: PublicDog[];
}

/** After these, "cocoa" or "blue" is meant as it stands, even by the owner of a Cocoa or a Blue. */
const BEFORE_NO_NAME = new Set(
  splitWords(`${HAS_EATEN}, eat, eating, swallowed, licked, drink, gums, tongue`).map(
    ({ written }) => written,
  ),
);

const TELLS = formsOf(TELLING);
const QUESTION_FORM =
  /\?|^\W*(is|are|does|do|did|has|have|any|can|could|will|would|when)\b|\b(am i|(is|does) (it|that|this)|are they)\b/i;

/** It names a topic, as one would for a search, and tells of nothing. */
export function namesTopicOnly({ text, words }: Question): boolean {
  const tells = splitWords(text).some(
    ({ written }) => TELLS.has(written) || written.endsWith('ed'),
  );
  const opening = words.slice(0, 2);
  return !tells && (!mentions('dog, puppy', opening) || mentions(VENUE_NOUNS, opening));
}

export function asksOutright(question: Question): boolean {
  const { text, words } = question;
  return QUESTION_FORM.test(text) || mentions(ASKING_OUTRIGHT, words) || namesTopicOnly(question);
}

/** Reads each name of this dog as "dog". */
function withoutName(words: Word[], { name }: PublicDog): Word[] {
  const parts = splitWords(name).map(({ written }) => written);
  const startsName = (at: number): boolean =>
    parts.length > 0 &&
    parts.every((part, offset) => [part, `${part}s`].includes(words[at + offset]?.written ?? '')) &&
    !words.slice(Math.max(0, at - 3), at).some(({ written }) => BEFORE_NO_NAME.has(written));
  return words.flatMap((word, at) => {
    if (startsName(at)) return wordOf('dog', word);
    return parts.some((_, offset) => offset > 0 && at >= offset && startsName(at - offset))
      ? []
      : word;
  });
}

export function readQuestion(text: string, dogs: PublicDog[]): Question {
  const typed = splitWords(text);
  const named = dogs.filter((dog) => withoutName(typed, dog).some((word) => !typed.includes(word)));
  const words = simplify(named.reduce(withoutName, typed).map(mendTypo));
  return {
    text,
    words,
    isAsked: QUESTION_FORM.test(text) || mentions(ASKING, words),
    dogs: named.length > 0 ? named : dogs,
  };
}
