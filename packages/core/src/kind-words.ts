import { foldedForms } from './fold-text';
import { termFinds } from './slips';
import { CATEGORY_OF_KIND, VENUE_KINDS, type VenueKind } from './venue-kinds';

/** What people call each kind of venue, in the form that `keysOf` gives. */
export type KindWords = Partial<Record<VenueKind, readonly string[]>>;

/** The app's own language. The server supplies the others, which keeps them out of its script. */
const ENGLISH: Record<VenueKind, string> = {
  cafe: 'cafe, coffee, coffee house, coffee shop',
  ice_cream: 'ice cream, ice cream shop, ice cream parlour, gelato',
  restaurant: 'restaurant, lunch, dinner, food, eat',
  pub: 'pub, bar, beer garden, biergarten, drink',
  park: 'park, walk',
  dog_park: 'dog park, dog run, dog area, dog field, dog playground, run',
  beach: 'beach, beaches, dog beach, dog beaches, swim, swimming',
  vet: 'vet, veterinary, veterinarian, emergency vet, vet clinic, veterinary clinic, animal hospital, animal clinic, pet hospital, pet clinic',
  groomer: 'groomer, grooming, dog groomer, dog grooming, pet groomer, pet grooming',
  pet_shop: 'pet shop, pet store, pet supplies, pet food, dog food',
  stay: 'hotel, hostel, guest house, camp site, campground, camping, accommodation, stay',
  boarding: 'boarding, dog boarding, kennel, dog hotel, pet hotel, dog daycare',
  training: 'training, dog training, dog trainer, dog school, puppy school',
  other: '',
};

/** Shorter beginnings would stand for half of all kinds. */
const LEAST_TERM_LETTERS = 3;

/** A phrase in each of its spellings, without spaces: "Dog-Park" is "dogpark". */
export function keysOf(phrase: string): string[] {
  return foldedForms(phrase).map((form) => form.replace(/ /g, ''));
}

/** English, and some further words, ready to be looked up. */
export class Vocabulary {
  private readonly kinds = new Map<string, VenueKind>();

  constructor(others: KindWords) {
    for (const kind of VENUE_KINDS) {
      for (const word of others[kind] ?? []) this.kinds.set(word, kind);
    }
    for (const kind of VENUE_KINDS) {
      for (const word of ENGLISH[kind].replace(/ /g, '').split(',').filter(Boolean)) {
        this.kinds.set(word, kind).set(`${word}s`, kind);
      }
    }
  }

  kindCalled(key: string): VenueKind | undefined {
    return this.kinds.get(key);
  }

  /** The kinds that a half-typed or mistyped term may mean. A category's word means all of it. */
  kindsFoundBy(term: string, isForgiving: boolean): VenueKind[] {
    if (term.length < LEAST_TERM_LETTERS) return [];
    const found: VenueKind[] = [];
    this.kinds.forEach((kind, word) => {
      // One slip leaves one of the first two letters among the first two.
      const isLike = word[0] === term[0] || (isForgiving && sharesAnInitial(word, term));
      if (isLike && termFinds(term, word, isForgiving)) found.push(kind);
    });
    if (found.length === 0) return found;
    return VENUE_KINDS.filter(
      (one) => found.includes(one) || found.includes(CATEGORY_OF_KIND[one]),
    );
  }
}

function sharesAnInitial(word: string, term: string): boolean {
  return word[1] === term[1] || word[0] === term[1] || word[1] === term[0];
}

const NO_OTHERS: KindWords = {};
const vocabularies = new WeakMap<KindWords, Vocabulary>();

export function vocabularyOf(others = NO_OTHERS): Vocabulary {
  const vocabulary = vocabularies.get(others) ?? new Vocabulary(others);
  vocabularies.set(others, vocabulary);
  return vocabulary;
}
