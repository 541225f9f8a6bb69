import { MINUTE_MS } from '@pet-friends/core/time';
import { progressToday, type DailyGoal } from '@pet-friends/core/walk-goal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/use-now';
import type { HistoryEntry } from '@/hooks/walks/use-walk-history';
import { distanceFigure, distanceUnit } from '@/lib/format';
import { goalAsTyped } from '@/lib/walks/goal-form';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { GoalEditor } from './GoalEditor';
import { Figure } from './WalkMetrics';

const RING = { size: 124, width: 13 };

export function TodayCard({ goal, walks }: { goal: DailyGoal; walks: HistoryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isEditing, setIsEditing] = useState(false);
  const walked = walks.map((walk) => ({ ...walk, startedAt: Date.parse(walk.startedAt) }));
  const { minutes, metres, percent } = progressToday(goal, walked, useNow(MINUTE_MS));
  const shown = { ...goalAsTyped(goal), unit: distanceUnit() };

  return (
    <>
      <ListGroup>
        <View style={styles.today}>
          <View
            accessible
            role="progressbar"
            aria-label={t('walks.today.ring')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
          >
            <CircularProgress
              {...RING}
              fill={percent}
              rotation={0}
              lineCap="round"
              tintColor={palette.green}
              backgroundColor={palette.fill}
            >
              {() => (
                <>
                  <AppText variant="metric" maxFontSizeMultiplier={1.1}>
                    {t('walks.today.percent', { percent })}
                  </AppText>
                  <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
                    {t('walks.today.label')}
                  </AppText>
                </>
              )}
            </CircularProgress>
          </View>
          <View style={styles.figures}>
            <Figure
              label={t('walks.metrics.time')}
              value={String(minutes)}
              unit={t('walks.today.ofMinutes', shown)}
            />
            <Figure
              label={t('walks.metrics.distance')}
              value={distanceFigure(metres)}
              unit={t('walks.today.ofDistance', shown)}
            />
          </View>
        </View>
        <ListRow
          glyph="flag-outline"
          label={t('walks.goal.title')}
          value={t('walks.goal.summary', shown)}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && (
        <Sheet title={t('walks.goal.title')} onClose={() => setIsEditing(false)}>
          <GoalEditor goal={goal} onSaved={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  today: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  figures: { flex: 1, gap: space.md },
});
