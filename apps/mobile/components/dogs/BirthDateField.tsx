import type { DogFields } from '@pet-friends/contracts/dogs';
import { LIMITS } from '@pet-friends/core/limits';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '@/components/ui/FieldRow';
import { Select } from '@/components/ui/Select';
import { space } from '@/theme/tokens';

const THIS_YEAR = new Date().getFullYear();

function numbered(
  count: number,
  labelOf: (number: number) => string,
): { value: string; label: string }[] {
  return Array.from({ length: count }, (_, index) => ({
    value: String(index + 1).padStart(2, '0'),
    label: labelOf(index + 1),
  }));
}

/** Three pickers, year first: month and day start at 1 January, so a year alone is enough. */
export function BirthDateField({ control }: { control: Control<DogFields> }): ReactNode {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [year = '', month = '01', day = '01'] = field.value.split('-');
  const set = (...parts: string[]): void => field.onChange(parts.join('-'));

  const years = Array.from({ length: LIMITS.dogAgeYears + 1 }, (_, age) => String(THIS_YEAR - age));
  const yearOptions = ['', ...years].map((value) => ({ value, label: value || t('dogs.year') }));
  const monthName = (number: number): string =>
    new Date(2000, number - 1, 15).toLocaleString(i18n.language, { month: 'short' });
  return (
    <FieldRow label={t('dogs.birthDate')} problem={fieldState.error?.message}>
      <View style={styles.parts}>
        <Select
          style={styles.part}
          label={t('dogs.year')}
          value={year}
          options={yearOptions}
          onChange={(picked) => set(picked, month, day)}
        />
        <Select
          style={styles.part}
          label={t('dogs.month')}
          value={month}
          options={numbered(12, monthName)}
          onChange={(picked) => set(year, picked, day)}
        />
        <Select
          style={styles.part}
          label={t('dogs.day')}
          value={day}
          options={numbered(31, String)}
          onChange={(picked) => set(year, month, picked)}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.lg },
  part: { flex: 1 },
});
