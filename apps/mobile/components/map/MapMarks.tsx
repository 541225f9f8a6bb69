import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { corner, size } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import type { MapPlace, PinLook } from './canvas-props';

export const PIN_SIZE: Record<PinLook, number> = { dot: 10, pin: 32, chosen: size.target };
/** A dot's target is small, so that it takes no taps from the pins around it. */
export const PIN_TARGET: Record<PinLook, number> = { dot: 24, pin: size.target, chosen: 52 };
export const SPOT_SIZE = 30;
/** What lies over what. */
export const MARK_LAYER = { dot: 1, pin: 2, spot: 3, chosen: 4 } as const;
export const ROUTE_WIDTH = 5;
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.2)' };

const square = (side: number): ViewStyle => ({ width: side, height: side });

export function PinMark({ place, look }: { place: MapPlace; look: PinLook }): ReactNode {
  const { card } = usePalette();
  const paint = { backgroundColor: place.colour, borderColor: card };
  return (
    <View style={[styles.centred, square(PIN_TARGET[look])]}>
      {look === 'dot' ? (
        <View style={[styles.dot, square(PIN_SIZE.dot), paint]} />
      ) : (
        <View style={[styles.centred, styles.pin, square(PIN_SIZE[look]), paint]}>
          <Glyph name={place.glyph} size={PIN_SIZE[look] / 2 + 2} tone="onColour" />
        </View>
      )}
    </View>
  );
}

export function SpotMark({ colour }: { colour: string }): ReactNode {
  return (
    <View style={[styles.centred, square(SPOT_SIZE)]}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colour }]} />
      <View style={[styles.spot, { backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: corner.round, borderWidth: 1 },
  pin: { borderRadius: corner.round, borderWidth: 2, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
  halo: { borderRadius: corner.round, opacity: 0.22 },
  spot: { width: 18, height: 18, borderRadius: corner.round, borderWidth: 3, borderColor: 'white' },
});
