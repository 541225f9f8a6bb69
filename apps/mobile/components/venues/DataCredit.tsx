import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { OSM_COPYRIGHT_URL } from '@/lib/venues/links';
import { showFailure } from '@/stores/toast-store';

export function DataCredit({
  venue: { source, sample, fetchedAt },
}: {
  venue: KnownVenue;
}): ReactNode {
  const { t } = useTranslation();
  // A card does not say where its data is from, so it is credited unless it is a sample.
  const mayBeOsm = source ? source === 'osm' : !sample;
  return (
    <View>
      {fetchedAt && source && source !== 'sample' && (
        <AppText variant="footnote" tone="secondary" centred>
          {t(`venues.page.credit.${source}`, { date: new Date(fetchedAt) })}
        </AppText>
      )}
      {mayBeOsm && (
        <Tappable
          role="link"
          onPress={() => Linking.openURL(OSM_COPYRIGHT_URL).catch(showFailure)}
          style={styles.link}
        >
          <AppText variant="footnote" tone="blue" centred>
            {t('venues.page.credit.osmCopyright')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
});
