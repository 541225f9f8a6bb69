import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/hooks/use-now';
import { useSavedVenues, useSavedVenuesSync } from '@/hooks/venues/use-saved-venues';
import { describeFailure } from '@/lib/failure';
import { SavedVenueRow } from './SavedVenueRow';

const SHOWN = 5;

export function SavedVenuesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const venues = useSavedVenues();
  const { error, isPending, refetch } = useSavedVenuesSync('always');

  function emptyRow(): ReactNode {
    if (error)
      return (
        <ListRow
          glyph="cloud-off-outline"
          label={t('common.retry')}
          detail={describeFailure(error)}
          onPress={refetch}
        />
      );
    if (isPending)
      return <ListRow glyph="bookmark-outline" tone="secondary" label={t('common.loading')} />;
    return (
      <ListRow
        glyph="bookmark-outline"
        label={t('venues.page.saved.none')}
        detail={t('venues.page.saved.noneHint')}
      />
    );
  }

  return (
    <ListGroup title={t('venues.page.saved.title')}>
      {venues.length === 0 && emptyRow()}
      {venues.slice(0, SHOWN).map((venue) => (
        <SavedVenueRow key={venue.id} venue={venue} now={now} />
      ))}
      {venues.length > SHOWN && (
        <ListRow
          label={t('venues.page.saved.showAll', { count: venues.length })}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      )}
    </ListGroup>
  );
}
