import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/stores/session-store';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const id = useSession((session) => session.memberId ?? '');
  return (
    <>
      <ListGroup title={t('account.privacy')}>
        <ListRow
          glyph="eye-outline"
          label={t('account.publicProfile.preview')}
          onPress={() => navigate('PublicProfile', { id })}
        />
        <ListRow
          glyph="shield-lock-outline"
          label={t('account.stored.title')}
          onPress={() => navigate('StoredData')}
        />
        <ListRow
          glyph="tray-arrow-down"
          label={t('account.export.title')}
          onPress={() => navigate('Export')}
        />
      </ListGroup>
      <ListGroup title={t('account.section')}>
        <ListRow
          glyph="email-outline"
          label={t('account.address.title')}
          onPress={() => navigate('ChangeAddress')}
        />
        <ListRow
          glyph="lock-outline"
          label={t('account.password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          glyph="key-outline"
          label={t('account.code.title')}
          onPress={() => navigate('RenewRecoveryCode')}
        />
        <ListRow
          glyph="tab"
          label={t('account.devices.title')}
          onPress={() => navigate('Devices')}
        />
        <ListRow
          glyph="trash-can-outline"
          tone="red"
          label={t('account.remove.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
