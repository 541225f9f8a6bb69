import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { distanceFigure, distanceUnit } from '@/lib/format';
import { paceText, stopwatchText } from '@/lib/walks/wording';
import { space } from '@/theme/tokens';

export function Figure({
  label,
  value,
  unit,
}: {
  label: string;
  value: string;
  unit?: string;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value} ${unit ?? ''}`.trim()}
      style={styles.figure}
    >
      <AppText variant="sectionLabel" tone="secondary">
        {label}
      </AppText>
      <View style={styles.reading}>
        <AppText variant="metric">{value}</AppText>
        {unit ? (
          <AppText variant="footnote" tone="secondary">
            {unit}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function WalkMetrics({ seconds, metres }: { seconds: number; metres: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Figure label={t('walks.metrics.time')} value={stopwatchText(seconds)} />
      <Figure
        label={t('walks.metrics.distance')}
        value={distanceFigure(metres)}
        unit={distanceUnit()}
      />
      <Figure
        label={t('walks.metrics.pace')}
        value={paceText(seconds, metres)}
        unit={`/${distanceUnit()}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  figure: { minWidth: 72 },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
