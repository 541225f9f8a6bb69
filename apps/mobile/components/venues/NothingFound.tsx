import { takeWayOut, type WayOut } from '@pet-friends/core/ways-out';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView } from '@/components/ui/StatusViews';
import { useVenueFilters } from '@/hooks/venues/use-venue-filters';
import type { VenueList } from '@/hooks/venues/use-venue-list';
import { useWaysOut } from '@/hooks/venues/use-ways-out';
import { distanceText } from '@/lib/format';
import { useVenueSearchChoices } from '@/stores/venue-search-store';

/** The empty list, with each change that would find something. */
export function NothingFound({
  list,
  onClearText,
}: {
  list: VenueList;
  onClearText: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useVenueFilters();
  const { waysOut, nearestCity } = useWaysOut(list);

  function take(way: WayOut): void {
    const { q, ...filters } = takeWayOut({ ...current, q: list.search.q }, way);
    useVenueSearchChoices.setState({ filters });
    if (q !== list.search.q) onClearText();
  }

  return (
    <EmptyView
      glyph="map-search-outline"
      title={nearestCity ? t('venues.noData') : undefined}
      message={t('venues.empty')}
    >
      {nearestCity && (
        <ActionButton
          label={t('venues.nearestCity', {
            city: nearestCity.name,
            distance: distanceText(nearestCity.distanceM),
          })}
          onPress={() => useVenueSearchChoices.setState({ city: nearestCity })}
        />
      )}
      {waysOut.map((way) => (
        <ActionButton
          key={way.kind}
          look="quiet"
          isCompact
          label={t(`venues.ways.${way.kind}`, {
            count: way.count,
            distance: distanceText(way.radius),
          })}
          onPress={() => take(way)}
        />
      ))}
      <ActionButton
        look="plain"
        isCompact
        glyph="plus"
        label={t('venues.suggest')}
        onPress={() => navigation.navigate('SuggestPlace')}
      />
    </EmptyView>
  );
}
