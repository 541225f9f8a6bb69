import { recoveryFields } from '@pet-friends/contracts/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField, NewPasswordFields } from '@/components/account/CredentialFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { submitRecovery } from '@/hooks/account/password-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { BLANK_NEW_PASSWORD, newPasswordForm } from '@/lib/account/new-password';

const recoveryForm = newPasswordForm.safeExtend(recoveryFields.omit({ newPassword: true }).shape);

export function RecoverAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const blank = { email: '', recoveryCode: '', ...BLANK_NEW_PASSWORD };
  const form = useCheckedForm(recoveryForm, blank, submitRecovery);
  return (
    <ScrollPage>
      <ListGroup footer={t('account.recover.footer')}>
        <AddressField form={form} name="email" label={t('auth.signIn.email')} />
        <TextField
          control={form.control}
          name="recoveryCode"
          label={t('account.code.label')}
          placeholder={t('account.recover.codeExample')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      </ListGroup>
      <NewPasswordFields form={form} />
      <SubmitButton form={form} label={t('account.recover.title')} />
    </ScrollPage>
  );
}
