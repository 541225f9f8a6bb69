import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Takes a form's place once it has made a new recovery code. */
export function NewCodePage({
  message,
  code,
  onDone,
}: {
  message: string;
  code: string;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <Notice glyph="check-circle" tone="green" message={message} />
      <RecoveryCodeCard code={code} />
      <ActionButton label={t('account.done')} onPress={onDone} />
    </ScrollPage>
  );
}
