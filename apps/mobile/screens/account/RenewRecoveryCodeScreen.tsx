import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordProofForm } from '@/components/account/PasswordProofForm';
import { RecoveryCodeCard } from '@/components/account/RecoveryCodeCard';
import { Notice } from '@/components/ui/Notice';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { renewCode } from '@/hooks/account/password-actions';
import { useUnsavedCode } from '@/hooks/account/use-unsaved-code';

export function RenewRecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.code' });
  const { goBack } = useNavigation();
  const unsaved = useUnsavedCode();
  return (
    <ScrollPage>
      {unsaved ? (
        <>
          <Notice glyph="check-circle" tone="green" message={t(`causes.${unsaved.cause}`)} />
          <RecoveryCodeCard code={unsaved.code} onSaved={goBack} />
        </>
      ) : (
        <PasswordProofForm footer={t('renewFooter')} label={t('renew')} act={renewCode} />
      )}
    </ScrollPage>
  );
}
