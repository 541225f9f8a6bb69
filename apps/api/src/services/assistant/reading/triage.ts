import { MEDICAL_MATTERS, RAIDS, SYMPTOMS } from '@/services/assistant/knowledge/ailments';
import {
  ASKED_IN_GENERAL,
  DANGER_SIGNS,
  DISTRESS,
  SEVERITY,
} from '@/services/assistant/knowledge/danger-signs';
import {
  AROUND_A_MEAL,
  ASKS_IF_SAFE,
  HARMLESS_TO_EAT,
  HAS_EATEN,
  HAS_TOUCHED,
  HAZARDS,
  OWNERS_DRINKS,
  POISONS,
} from '@/services/assistant/knowledge/poisons';
import { BODY_WORDS } from '@/services/assistant/knowledge/everyday-words';
import { ASKING, BEFELL, HARMLESS_STATES, RECENTLY } from '@/services/assistant/knowledge/requests';
import { readIntent, type Intent } from './intent';
import { holds, mentions, spansOf, wordsBeyond, type Span } from './phrases';
import type { Question } from './question';
import { unusualWords, worryingWords } from './vocabulary';
import { splitWords, type Word } from './words';

export interface Concern {
  level: 'urgent' | 'health' | 'unknown';
  /** What to say of each poison that was named. */
  warnings: string[];
}
export type Verdict = Concern | { level: 'everyday'; intent: Intent };

const formsOf = (list: string): Set<string> =>
  new Set(splitWords(list).map(({ written }) => written));
const EATEN = formsOf(HAS_EATEN);
const TOUCHED = formsOf(HAS_TOUCHED);
const PAST_FORMS = formsOf(BEFELL);
const STATES = formsOf(HARMLESS_STATES);
const MEAL = `${HARMLESS_TO_EAT}, ${AROUND_A_MEAL}`;
const SIGNS = Object.values(DANGER_SIGNS).flat();

/** Each is also read alone, so that nothing else in the question can cancel its danger sign. */
function clausesOf(words: Word[]): Word[][] {
  const starts = words.flatMap(({ opensClause }, at) => (opensClause ? at : []));
  return starts.map((start, index) => words.slice(start, starts[index + 1]));
}

/** What follows each "ate" or "drank" of the dog's, up to the next clause or question. */
function mealsIn(words: Word[]): Word[][] {
  return words.flatMap(({ written }, at) => {
    if (!EATEN.has(written) || ['i', 'we', 'not'].includes(words[at - 1]?.text ?? '')) return [];
    const rest = words.slice(at + 1, at + 7);
    const end = rest.findIndex((word) => word.opensClause || mentions(ASKING, [word]));
    return [end < 0 ? rest : rest.slice(0, end)];
  });
}

function wasTouched({ from, to }: Span, words: Word[]): boolean {
  return words.slice(Math.max(0, from - 4), to + 2).some(({ written }) => TOUCHED.has(written));
}

/** Eating counts as harmless only where all that was eaten is known to be. */
function hasTakenSomething(words: Word[]): boolean {
  return (
    mealsIn(words).some((meal) => wordsBeyond(MEAL, meal).length > 0 || mentions(HAZARDS, words)) ||
    spansOf(HAZARDS, words).some((span) => wasTouched(span, words)) ||
    mentions(RAIDS, words)
  );
}

/** The coffee that an owner is looking for is no poison in the dog's reach. */
function withoutOwnersDrinks(words: Word[]): Word[] {
  const drinks = spansOf(OWNERS_DRINKS, words).filter(
    ({ from }) =>
      !words.slice(Math.max(0, from - 2), from).some(({ written }) => TOUCHED.has(written)),
  );
  return words.filter((_, at) => !drinks.some(({ from }) => from === at));
}

/** "Went" in "she went off the balcony". */
function eventsIn(words: Word[]): Word[] {
  return spansOf('he, she, dog, puppy, he just, she just, dog just, puppy just', words)
    .flatMap(({ to }) => words[to] ?? [])
    .filter(
      ({ written }) => PAST_FORMS.has(written) || (written.endsWith('ed') && !STATES.has(written)),
    );
}

function explainsAll(intent: Intent, words: Word[]): boolean {
  const location = intent.kind === 'places' ? intent.locationWords : [];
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

/**
 * Harm is looked for first. An everyday answer then needs a request that is understood, and every
 * word to be known as harmless, so that an emergency in words that no list holds still meets a vet.
 */
export function triage(question: Question): Verdict {
  const { words } = question;
  const intent = readIntent(question);
  const wantsPlaces = intent?.kind === 'places';
  const forDog = wantsPlaces ? withoutOwnersDrinks(words) : words;
  const named = Object.entries(POISONS).filter(([, names]) => mentions(names, forDog));
  const warnings = named.map(([warning]) => warning);
  const verdict = (level: Concern['level']): Concern => ({ level, warnings });

  const symptoms = new Set(spansOf(SYMPTOMS, words).map(({ to }) => to)).size;
  const isInDistress = mentions(DISTRESS, words);
  const hasMoreToIt = !question.isAsked && unusualWords(words).length > 2;
  const isSevere =
    symptoms > 1 || (symptoms > 0 && (isInDistress || hasMoreToIt || mentions(SEVERITY, words)));
  const withSigns = [words, ...clausesOf(words)].filter((part) =>
    SIGNS.some((sign) => holds(sign, part)),
  );
  const grave = isSevere ? [words, ...withSigns] : withSigns;
  if (hasTakenSomething(words) || grave.some((part) => !mentions(ASKED_IN_GENERAL, part)))
    return verdict('urgent');

  if (named.length > 0) {
    const mayHaveHadIt =
      isInDistress || words.some(({ written }) => TOUCHED.has(written) || EATEN.has(written));
    return verdict(
      mayHaveHadIt || !(wantsPlaces || mentions(ASKS_IF_SAFE, words)) ? 'urgent' : 'health',
    );
  }
  if (grave.length > 0 || symptoms > 0 || mentions(MEDICAL_MATTERS, words))
    return verdict('health');

  // Owners tell of a habit without asking, and in despair. Of anything else, that is a warning.
  const isHabit = intent?.kind === 'guide' && intent.entry.isHabit && !mentions(RECENTLY, words);
  const isReport = intent?.kind === 'guide' && !question.isAsked && mentions(RECENTLY, words);
  if (intent && explainsAll(intent, words) && (isHabit || !(isInDistress || isReport)))
    return { level: 'everyday', intent };

  // Who tells of trouble and asks nothing is rarely making conversation.
  const isAlarming = worryingWords(forDog).length >= (question.isAsked ? 2 : 1);
  return verdict(
    isAlarming || (!intent && isInDistress && words.length > 1) ? 'urgent' : 'unknown',
  );
}
