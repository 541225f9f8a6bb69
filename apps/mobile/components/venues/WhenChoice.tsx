import type { LocalTime } from '@pet-friends/core/zoned-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldRow } from '@/components/ui/FieldRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Select } from '@/components/ui/Select';
import { useOutingTime } from '@/hooks/venues/use-outing-time';
import { clockText, dayText } from '@/lib/format';
import { changeFilters, useVenueSearchChoices } from '@/stores/venue-search-store';
import { space } from '@/theme/tokens';

const DAYS_OFFERED = 14;
const HALF_HOURS = Array.from({ length: 48 }, (_, index) => ({
  value: String(index * 30),
  label: clockText(index * 30),
}));

export function WhenChoice({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { when, today } = useOutingTime();
  const [draft, setDraft] = useState<LocalTime>(when ?? { day: today, minute: 12 * 60 });

  function choose(chosen: LocalTime | null): void {
    useVenueSearchChoices.setState({ when: chosen });
    if (chosen) changeFilters({ openNow: true });
    onDone();
  }

  return (
    <>
      <View role="radiogroup" style={styles.days}>
        {Array.from({ length: DAYS_OFFERED }, (_, ahead) => today + ahead).map((day) => (
          <ChoiceChip
            key={day}
            role="radio"
            label={day === today ? t('venues.when.today') : dayText(day, true)}
            isSelected={day === draft.day}
            onPress={() => setDraft({ ...draft, day })}
          />
        ))}
      </View>
      <ListGroup>
        <FieldRow label={t('venues.when.time')} problem={undefined}>
          <Select
            label={t('venues.when.time')}
            value={String(draft.minute)}
            options={HALF_HOURS}
            onChange={(minute) => setDraft({ ...draft, minute: Number(minute) })}
          />
        </FieldRow>
      </ListGroup>
      <ActionButton label={t('venues.when.show')} onPress={() => choose(draft)} />
      <ActionButton look="quiet" label={t('venues.when.now')} onPress={() => choose(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
