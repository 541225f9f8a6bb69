import type { LatLon } from './distance';
import type { OpenState } from './hours';
import type { DogFacts, DogPolicy, VenueCategory, VenueKind } from './venue-kinds';

export const DEFAULT_RADIUS_M = 3000;
export const MAX_RADIUS_M = 50_000;
export const MAX_SEARCH_TEXT = 200;
export const DOG_FILTERS = ['confirmed', 'inside'] as const;
/** From the smallest up. */
export const DOG_SIZES = ['small', 'medium', 'large'] as const;
export type DogSize = (typeof DOG_SIZES)[number];

export interface VenueFilters {
  /** Any of these categories and kinds. None of either means all. */
  category?: readonly VenueCategory[];
  kind?: readonly VenueKind[];
  openNow?: boolean;
  /** Lets venues whose hours are unknown pass `openNow`. */
  unknownHours?: boolean;
  minRating?: number;
  dogs?: (typeof DOG_FILTERS)[number];
  /** Leaves out the venues whose size limit shuts out such a dog. */
  dogSize?: DogSize;
  outdoorSeating?: boolean;
  waterBowl?: boolean;
  fenced?: boolean;
  offLeash?: boolean;
}

export interface VenueQuery extends LatLon, VenueFilters {
  radius: number;
  q?: string;
  /** The instant, in epoch milliseconds, that `openNow`, open states and dog seasons refer to. */
  at: number;
}

/** What a search looks at, position, text and hours aside. */
export interface VenueTraits {
  category: VenueCategory;
  kind: VenueKind;
  dogPolicy: DogPolicy;
  dogFacts: Omit<DogFacts, 'policy'>;
  rating: number | null;
  sample: boolean;
  /** The `no` of `dogPolicy` is only members' word. */
  membersSayNo?: true;
  /** A park or beach with no hours at all. */
  noPostedHours?: true;
  callFirst: boolean;
}

/** An unknown size limit shuts out no dog. */
export function fitsDog({ dogFacts }: Pick<VenueTraits, 'dogFacts'>, size: DogSize): boolean {
  const { sizeLimit = 'any' } = dogFacts;
  return sizeLimit === 'any' || DOG_SIZES.indexOf(size) <= DOG_SIZES.indexOf(sizeLimit);
}

export function isConfirmed(policy: DogPolicy): boolean {
  return policy !== 'no' && policy !== 'unknown';
}

/** `fenced` and `offLeash` judge parks. Other venues pass them only if they were asked for. */
export function traitsPass(filters: VenueFilters, venue: VenueTraits): boolean {
  const { category, kind, minRating, dogs, dogSize, fenced, offLeash } = filters;
  const { dogFacts, dogPolicy } = venue;
  const isAskedFor = Boolean(category?.includes(venue.category) || kind?.includes(venue.kind));
  if (!isAskedFor && (category?.length || kind?.length)) return false;
  if (minRating && (venue.rating ?? 0) < minRating) return false;
  if (dogs && !(dogs === 'inside' ? dogPolicy === 'inside' : isConfirmed(dogPolicy))) return false;
  if (dogSize && !fitsDog(venue, dogSize)) return false;
  if (filters.outdoorSeating && dogFacts.outdoorSeating !== 'yes') return false;
  if (filters.waterBowl && dogFacts.waterBowl !== 'yes') return false;
  if (!fenced && !offLeash) return true;
  if (venue.category !== 'park') return isAskedFor;
  return (!fenced || dogFacts.fenced === 'yes') && (!offLeash || dogFacts.leash === 'off_leash');
}

/** The same for filters that `traitsPass` cannot tell apart. The type checker asks for each new one. */
export function keyOfFilters(filters: VenueFilters): string {
  const { category, kind, minRating, dogs, dogSize, outdoorSeating, waterBowl, fenced, offLeash } =
    filters;
  // prettier-ignore
  const judged: Record<Exclude<keyof VenueFilters, 'openNow' | 'unknownHours'>, unknown> = {
    category, kind, minRating, dogs, dogSize, outdoorSeating, waterBowl, fenced, offLeash,
  };
  return Object.values(judged).join(';');
}

/** Whether a venue in this state passes `openNow`. */
export function countsAsOpen(
  state: OpenState,
  traits: Pick<VenueTraits, 'noPostedHours'>,
  { unknownHours }: VenueFilters,
): boolean {
  return state === 'open' || (state === 'unknown' && Boolean(unknownHours || traits.noPostedHours));
}
