import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { corner, face, type Tone } from '@/theme/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface GlyphButtonProps extends TappableProps {
  glyph: GlyphName;
  label: string;
  tone?: Tone;
  glyphSize?: number;
  /** A count to show on the corner. Put it in the label too. */
  count?: number;
}

export function GlyphButton({
  glyph,
  label,
  tone = 'blue',
  glyphSize = 24,
  count = 0,
  style,
  ...rest
}: GlyphButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Glyph name={glyph} size={glyphSize} tone={tone} />
      {count > 0 && (
        <Badge aria-hidden size={18} style={styles.badge}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 0, fontFamily: face.semibold, fontSize: 11 },
});
