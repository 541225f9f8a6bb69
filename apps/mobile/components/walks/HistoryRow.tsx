import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useWalkDogs } from '@/hooks/walks/use-walk-dogs';
import type { HistoryEntry } from '@/hooks/walks/use-walk-history';
import { distanceFigure, distanceUnit } from '@/lib/format';
import { walkDateText } from '@/lib/walks/wording';
import { RouteSketch } from './RouteSketch';

export function HistoryRow({ walk }: { walk: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    t('walks.history.totals', {
      minutes: Math.floor(walk.durationSec / 60),
      distance: distanceFigure(walk.distanceM),
      unit: distanceUnit(),
    }),
    useWalkDogs(walk.dogIds)
      .map((dog) => dog.name)
      .join(', '),
    walk.unsent && t(walk.unsent.isRefused ? 'walks.history.refused' : 'walks.history.waiting'),
  ];
  return (
    <Panel>
      <ListRow
        leading={<RouteSketch route={[walk.sketch]} side={48} />}
        label={walkDateText(walk.startedAt)}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('PastWalk', { id: walk.id })}
      />
    </Panel>
  );
}
