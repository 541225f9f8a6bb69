import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type TextInputProps } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { corner, size, textStyles } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { GlyphButton } from './GlyphButton';

const { fontSize, letterSpacing } = textStyles.body;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // The margins of Paper's icon would make the field 52 points high.
  const height = Math.max(size.target, 2 * fontSize * useWindowDimensions().fontScale);
  // Paper's own is smaller than a thumb, and stays in a screen reader's way while it is unseen.
  const clearButton = (): ReactNode =>
    input.value !== '' && (
      <GlyphButton
        glyph="close-circle"
        glyphSize={18}
        tone="secondary"
        label={t('common.clearText')}
        onPress={() => input.onChangeText('')}
      />
    );
  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.secondary}
      icon="magnify"
      clearIcon="close-circle"
      searchAccessibilityLabel={t('common.search')}
      right={clearButton}
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      style={[styles.field, { height, backgroundColor: palette.fill }]}
      inputStyle={[styles.input, { color: palette.text }]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: corner.control },
  input: { fontSize, letterSpacing, minHeight: size.target, marginLeft: -6, paddingVertical: 0 },
});
