import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { saveProfile } from '@/hooks/members/use-own-profile';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { usernameForm } from '@/lib/members/username-form';
import { UsernameField } from './UsernameField';

export function UsernameEditor({
  username,
  onSaved,
}: {
  username: string;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(usernameForm, { username }, (changes) =>
    saveProfile(changes).then(onSaved),
  );
  return (
    <>
      <UsernameField form={form} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
