import { AMENITY_KINDS, type AmenityKind } from '@pet-friends/contracts/city-map';
import { whyShut } from '../kinds';
import { choiceOf, choicesOf, type Tags } from '../tags';

const KINDS_BY_WORD = new Map<string | undefined, AmenityKind>([
  ['drinking_water', 'water'],
  ['drinking_fountain', 'water'],
  ['excrement_bags', 'bags'],
  ['waste_basket', 'bin'],
  ['dog_waste_bin', 'bin'],
  ['dog_toilet', 'dog_toilet'],
]);
/** Where `drinking_water=yes` is not an offer to a business's guests. */
const SPOUTS = /^(fountain|water_point|watering_place|toilets|water_tap|water_well|spring)$/;
const TAKES_DOG_WASTE = /^(trash|dog_excrement|excrement|mixed|general)$/;

/** The kind that a `category` column names, in our words or in OpenStreetMap's. */
export function amenityKindOfCategory(tags: Tags): AmenityKind | undefined {
  const category = choiceOf(tags, 'category');
  return KINDS_BY_WORD.get(category) ?? AMENITY_KINDS.find((kind) => kind === category);
}

/** One element can be several: a bin often has a bag dispenser. */
export function amenityKindsOf(tags: Tags): AmenityKind[] {
  const thing = tags.amenity ?? tags.man_made ?? tags.natural;
  if (!thing && !tags.vending && !tags.category) return [];
  const kinds = new Set([KINDS_BY_WORD.get(thing) ?? amenityKindOfCategory(tags)]);
  if (tags.drinking_water === 'yes' && SPOUTS.test(thing ?? '')) kinds.add('water');
  if (tags.drinking_water === 'no') kinds.delete('water');
  if (tags.waste && !choicesOf(tags, 'waste').some((waste) => TAKES_DOG_WASTE.test(waste))) {
    kinds.delete('bin');
  }
  if (tags.vending?.includes('excrement_bags') || tags.excrement_bags === 'yes') kinds.add('bags');
  if (kinds.has('bags') && tags.bin === 'yes') kinds.add('bin');
  return whyShut(tags) ? [] : [...kinds].filter((kind) => kind !== undefined);
}
