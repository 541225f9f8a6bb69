import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { EmptyView, FailureView, LoadingView } from '@/components/ui/StatusViews';
import { VenueBar } from '@/components/venues/VenueBar';
import { VenuePage } from '@/components/venues/VenuePage';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';
import { useNow } from '@/hooks/use-now';
import { useVenuePage } from '@/hooks/venues/use-venue-page';
import { describeFailure, failedWith, isUnreachable } from '@/lib/failure';
import { describePlan } from '@/lib/venues/describe-hours';
import { plannedInstant } from '@/lib/venues/links';
import type { WithParams } from '@/navigation/route';
import type { VenueParams } from '@/navigation/routes/venues';

export function VenueScreen({ route }: WithParams<VenueParams['Venue']>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goToDiscover = useGoToDiscover();
  const { id, at } = route.params;
  const plannedAt = plannedInstant(at, useNow(MINUTE_MS));
  const { venue, query } = useVenuePage(id, plannedAt);
  const { error, refetch } = query;
  const name = venue?.name;
  useEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [navigation, name]);

  if (venue) {
    return (
      <VenuePage key={id} venue={venue} plannedAt={plannedAt}>
        {plannedAt !== undefined && (
          <Notice
            glyph="calendar-clock-outline"
            message={t('venues.page.shownFor', { plan: describePlan(plannedAt, venue.timeZone) })}
            action={{
              label: t('venues.page.showNow'),
              onPress: () => navigation.setParams({ at: undefined } as never),
            }}
          />
        )}
        {error && (
          <Notice
            glyph="cloud-off-outline"
            message={isUnreachable(error) ? t('venues.page.offline') : describeFailure(error)}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
      </VenuePage>
    );
  }
  return (
    <>
      <VenueBar isSolid />
      {!error && <LoadingView />}
      {error && !failedWith(error, 'not_found') && <FailureView error={error} onRetry={refetch} />}
      {failedWith(error, 'not_found') && (
        <EmptyView
          glyph="map-marker-question-outline"
          message={t('venues.page.notFound')}
          action={{ label: t('venues.page.findAnother'), onPress: goToDiscover }}
        />
      )}
    </>
  );
}
