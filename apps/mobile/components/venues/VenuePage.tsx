import type { ReportTarget } from '@pet-friends/contracts/reports';
import { SECOND_MS } from '@pet-friends/core/time';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditVenueButton } from '@/components/reports/EditVenueButton';
import { ConfirmPanel } from '@/components/confirming/ConfirmPanel';
import { ReportDialog } from '@/components/reports/ReportDialog';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useNow } from '@/hooks/use-now';
import { useDirections } from '@/hooks/venues/use-directions';
import { useDogFacts } from '@/hooks/venues/use-dog-facts';
import { useVenuePhotos } from '@/hooks/venues/use-growing-lists';
import { isGone, type KnownVenue } from '@/lib/venues/known-venue';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { AmenitiesGroup } from './AmenitiesGroup';
import { ContactGroup } from './ContactGroup';
import { DataCredit } from './DataCredit';
import { DogFactsGroup } from './DogFactsGroup';
import { FactStrip } from './FactStrip';
import { NearbyGroup } from './NearbyGroup';
import { PhotosGroup } from './PhotosGroup';
import { PhotoSheet } from './PhotoSheet';
import { RatingsGroup } from './RatingsGroup';
import { SeasonsGroup } from './SeasonsGroup';
import { VenueActions } from './VenueActions';
import { VenueBar } from './VenueBar';
import { VenueGallery } from './VenueGallery';
import { HERO_HEIGHT } from './VenueHeroMap';
import { VenueHeading } from './VenueHeading';
import { WeekHoursGroup } from './WeekHoursGroup';

interface VenuePageProps extends PropsWithChildren {
  venue: KnownVenue;
  /** The instant of a planned outing. */
  plannedAt: number | undefined;
}

/** Shows whatever is known of a venue, and grows as more arrives. Children go under the actions. */
export function VenuePage({ venue, plannedAt, children }: VenuePageProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { background } = usePalette();
  const now = useNow(15 * SECOND_MS);
  const photos = useVenuePhotos(venue);
  const isSuspended = useOwnProfile().data?.suspended;
  const [isPastGallery, setIsPastGallery] = useState(false);
  const [shownPhoto, setShownPhoto] = useState<number>();
  const [reported, setReported] = useState<{ type: ReportTarget; id: string } | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const accounts = useDogFacts(venue);
  const policy = accounts.find(({ fact }) => fact === 'policy');
  const showDirections = useDirections(venue);
  const at = plannedAt ?? now;
  const reportVenue = (): void => setReported({ type: 'venue', id: venue.id });
  const mayContribute = !isGone(venue) && !isSuspended;
  const galleryEnd = HERO_HEIGHT - size.target;
  return (
    <>
      <VenueBar title={venue.name} isSolid={isPastGallery} onShare={() => setIsSharing(true)} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsPastGallery(nativeEvent.contentOffset.y > galleryEnd)}
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      >
        <VenueGallery
          venue={venue}
          keys={venue.photos ? photos.items.map(({ key }) => key) : venue.photoRefs}
          hasMore={photos.hasMore}
          onOpen={(index) => venue.photos && setShownPhoto(index)}
          onEndReached={photos.loadMore}
        />
        <View style={[styles.body, { backgroundColor: background }]}>
          <View style={styles.summary}>
            <VenueHeading venue={venue} at={at} />
            <FactStrip venue={venue} now={now} plannedAt={plannedAt} />
            <VenueActions venue={venue} onDirections={showDirections} />
            {children}
            {mayContribute && policy && <ConfirmPanel venue={venue} policy={policy} />}
          </View>
          <SeasonsGroup venue={venue} at={at} />
          <DogFactsGroup
            venue={venue}
            accounts={accounts}
            mayContribute={mayContribute && venue.facts !== undefined}
            onReport={reportVenue}
          />
          <AmenitiesGroup venue={venue} />
          <WeekHoursGroup venue={venue} at={at} now={now} />
          <ContactGroup venue={venue} onDirections={showDirections} />
          <NearbyGroup venue={venue} now={now} plannedAt={plannedAt} />
          <RatingsGroup
            venue={venue}
            mayContribute={mayContribute}
            onReportTip={(id) => setReported({ type: 'tip', id })}
          />
          {venue.photos && (
            <PhotosGroup
              venueId={venue.id}
              photos={photos}
              mayContribute={mayContribute}
              onOpen={setShownPhoto}
            />
          )}
          <ListGroup>
            <ListRow
              glyph="flag-outline"
              label={t('venues.page.actions.reportWrongInfo')}
              onPress={reportVenue}
            />
          </ListGroup>
          <EditVenueButton id={venue.id} />
          <DataCredit venue={venue} />
        </View>
      </ScrollView>
      {shownPhoto !== undefined && (
        <PhotoSheet
          venueId={venue.id}
          photos={photos}
          index={shownPhoto}
          onShow={setShownPhoto}
          onReport={(id) => setReported({ type: 'venue_photo', id })}
        />
      )}
      {isSharing && (
        <ShareSheet venue={venue} plannedAt={plannedAt} onClose={() => setIsSharing(false)} />
      )}
      <ReportDialog target={reported} onClose={() => setReported(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.lg },
  summary: { gap: space.md },
});
