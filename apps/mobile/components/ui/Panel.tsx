import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardShadow, corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export function Panel({ padded, style, ...rest }: ViewProps & { padded?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[styles.panel, { backgroundColor: palette.card }, padded && styles.padded, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: corner.card, overflow: 'hidden', ...cardShadow },
  padded: { padding: space.lg, gap: space.md },
});
