import type { VenueSummary } from '@pet-friends/contracts/venue-cards';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Photo } from '@/components/ui/Photo';
import { usePalette } from '@/theme/use-palette';
import { KIND_GLYPHS } from './category-glyphs';

/** A venue's cover photo, or else its kind's glyph in its category's colour. */
export function VenueMark({ venue, side }: { venue: VenueSummary; side: number }): ReactNode {
  const palette = usePalette();
  const [cover] = venue.photoRefs;
  const box = { width: side, height: side, borderRadius: side / 4 };
  if (cover) return <Photo mediaKey={cover} size="thumb" alt="" style={box} />;
  const colour = palette.category[venue.category];
  return (
    <View
      style={[styles.tile, box, { backgroundColor: `${colour}${palette.isDark ? '2e' : '1a'}` }]}
    >
      <Glyph name={KIND_GLYPHS[venue.kind]} size={Math.round(side * 0.56)} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
