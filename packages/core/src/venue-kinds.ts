export const VENUE_CATEGORIES = [
  'cafe',
  'restaurant',
  'park',
  'vet',
  'groomer',
  'pet_shop',
  'other',
] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];

/** The finer kinds of venue, each with the category that it falls under. */
export const CATEGORY_OF_KIND = {
  cafe: 'cafe',
  ice_cream: 'cafe',
  restaurant: 'restaurant',
  pub: 'restaurant',
  park: 'park',
  dog_park: 'park',
  beach: 'park',
  vet: 'vet',
  groomer: 'groomer',
  pet_shop: 'pet_shop',
  stay: 'other',
  boarding: 'other',
  training: 'other',
  other: 'other',
} as const satisfies Record<string, VenueCategory>;
export type VenueKind = keyof typeof CATEGORY_OF_KIND;
export const VENUE_KINDS = Object.keys(CATEGORY_OF_KIND) as VenueKind[];

/** `outside` means outside only; `welcome` means allowed, with no detail. */
export const DOG_POLICIES = ['inside', 'outside', 'welcome', 'no', 'unknown'] as const;
export type DogPolicy = (typeof DOG_POLICIES)[number];

export function isPetFriendly(policy: DogPolicy): boolean | null {
  return policy === 'unknown' ? null : policy !== 'no';
}

/** What there is to know about bringing a dog, with the values that each fact can take. */
export const DOG_FACT_VALUES = {
  policy: ['inside', 'outside', 'welcome', 'no'],
  leash: ['required', 'off_leash'],
  waterBowl: ['yes', 'no'],
  sizeLimit: ['any', 'medium', 'small'],
  outdoorSeating: ['yes', 'no'],
  fenced: ['yes', 'no'],
} as const;
export type DogFact = keyof typeof DOG_FACT_VALUES;

/** A missing fact is unknown. */
export type DogFacts = { [Fact in DogFact]?: (typeof DOG_FACT_VALUES)[Fact][number] };
