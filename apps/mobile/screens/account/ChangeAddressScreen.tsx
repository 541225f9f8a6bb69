import { addressChange } from '@pet-friends/contracts/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressField, PasswordField } from '@/components/account/CredentialFields';
import { UsernameEditor } from '@/components/members/UsernameEditor';
import { ListGroup } from '@/components/ui/ListGroup';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitAddress } from '@/hooks/account/account-actions';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useLeaveScreen } from '@/hooks/use-leave-screen';

export function ChangeAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const username = useOwnProfile().data?.username ?? '';
  const [isNameRevealing, setIsNameRevealing] = useState(false);
  const form = useCheckedForm(addressChange, { email: '', password: '' }, (fields) =>
    submitAddress(fields, username).then((reveals) =>
      reveals ? setIsNameRevealing(true) : leave(),
    ),
  );
  if (isNameRevealing) {
    return (
      <ScrollPage>
        <UsernameEditor username={username} onSaved={leave} />
      </ScrollPage>
    );
  }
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
