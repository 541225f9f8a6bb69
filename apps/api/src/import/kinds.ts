import { VENUE_KINDS, type VenueKind } from '@pet-friends/core/venue-kinds';
import { choiceOf, choicesOf, type Tags } from './tags';

// In order of precedence: a dog park with a kiosk is a dog park, and a vet with a shop is a vet.
const OSM_KINDS: [key: string, value: string, kind: VenueKind][] = [
  ['amenity', 'veterinary', 'vet'],
  ['healthcare', 'veterinary', 'vet'],
  ['leisure', 'dog_park', 'dog_park'],
  ['shop', 'pet_grooming', 'groomer'],
  ['shop', 'pet', 'pet_shop'],
  ['amenity', 'ice_cream', 'ice_cream'],
  ['amenity', 'cafe', 'cafe'],
  ['amenity', 'restaurant', 'restaurant'],
  ['amenity', 'pub', 'pub'],
  ['amenity', 'bar', 'pub'],
  ['amenity', 'biergarten', 'pub'],
  ['shop', 'ice_cream', 'ice_cream'],
  ['amenity', 'animal_boarding', 'boarding'],
  ['amenity', 'animal_training', 'training'],
  ['tourism', 'hotel', 'stay'],
  ['tourism', 'motel', 'stay'],
  ['tourism', 'hostel', 'stay'],
  ['tourism', 'guest_house', 'stay'],
  ['tourism', 'camp_site', 'stay'],
  ['natural', 'beach', 'beach'],
  ['leisure', 'park', 'park'],
];
const FORMER_PREFIXES = ['disused:', 'abandoned:'];
const KIND_KEYS = [...new Set(OSM_KINDS.map(([key]) => key))].flatMap((key) =>
  ['', ...FORMER_PREFIXES].map((prefix) => prefix + key),
);
const ANY_KIND_VALUE = new RegExp(
  OSM_KINDS.map(([, value]) => value.replace('_', '.')).join('|'),
  'i',
);

const KIND_BY_CHOICE = new Map<string, VenueKind>([
  ...VENUE_KINDS.map((kind) => [kind, kind] as const),
  ...OSM_KINDS.map(([, value, kind]) => [value, kind] as const),
  ['café', 'cafe'],
  ['beer_garden', 'pub'],
]);

/** The kind that a `category` column names, in our terms or in OpenStreetMap's. */
export function kindOfCategory(tags: Tags): VenueKind | undefined {
  return KIND_BY_CHOICE.get(choiceOf(tags, 'category') ?? '');
}

/** The kind that OpenStreetMap's tags give. With `disused:` as the prefix, the kind it once was. */
export function kindOfTags(tags: Tags, prefix = ''): VenueKind | undefined {
  for (const [key, value, kind] of OSM_KINDS) {
    if (tags[prefix + key] && choicesOf(tags, prefix + key).includes(value)) return kind;
  }
  return undefined;
}

export function formerKindOfTags(tags: Tags): VenueKind | undefined {
  return FORMER_PREFIXES.map((prefix) => kindOfTags(tags, prefix)).find(Boolean);
}

/** Why nobody can go there, if so. It holds for venues, amenities and the map's dog areas alike. */
export function whyShut(tags: Tags): 'closed' | 'private' | undefined {
  if (choiceOf(tags, 'disused') === 'yes' || choiceOf(tags, 'abandoned') === 'yes') return 'closed';
  const access = choiceOf(tags, 'access');
  return access === 'private' || access === 'no' ? 'private' : undefined;
}

/** Whether an element is, or once was, a venue. It rules out most of a map's millions quickly. */
export function isVenue(tags: Tags): boolean {
  return (
    KIND_KEYS.some((key) => tags[key] !== undefined && ANY_KIND_VALUE.test(tags[key])) &&
    (kindOfTags(tags) ?? formerKindOfTags(tags)) !== undefined
  );
}
