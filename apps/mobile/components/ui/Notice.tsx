import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsCramped, useIsNarrow } from '@/hooks/use-is-narrow';
import { size, space, type Tone } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Panel } from './Panel';

interface NoticeProps {
  message: string;
  glyph?: GlyphName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A banner within a screen. */
export function Notice({
  message,
  glyph = 'information-outline',
  tone = 'secondary',
  action,
  style,
}: NoticeProps): ReactNode {
  const hasGlyph = !useIsNarrow() || !action;
  const isStacked = useIsCramped() && action !== undefined;
  return (
    <Panel role="status" style={[styles.notice, !isStacked && styles.row, style]}>
      {hasGlyph && <Glyph name={glyph} size={20} tone={tone} />}
      <AppText variant="footnote" style={isStacked ? styles.above : styles.message}>
        {message}
      </AppText>
      {action && (
        <ActionButton {...action} look="plain" isCompact style={!isStacked && styles.action} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: size.target, paddingHorizontal: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  above: { paddingTop: space.sm },
  message: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
