import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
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
}

/** Drawn 36 points high, within a full-size target. */
export function ChoiceChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  glyph,
  glyphColour,
}: ChoiceChipProps): ReactNode {
  const palette = usePalette();
  const tone = isSelected ? 'onColour' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? palette.blue : palette.card,
            borderColor: isSelected ? palette.blue : palette.hairline,
          },
        ]}
      >
        {glyph && (
          <Glyph name={glyph} size={16} tone={tone} colour={isSelected ? undefined : glyphColour} />
        )}
        <AppText variant="detail" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {role === 'button' && <Glyph name="chevron-down" size={16} tone={tone} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
