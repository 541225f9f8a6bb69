import { placeFields, type PlaceFields } from '@pet-friends/contracts/place-fields';
import { z } from 'zod';

const coordinates = placeFields.pick({ lat: true, lon: true });

function readPosition(text: string): z.output<typeof coordinates> | undefined {
  const [, lat, lon] = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)\s*$/.exec(text) ?? [];
  return coordinates.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
}

/** The position is one field, since map apps copy it as one. */
export const placeForm = placeFields.omit({ lat: true, lon: true }).extend({
  position: z.string().refine(readPosition, 'Write a position like 52.5200, 13.4050.'),
});
type PlaceForm = z.output<typeof placeForm>;

export function toPlaceForm({ lat, lon, ...plain }: PlaceFields): PlaceForm {
  return { ...plain, position: `${lat}, ${lon}` };
}

/** Only what was changed, since a corrected field no longer follows imports. */
export function placeChanges(place: PlaceFields, edited: PlaceForm): Partial<PlaceFields> {
  const before = toPlaceForm(place);
  const changed = Object.entries(edited).filter(
    ([name, value]) => value !== before[name as keyof PlaceForm],
  );
  const { position, ...plain }: Partial<PlaceForm> = Object.fromEntries(changed);
  return { ...plain, ...(position && readPosition(position)) };
}
