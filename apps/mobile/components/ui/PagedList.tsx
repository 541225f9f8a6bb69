import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeFailure } from '@/lib/failure';
import { space } from '@/theme/tokens';
import { Notice } from './Notice';
import { QueryView } from './QueryView';
import { LoadingView } from './StatusViews';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  ref?: Ref<FlatList<Item>>;
  empty: ReactElement;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  empty,
  contentContainerStyle,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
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
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isError &&
        void query.fetchNextPage()
      }
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer || null}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + space.lg },
        contentContainerStyle,
      ]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
