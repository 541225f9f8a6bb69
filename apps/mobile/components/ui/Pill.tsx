import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

/** A small label that cannot be tapped. */
export function Pill({
  label,
  tone = 'secondary',
  glyph,
}: {
  label: string;
  tone?: Tone;
  glyph?: GlyphName;
}): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.fill }]}>
      {glyph && <Glyph name={glyph} size={14} tone={tone} />}
      <AppText variant="caption" tone={tone} strong style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.tile,
  },
  label: { flexShrink: 1 },
});
