import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyView } from '@/components/ui/StatusViews';
import { useAmenities } from '@/hooks/map/use-amenities';
import { useCamera } from '@/hooks/map/use-camera';
import { panned, toScreen, type Size } from '@/lib/map/camera';
import { canDrawMap } from '@/lib/map/can-draw-map';
import { hasRoomForNotes } from '@/lib/map/crowding';
import { mapColours } from '@/theme/map-colours';
import { usePalette } from '@/theme/use-palette';
import { arrangeMarks } from './arrange-marks';
import type { AppMapProps } from './map-props';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';

/** Between the chosen pin and what covers the map's foot: room for its name and the credit. */
const PIN_CLEARANCE = 84;

function SizedMap({ size, ...props }: AppMapProps & { size: Size }): ReactNode {
  const { isStill = false, hasKey = false, route, outlines = [], coveredBottom = 0 } = props;
  const palette = usePalette();
  const { view, hasMoved, moveTo, recentre } = useCamera(props.area, size, props.areaKey);
  const withSample = route === undefined;
  const amenities = useAmenities(hasKey ? view : undefined, withSample);

  const report = useEffectEvent(() => props.onView?.(view, hasMoved));
  const { centre, zoom, width, height } = view;
  useEffect(() => report(), [centre.lat, centre.lon, zoom, width, height, hasMoved]);

  const uncoverChosen = useEffectEvent(() => {
    const chosen = props.pins?.find(({ id }) => id === props.chosenId);
    if (!chosen || isStill) return;
    const lowest = Math.max(height - coveredBottom - PIN_CLEARANCE, (height - coveredBottom) / 2);
    const { y } = toScreen(view, chosen);
    if (y > lowest) moveTo(panned(view, 0, lowest - y), { isAside: true });
  });
  useEffect(() => uncoverChosen(), [props.chosenId, coveredBottom]);

  return (
    <>
      <MapCanvas
        view={view}
        isStill={isStill}
        marks={arrangeMarks({ ...props, view, amenities, moveTo, colours: mapColours(palette) })}
        lines={route ?? []}
        outlines={outlines.flat().map((ring) => ring.map(([lon, lat]) => ({ lat, lon })))}
        withSample={withSample}
        coveredBottom={coveredBottom}
        onPressGround={() => props.onPick?.([])}
        onMove={moveTo}
      />
      {!isStill && hasRoomForNotes(view, coveredBottom) && (
        <MapButtons
          camera={view}
          hasKey={hasKey}
          onMove={moveTo}
          onRecentre={props.onRecentre ?? (hasMoved ? recentre : undefined)}
        />
      )}
    </>
  );
}

/** The app's one map, for venues and for routes. It fills its parent. */
export function MapFrame(props: AppMapProps): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>();
  if (!canDrawMap()) return <EmptyView glyph="map-outline" message={t('map.noKey.title')} />;

  // A screen that another covers has no size. A still map is then let go, since a browser gives
  // a page only so many WebGL contexts.
  function measure({ width, height }: Size): void {
    if (width > 0 && height > 0) setSize({ width, height });
    else if (props.isStill) setSize(undefined);
  }

  return (
    <View
      role="region"
      aria-label={props.label}
      onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
      style={styles.map}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
