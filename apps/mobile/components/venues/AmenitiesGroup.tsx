import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AMENITY_GLYPHS } from '@/components/map/map-glyphs';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useVenueAmenities } from '@/hooks/venues/use-venue-surroundings';
import type { KnownVenue } from '@/lib/venues/known-venue';

/** What is mapped in a park. What is missing may only be unmapped, so nothing says "none". */
export function AmenitiesGroup({ venue }: { venue: KnownVenue }): ReactNode {
  const { t } = useTranslation();
  const amenities = useVenueAmenities(venue);
  if (amenities.length === 0) return null;
  return (
    <ListGroup title={t('venues.page.amenities')}>
      {amenities.map(({ kind, count }) => (
        <ListRow
          key={kind}
          glyph={AMENITY_GLYPHS[kind]}
          label={t(`venues.page.amenityCounts.${kind}`, { count })}
        />
      ))}
    </ListGroup>
  );
}
