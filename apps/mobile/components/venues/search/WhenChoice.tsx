import { DAY_MINUTES, type LocalTime } from '@pet-friends/core/zoned-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipGroup } from '@/components/ui/ChipRow';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldRow } from '@/components/ui/FieldRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Select } from '@/components/ui/Select';
import { useOutingTime } from '@/hooks/venues/use-search-query';
import { clockText, dayText } from '@/lib/format';
import { endPlan, planFor } from '@/stores/venue-search-store';

const DAYS_OFFERED = 14;
const STEP_MINUTES = 30;
const TIMES = Array.from({ length: DAY_MINUTES / STEP_MINUTES }, (_, step) => step * STEP_MINUTES);

/** Offers only times that are still to come at the place. */
export function WhenChoice({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { when, localNow } = useOutingTime();
  const timesOn = (day: number): number[] =>
    TIMES.filter((minute) => day > localNow.day || minute > localNow.minute);
  const firstDay = localNow.day + (timesOn(localNow.day).length > 0 ? 0 : 1);
  const [wish, setWish] = useState<LocalTime>(when ?? { day: firstDay, minute: 12 * 60 });
  const day = Math.max(wish.day, firstDay);
  const times = timesOn(day);
  const minute = Math.max(wish.minute, times[0] ?? 0);

  function choose(chosen: LocalTime | null): void {
    if (chosen) planFor(chosen);
    else endPlan();
    onDone();
  }

  return (
    <>
      <ChipGroup role="radiogroup">
        {Array.from({ length: DAYS_OFFERED }, (_, ahead) => firstDay + ahead).map((one) => (
          <ChoiceChip
            key={one}
            role="radio"
            label={one === localNow.day ? t('venues.when.today') : dayText(one, true)}
            isSelected={one === day}
            onPress={() => setWish({ ...wish, day: one })}
          />
        ))}
      </ChipGroup>
      <ListGroup>
        <FieldRow label={t('venues.when.time')} problem={undefined}>
          <Select
            label={t('venues.when.time')}
            value={String(minute)}
            options={times.map((one) => ({ value: String(one), label: clockText(one) }))}
            onChange={(one) => setWish({ day, minute: Number(one) })}
          />
        </FieldRow>
      </ListGroup>
      <ActionButton label={t('venues.when.show')} onPress={() => choose({ day, minute })} />
      <ActionButton look="quiet" label={t('venues.when.now')} onPress={() => choose(null)} />
    </>
  );
}
