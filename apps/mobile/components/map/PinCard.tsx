import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { ActionButton } from '@/components/ui/ActionButton';
import { VenueCard } from '@/components/venues/VenueCard';
import { useDirections } from '@/hooks/venues/use-directions';
import { useSearchQuery } from '@/hooks/venues/use-search-query';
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

function DirectionsButton({ venue }: { venue: ListedVenue }): ReactNode {
  const { t } = useTranslation();
  const showDirections = useDirections(venue);
  return (
    <ActionButton
      isCompact
      glyph="directions"
      label={t('venues.page.actions.directions')}
      onPress={showDirections}
      style={styles.directions}
    />
  );
}

const GRABBER_HEIGHT = 20;

interface PinCardProps {
  /** Several where they share a spot. */
  venues: ListedVenue[];
  mapHeight: number;
  onHeight: (points: number) => void;
  onClose: () => void;
}

/** The chosen pin's venue, at the foot of the map. Dragging it down puts it away. */
export function PinCard({ venues, mapHeight, onHeight, onClose }: PinCardProps): ReactNode {
  const { at, plannedAt } = useSearchQuery();
  const { height } = useWindowDimensions();
  const [ownHeight, setOwnHeight] = useState(0);
  const maxHeight = mapHeight - GRABBER_HEIGHT;
  const isCutShort = ownHeight > maxHeight - 1;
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
      <BottomSheetView
        style={{ maxHeight }}
        onLayout={({ nativeEvent: { layout } }) => {
          setOwnHeight(layout.height);
          onHeight(layout.height + GRABBER_HEIGHT);
        }}
      >
        <ScrollView
          scrollEnabled={venues.length > 1 || isCutShort}
          style={{ maxHeight: venues.length > 1 ? height / 3.5 : undefined }}
        >
          {venues.map((venue) => (
            <VenueCard key={venue.id} venue={venue} at={at} plannedAt={plannedAt} />
          ))}
        </ScrollView>
        {venues.length === 1 && venues[0] && <DirectionsButton venue={venues[0]} />}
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
  directions: { marginHorizontal: space.md, marginBottom: space.md },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: space.sm,
    borderRadius: corner.round,
  },
});
