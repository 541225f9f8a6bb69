import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { VenueLabels } from '@/components/venues/VenueLabels';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { space } from '@/theme/tokens';

export function VenueHeading({ venue }: { venue: KnownVenue }): ReactNode {
  const { t } = useTranslation();
  const { name, category, cuisine, address, status, sample } = venue;
  const cuisines = cuisine?.split(';').slice(0, 2).join(', ').replace(/_/g, ' ');
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {[t(`venues.categories.${category}`), cuisines, address].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <VenueLabels venue={venue} />
      {status && status !== 'active' && (
        <Notice
          glyph="alert-circle-outline"
          tone="red"
          message={t(`venues.page.notices.${status}`)}
        />
      )}
      {sample && <Notice message={t('venues.page.notices.sample')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  names: { gap: 2 },
});
