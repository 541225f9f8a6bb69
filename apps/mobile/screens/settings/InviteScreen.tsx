import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QrCode } from '@/components/settings/QrCode';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SERVER_URL } from '@/lib/server-address';
import { shareLink } from '@/lib/venues/share-link';
import { showFailure } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

const IS_LOOPBACK = /\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/.test(SERVER_URL);

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <Panel padded style={styles.card}>
        <AppText tone="secondary" centred>
          {t('settings.invite.message')}
        </AppText>
        <QrCode text={SERVER_URL} label={t('settings.invite.code', { address: SERVER_URL })} />
        <AppText selectable strong centred>
          {SERVER_URL}
        </AppText>
      </Panel>
      {IS_LOOPBACK && <Notice message={t('settings.invite.onlyHere')} />}
      <ActionButton
        glyph="export-variant"
        label={t('settings.invite.share')}
        onPress={() => shareLink(t('common.appName'), SERVER_URL).catch(showFailure)}
      />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: space.lg } });
