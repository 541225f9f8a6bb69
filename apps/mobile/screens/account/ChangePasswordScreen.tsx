import { passwordProof } from '@pet-friends/contracts/account';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordFields, PasswordField } from '@/components/account/CredentialFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitPassword } from '@/hooks/account/password-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { BLANK_NEW_PASSWORD, newPasswordForm } from '@/lib/account/new-password';

const changeForm = newPasswordForm.safeExtend(passwordProof.shape);

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { dispatch, isFocused } = useNavigation();
  const form = useCheckedForm(
    changeForm,
    { password: '', ...BLANK_NEW_PASSWORD },
    async (fields) => {
      await submitPassword(fields);
      dispatch(StackActions[isFocused() ? 'replace' : 'push']('RenewRecoveryCode'));
    },
  );
  return (
    <ScrollPage>
      <ListGroup>
        <PasswordField form={form} name="password" label={t('account.currentPassword')} />
      </ListGroup>
      <NewPasswordFields form={form} footer={t('account.password.footer')} />
      <SubmitButton form={form} label={t('common.save')} />
    </ScrollPage>
  );
}
