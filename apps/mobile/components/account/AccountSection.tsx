import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { saveOwnData } from '@/hooks/account/account-actions';
import { useSession } from '@/stores/session-store';
import { showFailure } from '@/stores/toast-store';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const id = useSession((session) => session.memberId ?? '');
  const saving = useMutation({ mutationFn: saveOwnData, onError: showFailure });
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
          label={t('account.export.button')}
          trailing={
            saving.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} size={18} />
            ) : undefined
          }
          onPress={() => saving.isPending || saving.mutate()}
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
          glyph="trash-can-outline"
          tone="red"
          label={t('account.remove.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
