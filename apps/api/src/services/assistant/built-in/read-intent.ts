import { CARE_GUIDE, HABITS, type CareEntry } from './care-guide';
import { anyOf } from './phrases';
import { PLACE_WORDS, readPlaceSearch, type PlaceSearch } from './place-wish';
import { saysOnly } from './plain-words';

export type Intent =
  | ({ kind: 'places' } & PlaceSearch)
  | ({ kind: 'care' } & CareEntry)
  | { kind: 'walk' | 'chat' | 'unknown' };

const WALK_PLAN = anyOf(`
  goal target progress (plan|suggest|where)*~(walk|route|stroll)(?!ing_distance|er)*
  how_(far|much|many|long)~(left|more|still|today|have_(i|we)_walked)
`);
const WALK = anyOf('walk(?!ing_distance|er)* stroll* routes? loop hike wander jog');
const ASKS_HOW = anyOf(`
  how(?!_(far|about|close)) tips? advice teach* stop ^(should|when|why) (what|which)~should
`);
const SEEKS_A_PLACE = anyOf('^(where|find) near_?(me|by|est)');
export const SMALL_TALK = anyOf(`
  hi hiya hello hey howdy morning afternoon evening night (good)?bye see_you thanks? thx cheers ok
  okay yes no sure great cool nice(_one)? perfect brilliant lovely awesome sorry lol haha got_it
  never_mind appreciate* help(ful|ed|s) (you|your|the)_help whats_up hows_it_going
  (how|who|what)_(are|made)_you(_doing)? what_(can|do)_(you|i)_(do|ask)
  how_(do|does)_(you|this)_work your_name ^(are_you|you_are|youre)(_\\w+){1,3}$
`);

/** Things that owners ask for and the app does not list or know. None is a matter of health. */
export const OUT_OF_SCOPE = anyOf(`
  sitt(er|ing)s? walkers? trainers? class(es)? school day_?care boarding kennels breeders? shelters?
  hotels? airbnb camp(site|ing)* beach* pools? museums? supermarkets? forecast the_weather
  app account password profile premium ^who_(won|was|wrote|invented) ^(write|sing) capital_of
`);

/** Every phrase that can decide an intent. */
export const TOPIC_WORDS = [...PLACE_WORDS, ...CARE_GUIDE.map(({ topic }) => topic)];

export function readIntent(words: string, question: string): Intent {
  if (SMALL_TALK.test(words) && saysOnly(words, [SMALL_TALK])) return { kind: 'chat' };

  const care = CARE_GUIDE.find(({ topic }) => topic.test(words));
  const asksHow = ASKS_HOW.test(words) || HABITS.test(words);
  if (care && asksHow && !SEEKS_A_PLACE.test(words)) return { kind: 'care', ...care };
  if (WALK_PLAN.test(words)) return { kind: 'walk' };
  const search = readPlaceSearch(words, question);
  if (search) return { kind: 'places', ...search };
  if (OUT_OF_SCOPE.test(words)) return { kind: 'unknown' };
  if (care) return { kind: 'care', ...care };
  return { kind: WALK.test(words) ? 'walk' : 'unknown' };
}
