import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWaitingForConnection, useSetAsideWrites } from '@/hooks/use-queued-writes';
import { useSession } from '@/stores/session-store';
import { space } from '@/theme/tokens';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

function SetAsideLink({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (useRoute().name === 'SetAside') return null;
  const label = t('outbox.badge', { count });
  return (
    <Tappable aria-label={label} onPress={() => navigate('SetAside')} style={styles.link}>
      <Pill glyph="alert-circle-outline" tone="red" label={label} />
    </Tappable>
  );
}

/** Shown under every header while queued writes cannot be sent. */
export function WaitingBadge(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSession((session) => session.token !== null);
  const isWaiting = useIsWaitingForConnection();
  const { length } = useSetAsideWrites();
  return (
    <>
      {isWaiting && (
        <View role="status" style={styles.badge}>
          <Pill glyph="cloud-off-outline" tone="orange" label={t('common.waitingForConnection')} />
        </View>
      )}
      {isSignedIn && length > 0 && <SetAsideLink count={length} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center', paddingBottom: space.sm },
  link: { alignSelf: 'center', justifyContent: 'center' },
});
