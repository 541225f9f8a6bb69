import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuestion } from '@/stores/question-store';
import { space } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

/** Shows what `askToConfirm` asks. */
export function QuestionHost(): ReactNode {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      <View style={styles.buttons}>
        <ActionButton
          label={confirmLabel}
          tone={isDestructive ? 'red' : 'blue'}
          onPress={() => answer(true)}
        />
        <ActionButton
          label={cancelLabel ?? t('common.cancel')}
          look="quiet"
          onPress={() => answer(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
