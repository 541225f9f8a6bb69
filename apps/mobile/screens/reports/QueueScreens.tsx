import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatterList } from '@/components/reports/MatterList';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { EmptyView } from '@/components/ui/StatusViews';

export function ModerationQueueScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.queue' });
  return (
    <ModeratorsOnly>
      <MatterList
        status="open"
        empty={
          <EmptyView glyph="check-circle-outline" title={t('emptyTitle')} message={t('empty')} />
        }
      />
    </ModeratorsOnly>
  );
}

export function DecidedReportsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ModeratorsOnly>
      <MatterList
        status="decided"
        empty={<EmptyView glyph="history" message={t('reports.decided.empty')} />}
      />
    </ModeratorsOnly>
  );
}
