import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/theme/tokens';
import { RevealingScrollView } from './RevealingScrollView';

/** A screen's scrolling body. `isBare` is for one with no header above it. */
export function ScrollPage({
  isBare,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & { isBare?: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const clearance = {
    paddingTop: isBare ? top + space.xl : space.lg,
    paddingBottom: bottom + space.xxl,
  };
  return (
    <RevealingScrollView
      contentContainerStyle={[styles.content, clearance, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg },
});
