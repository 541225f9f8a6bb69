import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { corner, size, space, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface ListRowProps {
  label: string;
  /** A second line. */
  detail?: string;
  /** A last line, in orange. */
  caution?: string;
  /** Shown at the right, or last where the text is large. */
  value?: string;
  glyph?: GlyphName;
  /** In place of the glyph's tile. */
  leading?: ReactNode;
  /** In place of the chevron. It may be a control only where the row itself is none. */
  trailing?: ReactNode;
  tone?: Tone;
  /** Where it differs from the label's. */
  glyphTone?: Tone;
  /** Makes the row one of several choices. */
  isChosen?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  detail,
  caution,
  value,
  glyph,
  leading,
  trailing,
  tone,
  glyphTone = tone,
  isChosen,
  onPress,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const isCramped = useIsCramped();
  const isChoice = isChosen !== undefined;
  const mark = isChoice ? (
    <Glyph
      name={isChosen ? 'check-circle' : 'circle-outline'}
      tone={isChosen ? 'blue' : 'secondary'}
    />
  ) : (
    onPress && !tone && <Glyph name="chevron-right" size={20} tone="secondary" />
  );
  const valueText = value ? (
    <AppText variant="detail" tone="secondary" style={!isCramped && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading}
      {glyph && !isCramped && (
        <View style={[styles.tile, { backgroundColor: palette.fill }]}>
          <Glyph name={glyph} size={18} tone={glyphTone} />
        </View>
      )}
      <View style={styles.text}>
        <AppText tone={tone}>{label}</AppText>
        {detail ? (
          <AppText variant="footnote" tone="secondary">
            {detail}
          </AppText>
        ) : null}
        {caution ? (
          <AppText variant="footnote" tone="orange">
            {caution}
          </AppText>
        ) : null}
        {isCramped && valueText}
      </View>
      {!isCramped && valueText}
      {trailing ?? mark}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isChosen}
      aria-label={[label, detail, caution, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: corner.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
