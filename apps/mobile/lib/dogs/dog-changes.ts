import type { DogChanges, DogFields } from '@pet-friends/contracts/dogs';

/** Only what the member edited, so that a form left open cannot undo another device's work. */
export function editedFields(opened: DogFields, saved: DogFields): DogChanges {
  return Object.fromEntries(
    Object.entries(saved).filter(
      ([field, value]) => String(value) !== String(opened[field as keyof DogFields]),
    ),
  );
}

/** The member's list, less what was removed elsewhere meanwhile, and then what was added there. */
export function mergePhotos(opened: string[], edited: string[], current: string[]): string[] {
  return [
    ...edited.filter((key) => !opened.includes(key) || current.includes(key)),
    ...current.filter((key) => !opened.includes(key) && !edited.includes(key)),
  ];
}
