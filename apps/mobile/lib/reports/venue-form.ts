import {
  standingFields,
  editableFields,
  type EditableFields,
} from '@pet-friends/contracts/venue-edits';
import type { LatLon } from '@pet-friends/core/distance';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { FactValue } from '@pet-friends/core/votes';
import { z } from 'zod';

const coordinates = editableFields.pick({ lat: true, lon: true });

export function readPosition(text: string): LatLon | undefined {
  const [, lat, lon] = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)\s*$/.exec(text) ?? [];
  return coordinates.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
}

/**
 * The position is one field, since map apps copy it as one. Text is left to the server, which sees
 * only the changes: an imported value need not keep to the rules for a typed one.
 */
export const venueForm = standingFields.omit({ category: true, lat: true, lon: true }).extend({
  position: z.string().refine(readPosition, 'Write a position like 52.5200, 13.4050.'),
});
export type VenueForm = z.output<typeof venueForm>;

export function toVenueForm({ category, lat, lon, ...plain }: EditableFields): VenueForm {
  return { ...plain, position: `${lat}, ${lon}` };
}

/** Only what was changed, since a corrected field no longer follows imports. */
export function venueChanges(venue: EditableFields, edited: VenueForm): Partial<EditableFields> {
  const before = toVenueForm(venue);
  const changed = Object.entries(edited).filter(
    ([name, value]) => value !== before[name as keyof VenueForm],
  );
  const { position, ...plain }: Partial<VenueForm> = Object.fromEntries(changed);
  return { ...plain, ...(position && readPosition(position)) };
}

export function fieldOfFact(fact: DogFact): 'dogPolicy' | Exclude<DogFact, 'policy'> {
  return fact === 'policy' ? 'dogPolicy' : fact;
}

export function asVoted({
  fact,
  value,
}: {
  fact: DogFact;
  value: FactValue;
}): Partial<EditableFields> {
  return { [fieldOfFact(fact)]: value };
}
