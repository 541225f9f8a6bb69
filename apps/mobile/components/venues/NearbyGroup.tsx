import { toIso } from '@pet-friends/core/time';
import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupLabel } from '@/components/ui/ListGroup';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';
import { useNearbyVenues } from '@/hooks/venues/use-venue-surroundings';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { searchAfreshAround } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';
import { VenueCard } from './VenueCard';

const FOOD: VenueCategory[] = ['cafe', 'restaurant'];
const GREEN: VenueCategory[] = ['park'];

interface NearbyGroupProps {
  venue: KnownVenue;
  now: number;
  plannedAt: number | undefined;
}

/** Lunch after a park, and a park after anything else. */
export function NearbyGroup({ venue, now, plannedAt }: NearbyGroupProps): ReactNode {
  const { t } = useTranslation();
  const goToDiscover = useGoToDiscover();
  const at = plannedAt === undefined ? undefined : toIso(plannedAt);
  const food = useNearbyVenues(venue, FOOD, at);
  const green = useNearbyVenues(venue, GREEN, at);
  const [first, second] = venue.category === 'park' ? [food, green] : [green, food];
  const nearby = [...first.slice(0, 3), ...second.slice(0, 1)];
  if (nearby.length === 0) return null;

  function searchAround(): void {
    searchAfreshAround(venue);
    goToDiscover();
  }

  return (
    <View role="region" aria-label={t('venues.page.nearby.title')} style={styles.group}>
      <GroupLabel>{t('venues.page.nearby.title')}</GroupLabel>
      {nearby.map((other) => (
        <VenueCard key={other.id} venue={other} at={plannedAt ?? now} plannedAt={at} />
      ))}
      <ActionButton
        look="plain"
        isCompact
        glyph="magnify"
        label={t('venues.page.nearby.more')}
        onPress={searchAround}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
});
