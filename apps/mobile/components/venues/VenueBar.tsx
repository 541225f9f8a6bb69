import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { WaitingBadge } from '@/components/ui/WaitingBadge';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';
import { useIsWaitingForConnection } from '@/hooks/use-queued-writes';
import { floatingShadow, corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface VenueBarProps {
  title?: string;
  isSolid?: boolean;
  onShare?: () => void;
}

/** Back and Share. They float over the gallery, and become a header once it has scrolled away. */
export function VenueBar({ title, isSolid, onShare }: VenueBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goToDiscover = useGoToDiscover();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const isWaiting = useIsWaitingForConnection();
  const floating = !isSolid && [floatingShadow, { backgroundColor: palette.card }];
  const solid = isSolid && {
    backgroundColor: palette.background,
    boxShadow: `0 0.5px 0 ${palette.hairline}`,
  };
  return (
    <View style={styles.bar}>
      <View style={[styles.row, { paddingTop: top + space.sm }, solid]}>
        <GlyphButton
          glyph="chevron-left"
          glyphSize={32}
          label={t('common.back')}
          onPress={() => (navigation.canGoBack() ? navigation.goBack() : goToDiscover())}
          style={floating}
        />
        {isSolid && (
          <AppText aria-hidden variant="headline" centred numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {onShare && (
          <GlyphButton
            glyph="export-variant"
            label={t('venues.page.actions.share')}
            onPress={onShare}
            style={floating}
          />
        )}
      </View>
      {isWaiting && (
        <View style={[styles.badge, { backgroundColor: palette.background }]}>
          <WaitingBadge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
  badge: {
    alignSelf: 'center',
    marginTop: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.card,
    pointerEvents: 'none',
  },
});
