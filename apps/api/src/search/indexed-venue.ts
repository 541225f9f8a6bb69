import type {
  KeptVenue,
  venueExtras,
  venueLabel,
  venueTraits,
} from '@pet-friends/contracts/venue-cards';
import type { z } from 'zod';
import type { HoursSource } from './hours/venue-hours';

/** Optional fields must be named too, so that the type checker finds where a new one is missing. */
type Complete<Fields> = { [Name in keyof Required<Fields>]: Fields[Name] };

export type Label = Complete<z.output<typeof venueLabel>>;
export type Extras = Complete<z.output<typeof venueExtras>>;

/** Venues share their traits only if these are equal in every field. */
export interface Traits extends Complete<z.output<typeof venueTraits>> {
  callFirst: boolean;
}

/** A venue as the index takes it in, in the parts that it keeps apart. */
export interface IndexedVenue {
  number: number;
  label: Label;
  traits: Traits;
  extras: Extras;
  ratingCount: number;
  hours: HoursSource;
}

export function joinParts(
  { label, traits, extras, ratingCount }: Omit<IndexedVenue, 'number' | 'hours'>,
  rest: Complete<Pick<KeptVenue, 'timeZone' | 'hours' | 'welcomingBranches'>>,
): KeptVenue {
  // Spreading is several times slower, and an area has thousands of these.
  return Object.assign({ ratingCount }, label, traits, Object.assign(rest, extras));
}
