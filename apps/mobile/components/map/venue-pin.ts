import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import { t } from 'i18next';
import { KIND_GLYPHS } from '@/components/venues/category-glyphs';
import { kindText } from '@/lib/venues/wording';
import type { Palette } from '@/theme/tokens';
import type { MapPin } from './map-props';

export function toPin(venue: VenueSummary, palette: Palette): MapPin {
  const { id, lat, lon, name, sample } = venue;
  return {
    id,
    lat,
    lon,
    name,
    label: [name, sample && t('venues.sample'), kindText(venue)].filter(Boolean).join(', '),
    colour: palette.category[venue.category],
    glyph: KIND_GLYPHS[venue.kind],
  };
}
