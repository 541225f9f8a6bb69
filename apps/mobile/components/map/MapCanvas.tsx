import { metresBetween, METRES_PER_DEGREE, type LatLon } from '@pet-friends/core/distance';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { degreesAcross, type MapArea, type Viewport } from '@/lib/map/geometry';
import { usePalette } from '@/theme/use-palette';
import type { CanvasProps } from './canvas-props';
import { MARK_LAYER, PinMark, ROUTE_WIDTH, SpotMark } from './MapMarks';

// A marker is drawn once, which keeps a full map smooth. A new key redraws it.
const STILL_MARKER = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };
const GLIDE_MS = 300;

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function toRegion(area: MapArea): Region {
  const { lat, lon } = degreesAcross(area);
  return { ...toLatLng(area.centre), latitudeDelta: lat, longitudeDelta: lon };
}

function toViewport(region: Region, heightPoints: number): Viewport {
  const { latitude: lat, longitude: lon, latitudeDelta, longitudeDelta } = region;
  const corner = { lat: lat + latitudeDelta / 2, lon: lon + Math.abs(longitudeDelta) / 2 };
  return {
    centre: { lat, lon },
    radiusM: metresBetween({ lat, lon }, corner),
    metresPerPoint: (latitudeDelta * METRES_PER_DEGREE) / heightPoints,
  };
}

/** The phone's own map: Apple's on iOS and Google's on Android. */
export function MapCanvas(props: CanvasProps): ReactNode {
  const { area, isFollowing, isStill, pins, spots, lines, onPick, onView } = props;
  const palette = usePalette();
  const map = useRef<MapView>(null);
  // Only Google's map says whether a move was a gesture.
  const wasTouched = useRef(false);
  const [height, setHeight] = useState(0);
  const [isReady, setIsReady] = useState(false);

  const { radiusM } = area;
  const { lat, lon } = area.centre;
  useEffect(() => {
    if (!isReady || !isFollowing) return;
    wasTouched.current = false;
    map.current?.animateToRegion(toRegion({ centre: { lat, lon }, radiusM }), GLIDE_MS);
  }, [isReady, isFollowing, lat, lon, radiusM]);

  function start(): void {
    setIsReady(true);
    // Not every map reports its first region.
    onView(toViewport(toRegion(area), height), false);
  }

  return (
    <View
      testID="map-ground"
      style={[styles.fill, isStill && styles.still]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={() => (wasTouched.current = true)}
    >
      {height > 0 && (
        <MapView
          ref={map}
          style={styles.fill}
          initialRegion={toRegion(area)}
          userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsPointsOfInterests={false}
          onMapReady={start}
          onRegionChangeComplete={(region, { isGesture }) =>
            onView(toViewport(region, height), isGesture === true || wasTouched.current)
          }
          // Apple's map reports a press on a marker as one on the ground, too.
          onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPick(null)}
        >
          {lines.map((line, index) => (
            <Polyline
              key={index}
              coordinates={line.map(toLatLng)}
              strokeColor={palette.green}
              strokeWidth={ROUTE_WIDTH}
            />
          ))}
          {pins.map(({ place, look }) => (
            <Marker
              key={`${place.id} ${look} ${place.colour}`}
              {...STILL_MARKER}
              coordinate={toLatLng(place)}
              zIndex={MARK_LAYER[look]}
              accessibilityRole="button"
              accessibilityLabel={place.label}
              stopPropagation
              onPress={() => onPick(place.id)}
            >
              <PinMark place={place} look={look} />
            </Marker>
          ))}
          {spots.map((spot) => (
            <Marker
              key={`${spot.label} ${spot.colour}`}
              {...STILL_MARKER}
              coordinate={toLatLng(spot)}
              zIndex={MARK_LAYER.spot}
              accessibilityLabel={spot.label}
            >
              <SpotMark colour={spot.colour} />
            </Marker>
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  still: { pointerEvents: 'none' },
});
