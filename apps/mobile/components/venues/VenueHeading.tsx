import { inSeason } from '@pet-friends/core/in-season';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { VenueLabels } from '@/components/venues/VenueLabels';
import { areaText } from '@/lib/format';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { joined, kindText } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';

export function VenueHeading({ venue, at }: { venue: KnownVenue; at: number }): ReactNode {
  const { t } = useTranslation();
  const { name, cuisine, address, near, areaM2, status, sample } = venue;
  const cuisines = cuisine?.split(';').slice(0, 2).join(', ').replace(/_/g, ' ');
  const where = address || (near && t('venues.near', { street: near }));
  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        <AppText variant="detail" tone="secondary">
          {joined(kindText(venue), cuisines, areaM2 ? areaText(areaM2) : null, where)}
        </AppText>
      </View>
      <VenueLabels venue={inSeason(venue, at)} at={at} />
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
