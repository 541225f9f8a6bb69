import { addressChange } from '@pet-friends/contracts/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField, PasswordField } from '@/components/account/CredentialFields';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitAddress } from '@/hooks/account/account-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';

export function ChangeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const form = useCheckedForm(addressChange, { email: '', password: '' }, (fields) =>
    submitAddress(fields).then(goBack),
  );
  return (
    <ScrollPage>
      <ListGroup footer={t('account.address.footer')}>
        <AddressField form={form} name="email" label={t('account.address.field')} />
        <PasswordField form={form} name="password" label={t('account.currentPassword')} />
      </ListGroup>
      <SubmitButton form={form} label={t('common.save')} />
    </ScrollPage>
  );
}
