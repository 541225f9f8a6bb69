import { VENUE_KINDS, type VenueKind } from '@pet-friends/core/venue-kinds';
import { choiceOf, choicesOf, type Tags } from './tags';

type KindTag = [key: string, value: string, kind: VenueKind];

// In order of precedence: a dog park with a kiosk is a dog park, and a vet with a shop is a vet.
const OSM_KINDS: KindTag[] = [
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
const FORMER_KINDS = ['disused:', 'abandoned:'].flatMap((prefix) =>
  OSM_KINDS.map(([key, value, kind]): KindTag => [prefix + key, value, kind]),
);
const KIND_KEYS = [...new Set([...OSM_KINDS, ...FORMER_KINDS].map(([key]) => key))];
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

function kindAmong(kinds: KindTag[], tags: Tags): VenueKind | undefined {
  return kinds.find(([key, value]) => tags[key] && choicesOf(tags, key).includes(value))?.[2];
}

/** The kind that OpenStreetMap's tags give. */
export function kindOfTags(tags: Tags): VenueKind | undefined {
  return kindAmong(OSM_KINDS, tags);
}

export function formerKindOfTags(tags: Tags): VenueKind | undefined {
  return kindAmong(FORMER_KINDS, tags);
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
