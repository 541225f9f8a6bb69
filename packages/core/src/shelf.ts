import { venuesWhere, type VenueFinder } from './criteria';
import type { LatLon } from './distance';
import { finderOf, type SearchableVenue, type Sighted } from './kept-venues';
import { DEFAULT_RADIUS_M, traitsPass, type DogSize, type VenueFilters } from './venue-filters';

export interface ShelfQuery extends LatLon {
  dogSize?: DogSize;
  at: number;
}

/** A dog park is rare enough to be worth a trip. A vet's welcome is no reason for an outing. */
const SECTIONS: { filters: VenueFilters; radius: number; limit: number }[] = [
  { filters: { kind: ['dog_park'] }, radius: 10_000, limit: 2 },
  { filters: { kind: ['park', 'beach'] }, radius: DEFAULT_RADIUS_M, limit: 2 },
  {
    filters: { category: ['cafe', 'restaurant'], dogs: 'confirmed' },
    radius: DEFAULT_RADIUS_M,
    limit: 6,
  },
];

/** "Good for DOG": the nearest dog parks, parks and confirmed places to eat that admit the dog. */
export function shelfOf<Hit>(finder: VenueFinder<Hit>, query: ShelfQuery): Hit[] {
  const { dogSize, at } = query;
  return SECTIONS.flatMap(({ filters, radius, limit }) => {
    const forDog = { ...filters, dogSize };
    const criteria = venuesWhere(
      { from: query, radius, at },
      (traits) => traits.dogPolicy !== 'no' && traitsPass(forDog, traits),
    );
    return finder.nearest(criteria, limit);
  });
}

export function shelfOfKept<Venue extends SearchableVenue>(
  venues: readonly Venue[],
  query: ShelfQuery,
): Sighted<Venue>[] {
  return shelfOf(finderOf(venues), query);
}
