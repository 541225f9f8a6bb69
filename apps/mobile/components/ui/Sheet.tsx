import { useIsFocused } from '@react-navigation/native';
import { Activity, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { confirmDiscard, SheetGuard } from '@/hooks/use-discard-guard';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { RevealingScrollView } from './RevealingScrollView';

/**
 * A dialog at the foot of the screen; mount it to open it. Keep a form's state in a component
 * inside it: a portal passes new props on late, which makes a phone's caret jump.
 */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void; footer?: ReactNode }>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isScreenOnTop = useIsFocused();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  async function leave(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  return (
    <Portal>
      {/* A portal lies over every screen, so it steps aside, with its input, for the next one. */}
      <Activity mode={isScreenOnTop ? 'visible' : 'hidden'}>
        <Modal
          visible
          onDismiss={leave}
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
                onPress={leave}
              />
            </View>
            <RevealingScrollView contentContainerStyle={styles.content}>
              <SheetGuard value={setHasUnsavedInput}>{children}</SheetGuard>
            </RevealingScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </Modal>
      </Activity>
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
  title: { flex: 1, paddingVertical: space.sm },
  footer: { padding: space.lg, paddingTop: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
