import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { SearchTrouble } from '@/components/venues/search/SearchTrouble';
import type { MapSearch } from '@/hooks/map/use-map-search';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { describeFailure } from '@/lib/failure';
import { mapColours } from '@/theme/map-colours';
import { corner, floatingShadow, size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface SearchStatusProps {
  search: MapSearch;
  /** Set once the member has moved the map. */
  onSearchHere: (() => void) | undefined;
}

/** Floats over the map: "Search this area" after a move, and anything amiss with the search. */
export function SearchStatus({ search, onSearchHere }: SearchStatusProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  // In the dark a card has the colour of the ground.
  const paper = { backgroundColor: mapColours(usePalette()).paper };
  const { found } = search;
  return (
    <View style={styles.status}>
      {onSearchHere && (
        <ActionButton
          isCompact
          glyph="magnify"
          label={t('map.searchHere')}
          onPress={onSearchHere}
          style={styles.button}
        />
      )}
      <SearchTrouble found={found} isBrief={isNarrow} style={paper} />
      {found.trouble === 'slow' && !found.answer && (
        <Notice glyph="timer-sand" message={t('venues.trouble.slow')} style={paper} />
      )}
      {found.error !== null && !found.answer && (
        <Notice
          glyph="alert-circle-outline"
          message={describeFailure(found.error)}
          action={{ label: t('common.retry'), onPress: found.query.refetch }}
          style={paper}
        />
      )}
      {search.isEmpty && !onSearchHere && (
        <Notice glyph="map-search-outline" message={t('map.nothingHere')} style={paper} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It keeps clear of the map's buttons.
  status: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: size.target + 2 * space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: {
    alignSelf: 'center',
    marginLeft: size.target + space.md,
    borderRadius: corner.round,
    ...floatingShadow,
  },
});
