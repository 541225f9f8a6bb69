import type { VenuePhoto } from '@pet-friends/contracts/venues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import type { GrowingList } from '@/hooks/venues/use-growing-lists';
import { deleteVenuePhoto } from '@/hooks/venues/venue-actions';
import { dated } from '@/lib/venues/describe-fact';
import { askToConfirm } from '@/stores/question-store';
import { useSession } from '@/stores/session-store';
import { showFailure } from '@/stores/toast-store';
import { corner } from '@/theme/tokens';

interface PhotoSheetProps {
  venueId: string;
  photos: GrowingList<VenuePhoto>;
  index: number;
  /** Another photo's index, or nothing to close. */
  onShow: (index?: number) => void;
  onReport: (id: string) => void;
}

/** One photo, uncropped, with who added it. */
export function PhotoSheet({
  venueId,
  photos,
  index,
  onShow,
  onReport,
}: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useSession((session) => session.memberId);
  const photo = photos.items[index];
  if (!photo) return null;
  const title = t('venues.page.photos.numbered', { number: index + 1 });
  const left = photos.items.length - index - 1;

  function showNext(): void {
    if (left <= 2) photos.loadMore();
    if (left > 0) onShow(index + 1);
  }

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('venues.page.photos.removeQuestion'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    onShow();
    await deleteVenuePhoto(venueId, id).catch(showFailure);
  }

  function report(id: string): void {
    onShow();
    onReport(id);
  }

  return (
    <Sheet title={title} onClose={() => onShow()}>
      <Photo
        mediaKey={photo.key}
        size="card"
        alt={title}
        contentFit="contain"
        style={styles.photo}
      />
      <View style={styles.steps}>
        <GlyphButton
          glyph="chevron-left"
          glyphSize={32}
          label={t('venues.page.photos.previous')}
          disabled={index === 0}
          onPress={() => onShow(index - 1)}
        />
        <AppText variant="footnote" tone="secondary" centred style={styles.byline}>
          {dated(t('venues.page.photos.addedBy', { name: photo.author.username }), photo.createdAt)}
        </AppText>
        <GlyphButton
          glyph="chevron-right"
          glyphSize={32}
          label={t('venues.page.photos.next')}
          disabled={left === 0 && !photos.hasMore}
          onPress={showNext}
        />
      </View>
      {photo.author.id === memberId ? (
        <ActionButton
          look="quiet"
          tone="red"
          label={t('venues.page.photos.remove')}
          onPress={() => remove(photo.id)}
        />
      ) : (
        <ActionButton
          look="quiet"
          glyph="flag-outline"
          label={t('venues.page.photos.report')}
          onPress={() => report(photo.id)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: corner.card },
  steps: { flexDirection: 'row', alignItems: 'center' },
  byline: { flex: 1 },
});
