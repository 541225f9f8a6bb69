import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useUsernameHint } from '@/hooks/account/use-username-hint';

export function UsernameHint({ control }: { control: Control<{ username: string }> }): ReactNode {
  const { t } = useTranslation();
  const isRevealing = useUsernameHint(useWatch({ control, name: 'username' }));
  return (
    isRevealing && <Notice glyph="eye-outline" tone="orange" message={t('account.usernameHint')} />
  );
}
