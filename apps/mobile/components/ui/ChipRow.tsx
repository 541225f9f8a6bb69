import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme/tokens';

/** Chips on one line, which scrolls. */
export function ChipRow({
  children,
  ref,
}: PropsWithChildren<{ ref?: Ref<ScrollView> }>): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
