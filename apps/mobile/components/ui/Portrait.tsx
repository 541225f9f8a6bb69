import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { Glyph, type GlyphName } from './Glyph';
import { Photo } from './Photo';

/** A round picture of a dog, or a glyph where there is none. */
export function Portrait({
  photoKey,
  size = 44,
  glyph = 'dog',
}: {
  photoKey?: string | null;
  size?: number;
  glyph?: GlyphName;
}): ReactNode {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: palette.fill }]}
    >
      {photoKey ? (
        <Photo mediaKey={photoKey} size="thumb" alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Glyph name={glyph} size={Math.round(size * 0.55)} tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    overflow: 'hidden',
  },
});
