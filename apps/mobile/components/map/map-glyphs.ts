import type { AmenityKind } from '@pet-friends/contracts/city-map';
import type { TileKind } from '@pet-friends/core/map-tiles';
import type { GlyphName } from '@/components/ui/Glyph';

export const AMENITY_GLYPHS: Record<AmenityKind, GlyphName> = {
  water: 'water',
  bags: 'sack',
  bin: 'trash-can-outline',
  dog_toilet: 'emoticon-poop',
};

/** Strewn over each area, so that colour alone never tells them apart. */
export const DOG_AREA_GLYPHS: Record<TileKind<'dog_areas'>, GlyphName> = {
  dog_park: 'paw',
  off_leash: 'dog-side',
  no_dogs: 'cancel',
};
