import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
import type { PlaceWish } from '@/services/assistant/engine';
import { distanceIn } from './distance-in';
import { anyOf, oneOf } from './phrases';
import { DOG_WORDS, saysOnly } from './plain-words';

const CUISINE = anyOf(`
  pizzas? sushi burgers? kebabs? ramen italian(?!_grey) indian thai chinese(?!_crest) japanese
  mexican greek turkish vietnamese vegan
`);
const MEMBERS_OWN = '(?<!(his|her|after|before|dogs)_)';
const TO_EAT = `
  (i|we)_(can_|could_|go_)?eat (somewhere|anywhere|places?|bite|out)_to_eat eat_out food_near*
  (im|were|are|am)_(hungry|starving)
`;
const GOODS = oneOf(`
  food kibble treats chews toys? balls? leads? leash* collars? harness* beds? bowls? crates? coats?
  muzzles? brush shampoo bags supplies
`);

const CATEGORY_WORDS: Partial<Record<VenueCategory, RegExp>> = {
  cafe: anyOf(`
    cafes? coffee* latte cappuccino espresso tea hot_chocolate cake ice_cream baker(y|ies)
    ${MEMBERS_OWN}(brunch|breakfast) ${TO_EAT}
  `),
  restaurant: anyOf(`
    rest(au|a|ua)rants? bistros? pubs? bars? beers? pint wine (for|have|get|grab)_(a_drink|drinks)
    ${MEMBERS_OWN}(lunch|dinner) dine ${TO_EAT}
  `),
  park: anyOf(`
    (?<!car_)parks?(?!_(my|the)) dog_runs? green_space fields? fenced enclosed
    off_(the_)?(leash|lead) run_(a?round|about|free) burn_off let_off_steam stretch_\\w+_legs
    (where|somewhere|anywhere|place)*~(run|play|fetch|throw)
  `),
  groomer: anyOf(`
    groomers? groomed salons? haircut needs_grooming grooming_(near*|place|parlou?r)
    where~(wash|groom) (get|have)~((nails|claws)_(done|cut|clipped|trimmed)|washed|trimmed|clipped)
  `),
  pet_shop: anyOf(`
    pet_?(shop|store|suppl)* (buy|sells?|shop_for|out_of|new|broke)~${GOODS}
    (where|place)~(get|find)~${GOODS}
  `),
};
export const PLACE_WORDS = [CUISINE, ...Object.values(CATEGORY_WORDS)];

const ANY_PLACE = anyOf('places? spots? somewhere anywhere anything near* around open where*');
/** With any other word, the member is after something that is not a kind of place listed here. */
const SEARCH_WORDS = anyOf(`
  find show looking go take* bring* visit sit top rated close* here right still weekend friendly
  allow* welcom* accept* inside indoors? outside km m miles? rain*
`);

const OTHER_TIME = anyOf(`
  tomorrow tonight later? early weekends? (mon|tues|wednes|thurs|fri|satur|sun)days? christmas
  holidays? (?<!good_)(morning|afternoon|evening) noon midnight (at|until|till|after|before)_\\d*
  \\d+_?[ap]m
`);
const HERE_OR_NOW = oneOf(`
  me us here by to for with that area town walking morning afternoon evening rain sun \\d*
`);
const ELSEWHERE = anyOf(`
  (in|near|around|close_to|next_to)_(?!(the_|this_|my_|an?_)?${HERE_OR_NOW}\\b)\\w+
`);
const FACILITY = anyOf(
  'water bowls? terrace garden patio seating wi_?fi parking shade menu cheap*',
);

/** What a question can ask for and the search cannot do. */
const LIMITS: [asked: RegExp, admission: string][] = [
  [ELSEWHERE, 'I search only around you, not around a place that you name.'],
  [OTHER_TIME, 'I cannot check other times, but each place’s page has its hours for the week.'],
  [FACILITY, 'I cannot search by facilities or prices; each place’s page says what is known.'],
];

export interface PlaceSearch {
  wish: PlaceWish;
  admissions: string[];
}

export function readPlaceSearch(words: string, question: string): PlaceSearch | undefined {
  const category = VENUE_CATEGORIES.filter((kind) => CATEGORY_WORDS[kind]?.test(words));
  const q = CUISINE.exec(words)?.[0].replace(/s$/, '');
  const isForAnyPlace =
    ANY_PLACE.test(words) && saysOnly(words, [ANY_PLACE, SEARCH_WORDS, DOG_WORDS]);
  if (category.length === 0 && !q && !isForAnyPlace) return undefined;

  const says = (phrases: string): boolean => anyOf(phrases).test(words);
  const dogsWelcome = says('friendly allow* welcom* accept*') ? 'confirmed' : undefined;
  const reach = says('nearest closest') ? MAX_RADIUS_M : DEFAULT_RADIUS_M;
  return {
    wish: {
      category,
      q,
      radius: Math.min(MAX_RADIUS_M, distanceIn(question) || reach),
      openNow:
        says('right_now open_now') || (says('open(?!_(space|air))') && !OTHER_TIME.test(words)),
      dogs: says('inside indoors?') ? 'inside' : dogsWelcome,
      fenced: says('fenced enclosed'),
      offLeash: says('off_(the_)?(leash|lead)'),
      minRating: says('(top|best|well|highly)_rated') ? 4 : undefined,
    },
    admissions: LIMITS.filter(([asked]) => asked.test(words)).map(([, admission]) => admission),
  };
}
