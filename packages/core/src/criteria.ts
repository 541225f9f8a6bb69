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
  /** Criteria with one key have the same `needs`, whose answers may therefore be kept. */
  needsKey?: string;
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
  { from, radius, at }: Pick<Criteria, 'from' | 'radius' | 'at'>,
  passes?: (traits: VenueTraits) => boolean,
): Criteria {
  const needs: Criteria['needs'] = (traits) => (passes?.(traits) === false ? 0 : FOUND);
  return { from, radius, at, needs, needsKey: passes ? undefined : 'all' };
}
