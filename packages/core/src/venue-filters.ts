import type { LatLon } from './distance';
import type { OpenState } from './hours';
import { asksThatDogsAreWelcome } from './search-words';
import type { DogPolicy, VenueCategory } from './venue-kinds';

export const DEFAULT_RADIUS_M = 3000;
export const MAX_RADIUS_M = 50_000;
export const MAX_SEARCH_TEXT = 200;
export const DOG_FILTERS = ['confirmed', 'inside'] as const;

export interface VenueFilters {
  /** Any of these. None means all. */
  category?: readonly VenueCategory[];
  openNow?: boolean;
  /** Lets places whose hours are unknown pass `openNow`. */
  unknownHours?: boolean;
  minRating?: number;
  dogs?: (typeof DOG_FILTERS)[number];
  fenced?: boolean;
  offLeash?: boolean;
}

export interface VenueQuery extends LatLon, VenueFilters {
  radius: number;
  q?: string;
  /** The instant, in epoch milliseconds, that `openNow` and each open state refer to. */
  at: number;
}

/** What the filters look at, hours aside. */
export interface VenueTraits {
  category: VenueCategory;
  dogPolicy: DogPolicy;
  rating: number | null;
  fenced: boolean;
  offLeash: boolean;
}

/** `fenced` and `offLeash` judge parks. Other places pass them only if their category was chosen. */
export function traitsPass(
  filters: VenueFilters & Pick<VenueQuery, 'q'>,
  venue: VenueTraits,
): boolean {
  const { category, minRating, dogs, fenced, offLeash } = filters;
  if (category?.length && !category.includes(venue.category)) return false;
  if (minRating && (venue.rating ?? 0) < minRating) return false;
  if (dogs === 'inside' && venue.dogPolicy !== 'inside') return false;
  if (venue.dogPolicy === 'no' && filters.q && asksThatDogsAreWelcome(filters.q)) return false;
  if (dogs && (venue.dogPolicy === 'no' || venue.dogPolicy === 'unknown')) return false;
  if (!fenced && !offLeash) return true;
  if (venue.category !== 'park') return Boolean(category?.length);
  return (!fenced || venue.fenced) && (!offLeash || venue.offLeash);
}

export function hoursPass({ openNow, unknownHours }: VenueFilters, state: OpenState): boolean {
  return !openNow || state === 'open' || (state === 'unknown' && unknownHours === true);
}
