import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { BareInput, type BareInputProps } from './BareInput';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

export function SearchField(
  props: BareInputProps & { value: string; onChangeText: (text: string) => void },
): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.fill }]}>
      <Glyph name="magnify" size={20} tone="secondary" />
      <BareInput
        role="searchbox"
        placeholder={props.label}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={100}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <GlyphButton
          glyph="close-circle"
          glyphSize={18}
          tone="secondary"
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: corner.control,
  },
  input: { flex: 1 },
});
