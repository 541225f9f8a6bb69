import { VENUE_CATEGORIES, type VenueCategory } from '@pet-friends/core/venue-kinds';
import { wordOf, wordsOf, type Tags } from './tags';

export interface Kind {
  category: VenueCategory;
  isDogPark: boolean;
}

// In order of precedence: a dog park with a kiosk is a dog park, and a vet with a shop is a vet.
const OSM_KINDS: [key: string, value: string, category: VenueCategory][] = [
  ['amenity', 'veterinary', 'vet'],
  ['healthcare', 'veterinary', 'vet'],
  ['leisure', 'dog_park', 'park'],
  ['shop', 'pet_grooming', 'groomer'],
  ['shop', 'pet', 'pet_shop'],
  ['amenity', 'cafe', 'cafe'],
  ['amenity', 'restaurant', 'restaurant'],
  ['amenity', 'pub', 'restaurant'],
  ['amenity', 'bar', 'restaurant'],
  ['amenity', 'biergarten', 'restaurant'],
  ['amenity', 'animal_boarding', 'other'],
  ['amenity', 'animal_training', 'other'],
  ['leisure', 'park', 'park'],
];

const CATEGORY_BY_WORD = new Map<string, VenueCategory>([
  ...VENUE_CATEGORIES.map((category) => [category, category] as const),
  ...OSM_KINDS.map(([, value, category]) => [value, category] as const),
  ['café', 'cafe'],
  ['beer_garden', 'restaurant'],
]);

/** The kind that a `category` column names, in our words or in OpenStreetMap's. */
export function kindOfCategory(tags: Tags): Kind | undefined {
  const word = wordOf(tags, 'category');
  const category = word && CATEGORY_BY_WORD.get(word);
  return category ? { category, isDogPark: word === 'dog_park' } : undefined;
}

/** The kind that OpenStreetMap's tags give. With `disused:` as the prefix, the kind it once was. */
export function kindOfTags(tags: Tags, prefix = ''): Kind | undefined {
  for (const [key, value, category] of OSM_KINDS) {
    if (tags[prefix + key] && wordsOf(tags, prefix + key).includes(value)) {
      return { category, isDogPark: value === 'dog_park' };
    }
  }
  return undefined;
}

export function formerKindOfTags(tags: Tags): Kind | undefined {
  return kindOfTags(tags, 'disused:') ?? kindOfTags(tags, 'abandoned:');
}
