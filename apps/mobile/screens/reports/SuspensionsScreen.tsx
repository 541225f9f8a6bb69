import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { EmptyView } from '@/components/ui/StatusViews';
import { liftSuspension, useSuspendedMembers } from '@/hooks/reports/use-moderation';
import { showFailure } from '@/stores/toast-store';

function SuspendedMembers(): ReactNode {
  const { t } = useTranslation();
  const query = useSuspendedMembers();
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={({ item }) => (
        <Panel>
          <ListRow
            glyph="account-cancel-outline"
            label={item.username ?? ''}
            trailing={
              <ActionButton
                isCompact
                look="plain"
                label={t('reports.suspended.lift')}
                spokenLabel={t('reports.suspended.liftFor', { username: item.username })}
                onPress={() => liftSuspension(item).catch(showFailure)}
              />
            }
          />
        </Panel>
      )}
      empty={<EmptyView glyph="account-check-outline" message={t('reports.suspended.empty')} />}
    />
  );
}

export function SuspensionsScreen(): ReactNode {
  return (
    <ModeratorsOnly>
      <SuspendedMembers />
    </ModeratorsOnly>
  );
}
