import type { VenueSource } from '@pet-friends/contracts/venue-fields';
import type { DogSeason } from '@pet-friends/core/dog-seasons';
import type { Outline } from '@pet-friends/core/outline';
import type { DogFact, DogFacts, VenueCategory, VenueKind } from '@pet-friends/core/venue-kinds';
import type { LeadingFacts } from '@pet-friends/core/votes';

/** What a file or a moderator can say of a venue. */
export interface VenueDetails {
  name: string;
  /** Names in other languages, and short, old and alternative ones. */
  otherNames: readonly string[];
  /** Always the kind's own. */
  category: VenueCategory;
  kind: VenueKind;
  lat: number;
  lon: number;
  /** Only parks and beaches have these two. */
  outline: Outline | null;
  areaM2: number | null;
  /** Empty when unknown. */
  address: string;
  brand: string | null;
  operator: string | null;
  phone: string | null;
  emergencyPhone: string | null;
  /** Always http or https. */
  website: string | null;
  /** As in OpenStreetMap: `italian;ice_cream`. */
  cuisine: string | null;
  /** As in OpenStreetMap, and not checked. */
  openingHours: string | null;
  facts: DogFacts;
  /** When a fact was last checked on the spot, where the file says so. */
  factsCheckedAt: Partial<Record<DogFact, number>>;
  dogSeasons: readonly DogSeason[];
  /** The imported rating, from 1 to 5. */
  rating: number | null;
  /** A vet that takes emergencies at any hour. */
  emergency: boolean;
}

/** What every venue has. Its other details may be unknown. */
export type Essential = 'name' | 'category' | 'kind' | 'lat' | 'lon';

/** Details that say nothing, to spread under those that are known. */
export const BLANK_DETAILS: Omit<VenueDetails, Essential> = {
  otherNames: [],
  outline: null,
  areaM2: null,
  address: '',
  brand: null,
  operator: null,
  phone: null,
  emergencyPhone: null,
  website: null,
  cuisine: null,
  openingHours: null,
  facts: {},
  factsCheckedAt: {},
  dogSeasons: [],
  rating: null,
  emergency: false,
};

/** Whether a detail holds its value in `BLANK_DETAILS`. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'object' && value !== null) return Object.keys(value).length === 0;
  return value !== 0 && !value;
}

/** Whose clock and holidays a venue follows. */
export interface Locale {
  timeZone: string;
  /** ISO 3166 code in capitals, or null at sea. */
  country: string | null;
  /** GeoNames' code of the state or province, such as `DE.02`. */
  region: string | null;
}

/** A venue as the imports left it. */
export interface ImportedVenue extends VenueDetails, Locale {
  /** "Street, District", for a venue without an address. */
  near: string | null;
  source: VenueSource;
  status: 'active' | 'retired';
  /** When an import last changed it. */
  fetchedAt: number;
}

export type CorrectableField = keyof Omit<
  VenueDetails,
  'outline' | 'facts' | 'factsCheckedAt' | 'rating'
>;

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

/** A venue with moderators' corrections applied. Its parts may be shared, so never change them. */
export interface StoredVenue extends Omit<ImportedVenue, 'status'> {
  id: string;
  /** The number in `id`. */
  number: number;
  /** `closed` is a moderator's finding that it has closed down. A merged venue is `retired`. */
  status: ImportedVenue['status'] | 'closed';
  /** The id of the venue that a moderator found this one to be a twin of. */
  mergedInto: string | null;
  correctedFields: readonly CorrectableField[];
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
