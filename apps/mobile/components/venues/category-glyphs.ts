import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import type { GlyphName } from '@/components/ui/Glyph';

export const CATEGORY_GLYPHS: Record<VenueCategory, GlyphName> = {
  cafe: 'coffee',
  restaurant: 'silverware-fork-knife',
  park: 'tree',
  vet: 'medical-bag',
  groomer: 'content-cut',
  pet_shop: 'bone',
  other: 'paw',
};
