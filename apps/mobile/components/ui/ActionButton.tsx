import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { corner, size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is for a screen's one main action. */
  look?: 'filled' | 'quiet' | 'plain';
  tone?: 'blue' | 'green' | 'red';
  glyph?: GlyphName;
  /** Where the label alone does not say what it acts on. */
  spokenLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton(props: ActionButtonProps): ReactNode {
  const {
    label,
    onPress,
    look = 'filled',
    tone = 'blue',
    glyph,
    spokenLabel,
    isBusy,
    isDisabled,
    isCompact,
    style,
  } = props;
  const palette = usePalette();
  const backgroundColor = { filled: palette[tone], quiet: palette.fill, plain: 'transparent' }[
    look
  ];
  const labelTone = look === 'filled' ? 'onColour' : tone;
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.large,
        { backgroundColor },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-label={label} size={18} color={palette[labelTone]} />}
      {glyph && !isBusy && <Glyph name={glyph} size={20} tone={labelTone} />}
      <AppText
        variant={isCompact ? 'detail' : 'body'}
        tone={labelTone}
        strong
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  large: { minHeight: size.button, paddingHorizontal: space.lg, borderRadius: corner.card },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
