import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import type { PolicyAnswer } from '@/hooks/confirming/confirm-actions';
import type { AskedVenue } from '@/stores/visit-store';
import { space } from '@/theme/tokens';

interface PolicyAnswersProps {
  venue: AskedVenue;
  chosen?: PolicyAnswer;
  onAnswer: (answer: PolicyAnswer) => void;
}

/** "Are dogs allowed?", with one tap for each answer. A park has no inside. */
export function PolicyAnswers({ venue, chosen, onAnswer }: PolicyAnswersProps): ReactNode {
  const { t } = useTranslation();
  const answers: PolicyAnswer[] =
    venue.category === 'park' ? ['welcome', 'no'] : ['inside', 'outside', 'no'];
  return (
    <View style={styles.row}>
      {answers.map((answer) => (
        <ActionButton
          key={answer}
          isCompact
          look={answer === chosen ? 'filled' : 'quiet'}
          tone={answer === 'no' ? 'red' : 'green'}
          label={t(`confirming.answers.${answer}`)}
          spokenLabel={`${t(`confirming.answers.${answer}`)}: ${venue.name}`}
          onPress={() => onAnswer(answer)}
          style={styles.answer}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, paddingHorizontal: 6 },
});
