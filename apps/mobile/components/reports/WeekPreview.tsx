import type { HoursPreview } from '@pet-friends/contracts/desk';
import { weekFrom } from '@pet-friends/core/hours';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { describeFailure } from '@/lib/failure';
import { dayText } from '@/lib/format';
import { describeDay } from '@/lib/venues/describe-hours';
import { space } from '@/theme/tokens';

interface WeekPreviewProps {
  preview: HoursPreview | undefined;
  error: unknown;
}

/** The coming week as members would see it. */
export function WeekPreview({ preview, error }: WeekPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  if (error || !preview?.hours) {
    return (
      <AppText variant="footnote" tone={error ? 'orange' : 'secondary'} style={styles.week}>
        {error ? describeFailure(error) : t('common.loading')}
      </AppText>
    );
  }
  return (
    <View role="list" aria-label={t('reports.venue.week')} style={styles.week}>
      {weekFrom(preview.hours, preview.timeZone, now).map(({ day, spans }) => (
        <View key={day} role="listitem" accessible style={styles.day}>
          <AppText variant="detail" tone="secondary">
            {dayText(day)}
          </AppText>
          <AppText variant="detail" style={styles.spans}>
            {describeDay(spans)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.xs, padding: space.lg },
  day: { flexDirection: 'row', gap: space.md },
  spans: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
