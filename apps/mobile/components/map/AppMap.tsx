import type { LatLon } from '@pet-friends/core/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { EmptyView } from '@/components/ui/StatusViews';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { placesWithRoom, type MapArea, type Viewport } from '@/lib/map/geometry';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import type { CanvasProps, MapPlace, MapSpot } from './canvas-props';
import { MapCanvas } from './MapCanvas';
import { FLOATING_SHADOW, PIN_SIZE } from './MapMarks';

interface AppMapProps {
  label: string;
  area: MapArea;
  /** Without it the map is a still picture. */
  steering?: {
    hasMoved: boolean;
    /** Where the member has moved the map to, or `null` when they ask for `area` again. */
    onMove: (viewport: Viewport | null) => void;
  };
  /** The most wanted first, since a crowded map has full pins for only some. */
  places?: MapPlace[];
  chosenId?: string;
  onPick?: (id: string | null) => void;
  spots?: MapSpot[];
  lines?: LatLon[][];
  ringsAround?: LatLon;
}

function toPins(
  places: MapPlace[],
  gapM: number,
  chosenId: string | undefined,
): CanvasProps['pins'] {
  const withRoom = placesWithRoom(places, gapM);
  return places.map((place) => ({
    place,
    look: place.id === chosenId ? 'chosen' : withRoom.has(place) ? 'pin' : 'dot',
  }));
}

/** The app's one map, for places and for routes. It fills its parent. */
export function AppMap(props: AppMapProps): ReactNode {
  const { label, area, steering, places = [], chosenId, spots = [], lines = [] } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const [metresPerPoint, setMetresPerPoint] = useState<number>();

  function noteView(viewport: Viewport, isByMember: boolean): void {
    setMetresPerPoint(viewport.metresPerPoint);
    if (isByMember) steering?.onMove(viewport);
  }

  if (!canDrawMap()) return <EmptyView glyph="map-outline" message={t('map.noKey.title')} />;

  const gapM = metresPerPoint && metresPerPoint * (PIN_SIZE.pin + space.sm);
  return (
    <View role="region" aria-label={label} style={styles.map}>
      <MapCanvas
        area={area}
        isFollowing={!steering?.hasMoved}
        isStill={!steering}
        pins={gapM ? toPins(places, gapM, chosenId) : []}
        spots={spots}
        lines={lines}
        ringsAround={props.ringsAround}
        onPick={(id) => props.onPick?.(id)}
        onView={noteView}
      />
      {steering?.hasMoved && (
        <GlyphButton
          glyph="crosshairs-gps"
          label={t('map.recentre')}
          onPress={() => steering.onMove(null)}
          style={[styles.recentre, FLOATING_SHADOW, { backgroundColor: palette.card }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  recentre: { position: 'absolute', right: space.md, top: space.md, borderRadius: corner.round },
});
