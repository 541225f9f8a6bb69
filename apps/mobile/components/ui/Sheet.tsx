import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';

/**
 * A dialog at the foot of the screen; mount it to open it. Keep a form's state in a component
 * inside it: a portal passes new props on late, which makes a phone's caret jump.
 */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.placement}
        contentContainerStyle={styles.frame}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: palette.background, borderColor: palette.hairline },
          ]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <GlyphButton
              glyph="close"
              tone="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', padding: space.sm },
  frame: { maxHeight: '92%', borderRadius: corner.sheet },
  sheet: {
    flexShrink: 1,
    borderRadius: corner.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    padding: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
