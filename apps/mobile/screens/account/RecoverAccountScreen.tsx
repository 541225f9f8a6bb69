import { recoveryFields, type NewSession } from '@pet-friends/contracts/auth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField, PasswordField } from '@/components/account/CredentialFields';
import { NewCodePage } from '@/components/account/NewCodePage';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { submitRecovery } from '@/hooks/account/account-actions';
import { enterSession } from '@/hooks/auth/session-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';

export function RecoverAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [session, setSession] = useState<NewSession>();
  const form = useCheckedForm(
    recoveryFields,
    { email: '', recoveryCode: '', newPassword: '' },
    (fields) => submitRecovery(fields).then(setSession),
  );
  if (session?.recoveryCode) {
    return (
      <NewCodePage
        message={t('account.recover.done')}
        code={session.recoveryCode}
        onDone={() => enterSession(session)}
      />
    );
  }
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
        <PasswordField form={form} name="newPassword" label={t('account.newPassword')} isNew />
      </ListGroup>
      <SubmitButton form={form} label={t('account.recover.title')} />
    </ScrollPage>
  );
}
