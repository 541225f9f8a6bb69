import type { LeadingFacts } from '@pet-friends/core/votes';
import type { DogFact, DogFacts, VenueCategory } from '@pet-friends/core/venue-kinds';

export type VenueSource = 'osm' | 'file' | 'sample' | 'moderator';

/** What a file or a moderator can say of a place. */
export interface PlaceDetails {
  name: string;
  /** Names in other languages, and short, old and alternative ones. */
  otherNames: readonly string[];
  category: VenueCategory;
  isDogPark: boolean;
  lat: number;
  lon: number;
  /** Empty when unknown. */
  address: string;
  phone: string | null;
  /** Always http or https. */
  website: string | null;
  /** As in OpenStreetMap: `italian;ice_cream`. */
  cuisine: string | null;
  /** As in OpenStreetMap, and not checked. */
  openingHours: string | null;
  facts: DogFacts;
  /** When a fact was last checked on the spot, where the file says so. */
  factsCheckedAt: Partial<Record<DogFact, number>>;
  /** The imported rating, from 1 to 5. */
  rating: number | null;
  /** A vet that takes emergencies at any hour. */
  emergency: boolean;
}

/** A venue as the imports left it. */
export interface Place extends PlaceDetails {
  timeZone: string;
  /** ISO 3166 code in capitals, or null at sea. */
  country: string | null;
  source: VenueSource;
  status: 'active' | 'retired';
  /** When an import last changed it. */
  fetchedAt: number;
}

export interface Contributions {
  facts: LeadingFacts;
  ratingSum: number;
  ratingCount: number;
  photoKeys: readonly string[];
}

/** `assumed` is the welcome that vets, groomers, pet shops and dog parks give unless tagged. */
export interface FactOrigin {
  source: VenueSource | 'assumed';
  at: number | null;
}

/** A place with moderators' corrections applied. Its parts may be shared, so never change them. */
export interface StoredVenue extends Omit<Place, 'status'> {
  id: string;
  /** The number in `id`. */
  number: number;
  /** `closed` is a moderator's word that it has closed down. */
  status: Place['status'] | 'closed';
  /** The facts that are not the import's. Read it through `originOfFact`. */
  factOrigins: Partial<Record<DogFact, FactOrigin>>;
  community: Contributions;
}

export function venueIdOf(number: number): string {
  return `v_${number}`;
}

/** Undefined for text that cannot be a venue's id. */
export function venueNumberOf(id: string): number | undefined {
  return /^v_[1-9]\d{0,8}$/.test(id) ? Number(id.slice(2)) : undefined;
}
