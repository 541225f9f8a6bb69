import { passwordProof, type PasswordProof } from '@pet-friends/contracts/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { PasswordField } from './CredentialFields';

interface PasswordProofFormProps {
  footer: string;
  label: string;
  tone?: 'red';
  act: (proof: PasswordProof) => Promise<unknown>;
}

/** For an action that takes the member's password and nothing else. */
export function PasswordProofForm({ footer, act, ...button }: PasswordProofFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(passwordProof, { password: '' }, act);
  return (
    <>
      <ListGroup footer={footer}>
        <PasswordField form={form} name="password" label={t('account.currentPassword')} />
      </ListGroup>
      <SubmitButton form={form} {...button} />
    </>
  );
}
