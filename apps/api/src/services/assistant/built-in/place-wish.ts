import { DEFAULT_RADIUS_M, MAX_RADIUS_M } from '@pet-friends/core/venue-filters';
import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
import type { PlaceWish } from '@/services/assistant/engine';
import { anyOf } from './phrases';

const CUISINE = anyOf('pizza sushi burger italian indian thai chinese japanese mexican vegan');
const CATEGORY_WORDS: Record<VenueCategory, RegExp> = {
  cafe: anyOf('cafes? coffee* tea brunch breakfast'),
  restaurant: anyOf('restaurants? lunch dinner eat_out (place|somewhere)_to_eat pubs? bars?'),
  park: anyOf('parks? dog_run green_space off_(leash|lead) run_(around|free)'),
  vet: anyOf('vets? veterinar* clinics? animal_hospital'),
  groomer: anyOf('groomers? groomed salons? haircut'),
  pet_shop: anyOf('pet_(shop|store|suppl)* buy'),
  other: anyOf('hotels?'),
};
const ANY_PLACE = anyOf('places? somewhere anywhere near_?(me|by|here) where_can');
const METRES_IN = { k: 1000, mi: 1609, m: 1 };

/** Reads the text as typed, because folding drops the decimal point. */
function radiusIn(question: string): number | undefined {
  const [, amount, unit] =
    /(\d+(?:\.\d+)?) ?(k(?=m|ilom)|mi(?=les?\b|\b)|m(?=\b|et))/.exec(question.toLowerCase()) ?? [];
  if (!amount) return undefined;
  return Math.min(MAX_RADIUS_M, Number(amount) * METRES_IN[unit as keyof typeof METRES_IN]);
}

export function readPlaceWish(words: string, question: string): PlaceWish | undefined {
  const category = VENUE_CATEGORIES.filter((kind) => CATEGORY_WORDS[kind].test(words));
  const q = CUISINE.exec(words)?.[0];
  if (category.length === 0 && !q && !ANY_PLACE.test(words)) return undefined;
  const says = (phrases: string): boolean => anyOf(phrases).test(words);
  const dogsWelcome = says('friendly allow* welcom* accept*') ? 'confirmed' : undefined;
  return {
    category,
    q,
    radius: radiusIn(question) ?? (says('nearest closest') ? MAX_RADIUS_M : DEFAULT_RADIUS_M),
    openNow: says('open right_now'),
    dogs: says('inside indoors?') ? 'inside' : dogsWelcome,
    fenced: says('fenced enclosed'),
    offLeash: says('off_(the_)?(leash|lead)'),
    minRating: says('(top|best|well|highly)_rated') ? 4 : undefined,
  };
}
