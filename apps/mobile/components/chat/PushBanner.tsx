import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { Portrait } from '@/components/ui/Portrait';
import { Tappable } from '@/components/ui/Tappable';
import type { PushNotice } from '@/lib/push/push';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface PushBannerProps {
  notice: PushNotice;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({ notice, onOpen, onDismiss }: PushBannerProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { hairline } = usePalette();
  return (
    <Portal>
      <Panel
        role="status"
        aria-live="polite"
        style={[styles.banner, { marginTop: top + space.sm, borderColor: hairline }]}
      >
        <Tappable onPress={onOpen} style={styles.link}>
          <Portrait photoKey={notice.photoKey} size={40} />
          <View style={styles.words}>
            <AppText variant="detail" strong numberOfLines={1}>
              {notice.title}
            </AppText>
            <AppText variant="detail" tone="secondary" numberOfLines={2}>
              {notice.body}
            </AppText>
          </View>
        </Tappable>
        <GlyphButton
          glyph="close"
          glyphSize={20}
          tone="secondary"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      </Panel>
    </Portal>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)',
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
