import type { Duplicate } from '@pet-friends/contracts/desk';
import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import { findableWords } from '@pet-friends/core/search-words';
import type { Context } from '@/services/context';

const SAME_NAME_M = 300;
const SAME_SPOT_M = 20;
const NEIGHBOURS = 500;
const MOST_SHOWN = 3;

/** "Nook" is within "Café Nook", but "Café Roma" is not. */
function isWithin(name: string, other: string): boolean {
  const [words, others] = [findableWords(name), findableWords(other)];
  return words.length > 0 && words.every((word) => others.includes(word));
}

/** Venues of much the same name nearby, or of the same category on the same spot; nearest first. */
export async function findDuplicates(
  { venueSearch, now }: Context,
  { name, category, ...from }: Pick<EditableFields, 'name' | 'category' | 'lat' | 'lon'>,
): Promise<{ duplicates: Duplicate[] }> {
  const area = { from, radius: SAME_NAME_M, at: now() };
  const duplicates = (await venueSearch.ask.around(area, NEIGHBOURS)).filter(
    (venue) =>
      isWithin(name, venue.name) ||
      isWithin(venue.name, name) ||
      (venue.category === category && venue.distanceM <= SAME_SPOT_M),
  );
  return { duplicates: duplicates.slice(0, MOST_SHOWN) };
}
