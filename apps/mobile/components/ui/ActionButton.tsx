import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ActivityIndicator, Button, TouchableRipple } from 'react-native-paper';
import { corner, face, rippleColour, size, space, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

/** What fits on one line of the narrowest phone, at the usual text size. */
const LETTERS_IN_A_LINE = 22;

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
  const { label, look = 'filled', tone = 'blue', glyph, isBusy, isDisabled, isCompact } = props;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const colour = palette[look === 'filled' ? 'onColour' : tone];
  const backgrounds = { filled: palette[tone], quiet: palette.fill, plain: 'transparent' };
  const ripples = { filled: palette.hairline, quiet: palette.background, plain: rippleColour };
  // Padding lies inside what can be pressed.
  const { paddingHorizontal, gap, ...outside } = StyleSheet.flatten<ViewStyle>([
    isCompact ? styles.compact : styles.large,
    { backgroundColor: backgrounds[look] },
    isDisabled && styles.disabled,
    props.style,
  ]);
  const content = [styles.content, { paddingHorizontal, gap, minHeight: outside.minHeight }];
  const text = [textStyles[isCompact ? 'detail' : 'body'], styles.label, { color: colour }];
  const control = {
    accessibilityRole: 'button',
    accessibilityLabel: props.spokenLabel ?? label,
    disabled: isDisabled || isBusy,
    rippleColor: ripples[look],
    onPress: () => props.onPress(),
    style: outside,
  } as const;
  const icon = isBusy ? (
    <ActivityIndicator aria-label={label} size={18} color={colour} />
  ) : (
    glyph && <Glyph name={glyph} size={20} colour={colour} />
  );

  // Paper's button cuts its label off after one line.
  if (fontScale > 1 || label.length > LETTERS_IN_A_LINE) {
    return (
      <TouchableRipple {...control} borderless>
        <View style={content}>
          {icon}
          <AppText style={text}>{label}</AppText>
        </View>
      </TouchableRipple>
    );
  }
  return (
    <Button
      {...control}
      compact
      icon={icon ? () => <View style={styles.icon}>{icon}</View> : undefined}
      contentStyle={content}
      labelStyle={text}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  compact: {
    justifyContent: 'center',
    minHeight: size.target,
    minWidth: size.target,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
  },
  large: {
    justifyContent: 'center',
    minHeight: size.button,
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corner.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // Takes back the margin that Paper puts before an icon.
  icon: { marginLeft: -6 },
  label: {
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: space.xs,
    fontFamily: face.semibold,
    fontWeight: 'normal',
    textAlign: 'center',
  },
  disabled: { opacity: 0.4 },
});
