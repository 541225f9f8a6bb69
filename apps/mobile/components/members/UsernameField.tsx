import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useUsernameHint } from '@/hooks/account/use-username-hint';
import type { CheckedForm } from '@/hooks/use-checked-form';

export function UsernameField({ form }: { form: CheckedForm<{ username: string }> }): ReactNode {
  const { t } = useTranslation();
  const isRevealing = useUsernameHint(useWatch({ control: form.control, name: 'username' }));
  return (
    <>
      <ListGroup footer={t('members.usernameRule', LIMITS.username)}>
        <TextField
          control={form.control}
          name="username"
          label={t('members.username')}
          placeholder={t('members.usernameExample')}
          autoCapitalize="none"
          autoCorrect={false}
          // Autofill would offer the address that was just typed.
          autoComplete="off"
          onSubmitEditing={form.submit}
        />
      </ListGroup>
      {isRevealing && (
        <Notice glyph="eye-outline" tone="orange" message={t('account.usernameHint')} />
      )}
    </>
  );
}
