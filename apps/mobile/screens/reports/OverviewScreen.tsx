import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useOverview } from '@/hooks/reports/use-moderation';
import { LOCALE, momentText } from '@/lib/format';

function Figures(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.overview' });
  return (
    <QueryView query={useOverview()}>
      {({ members, activeThisWeek, venues, confirmedVenues, lastImportAt }) => (
        <ScrollPage>
          <ListGroup>
            <ListRow label={t('members')} value={members.toLocaleString(LOCALE)} />
            <ListRow label={t('active')} value={activeThisWeek.toLocaleString(LOCALE)} />
          </ListGroup>
          <ListGroup>
            <ListRow label={t('venues')} value={venues.toLocaleString(LOCALE)} />
            <ListRow
              label={t('confirmed')}
              value={(confirmedVenues / (venues || 1)).toLocaleString(LOCALE, { style: 'percent' })}
            />
            <ListRow
              label={t('lastImport')}
              value={lastImportAt ? momentText(lastImportAt) : t('noImport')}
            />
          </ListGroup>
        </ScrollPage>
      )}
    </QueryView>
  );
}

export function OverviewScreen(): ReactNode {
  return (
    <ModeratorsOnly>
      <Figures />
    </ModeratorsOnly>
  );
}
