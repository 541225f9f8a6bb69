import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTapHold } from '@/stores/tap-store';
import { size } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

function TapShield(): ReactNode {
  return useTapHold().isHeld && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Keeps every screen above the keyboard and, in a wide window, in a centred column. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.window, { backgroundColor: palette.background }]}
    >
      <View style={[styles.column, { boxShadow: `0 0 0 1px ${palette.hairline}` }]}>
        {children}
        <TapShield />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
});
