import { seasonOn } from '@pet-friends/core/dog-seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { describeSeason } from '@/lib/venues/describe-fact';
import { dateAtVenue, type KnownVenue } from '@/lib/venues/known-venue';

/** Rules that hold for part of the year or of the day, such as a beach's summer ban. */
export function SeasonsGroup({ venue, at }: { venue: KnownVenue; at: number }): ReactNode {
  const { t } = useTranslation();
  const seasons = venue.dogSeasons ?? [];
  if (seasons.length === 0) return null;
  const inForce = seasonOn(seasons, dateAtVenue(venue, at));
  return (
    <ListGroup title={t('venues.page.seasons.title')}>
      {seasons.map((season, index) => (
        <ListRow
          key={index}
          glyph={season.policy === 'no' ? 'calendar-remove-outline' : 'calendar-clock-outline'}
          glyphTone={season.policy === 'no' ? 'red' : 'text'}
          {...describeSeason(season)}
          caution={season === inForce ? t('venues.page.seasons.inForce') : undefined}
        />
      ))}
    </ListGroup>
  );
}
