import { MAX_VENUE_PHOTOS, type VenuePhoto } from '@pet-friends/contracts/venues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { usePhotoAdder } from '@/hooks/media/use-photo-adder';
import type { GrowingList } from '@/hooks/venues/use-growing-lists';
import { addVenuePhoto } from '@/hooks/venues/venue-actions';
import { describeFailure } from '@/lib/failure';
import { corner, space } from '@/theme/tokens';

interface PhotosGroupProps {
  venueId: string;
  photos: GrowingList<VenuePhoto>;
  mayContribute: boolean;
  onOpen: (index: number) => void;
}

export function PhotosGroup({
  venueId,
  photos,
  mayContribute,
  onOpen,
}: PhotosGroupProps): ReactNode {
  const { t } = useTranslation();
  const adder = usePhotoAdder((key) => addVenuePhoto(venueId, key));
  const hasPhotos = photos.items.length > 0;
  if (!hasPhotos && !mayContribute) return null;
  return (
    <ListGroup title={hasPhotos ? t('venues.page.photos.title') : undefined}>
      {hasPhotos && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={photos.items}
          onEndReached={photos.loadMore}
          contentContainerStyle={styles.strip}
          renderItem={({ item, index }) => (
            <Tappable
              aria-label={t('venues.page.photos.numbered', { number: index + 1 })}
              onPress={() => onOpen(index)}
            >
              <Photo mediaKey={item.key} size="thumb" alt="" style={styles.thumb} />
            </Tappable>
          )}
        />
      )}
      {adder.error && (
        <ListRow glyph="alert-circle-outline" tone="red" label={describeFailure(adder.error)} />
      )}
      {mayContribute && (
        <ActionButton
          look="plain"
          glyph="camera-plus-outline"
          label={t('venues.page.photos.add')}
          isBusy={adder.isPending}
          onPress={() => adder.mutate(MAX_VENUE_PHOTOS)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, padding: space.md },
  thumb: { width: 96, height: 96, borderRadius: corner.tile },
});
