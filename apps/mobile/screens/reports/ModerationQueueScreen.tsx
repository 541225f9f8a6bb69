import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatterCard } from '@/components/reports/MatterCard';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { PagedList } from '@/components/ui/PagedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useOpenMatters } from '@/hooks/reports/use-moderation';

function Queue(): ReactNode {
  const { t } = useTranslation();
  const query = useOpenMatters();
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={({ item }) => <MatterCard matter={item} />}
      empty={
        <EmptyView
          glyph="check-circle-outline"
          title={t('reports.queue.emptyTitle')}
          message={t('reports.queue.empty')}
        />
      }
    />
  );
}

export function ModerationQueueScreen(): ReactNode {
  return (
    <ModeratorsOnly>
      <Queue />
    </ModeratorsOnly>
  );
}
