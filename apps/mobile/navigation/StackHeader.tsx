import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { WaitingBadge } from '@/components/ui/WaitingBadge';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

/** Back, the title, and a screen's own `headerRight`. */
export function StackHeader({ navigation, options, back }: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const palette = usePalette();

  // A page that was opened by its address may have nothing beneath it.
  function goBack(): void {
    const [home] = navigation.getState().routeNames;
    if (back) navigation.goBack();
    else if (home) navigation.replace(home);
  }

  return (
    <View style={{ paddingTop: top, backgroundColor: palette.background }}>
      <View style={styles.row}>
        <View style={styles.side}>
          <GlyphButton
            glyph="chevron-left"
            glyphSize={32}
            label={t('common.back')}
            onPress={goBack}
          />
        </View>
        <AppText role="heading" variant="headline" centred numberOfLines={1} style={styles.title}>
          {options.title}
        </AppText>
        <View style={styles.side}>{options.headerRight?.({ canGoBack: back !== undefined })}</View>
      </View>
      <WaitingBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  side: { flexDirection: 'row', minWidth: size.target, minHeight: size.target },
  title: { flex: 1 },
});
