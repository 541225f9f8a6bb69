import { foldedForms } from '@pet-friends/core/fold-text';
import type { PlaceWish } from '@/services/assistant/engine';
import { CARE_GUIDE } from './care-guide';
import { EVERYDAY_WORD, TELLS_OF_A_DOG } from './everyday-words';
import { HEALTH_SIGNS, URGENT_SIGNS } from './health-signs';
import { anyOf } from './phrases';
import { readPlaceWish } from './place-wish';

export type Intent =
  | { kind: 'places'; wish: PlaceWish }
  | { kind: 'care'; advice: string }
  | { kind: 'walk' | 'greeting' | 'unknown' };

/** `unsure` means that no sign of ill health was seen, but that one may have been missed. */
export type Concern = 'none' | 'unsure' | 'health' | 'urgent';

const GREETING = /^(?:(?:hi|hello|hey|there|thanks|thank you|help|what can you do) ?)+$/;
const WALK_PLAN = anyOf('goal target (plan|suggest)*_(\\w+_){0,4}(walk|route|stroll)');
const WALK = anyOf('walk* stroll* routes?');
const SEEKS_A_PLACE = anyOf('where* find near* closest open any somewhere show need is_there');

function intentOf(words: string, question: string): Intent {
  if (GREETING.test(words)) return { kind: 'greeting' };
  if (WALK_PLAN.test(words)) return { kind: 'walk' };
  const wish = readPlaceWish(words, question);
  const care = CARE_GUIDE.find(({ topic }) => topic.test(words));
  if (wish?.category?.length && (!care || SEEKS_A_PLACE.test(words)))
    return { kind: 'places', wish };
  if (care) return { kind: 'care', advice: care.advice };
  if (WALK.test(words)) return { kind: 'walk' };
  return wish ? { kind: 'places', wish } : { kind: 'unknown' };
}

function concernOf(words: string, intent: Intent): Concern {
  if (URGENT_SIGNS.test(words)) return 'urgent';
  if (HEALTH_SIGNS.test(words)) return 'health';
  if (intent.kind === 'unknown') return 'unsure';
  if (intent.kind === 'places') {
    if (intent.wish.category?.includes('vet')) return 'health';
    // A plain search may name any street or dish. What is to be bought may be a medicine.
    const isPlainSearch = SEEKS_A_PLACE.test(words) && !words.includes('buy');
    if (isPlainSearch && !TELLS_OF_A_DOG.test(words)) return 'none';
  }
  return words.split(' ').every((word) => EVERYDAY_WORD.test(word)) ? 'none' : 'unsure';
}

export function readQuestion(question: string): { intent: Intent; concern: Concern } {
  const [words = ''] = foldedForms(question.replace(/\s/g, ' '));
  const intent = intentOf(words, question);
  return { intent, concern: concernOf(words, intent) };
}
