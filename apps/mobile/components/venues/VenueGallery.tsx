import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { corner, size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { VenueHeroMap } from './VenueHeroMap';

const GALLERY_HEIGHT = 300;

interface VenueGalleryProps {
  venue: KnownVenue;
  keys: string[];
  hasMore: boolean;
  onOpen: (index: number) => void;
  onEndReached: () => void;
}

/** The page's hero: members' photos to swipe through or, with none, the venue's own map. */
export function VenueGallery({
  venue,
  keys,
  hasMore,
  onOpen,
  onEndReached,
}: VenueGalleryProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, size.column);
  const [shown, setShown] = useState(0);
  if (keys.length === 0) return <VenueHeroMap venue={venue} />;
  return (
    <View style={styles.gallery}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={keys}
        keyExtractor={(key, index) => `${index}-${key}`}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_keys, index) => ({ index, length: width, offset: index * width })}
        onScroll={({ nativeEvent }) =>
          setShown(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
        }
        onEndReached={onEndReached}
        renderItem={({ item, index }) => (
          <Tappable
            aria-label={t('venues.page.photos.open', { number: index + 1 })}
            onPress={() => onOpen(index)}
          >
            <Photo
              mediaKey={item}
              size="card"
              alt=""
              transition={150}
              style={{ width, height: GALLERY_HEIGHT }}
            />
          </Tappable>
        )}
      />
      <LinearGradient
        colors={[`${palette.background}00`, palette.background]}
        style={styles.fade}
      />
      {keys.length > 1 && (
        <View aria-hidden style={[styles.counter, { backgroundColor: palette.card }]}>
          <AppText variant="caption" strong>
            {t('venues.page.photos.position', {
              number: Math.min(shown + 1, keys.length),
              total: `${keys.length}${hasMore ? '+' : ''}`,
            })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { height: GALLERY_HEIGHT, overflow: 'hidden' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    right: space.lg,
    bottom: space.xl,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    pointerEvents: 'none',
  },
});
