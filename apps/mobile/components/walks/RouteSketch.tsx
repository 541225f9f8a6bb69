import { wrapDegrees } from '@pet-friends/core/outline';
import type { WalkedRoute } from '@pet-friends/core/walk-measure';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Glyph } from '@/components/ui/Glyph';
import { eastwardScale, middleOf } from '@/lib/map/geometry';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

const FILLED_SHARE = 0.7;

/** Each line as SVG points, north up, centred in a square. */
function project(route: WalkedRoute, side: number): string[] {
  const middle = middleOf(route.flat().map(([lat, lon]) => ({ lat, lon })));
  const lines = route.map((line) =>
    line.map(([lat, lon]) => [
      wrapDegrees(lon - middle.lon) * eastwardScale(middle.lat),
      middle.lat - lat,
    ]),
  );
  const reach = Math.max(...lines.flat(2).map(Math.abs)) || 1;
  const toPoints = (offset: number): number => (side / 2) * (1 + (FILLED_SHARE * offset) / reach);
  return lines.map((line) => line.flat().map(toPoints).join(' '));
}

/** The shape of a route on a tile, with no map behind it. */
export function RouteSketch({ route, side }: { route: WalkedRoute; side: number }): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: side, height: side, backgroundColor: palette.fill }]}
    >
      {route.some((line) => line.length > 1) ? (
        <Svg width={side} height={side}>
          {project(route, side).map((points, index) => (
            <Polyline
              key={index}
              points={points}
              fill="none"
              stroke={palette.green}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      ) : (
        <Glyph name="paw" tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
});
