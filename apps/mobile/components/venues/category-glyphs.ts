import type { VenueKind } from '@pet-friends/core/venue-kinds';
import type { GlyphName } from '@/components/ui/Glyph';

/** Every category is also a kind. */
export const KIND_GLYPHS: Record<VenueKind, GlyphName> = {
  cafe: 'coffee',
  ice_cream: 'ice-cream',
  restaurant: 'silverware-fork-knife',
  pub: 'glass-mug-variant',
  park: 'tree',
  dog_park: 'dog-side',
  beach: 'beach',
  vet: 'medical-bag',
  groomer: 'content-cut',
  pet_shop: 'bone',
  stay: 'bed-outline',
  boarding: 'home-heart',
  training: 'school-outline',
  other: 'paw',
};
