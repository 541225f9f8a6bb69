import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/lib/failure';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { SpacedList, type SpacedListProps } from './SpacedList';
import { LoadingView } from './StatusViews';

interface PagedListProps<Item> extends Omit<SpacedListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  empty: ReactElement;
  /** What else a pull renews. */
  onPull?: () => unknown;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  empty,
  onPull,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    onPull?.();
    await query.refetch();
    setIsPulled(false);
  }

  const footer = query.isFetchNextPageError ? (
    <Notice
      message={describeFailure(query.error)}
      action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
    />
  ) : (
    query.isFetchingNextPage && <LoadingView />
  );
  return (
    <SpacedList
      data={items}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReachedThreshold={2}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isError &&
        void query.fetchNextPage()
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer || null}
      {...list}
    />
  );
}
