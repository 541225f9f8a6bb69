import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import type { CheckedForm } from '@/hooks/use-checked-form';

interface FieldProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  name: Path<Values>;
  label: string;
}

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function AddressField<Values extends FieldValues>({
  form,
  ...field
}: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      {...AS_TYPED}
      control={form.control}
      onSubmitEditing={form.submit}
      placeholder={t('auth.signIn.emailExample')}
      inputMode="email"
      autoComplete="email"
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  form,
  isNew,
  showsRule = isNew,
  ...field
}: FieldProps<Values> & { isNew?: boolean; showsRule?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      {...AS_TYPED}
      control={form.control}
      onSubmitEditing={form.submit}
      placeholder={
        showsRule ? t('auth.signIn.passwordRule', LIMITS.password) : t('account.required')
      }
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}
