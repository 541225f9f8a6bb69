import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFirstRecoveryCode } from '@/stores/recovery-code-store';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** The code that came with the first sign-in. After a restart it is gone, as nothing stores it. */
export function FirstRecoveryCode(): ReactNode {
  const { t } = useTranslation();
  const { code } = useFirstRecoveryCode();
  return code ? (
    <RecoveryCodeCard code={code} />
  ) : (
    <Notice glyph="key-outline" message={t('account.code.later')} />
  );
}
