import { foldedForms } from './fold-text';
import { findableWords } from './search-words';
import { termFinds } from './slips';
import type { VenueCategory } from './venue-kinds';

export type VenueKind = VenueCategory | 'dog_park';

/** Words that find every place of a kind, as if they were part of its description. */
export const KIND_WORDS: Record<VenueKind, string[]> = {
  cafe: 'cafes coffee coffeehouse coffeeshop shops'.split(' '),
  restaurant: ['restaurants'],
  park: ['parks'],
  dog_park: 'dogs parks dogpark runs'.split(' '),
  vet: 'vets veterinary veterinarians animal pet hospitals clinics'.split(' '),
  groomer: 'dogs pet groomers grooming'.split(' '),
  pet_shop: 'pets petshop shops stores supplies'.split(' '),
  other: [],
};

export interface VenueText {
  name: string;
  otherNames: readonly string[];
  address: string;
  cuisine: string | null;
}

export interface VenueWords {
  name: string[];
  other: string[];
}

export function kindOf(venue: { category: VenueCategory; isDogPark: boolean }): VenueKind {
  return venue.isDogPark ? 'dog_park' : venue.category;
}

/** A venue's names, and the rest of what a search looks at. */
export function textsOfVenue({ name, otherNames, address, cuisine }: VenueText): [string, string] {
  return [
    otherNames.length > 0 ? `${name};${otherNames.join(';')}` : name,
    cuisine ? `${address};${cuisine}` : address,
  ];
}

export function wordsOfVenue(venue: VenueText): VenueWords {
  const [name, other] = textsOfVenue(venue);
  return { name: findableWords(name), other: findableWords(other) };
}

/** `name` means that the name has a part in the match. */
export type TextMatch = 'name' | 'other' | 'none';

export function matchText(
  readings: string[][],
  words: VenueWords,
  kind: VenueKind,
  isForgiving: boolean,
): TextMatch {
  const findsAny = (term: string, list: string[]): boolean =>
    list.some((word) => termFinds(term, word, isForgiving));
  const met = readings.filter((terms) =>
    terms.every((term) =>
      [words.name, words.other, KIND_WORDS[kind]].some((list) => findsAny(term, list)),
    ),
  );
  if (met.length === 0) return 'none';
  return met.some((terms) => terms.some((term) => findsAny(term, words.name))) ? 'name' : 'other';
}

const URGENT = '(emergency|emergencies|urgent|24 ?(h|hr|hours?|7)|out of hours|after hours|night)';
const VET = '(vets?|vete[a-z]*|(animal|pet) (hospital|clinic|care))';
const EMERGENCY_SEARCH = new RegExp(
  `^((dog|pet|animal) )?emergency( ve?)?$|\\b${URGENT} ${VET}\\b|\\b${VET} ${URGENT}\\b`,
);

/** Whether typed text asks for an emergency vet: "emergency", "24h vet", "vet emergency". */
export function isEmergencySearch(typed: string): boolean {
  return foldedForms(typed).some((form) => EMERGENCY_SEARCH.test(form));
}
