import { passwordProof } from '@pet-friends/contracts/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/account/CredentialFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { confirmAndDeleteAccount } from '@/hooks/account/account-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(passwordProof, { password: '' }, confirmAndDeleteAccount);
  return (
    <ScrollPage>
      <ListGroup title={t('account.remove.goes')} footer={t('account.remove.stays')}>
        <ListRow glyph="account-outline" label={t('account.remove.account')} />
        <ListRow glyph="image-multiple-outline" label={t('account.remove.content')} />
        <ListRow glyph="walk" label={t('account.remove.records')} />
      </ListGroup>
      <ListGroup footer={t('account.remove.footer')}>
        <PasswordField form={form} name="password" label={t('account.currentPassword')} />
      </ListGroup>
      <SubmitButton form={form} tone="red" label={t('account.remove.button')} />
    </ScrollPage>
  );
}
