import type { VenueCategory } from '@pet-friends/core/venue-kinds';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Photo } from '@/components/ui/Photo';
import { corner } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { CATEGORY_GLYPHS } from './category-glyphs';

interface VenueArtworkProps {
  venue: { category: VenueCategory; photoRefs?: string[] };
  style: StyleProp<ViewStyle>;
}

/** The cover photo, or the category's glyph on a sun and a hill in its colour. */
export function VenueArtwork({
  venue: { category, photoRefs },
  style,
}: VenueArtworkProps): ReactNode {
  const colour = usePalette().category[category];
  const fixedHeight = StyleSheet.flatten(style)?.height;
  const [measured, setMeasured] = useState(0);
  const height = typeof fixedHeight === 'number' ? fixedHeight : measured;
  const tint = { backgroundColor: `${colour}24` };
  const cover = photoRefs?.[0];
  return (
    <View
      aria-hidden
      style={[styles.ground, tint, style]}
      onLayout={
        fixedHeight ? undefined : ({ nativeEvent }) => setMeasured(nativeEvent.layout.height)
      }
    >
      <View style={[styles.sun, tint]} />
      <View style={[styles.hill, tint]} />
      {height > 0 && (
        <Glyph name={CATEGORY_GLYPHS[category]} size={Math.round(height * 0.42)} colour={colour} />
      )}
      {cover ? (
        <Photo mediaKey={cover} size="thumb" alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sun: {
    position: 'absolute',
    top: '-14%',
    right: '-12%',
    width: '46%',
    aspectRatio: 1,
    borderRadius: corner.round,
  },
  hill: {
    position: 'absolute',
    top: '72%',
    left: '-45%',
    width: '150%',
    aspectRatio: 1,
    borderRadius: corner.round,
  },
});
