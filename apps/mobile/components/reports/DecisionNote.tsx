import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { undoVerdict } from '@/hooks/reports/use-moderation';
import { momentText } from '@/lib/format';
import type { Matter } from '@/lib/reports/matters';
import { showFailure, showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

interface DecisionNoteProps {
  matter: Matter;
  decision: NonNullable<Matter['decision']>;
}

export function DecisionNote({ matter, decision }: DecisionNoteProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.decided' });
  const undo = useMutation({
    mutationFn: () => undoVerdict(matter),
    onSuccess: () => showToast(t('undone')),
    onError: showFailure,
  });
  const action = decision.action ?? (matter.status === 'dismissed' ? 'dismiss' : 'unknown');
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText strong>{t(`verdicts.${action}`)}</AppText>
        {decision.action && (
          <AppText variant="footnote" tone="secondary">
            {[decision.moderator?.username, momentText(decision.at)].filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      {decision.canUndo && (
        <ActionButton
          isCompact
          look="quiet"
          label={t('undo')}
          isBusy={undo.isPending}
          onPress={undo.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
