import type { LatLon } from './distance';
import type { OpenState } from './hours';
import type { VenueTraits } from './venue-filters';
import { FOUND, type Reading } from './venue-text';

/** One pass over the venues, in the terms that both the server's index and the phone can follow. */
export interface Criteria {
  from: LatLon;
  radius: number;
  at: number;
  /** With none, every venue has the flag `FOUND`. */
  readings?: Reading[];
  /** The flags of `matchText`, any of which lets in a venue of these traits. With 0, none does. */
  needs(traits: VenueTraits): number;
  /** Asked last, being the dearest test. */
  hoursPass?: (state: OpenState, traits: VenueTraits, flags: number) => boolean;
}

/** Whatever holds venues. */
export interface VenueFinder<Hit> {
  /** By whole millimetres, and then by id. */
  nearest(criteria: Criteria, limit: number): Hit[];
}

/** Every venue around a position whose traits pass a test. */
export function venuesWhere(
  around: Pick<Criteria, 'from' | 'radius' | 'at'>,
  passes: (traits: VenueTraits) => boolean = () => true,
): Criteria {
  return { ...around, needs: (traits) => (passes(traits) ? FOUND : 0) };
}
