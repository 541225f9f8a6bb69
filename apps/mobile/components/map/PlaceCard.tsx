import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ListedVenue } from '@pet-friends/contracts/venues';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VenueCard } from '@/components/venues/VenueCard';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { FLOATING_SHADOW } from './MapMarks';

/** The chosen pin's place, at the foot of the map. Dragging it down puts it away. */
export function PlaceCard({
  venue,
  onClose,
}: {
  venue: ListedVenue;
  onClose: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      // Otherwise a screen reader gets one slider in place of the card.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundStyle={[styles.sheet, FLOATING_SHADOW, { backgroundColor: palette.card }]}
      handleIndicatorStyle={{ backgroundColor: palette.hairline }}
    >
      <BottomSheetView style={styles.content}>
        <VenueCard venue={venue} />
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: 0, borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  content: { paddingBottom: space.sm },
});
