import { typedText } from '@pet-friends/contracts/fields';
import { VENUE_PROBLEMS, type ReportTarget } from '@pet-friends/contracts/reports';
import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { ListGroup } from '@/components/ui/ListGroup';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { sendReport } from '@/hooks/reports/report-actions';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

export interface ReportedThing {
  type: ReportTarget;
  id: string;
}

const CONTENT_PROBLEMS = ['spam', 'abuse', 'animal_harm', 'explicit'] as const;
/** Leaves room for the chosen problem, which goes in front. */
const MAX_DETAILS = LIMITS.reportReason - 100;

const reportForm = z
  .object({
    problem: z.enum([...CONTENT_PROBLEMS, ...VENUE_PROBLEMS, 'other', '']),
    details: typedText(MAX_DETAILS),
  })
  .refine(({ problem, details }) => problem !== 'other' || details !== '', {
    path: ['details'],
    error: 'Say what is wrong.',
  });

const BLANK_REPORT: z.output<typeof reportForm> = { problem: '', details: '' };

export function ReportForm({
  target,
  onSent,
}: {
  target: ReportedThing;
  onSent: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(reportForm, BLANK_REPORT, async ({ problem, details }) => {
    const named = problem === 'other' || problem === '' ? '' : t(`reports.problems.${problem}`);
    const { status } = await sendReport({
      targetType: target.type,
      targetId: target.id,
      reason: [named, details].filter(Boolean).join(': '),
      venueProblem: VENUE_PROBLEMS.find((known) => known === problem),
    });
    showToast(t(status === 'open' ? 'reports.sent' : 'reports.decidedBefore'));
    onSent();
  });
  const { field: chosen } = useController({ control: form.control, name: 'problem' });
  const problems = [
    ...(target.type === 'venue' ? VENUE_PROBLEMS : CONTENT_PROBLEMS),
    'other' as const,
  ];

  return (
    <>
      <View role="radiogroup" aria-label={t('reports.whatIsWrong')} style={styles.problems}>
        {problems.map((problem) => (
          <ChoiceChip
            key={problem}
            role="radio"
            label={t(`reports.problems.${problem}`)}
            isSelected={chosen.value === problem}
            onPress={() => chosen.onChange(problem)}
          />
        ))}
      </View>
      <ListGroup footer={t('reports.whoSees')}>
        <TextField
          control={form.control}
          name="details"
          label={t('reports.details')}
          placeholder={t('reports.detailsExample')}
          countUpTo={MAX_DETAILS}
          multiline
          numberOfLines={2}
        />
      </ListGroup>
      <SubmitButton form={form} label={t('reports.send')} isDisabled={chosen.value === ''} />
    </>
  );
}

const styles = StyleSheet.create({
  problems: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
