import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordProofForm } from '@/components/account/PasswordProofForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { confirmAndDeleteAccount } from '@/hooks/account/account-actions';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <ListGroup title={t('account.remove.goes')} footer={t('account.remove.stays')}>
        <ListRow glyph="account-outline" label={t('account.remove.account')} />
        <ListRow glyph="image-multiple-outline" label={t('account.remove.content')} />
        <ListRow glyph="walk" label={t('account.remove.records')} />
      </ListGroup>
      <PasswordProofForm
        footer={t('account.remove.footer')}
        tone="red"
        label={t('account.remove.button')}
        act={confirmAndDeleteAccount}
      />
    </ScrollPage>
  );
}
