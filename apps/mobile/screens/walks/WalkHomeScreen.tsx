import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupLabel } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { HistoryRow } from '@/components/walks/HistoryRow';
import { TodayCard } from '@/components/walks/TodayCard';
import { WalkStarter } from '@/components/walks/WalkStarter';
import { WalkUnderWay } from '@/components/walks/WalkUnderWay';
import { useDailyGoal } from '@/hooks/walks/use-daily-goal';
import { useWalkHistory } from '@/hooks/walks/use-walk-history';
import { dismissOverdueNotice, useLiveWalk } from '@/stores/live-walk-store';
import { space } from '@/theme/tokens';

function LiveOrReady(): ReactNode {
  const walk = useLiveWalk((live) => live.walk);
  return walk ? <WalkUnderWay walk={walk} /> : <WalkStarter />;
}

export function WalkHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goal = useDailyGoal();
  const { query, walks, hasHidden } = useWalkHistory();
  const overdue = useLiveWalk((live) => live.overdue);

  const header = (
    <View style={styles.header}>
      {overdue && (
        <Notice
          glyph="timer-alert-outline"
          tone="orange"
          message={t(`walks.overdue.${overdue}`)}
          action={{ label: t('common.dismiss'), onPress: dismissOverdueNotice }}
        />
      )}
      {goal.data && query.data ? (
        <TodayCard goal={goal.data} walks={walks} />
      ) : (
        <Panel style={styles.todayToCome}>
          <QueryView<unknown> query={goal.data ? query : goal}>{() => null}</QueryView>
        </Panel>
      )}
      <LiveOrReady />
      <GroupLabel>{t('walks.history.title')}</GroupLabel>
    </View>
  );
  const toPlans = {
    label: t('walks.history.seePlans'),
    onPress: () => navigation.navigate('Paywall', { reason: 'history' }),
  };
  return (
    <PagedList
      query={query}
      items={walks}
      renderItem={({ item }) => <HistoryRow walk={item} />}
      ListHeaderComponent={header}
      empty={
        hasHidden ? <View /> : <Notice glyph="paw-outline" message={t('walks.history.empty')} />
      }
      {...(hasHidden && {
        ListFooterComponent: (
          <Notice glyph="lock-outline" message={t('walks.history.hidden')} action={toPlans} />
        ),
      })}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  // As tall as the card, so that Start does not move under the thumb.
  todayToCome: { minHeight: 207 },
  list: { gap: space.sm },
});
