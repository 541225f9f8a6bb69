import type { QueueQuery } from '@pet-friends/contracts/reports';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ViewToken } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import { useMatters } from '@/hooks/reports/use-moderation';
import { MatterCard } from './MatterCard';

interface MatterListProps {
  status: QueueQuery['status'];
  empty: ReactElement;
}

export function MatterList({ status, empty }: MatterListProps): ReactNode {
  const query = useMatters(status);
  const [idsInView, setIdsInView] = useState<string[]>([]);
  // The list refuses a callback that changes.
  const [noteView] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken[] }): void =>
        setIdsInView(viewableItems.map(({ key }) => key)),
  );
  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      extraData={idsInView}
      onViewableItemsChanged={noteView}
      renderItem={({ item }) => <MatterCard matter={item} isInView={idsInView.includes(item.id)} />}
      empty={empty}
    />
  );
}
