import { takeWayOut, type WayOut } from '@pet-friends/core/ways-out';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GroupLabel, ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { VenueCard } from '@/components/venues/VenueCard';
import { useSearchQuery } from '@/hooks/venues/use-search-query';
import type { VenueList } from '@/hooks/venues/use-venue-list';
import { useWaysOut } from '@/hooks/venues/use-ways-out';
import { distanceText } from '@/lib/format';
import { openMapsSearch } from '@/lib/venues/contact';
import { holdTaps } from '@/stores/tap-store';
import {
  changeFilters,
  lookAround,
  setSearchText,
  useVenueSearchChoices,
} from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';

/** The empty list: why it is empty, each change that would find something, and what else helps. */
export function NothingFound({ list }: { list: VenueList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { asked, at, plannedAt } = useSearchQuery();
  const { waysOut, nearestCity } = useWaysOut();
  const { understood = [], furtherOff = [] } = list.answer ?? {};
  const text = asked?.q ?? '';
  const name = understood.length === 0 ? text : '';

  function take(way: WayOut): void {
    const { q, ...filters } = takeWayOut(
      { ...useVenueSearchChoices.getState().filters, q: text },
      way,
    );
    holdTaps();
    changeFilters(filters);
    setSearchText(q);
  }

  function explain(): [title?: string, advice?: string] {
    if (nearestCity) return [t('venues.nothing.noData'), t('venues.nothing.noDataAdvice')];
    if (furtherOff.length > 0) return [];
    if (waysOut.some(({ kind }) => kind === 'anyDogPolicy'))
      return [undefined, t('venues.nothing.noneConfirmed')];
    const isTextAlone = waysOut.every(({ kind }) => kind === 'anyText');
    return name && isTextAlone
      ? [t('venues.nothing.noMatch', { text }), t('venues.nothing.noMatchAdvice')]
      : [];
  }

  const [title, advice] = explain();
  return (
    <View style={styles.page}>
      <View style={styles.words}>
        {title && (
          <AppText role="heading" variant="heading" centred>
            {title}
          </AppText>
        )}
        {[t('venues.empty'), advice].filter(Boolean).map((sentence) => (
          <AppText key={sentence} variant="detail" tone="secondary" centred>
            {sentence}
          </AppText>
        ))}
      </View>
      {furtherOff.length > 0 && <GroupLabel>{t('venues.nothing.furtherOff')}</GroupLabel>}
      {furtherOff.map((venue) => (
        <VenueCard key={venue.id} venue={venue} at={at} plannedAt={plannedAt} />
      ))}
      {waysOut.map((way, index) => (
        <ActionButton
          key={way.kind}
          look={
            index === 0 && way.kind !== 'anyText' && furtherOff.length === 0 ? 'filled' : 'quiet'
          }
          label={t(`venues.ways.${way.kind}`, {
            count: way.count,
            distance: distanceText(way.radius),
          })}
          onPress={() => take(way)}
        />
      ))}
      <ListGroup>
        {asked?.dogs && (
          <ListRow
            glyph="map-marker-check-outline"
            label={t('venues.placesYouKnow.action')}
            onPress={() => navigation.navigate('PlacesYouKnow')}
          />
        )}
        <ListRow
          glyph="plus"
          label={t('venues.suggest')}
          onPress={() => navigation.navigate('SuggestPlace', name ? { name } : undefined)}
        />
        <ListRow
          glyph="map-search-outline"
          label={t('venues.nothing.inMaps')}
          onPress={() => openMapsSearch(text || t('venues.nothing.mapsText'), asked)}
        />
        {nearestCity && (
          <ListRow
            glyph="city-variant-outline"
            label={t('venues.nothing.nearestCity', nearestCity)}
            onPress={() => lookAround(nearestCity)}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
  words: { gap: space.sm, padding: space.lg },
});
