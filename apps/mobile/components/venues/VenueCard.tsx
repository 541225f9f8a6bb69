import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { distanceText } from '@/lib/format';
import { describeOpenOf, describePlace } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';
import { VenueLabels } from './VenueLabels';
import { VenueMark } from './VenueMark';

interface VenueCardProps extends PropsWithChildren {
  venue: ListedVenue;
  /** The instant that the open state refers to; when the card appeared, by default. */
  at?: number;
  /** Passed on to the venue's page, where an outing is planned for later. */
  plannedAt?: string;
  onOpen?: () => void;
}

/** That a vet welcomes dogs tells no two cards apart. */
function goesWithoutSaying({ category, dogPolicy, dogFacts, sample }: ListedVenue): boolean {
  return category === 'vet' && dogPolicy === 'welcome' && !sample && !dogFacts.sizeLimit;
}

export function VenueCard({ venue, at, plannedAt, onOpen, children }: VenueCardProps): ReactNode {
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const [appearedAt] = useState(Date.now);
  const open = describeOpenOf(venue, venue.open, at ?? appearedAt);

  function openPage(): void {
    onOpen?.();
    navigation.navigate('Venue', { id: venue.id, ...(plannedAt && { at: plannedAt }) });
  }

  return (
    <Panel>
      <Tappable testID="venue-card" onPress={openPage} style={styles.row}>
        {!isCramped && <VenueMark venue={venue} side={40} />}
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="headline" numberOfLines={isCramped ? 3 : 2} style={styles.name}>
              {venue.name}
            </AppText>
            <AppText variant="footnote" tone="secondary" style={styles.distance}>
              {distanceText(venue.distanceM)}
            </AppText>
          </View>
          <AppText variant="footnote" tone="secondary" numberOfLines={2}>
            {describePlace(venue)}
          </AppText>
          <AppText variant="footnote" tone="secondary" numberOfLines={3}>
            <AppText variant="footnote" tone={open.tone}>
              {open.text}
            </AppText>
            {venue.rating !== null &&
              ` · ★\u00a0${venue.rating.toFixed(1)}\u00a0(${venue.ratingCount})`}
          </AppText>
          {!goesWithoutSaying(venue) && <VenueLabels venue={venue} at={at ?? appearedAt} />}
        </View>
      </Tappable>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  text: { flex: 1, gap: 1 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 1 },
  distance: { fontVariant: ['tabular-nums'] },
});
