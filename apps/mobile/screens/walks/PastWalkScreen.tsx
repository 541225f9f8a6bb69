import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { RouteMap } from '@/components/walks/RouteMap';
import { UnsentNotice } from '@/components/walks/UnsentNotice';
import { WalkCompany } from '@/components/walks/WalkCompany';
import { WalkMetrics } from '@/components/walks/WalkMetrics';
import { usePastWalk } from '@/hooks/walks/use-past-walk';
import { deleteWalk } from '@/hooks/walks/walk-actions';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { walkDateText } from '@/lib/walks/wording';
import type { WithParams } from '@/navigation/route';
import { space } from '@/theme/tokens';

export function PastWalkScreen({ route }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const past = usePastWalk(route.params.id);
  return (
    <QueryView query={past}>
      {(walk) => (
        <ScrollPage>
          <Panel padded style={styles.summary}>
            <WalkCompany dogIds={walk.dogIds} detail={walkDateText(walk.startedAt)} />
            <WalkMetrics seconds={walk.durationSec} metres={walk.distanceM} />
          </Panel>
          <Panel style={styles.map}>
            <RouteMap route={walk.route} />
          </Panel>
          {past.unsent && <UnsentNotice write={past.unsent} />}
          <ActionButton
            look="plain"
            tone="red"
            label={t('walks.delete.button')}
            onPress={() => deleteWalk(walk.id, past.unsent, leave)}
          />
        </ScrollPage>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg },
  map: { height: 360, justifyContent: 'center', overflow: 'hidden' },
});
