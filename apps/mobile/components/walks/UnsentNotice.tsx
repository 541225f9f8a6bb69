import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { discardWrite } from '@/lib/outbox/queue';
import { retryWrite } from '@/lib/outbox/sender';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { askToConfirm } from '@/stores/question-store';

/** For a walk that is only on this device. A refused one stays until the member deletes it. */
export function UnsentNotice({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!write.isRefused)
    return <Notice glyph="cloud-off-outline" message={t('walks.unsent.waiting')} />;

  async function remove(): Promise<void> {
    const question = {
      title: t('walks.unsent.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    navigation.goBack();
    await discardWrite(write.id);
  }
  return (
    <>
      <Notice
        glyph="alert-circle-outline"
        tone="red"
        message={t('walks.unsent.refused', { cause: write.failure?.message })}
        action={{ label: t('common.retry'), onPress: () => retryWrite(write.id) }}
      />
      <ActionButton look="plain" tone="red" label={t('walks.unsent.delete')} onPress={remove} />
    </>
  );
}
