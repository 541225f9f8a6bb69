import { LIMITS } from '@pet-friends/core/limits';
import { useState, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListGroup } from '@/components/ui/ListGroup';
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
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...field}
      {...AS_TYPED}
      control={form.control}
      onSubmitEditing={form.submit}
      placeholder={
        showsRule ? t('auth.signIn.passwordRule', LIMITS.password) : t('account.required')
      }
      secureTextEntry={!isShown}
      accessory={
        <GlyphButton
          glyph={isShown ? 'eye-off-outline' : 'eye-outline'}
          glyphSize={20}
          tone="secondary"
          label={t(isShown ? 'account.hide' : 'account.show', { field: field.label.toLowerCase() })}
          onPress={() => setIsShown(!isShown)}
        />
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}

/** The two rows of `newPasswordForm`. */
export function NewPasswordFields<Values extends { newPassword: string; repeated: string }>({
  form,
  footer,
}: {
  form: CheckedForm<Values>;
  footer?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [first, second] = ['newPassword', 'repeated'] as [Path<Values>, Path<Values>];
  return (
    <ListGroup footer={footer}>
      <PasswordField form={form} name={first} label={t('account.newPassword')} isNew />
      <PasswordField
        form={form}
        name={second}
        label={t('account.repeatPassword')}
        isNew
        showsRule={false}
      />
    </ListGroup>
  );
}
