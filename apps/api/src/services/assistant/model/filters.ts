import type { Visit } from '@/services/assistant/answers/visit';
import { REASSURANCE } from '@/services/assistant/knowledge/ailments';
import { MEDICINE_FOR_PEOPLE } from '@/services/assistant/knowledge/poisons';
import { mentions } from '@/services/assistant/reading/phrases';
import { isEnglish } from '@/services/assistant/reading/vocabulary';
import { simplify, splitWords } from '@/services/assistant/reading/words';
import { addressMaskFor } from '@/services/members/own-address';

const LONGEST_ANSWER = 2000;
const FORBIDDEN = `${MEDICINE_FOR_PEOPLE}, ${REASSURANCE}, mg, mcg, milligram, ml, dose, dosage, per kg, per kilo, per pound, tablet, pill, peroxide, benadryl, antihistamine, melatonin`;
/** Control characters, markup, raw tool calls and links. */
const NOT_PROSE = /[^\P{Cc}\n]|[<>{}]|https?:|www\./u;
const COORDINATE = /-?\d{1,3}[.,]\d{3,}/g;

export function isFitToShow(text: string): boolean {
  const words = simplify(splitWords(text));
  return (
    // The lists can read no other language.
    isEnglish(words) &&
    text.length <= LONGEST_ANSWER &&
    !NOT_PROSE.test(text) &&
    !mentions(FORBIDDEN, words)
  );
}

export function withoutCoordinates(text: string): string {
  return text.replace(COORDINATE, '…');
}

/** Takes out the member's address, and their username unless it is just their dog's name. */
export async function withoutIdentity({
  context,
  caller,
  question,
}: Visit): Promise<(text: string) => string> {
  const maskAddresses = await addressMaskFor(context.db, caller.id);
  const { username } = await context.db
    .selectFrom('users')
    .select('username')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (!username || question.dogs.some(({ name }) => name.toLowerCase() === username))
    return maskAddresses;
  // A username holds only letters, digits, dots and underscores.
  const name = new RegExp(`(?<![a-z\\d])${username.replaceAll('.', '\\.')}(?![a-z\\d])`, 'gi');
  return (text) => maskAddresses(text).replace(name, '…');
}
