import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { distanceText } from '@/lib/format';
import { describeOpen } from '@/lib/venues/wording';
import { corner, space } from '@/theme/tokens';
import { VenueArtwork } from './VenueArtwork';
import { VenueLabels } from './VenueLabels';

interface VenueCardProps extends PropsWithChildren {
  venue: ListedVenue;
  /** The instant that the open state refers to; when the card appeared, by default. */
  at?: number;
  /** Passed on to the venue's page, where an outing is planned for later. */
  plannedAt?: string;
  onOpen?: () => void;
}

export function VenueCard({ venue, at, plannedAt, onOpen, children }: VenueCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [appearedAt] = useState(Date.now);
  const side = useIsNarrow() ? 52 : 84;
  const open = describeOpen(venue.open, venue.timeZone, at ?? appearedAt);
  const rating =
    venue.rating === null
      ? t('venues.notRated')
      : `★ ${venue.rating.toFixed(1)} (${venue.ratingCount})`;

  function openPage(): void {
    onOpen?.();
    navigation.navigate('Venue', { id: venue.id, ...(plannedAt && { at: plannedAt }) });
  }

  return (
    <Panel>
      <Tappable testID="venue-card" onPress={openPage} style={styles.row}>
        <VenueArtwork venue={venue} style={[styles.artwork, { width: side, height: side }]} />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {venue.name}
          </AppText>
          <AppText variant="footnote" tone="secondary">
            {[t(`venues.categories.${venue.category}`), distanceText(venue.distanceM), rating].join(
              ' · ',
            )}
          </AppText>
          <AppText variant="footnote" tone={open.tone}>
            {open.text}
          </AppText>
          <VenueLabels venue={venue} />
        </View>
      </Tappable>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  artwork: { borderRadius: corner.control },
  text: { flex: 1, gap: 2 },
});
