import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { retryWrite } from '@/lib/outbox/sender';
import type { QueuedWrite } from '@/lib/outbox/write-kind';

/** For a walk that is only on this device. A refused one stays until the member deletes it. */
export function UnsentNotice({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  if (!write.isRefused)
    return <Notice glyph="cloud-off-outline" message={t('walks.unsent.waiting')} />;
  return (
    <Notice
      glyph="alert-circle-outline"
      tone="red"
      message={t('walks.unsent.refused', { cause: write.failure?.message })}
      action={{ label: t('common.retry'), onPress: () => retryWrite(write.id) }}
    />
  );
}
