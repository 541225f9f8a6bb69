import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/tokens';

export type SpacedListProps<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** A screen's list of cards, clear of the home bar. */
export function SpacedList<Item extends { id: string }>({
  renderItem,
  contentContainerStyle,
  ...list
}: SpacedListProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The space between rows must be part of them. Where the edge of its window falls in a true gap,
  // FlatList finds no row there, and mounts the whole list.
  const { gap, ...content } = StyleSheet.flatten<ViewStyle>([
    styles.content,
    { paddingBottom: bottom + space.lg },
    contentContainerStyle,
  ]);
  const spaced = { paddingBottom: gap as number };
  return (
    <FlatList
      renderItem={(row) => <View style={spaced}>{renderItem?.(row)}</View>}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={spaced}
      contentContainerStyle={content}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
