import { passwordChange } from '@pet-friends/contracts/account';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/account/CredentialFields';
import { NewCodePage } from '@/components/account/NewCodePage';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitPassword } from '@/hooks/account/account-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [code, setCode] = useState<string>();
  const form = useCheckedForm(passwordChange, { password: '', newPassword: '' }, (fields) =>
    submitPassword(fields).then(setCode),
  );
  if (code)
    return <NewCodePage message={t('account.password.changed')} code={code} onDone={goBack} />;
  return (
    <ScrollPage>
      <ListGroup footer={t('account.password.footer')}>
        <PasswordField form={form} name="password" label={t('account.currentPassword')} />
        <PasswordField form={form} name="newPassword" label={t('account.newPassword')} isNew />
      </ListGroup>
      <SubmitButton form={form} label={t('common.save')} />
    </ScrollPage>
  );
}
