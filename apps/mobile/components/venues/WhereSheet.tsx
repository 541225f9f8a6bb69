import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CitySheet } from '@/components/cities/CitySheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { locate } from '@/stores/position-store';
import { showToast } from '@/stores/toast-store';
import { useVenueSearchChoices } from '@/stores/venue-search-store';

export function WhereSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  async function lookHere(): Promise<void> {
    onClose();
    useVenueSearchChoices.setState({ city: null });
    if (!(await locate('insist'))) showToast(t('venues.where.refused'));
  }
  return (
    <CitySheet onPick={(city) => useVenueSearchChoices.setState({ city })} onClose={onClose}>
      <ListGroup>
        <ListRow
          glyph="crosshairs-gps"
          tone="blue"
          label={t('venues.where.useLocation')}
          onPress={lookHere}
        />
      </ListGroup>
    </CitySheet>
  );
}
