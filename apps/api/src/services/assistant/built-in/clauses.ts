import { foldedForms } from '@pet-friends/core/fold-text';
import { anyOf, oneOf } from './phrases';

const STATE_VERB = oneOf(`
  is isnt are arent was wasnt were has hasnt had got gets keeps kept seems looks feels wont cant
  cannot doesnt didnt ate fell went took bit ran came lost
`);
const VERB = `(${STATE_VERB}|\\w{2,}(?<!allow|fenc|rat|enclos|ne|bre|fe)ed)`;
const DOG_AS_SUBJECT = oneOf(`
  hes shes (he|she)_(${VERB}|\\w+s) (my|our|his|her)_(\\w+_)?\\w+_${STATE_VERB}
`);

/** People type without full stops, so a new subject or question starts a clause too. */
const CLAUSE_START = anyOf(`
  and but (?<!(ate|eaten|drank)_)so because if although then i_think
  (?=where|how\\b|what|(can|should|do)_(i|we)\\b|(i|we)_(need|want)\\b)
  (?<!(where|when|while|that|time)_)(?=${DOG_AS_SUBJECT}\\b)
`);

/** The question in bare lower-case words, one clause a line. */
export function clausesOf(question: string): string {
  return question
    .split(/[,.;:!?\n–—]| - /)
    .flatMap((part) => foldedForms(part.replace(/\s/g, ' ')).slice(0, 1))
    .map((words) => words.replace(new RegExp(CLAUSE_START, 'g'), '\n'))
    .join('\n')
    .replace(/^\s+| +$/gm, '')
    .trim();
}

const OPENS_A_REQUEST = anyOf(`
  ^(where|what|how|which|who|when|there)s? ^(is|are|can|could|do|does|should|would|will|have|any)
  ^(find|show|plan|suggest|recommend|give|teach|tips|tell|take|need|want|looking|lets|please)
  ^(some|any)where ^(i|im|id|ive|we|weve|were|it|its|you|youre|that|thats)
  ^(my|our)_(friend|partner|parent|family|kid)s?
`);

/** "Max drinks a lot", but not "dog parks at night". */
const NAME_AND_VERB = `^(?!(dog|pup|pet|good|best|top|nice)s?_)\\w+_\\w+s_${oneOf(
  'an? the his her at all too lots much more less',
)}`;
const TELLS_OF_THE_DOG = anyOf(`
  ^${DOG_AS_SUBJECT} ^(he|she) ^(\\w+_){0,4}${VERB} ^(my|our|his|her)_(\\w+_){1,2}\\w+(s|ing)
  ${NAME_AND_VERB}
  (after|since|during|from|on|at)_((the|our|a|his|her)_)?(walk|park|groomer|bath)*
  ^(dog|pup)*_\\w+_(at|in)_the
`);
const DONE_TO_THE_DOG = anyOf(`
  ^(i|we|ive)_(\\w+_)?(gave|left|hit|cut|trod|(?!need)\\w+ed)~(him|her|his|(my|our|the)_(dog|pup*))
  ^(i|we|ive|weve)_(\\w+_)?(found|noticed|spotted|saw|felt)
`);
const HARMLESS = anyOf(`
  (wants?|needs?)_(an?|some|new|somewhere|to_(go|run|play|swim|meet|stretch|burn)) loves likes
  (is|are|hes|shes)_(allowed|welcome|called|friendly|hyper|full_of_energy|muddy|dirty)
  (is|hes|shes)_(\\d+|an?(?!_(bit|little|lot))) broke_(his|her)_(lead|leash|collar|harness|toy)
`);

/** Whether a clause asks for something, or is about the member. */
export function isRequest(clause: string): boolean {
  return OPENS_A_REQUEST.test(clause);
}

/** Whether a clause says how the dog is or what befell it, and does not just ask for something. */
export function isReport(clause: string): boolean {
  if (DONE_TO_THE_DOG.test(clause)) return true;
  return TELLS_OF_THE_DOG.test(clause) && !isRequest(clause) && !HARMLESS.test(clause);
}
