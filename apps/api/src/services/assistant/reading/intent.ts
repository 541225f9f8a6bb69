import { DISTRESS } from '@/services/assistant/knowledge/danger-signs';
import {
  ASKING_FOR_ADVICE,
  ASKING_HOW,
  FOLLOW_UPS,
  OWN_DATA,
  SEEKING,
  SMALL_TALK,
} from '@/services/assistant/knowledge/requests';
import type { GuideEntry } from '@/services/assistant/knowledge/shapes';
import { findInGuide } from './guide-search';
import { holds, mentions } from './phrases';
import {
  describesKind,
  namesKindOutright,
  readVenueRequest,
  type VenueRequest,
} from './venue-request';
import { namesTopicOnly, type Question } from './question';
import { splitWords } from './words';

export type OwnData = keyof typeof OWN_DATA;
export type FollowUp = keyof typeof FOLLOW_UPS;

export type Intent =
  | { kind: 'ownData'; subject: OwnData }
  | { kind: 'guide'; entry: GuideEntry }
  | ({ kind: 'venues'; followUp?: FollowUp } & VenueRequest)
  | { kind: 'smallTalk' };

/** A text of so few words is a search, whether or not it asks anything. */
const FEW_WORDS = 4;

const keysOf = <Key extends string>(record: Record<Key, unknown>): Key[] =>
  Object.keys(record) as Key[];

/** What the question would be asking for, if it is an everyday one. */
export function readIntent(question: Question): Intent | undefined {
  const { text, words } = question;
  const isShort = splitWords(text).length <= FEW_WORDS;
  const subject = keysOf(OWN_DATA).find((key) => OWN_DATA[key].some((rule) => holds(rule, words)));
  const request = readVenueRequest(question);
  const entry = findInGuide(words);
  const isAsked = isShort || question.isAsked || namesTopicOnly(question);
  const isYesOrNo = /^\W*(is|are|would|should|will|can dogs|do dogs)\b(?! (there|any))/i.test(text);
  const mayWantVenue =
    !mentions(ASKING_HOW, words) && !(isYesOrNo && entry && !mentions('open', words));

  const isSeeking = mayWantVenue && request.sort !== undefined && mentions(SEEKING, words);
  const wantsWalk = subject === 'plan' && !request.location && (request.sort ?? '').length === 0;
  const wantsAdvice =
    subject === 'plan'
      ? mentions(ASKING_FOR_ADVICE, words) || (entry && isYesOrNo)
      : subject === 'age' && entry && mentions('what age', words);
  if (subject && !wantsAdvice && (!isSeeking || wantsWalk)) return { kind: 'ownData', subject };

  const followUp =
    words.length <= FEW_WORDS + 2
      ? keysOf(FOLLOW_UPS).find((key) => mentions(FOLLOW_UPS[key], words))
      : undefined;
  const namesKind = (isAsked && namesKindOutright(words, entry)) || describesKind(words);
  if (isSeeking || (mayWantVenue && request.sort !== undefined && namesKind))
    return { ...request, kind: 'venues', followUp };
  if (entry && (isAsked || entry.isHabit || !mentions(DISTRESS, words)))
    return { kind: 'guide', entry };
  if (words.length <= FEW_WORDS + 1 && mentions(SMALL_TALK, words)) return { kind: 'smallTalk' };
  return followUp && { ...request, kind: 'venues', followUp };
}
