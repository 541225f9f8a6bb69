import { isRequest } from './clauses';
import { anyOf, without } from './phrases';
import { PLACE_WORDS } from './place-wish';
import { DOG_WORDS, saysOnly } from './plain-words';
import { OUT_OF_SCOPE, SMALL_TALK, TOPIC_WORDS, type Intent } from './read-intent';

/** "My cocker spaniel", whatever the breed, but not "my dog's dandruff" or "with a cone". */
const WHICH_DOG = anyOf(`
  (?<!(with|has|from|after)_)(my|our|an?)_(?!dogs|puppys)(\\d+_\\w+_old_)?\\w+(_(?!with|for|in)\\w+)?
`);
const ROUTINE_WORDS = anyOf(`
  often long times? per daily weeks? weekly months? years? hours? minutes before after kg degrees
  morning afternoon evening old adult young small big large short quick easy first start* too enough
  tips? advice ways? help stop give get use keeps? take go switch change safe ok right kind type
  dry wet coat fur hair weather home own out outside where* near* around places? friendly lets
  open anything hungry plan suggest walk* route stroll
`);
/** Who has a habit, and what sets it off: "Rex barks at the postman". */
const AROUND_A_HABIT = anyOf(`
  ^\\w+(?=_\\w+(s|ing)\\b) (?<!^)(at|when*|while|on|in|up|the|all|my)(_\\w+)+
`);

function isRoutine(words: string): boolean {
  const known = [...TOPIC_WORDS, OUT_OF_SCOPE, SMALL_TALK, WHICH_DOG, ROUTINE_WORDS, DOG_WORDS];
  return saysOnly(words, known);
}

function addsNothing(clause: string): boolean {
  return isRequest(clause) || isRoutine(without(clause, [AROUND_A_HABIT]));
}

/** No list of ailments is complete, so this asks whether the answer covers all that was said. */
export function isExplained(intent: Intent, asked: string): boolean {
  const clauses = asked.split('\n');
  const [opening = ''] = clauses;
  switch (intent.kind) {
    case 'chat':
      return true;
    case 'places':
      return PLACE_WORDS.some((place) => place.test(opening)) || addsNothing(opening);
    case 'walk':
      return !DOG_WORDS.test(asked) || isRoutine(asked);
    case 'care':
      return intent.isBodily ? isRoutine(asked) : clauses.every(addsNothing);
    case 'unknown':
      return OUT_OF_SCOPE.test(asked) && clauses.every(addsNothing);
  }
}
