import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { hideToast, useToast } from '@/stores/toast-store';
import { corner, size } from '@/theme/tokens';

/** Shows what `showToast` says, above any open sheet. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  if (!toast) return null;
  return (
    <Portal key={toast.id}>
      <Snackbar
        visible
        role="status"
        duration={5000}
        onDismiss={hideToast}
        action={toast.action && { ...toast.action, contentStyle: styles.action }}
        wrapperStyle={styles.aboveTabs}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  aboveTabs: { bottom: 64 },
  toast: { borderRadius: corner.control },
  action: { minHeight: size.target },
});
