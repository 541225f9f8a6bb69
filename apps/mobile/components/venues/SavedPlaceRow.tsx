import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { VenueArtwork } from '@/components/venues/VenueArtwork';
import { openStatusOfKnown, type KnownVenue } from '@/lib/venues/known-venue';
import { describeOpen } from '@/lib/venues/wording';
import { corner, size } from '@/theme/tokens';

export function SavedPlaceRow({ venue, now }: { venue: KnownVenue; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, category, sample, status, timeZone } = venue;
  const state =
    status && status !== 'active'
      ? t(`venues.page.status.${status}`)
      : describeOpen(openStatusOfKnown(venue, now), timeZone, now).text;
  return (
    <ListRow
      leading={<VenueArtwork venue={venue} style={styles.artwork} />}
      label={name}
      detail={[sample && t('venues.sample'), t(`venues.categories.${category}`), state]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Venue', { id })}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { width: size.target, height: size.target, borderRadius: corner.control },
});
