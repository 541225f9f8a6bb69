import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { VenueMark } from '@/components/venues/VenueMark';
import { useOutingDog } from '@/hooks/venues/use-outing';
import { useOutingTime } from '@/hooks/venues/use-search-query';
import { useShelf } from '@/hooks/venues/use-venue-list';
import { areaText, distanceText } from '@/lib/format';
import { dogNotes } from '@/lib/venues/dog-notes';
import { describeOpenOf, joined, kindBesideName } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';

const CARD_WIDTH = 168;
const CARD_HEIGHT = 132;

function ShelfCard({ venue }: { venue: ListedVenue }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { at, plannedAt } = useOutingTime();
  const [policy, ...notes] = dogNotes(venue, useOutingDog(), at);
  const isPark = venue.category === 'park';
  // That it is shut, or else what an owner would choose it for.
  const { tone, label } =
    venue.open.state === 'closed'
      ? { tone: 'red' as const, label: describeOpenOf(venue, venue.open, at).text }
      : {
          ...policy,
          label: (isPark && joined(...notes.map((note) => note.label))) || policy.label,
        };
  const size = venue.areaM2 ? areaText(venue.areaM2) : null;
  return (
    <Tappable
      testID="shelf-card"
      onPress={() =>
        navigation.navigate('Venue', { id: venue.id, ...(plannedAt && { at: plannedAt }) })
      }
      style={styles.card}
    >
      <View style={styles.top}>
        <VenueMark venue={venue} side={30} />
        <AppText variant="footnote" tone="secondary">
          {distanceText(venue.distanceM)}
        </AppText>
      </View>
      <AppText variant="detail" strong numberOfLines={2} style={styles.name}>
        {venue.name}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {joined(venue.sample && t('venues.sample'), kindBesideName(venue), size)}
      </AppText>
      <AppText variant="caption" tone={tone} numberOfLines={2}>
        {label}
      </AppText>
    </Tappable>
  );
}

function Invitation(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('PlacesYouKnow')} style={styles.card}>
      <Glyph name="map-marker-check-outline" size={30} tone="blue" />
      <AppText variant="detail" tone="blue" strong numberOfLines={3} style={styles.name}>
        {t('venues.placesYouKnow.invite')}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t('venues.placesYouKnow.hint')}
      </AppText>
    </Tappable>
  );
}

/** "Good for DOG". Blank cards hold its room while it loads, so that the list does not jump. */
export function Shelf(): ReactNode {
  const { t } = useTranslation();
  const dog = useOutingDog();
  const { venues, isAwaited } = useShelf();
  const width = CARD_WIDTH * Math.min(1.8, useWindowDimensions().fontScale);
  if (venues.length === 0 && !isAwaited) return null;
  const cards =
    venues.length === 0
      ? [null, null, null]
      : [
          ...venues.map((venue) => <ShelfCard key={venue.id} venue={venue} />),
          <Invitation key="more" />,
        ];
  return (
    <View>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {dog ? t('venues.shelf.title', { dog: dog.name }) : t('venues.shelf.anyDog')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shelf}
        contentContainerStyle={styles.cards}
      >
        {cards.map((card, index) => (
          <Panel key={index} style={{ width, minHeight: CARD_HEIGHT }}>
            {card}
          </Panel>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.xs },
  shelf: { marginHorizontal: -space.lg, marginBottom: -space.sm },
  cards: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { flexGrow: 1, padding: 10 },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { flexGrow: 1, paddingTop: 6, paddingBottom: space.xs },
});
