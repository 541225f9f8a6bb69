import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { VenueLinkCard } from '@/components/sharing/VenueLinkCard';
import { AppText } from '@/components/ui/AppText';
import { findVenueLink } from '@/lib/venues/links';
import { corner, pressedLook, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface BubbleProps {
  text: string;
  isOwn: boolean;
  /** The time, or how far the sending has come. */
  note: string;
  look?: 'removed' | 'refused';
  onPress?: () => void;
}

function TextBubble({ text, isOwn, note, look, onPress }: BubbleProps): ReactNode {
  const palette = usePalette();
  const isFilled = isOwn && !look;
  const frame = [
    styles.bubble,
    isOwn ? styles.own : styles.theirs,
    { backgroundColor: isFilled ? palette.blue : palette.card },
  ];
  const quietTone = isFilled ? 'onColour' : 'secondary';
  const content = (
    <>
      <AppText
        selectable={!onPress}
        tone={isFilled ? 'onColour' : look === 'removed' ? 'secondary' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
      <AppText variant="caption" tone={look === 'refused' ? 'red' : quietTone} style={styles.note}>
        {note}
      </AppText>
    </>
  );
  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [frame, pressed && pressedLook]}
    >
      {content}
    </Pressable>
  );
}

/** A link to a venue leaves the text, and becomes a card beneath it. */
export function Bubble(props: BubbleProps): ReactNode {
  const link = findVenueLink(props.text);
  return (
    <>
      <TextBubble {...props} text={link?.rest || props.text} />
      {link && <VenueLinkCard link={link} isOwn={props.isOwn} />}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
  text: { maxWidth: '100%' },
  note: { alignSelf: 'flex-end' },
});
