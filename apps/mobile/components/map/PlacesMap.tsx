import type { LatLon } from '@pet-friends/core/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CATEGORY_GLYPHS } from '@/components/venues/category-glyphs';
import { useMapSearch } from '@/hooks/map/use-map-search';
import { areaInView } from '@/lib/map/camera';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppMap } from './AppMap';
import { PlaceCard } from './PlaceCard';
import { SearchStatus } from './SearchStatus';

interface PlacesMapProps {
  home: LatLon;
  /** What `home` is, where it is not the member's present position. */
  standIn: string | undefined;
}

export function PlacesMap({ home, standIn }: PlacesMapProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const search = useMapSearch(home);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = search.venues.find(({ id }) => id === chosenId);

  const places = search.venues.map(({ id, name, category, lat, lon }) => ({
    id,
    name,
    lat,
    lon,
    label: `${name}, ${t(`venues.categories.${category}`)}`,
    colour: palette.category[category],
    glyph: CATEGORY_GLYPHS[category],
  }));
  const homeMark = standIn
    ? { label: standIn, colour: palette.category.other }
    : { label: t('map.you'), colour: palette.blue };
  return (
    <GestureHandlerRootView style={styles.frame}>
      <AppMap
        label={t('map.label')}
        area={search.homeArea}
        hasKey
        onView={(view, hasMoved) => search.steering.onMove(hasMoved ? areaInView(view) : null)}
        pins={places}
        chosenId={chosen?.id}
        onPick={([id]) => setChosenId(id ?? null)}
        spots={[{ ...home, ...homeMark }]}
      />
      <View style={styles.status}>
        <SearchStatus search={search} />
      </View>
      {chosen && <PlaceCard venue={chosen} onClose={() => setChosenId(null)} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // It keeps clear of the button that centres the map.
  status: {
    position: 'absolute',
    top: space.md,
    left: 64,
    right: 64,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
