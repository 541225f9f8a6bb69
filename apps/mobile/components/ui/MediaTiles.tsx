import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { holdTaps } from '@/stores/tap-store';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { GlyphButton } from './GlyphButton';

/** Three fit a row of `TileGrid`, also on the narrowest phone. */
export const SQUARE_TILE: ViewStyle = {
  width: '31.4%',
  aspectRatio: 1,
  borderRadius: corner.card,
  overflow: 'hidden',
};

export function TileGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

interface RemovableTileProps extends PropsWithChildren {
  removeLabel: string;
  onRemove: () => void;
  isWide?: boolean;
}

/** A chosen photo or video, with a cross on its corner. */
export function RemovableTile({
  removeLabel,
  onRemove,
  isWide,
  children,
}: RemovableTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[SQUARE_TILE, isWide && styles.wide, { backgroundColor: palette.fill }]}>
      {children}
      <View style={[styles.disc, { backgroundColor: palette.card }]} />
      <GlyphButton
        glyph="close"
        glyphSize={16}
        tone="text"
        label={removeLabel}
        onPress={() => {
          holdTaps();
          onRemove();
        }}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { width: '100%', aspectRatio: 4 / 3 },
  disc: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 26,
    height: 26,
    borderRadius: corner.round,
  },
  remove: { position: 'absolute', top: 0, right: 0 },
});
