import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import CODE_POINTS from '@/assets/glyphs.json';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

/** `npx tsx scripts/glyphs.ts NAME` adds another of Material Design Icons. */
export type GlyphName = keyof typeof CODE_POINTS;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  /** For a colour that is no tone, such as a category's. */
  colour?: string;
}

/** Decoration only: the control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'text', colour }: GlyphProps): ReactNode {
  const palette = usePalette();
  const box = { width: size, height: size, fontSize: size, lineHeight: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, box, { color: colour ?? palette[tone] }]}
    >
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Glyphs', flexShrink: 0, userSelect: 'none' },
});
