import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { discardWrite } from '@/lib/outbox/queue';
import { retryWrite } from '@/lib/outbox/sender';
import { askToConfirm } from '@/stores/question-store';
import { holdTaps } from '@/stores/tap-store';
import { showFailure } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

interface RetryOrDiscardProps {
  writeId: string;
  mayRetry?: boolean;
  question?: string;
  /** Where discarding takes more than dropping the write. */
  discard?: () => Promise<void>;
}

/** What a member can do about a write that has not gone through. */
export function RetryOrDiscard({
  writeId,
  mayRetry = true,
  question,
  discard = () => discardWrite(writeId),
}: RetryOrDiscardProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'outbox' });

  async function confirmDiscard(): Promise<void> {
    const title = question ?? t('confirmDiscard');
    if (await askToConfirm({ title, confirmLabel: t('discard'), isDestructive: true }))
      await discard().catch(showFailure);
  }
  function retry(): void {
    holdTaps();
    retryWrite(writeId).catch(showFailure);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        isCompact
        look="quiet"
        tone="red"
        label={t('discard')}
        onPress={confirmDiscard}
        style={styles.button}
      />
      {mayRetry && (
        <ActionButton isCompact label={t('retry')} onPress={retry} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
