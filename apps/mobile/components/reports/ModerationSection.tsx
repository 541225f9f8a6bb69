import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsModerator, useOpenReportCount } from '@/hooks/reports/use-moderator';

function DeskRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOpenReportCount();
  return (
    <ListGroup title={t('reports.moderation')}>
      <ListRow
        glyph="flag-outline"
        label={t('reports.queue.title')}
        value={count === undefined ? undefined : t('reports.queue.count', { count })}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
      <ListRow
        glyph="history"
        label={t('reports.decided.title')}
        onPress={() => navigation.navigate('DecidedReports')}
      />
      <ListRow
        glyph="account-cancel-outline"
        label={t('reports.suspended.title')}
        onPress={() => navigation.navigate('Suspensions')}
      />
      <ListRow
        glyph="information-outline"
        label={t('reports.overview.title')}
        onPress={() => navigation.navigate('Overview')}
      />
    </ListGroup>
  );
}

export function ModerationSection(): ReactNode {
  return useIsModerator() ? <DeskRows /> : null;
}
