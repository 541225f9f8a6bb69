import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWaitingForConnection } from '@/hooks/use-queued-writes';
import { space } from '@/theme/tokens';
import { Pill } from './Pill';

/** Shown under every header while queued writes cannot be sent. */
export function WaitingBadge(): ReactNode {
  const { t } = useTranslation();
  if (!useIsWaitingForConnection()) return null;
  return (
    <View role="status" style={styles.badge}>
      <Pill glyph="cloud-off-outline" tone="orange" label={t('common.waitingForConnection')} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', paddingBottom: space.sm },
});
