import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { size, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export interface BareInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the app's type and colours, with no frame of its own. */
export function BareInput({ label, style, ...rest }: BareInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.blue}
      style={[styles.input, { color: palette.text }, rest.multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

// A line height would push an iPhone's single-line text off centre.
const { lineHeight, ...bodyText } = textStyles.body;

const styles = StyleSheet.create({
  // The caret shows the focus, so the browser's outline is not needed.
  input: {
    ...bodyText,
    minHeight: size.target,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight, paddingVertical: 11, textAlignVertical: 'top' },
});
