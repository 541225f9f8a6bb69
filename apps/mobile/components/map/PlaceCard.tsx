import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VenueCard } from '@/components/venues/VenueCard';
import { corner, floatingShadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

// The library's own background and handle are announced as sliders with no value.

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { card } = usePalette();
  return <View style={[style, styles.sheet, floatingShadow, { backgroundColor: card }]} />;
}

function Grabber(): ReactNode {
  const { hairline } = usePalette();
  return <View aria-hidden style={[styles.grabber, { backgroundColor: hairline }]} />;
}

/** The chosen pin's place, at the foot of the map. Dragging it down puts it away. */
export function PlaceCard({
  venue,
  onClose,
}: {
  venue: ListedVenue;
  onClose: () => void;
}): ReactNode {
  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      // Otherwise a screen reader gets one slider in place of the card.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Grabber}
    >
      <BottomSheetView style={styles.content}>
        <VenueCard venue={venue} />
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    pointerEvents: 'none',
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: space.md,
    borderRadius: corner.round,
  },
  content: { paddingBottom: space.sm },
});
