import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps, type ViewStyle } from 'react-native';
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
  /** What else a pull renews. */
  onPull?: () => unknown;
}

/** An endless list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  empty,
  onPull,
  renderItem,
  contentContainerStyle,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    onPull?.();
    await query.refetch();
    setIsPulled(false);
  }

  // The space between rows must be part of them. Where the edge of its window falls in a true gap,
  // FlatList finds no row there, and mounts the whole list.
  const { gap, ...content } = StyleSheet.flatten<ViewStyle>([
    styles.content,
    { paddingBottom: bottom + space.lg },
    contentContainerStyle,
  ]);
  const spaced = { paddingBottom: gap as number };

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
      renderItem={(row) => <View style={spaced}>{renderItem?.(row)}</View>}
      keyExtractor={(item) => item.id}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReachedThreshold={2}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchingNextPage &&
        !query.isError &&
        void query.fetchNextPage()
      }
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={footer || null}
      ListHeaderComponentStyle={spaced}
      contentContainerStyle={content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
