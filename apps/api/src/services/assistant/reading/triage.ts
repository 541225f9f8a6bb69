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
import { RECENTLY } from '@/services/assistant/knowledge/reports';
import { ASKING } from '@/services/assistant/knowledge/requests';
import { readIntent, type Intent } from './intent';
import { holds, mentions, spansOf, wordsBeyond, type Span } from './phrases';
import { asksOutright, type Question } from './question';
import { explainsAll, explainsMost } from './understanding';
import { unusualWords, worryingWords } from './vocabulary';
import { formsOf, type Word } from './words';

export interface Concern {
  level: 'urgent' | 'health' | 'unknown';
  /** What to say of each poison that was named. */
  warnings: string[];
  /** What the member would be asking for, if the dog is well. */
  ifWell?: Intent;
}
export type Verdict = Concern | { level: 'everyday'; intent: Intent };

const EATEN = formsOf(HAS_EATEN);
const TOUCHED = formsOf(HAS_TOUCHED);
const MEAL = `${HARMLESS_TO_EAT}, ${AROUND_A_MEAL}`;
const BEFORE_A_MEAL = `${MEAL}, just`;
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

/** What is told before "and he ate one" may be what makes a harmless food dangerous. */
function leadsUpToMeal(words: Word[]): boolean {
  const at = words.findLastIndex(({ written }) => EATEN.has(written));
  const namesMeal = mealsIn(words).some((meal) => meal.length > 0);
  return namesMeal && wordsBeyond(BEFORE_A_MEAL, words.slice(0, at)).length > 0;
}

/** The coffee that an owner is looking for near Walnut Street is no poison in the dog's reach. */
function withoutOwnersWishes(words: Word[], location: Word[]): Word[] {
  const drinks = spansOf(OWNERS_DRINKS, words).map(({ from }) => words[from]);
  const isProperName =
    location.length > 1 && location.every(({ typed }) => /^\p{Lu}\p{Ll}/u.test(typed));
  const wishes = isProperName ? [...drinks, ...location] : drinks;
  return words.filter(
    (word, at) =>
      !wishes.includes(word) ||
      words.slice(Math.max(0, at - 2), at).some(({ written }) => TOUCHED.has(written)),
  );
}

/**
 * Harm is looked for first. An everyday answer then needs a request that is understood, and every
 * word to be known as harmless, so that an emergency in words that no list holds still meets a vet.
 */
export function triage(question: Question): Verdict {
  const { words } = question;
  const intent = readIntent(question);
  const wantsVenues = intent?.kind === 'venues';
  const forDog = wantsVenues ? withoutOwnersWishes(words, intent.locationWords) : words;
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
      mayHaveHadIt || !(wantsVenues || mentions(ASKS_IF_SAFE, words)) ? 'urgent' : 'health',
    );
  }
  if (grave.length > 0 || symptoms > 0 || mentions(MEDICAL_MATTERS, words) || leadsUpToMeal(words))
    return verdict('health');

  const isUnderstood = intent !== undefined && explainsAll(intent, words);
  // Plain words can tell of a habit or of an emergency, so a report meets the vet first.
  const isReport = intent?.kind === 'guide' && !asksOutright(question);
  if (isUnderstood && !isInDistress && !isReport) return { level: 'everyday', intent };

  const isNews = (isReport || isInDistress) && mentions(RECENTLY, words);
  // Who tells of trouble and asks nothing is rarely making conversation.
  const isAlarming = worryingWords(forDog).length >= (question.isAsked ? 2 : 1);
  const mayGuess = !isAlarming && (question.isAsked || !isReport);
  if (intent && !isNews && (isUnderstood || (mayGuess && explainsMost(intent, words))))
    return { ...verdict('unknown'), ifWell: intent };
  return verdict(
    isAlarming || (!intent && isInDistress && words.length > 1) ? 'urgent' : 'unknown',
  );
}
