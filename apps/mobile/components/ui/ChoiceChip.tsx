import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { corner, space, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` toggles, `radio` is one of several, and `button` opens a choice. */
  role?: 'checkbox' | 'radio' | 'button';
  glyph?: GlyphName;
  glyphColour?: string;
  /** What a `button` shows after its label. */
  endGlyph?: GlyphName;
  spokenLabel?: string;
}

/**
 * Paper draws it, 36 points high. The tap goes to a full-size target around that, which can also
 * tell a screen reader that it is checked, as Paper's own cannot.
 */
export function ChoiceChip(props: ChoiceChipProps): ReactNode {
  const { label, isSelected, role = 'checkbox', glyph, endGlyph = 'chevron-down' } = props;
  const palette = usePalette();
  const colour = isSelected ? palette.onColour : palette.text;
  const glyphColour = isSelected ? colour : (props.glyphColour ?? colour);
  const isButton = role === 'button';
  return (
    <Tappable
      role={role}
      aria-label={props.spokenLabel ?? label}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      <Chip
        aria-hidden
        accessibilityRole="none"
        icon={glyph && (() => <Glyph name={glyph} size={16} colour={glyphColour} />)}
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: palette.blue, borderColor: palette.blue }
            : { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
        textStyle={[
          styles.label,
          {
            color: colour,
            marginLeft: glyph ? 6 : space.md,
            marginRight: isButton ? 30 : space.md,
          },
        ]}
      >
        {label}
      </Chip>
      {isButton && (
        <View style={styles.end}>
          <Glyph name={endGlyph} size={16} colour={colour} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    borderRadius: corner.round,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  label: { ...textStyles.detail, flexShrink: 1, fontWeight: 'normal', marginVertical: 7 },
  end: { position: 'absolute', right: 10 },
});
