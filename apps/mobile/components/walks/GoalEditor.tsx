import type { DailyGoal } from '@pet-friends/core/walk-goal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { saveDailyGoal } from '@/hooks/walks/use-daily-goal';
import { distanceUnit } from '@/lib/format';
import { goalAsTyped, goalForm, goalFromTyped } from '@/lib/walks/goal-form';

export function GoalEditor({ goal, onSaved }: { goal: DailyGoal; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useCheckedForm(goalForm, goalAsTyped(goal), (typed) =>
    saveDailyGoal(goalFromTyped(typed)).then(onSaved),
  );
  const field = { control: form.control, selectTextOnFocus: true, onSubmitEditing: form.submit };
  return (
    <>
      <ListGroup footer={t('walks.goal.hint')}>
        <TextField
          {...field}
          name="dailyMinutes"
          label={t('walks.goal.minutes')}
          inputMode="numeric"
        />
        <TextField
          {...field}
          name="dailyKm"
          label={t(`settings.units.${distanceUnit()}`)}
          inputMode="decimal"
        />
      </ListGroup>
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}
