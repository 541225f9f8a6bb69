import type { LatLon } from '@pet-friends/core/distance';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useArrivalOrder } from '@/hooks/map/use-arrival-order';
import { boxInView, degreesAcross, zoomAcross, type Viewport } from '@/lib/map/camera';
import { usePalette } from '@/theme/use-palette';
import { boxOf, type CanvasProps, type Mark } from './canvas-props';
import { MarkBox, OUTLINE_WIDTH, ROUTE_WIDTH } from './MapMarks';

const GLIDE_MS = 300;
/** Apple's map reports a tap on a marker as one on the ground too, once no second tap has come. */
const MARKER_ECHO_MS = 700;

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function toRegion(view: Viewport): Region {
  const { north, south } = boxInView(view);
  return {
    ...toLatLng(view.centre),
    latitudeDelta: north - south,
    longitudeDelta: degreesAcross(view),
  };
}

function MarkMarker({ mark, onPress }: { mark: Mark; onPress: (mark: Mark) => void }): ReactNode {
  const box = boxOf(mark);
  return (
    <Marker
      coordinate={toLatLng(mark)}
      // Google's map reads the anchor, and Apple's the offset.
      anchor={{ x: 0.5, y: mark.hangsBy ? 0 : 0.5 }}
      centerOffset={{ x: 0, y: mark.hangsBy ? box.height / 2 : 0 }}
      // Drawn once, which keeps a full map smooth.
      tracksViewChanges={false}
      zIndex={mark.layer}
      accessibilityRole={mark.onPress ? 'button' : 'image'}
      accessibilityLabel={mark.label}
      stopPropagation
      onPress={() => onPress(mark)}
    >
      <MarkBox {...box}>{mark.view}</MarkBox>
    </Marker>
  );
}

function toPolylines(
  name: string,
  lines: LatLon[][],
  colour: string,
  width: number,
): ReactElement[] {
  return lines.map((line, index) => (
    <Polyline
      key={`${name} ${index}`}
      coordinates={line.map(toLatLng)}
      strokeColor={colour}
      strokeWidth={width}
    />
  ));
}

/** The phone's own map: Apple's on iOS and Google's on Android. */
export function MapCanvas(props: CanvasProps): ReactNode {
  const { view, isStill, marks, lines, outlines, coveredBottom, onPressGround, onMove } = props;
  const palette = usePalette();
  const map = useRef<MapView>(null);
  // Only Google's map says whether a move was a gesture.
  const hand = useRef<'off' | 'touched' | 'moving'>('off');
  const markerPressedAt = useRef(0);
  const [isReady, setIsReady] = useState(false);

  const glide = useEffectEvent(() => {
    if (!isReady || hand.current === 'moving') return;
    hand.current = 'off';
    map.current?.animateToRegion(toRegion(view), GLIDE_MS);
  });
  useEffect(() => glide(), [isReady, view.centre.lat, view.centre.lon, view.zoom]);

  function rest({ latitude, longitude, longitudeDelta }: Region, isGesture = false): void {
    if (!isGesture && hand.current === 'off') return;
    hand.current = 'off';
    onMove({
      centre: { lat: latitude, lon: longitude },
      zoom: zoomAcross(longitudeDelta, view.width),
    });
  }

  function pressMark({ onPress }: Mark): void {
    if (!onPress) return;
    markerPressedAt.current = Date.now();
    onPress();
  }

  // On Android a child that is put in mid-list overwrites another, which then can never be removed.
  const children = useArrivalOrder([
    ...toPolylines('outline', outlines, palette.category.park, OUTLINE_WIDTH),
    ...toPolylines('route', lines, palette.blue, ROUTE_WIDTH),
    ...marks.map((mark) => <MarkMarker key={mark.key} mark={mark} onPress={pressMark} />),
  ]);

  return (
    <View
      testID="map-ground"
      style={[styles.fill, isStill && styles.still]}
      onTouchStart={() => (hand.current = 'touched')}
    >
      <MapView
        ref={map}
        style={styles.fill}
        initialRegion={toRegion(view)}
        userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
        legalLabelInsets={{ top: 0, left: 0, right: 0, bottom: coveredBottom }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onRegionChange={() => hand.current === 'touched' && (hand.current = 'moving')}
        onRegionChangeComplete={(region, { isGesture }) => rest(region, isGesture)}
        onPress={() => Date.now() - markerPressedAt.current > MARKER_ECHO_MS && onPressGround()}
      >
        {children}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  still: { pointerEvents: 'none' },
});
