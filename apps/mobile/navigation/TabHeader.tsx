import type { BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FriendsButton } from '@/components/chat/FriendsButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { WaitingBadge } from '@/components/ui/WaitingBadge';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { space } from '@/theme/tokens';

/** A tab's large title and the buttons that every tab has. A screen adds its own as `headerRight`. */
export function TabHeader({ navigation, options }: BottomTabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  return (
    <View style={{ paddingTop: top }}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={isCramped ? 'heading' : 'largeTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={isCramped ? 1.5 : 1.2}
          style={styles.title}
        >
          {options.title}
        </AppText>
        {options.headerRight?.({ canGoBack: false })}
        <GlyphButton
          glyph="creation-outline"
          label={t('common.assistant')}
          onPress={() => navigation.navigate('Assistant')}
        />
        <FriendsButton />
        <GlyphButton
          glyph="account-circle-outline"
          label={t('members.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </View>
      <WaitingBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
});
