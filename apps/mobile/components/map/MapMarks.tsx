import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import type { Size } from '@/lib/map/camera';
import { mapColours } from '@/theme/map-colours';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export const ROUTE_WIDTH = 5;
export const OUTLINE_WIDTH = 2;
export const NAME_LINE_HEIGHT = 13;

export const square = (side: number): Size => ({ width: side, height: side });

/** Fabric drops a view that only lays out, and the phone's map then crops what it held. */
export function MarkBox({ width, height, children }: PropsWithChildren<Size>): ReactNode {
  return (
    <View collapsable={false} style={[styles.centred, { width, height }]}>
      {children}
    </View>
  );
}

interface DiscProps {
  side: number;
  colour: string;
  glyph: GlyphName;
}

export function PinDisc({ side, colour, glyph }: DiscProps): ReactNode {
  const { card } = usePalette();
  return (
    <View
      style={[
        styles.centred,
        styles.disc,
        square(side),
        { backgroundColor: colour, borderColor: card },
      ]}
    >
      <Glyph name={glyph} size={side / 2 + 1} tone="onColour" />
    </View>
  );
}

const countText = (count: number): string =>
  count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;

export function clusterSize(count: number): Size {
  return { width: 30 + 8 * countText(count).length, height: 26 };
}

/** Pale, so that a dense quarter does not outshine its parks. */
export function ClusterPill({
  colour,
  glyph,
  count,
}: Omit<DiscProps, 'side'> & { count: number }): ReactNode {
  const { paper } = mapColours(usePalette());
  return (
    <View style={[styles.centred, styles.pill, clusterSize(count), { backgroundColor: paper }]}>
      <Glyph name={glyph} size={14} colour={colour} />
      <AppText variant="caption" strong allowFontScaling={false}>
        {countText(count)}
      </AppText>
    </View>
  );
}

/** Square and pale, so that it is never taken for a venue. */
export function AmenityTile({ side, colour, glyph }: DiscProps): ReactNode {
  const { paper } = mapColours(usePalette());
  return (
    <View style={[styles.centred, styles.tile, square(side), { backgroundColor: paper }]}>
      <Glyph name={glyph} size={side * 0.7} colour={colour} />
    </View>
  );
}

export function haloOf(colour: string): TextStyle {
  return Platform.OS === 'web'
    ? ({ textShadow: Array(6).fill(`0 0 2px ${colour}`).join() } as TextStyle)
    : { textShadowColor: colour, textShadowRadius: 3 };
}

export function PinName({ name, top }: { name: string; top: number }): ReactNode {
  const { ground, names } = mapColours(usePalette());
  return (
    <AppText
      strong
      centred
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.name, { top, color: names.town }, haloOf(ground)]}
    >
      {name}
    </AppText>
  );
}

export function SpotDisc({ colour }: { colour: string }): ReactNode {
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colour }]} />
      <View style={[styles.spot, { backgroundColor: colour }]} />
    </>
  );
}

const LIFTED: ViewStyle = {
  boxShadow: '0 0 0 1px rgba(160, 160, 160, 0.35), 0 1px 3px rgba(0, 0, 0, 0.3)',
};

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: corner.round, borderWidth: 2, ...LIFTED },
  pill: { flexDirection: 'row', gap: 2, borderRadius: corner.round, ...LIFTED },
  tile: { borderRadius: 5, ...LIFTED },
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    fontSize: 11,
    lineHeight: NAME_LINE_HEIGHT,
    letterSpacing: 0,
  },
  halo: { borderRadius: corner.round, opacity: 0.22 },
  spot: { width: 18, height: 18, borderRadius: corner.round, borderWidth: 3, borderColor: 'white' },
});
