import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SharedVenuePage } from '@/components/sharing/SharedVenuePage';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyView, FailureView, LoadingView } from '@/components/ui/StatusViews';
import { useSharedVenue } from '@/hooks/sharing/use-shared-venue';
import { useNow } from '@/hooks/use-now';
import { failedWith } from '@/lib/failure';
import { plannedInstant } from '@/lib/venues/links';
import type { WithParams } from '@/navigation/route';
import type { VenueParams } from '@/navigation/routes/venues';
import { keepSharedLink } from '@/stores/shared-link-store';

/** A venue's address, opened by someone who is signed out. */
export function SharedVenueScreen({ route }: WithParams<VenueParams['Venue']>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, at } = route.params;
  const now = useNow(MINUTE_MS);
  const plannedAt = plannedInstant(at, now);
  const { data: venue, error, refetch } = useSharedVenue(id, plannedAt);
  const name = venue?.name;
  useEffect(() => {
    if (name) navigation.setOptions({ title: name });
  }, [navigation, name]);

  const isMissing = failedWith(error, 'not_found');
  function signIn(): void {
    if (!isMissing) keepSharedLink({ id, at });
    navigation.navigate('SignIn');
  }
  const action = { label: t('sharing.signIn'), onPress: signIn };

  if (venue)
    return <SharedVenuePage venue={venue} now={now} plannedAt={plannedAt} onSignIn={signIn} />;
  if (!error) return <LoadingView />;
  if (isMissing)
    return (
      <EmptyView
        glyph="map-marker-question-outline"
        message={t('venues.page.notFound')}
        action={action}
      />
    );
  return (
    <>
      <FailureView error={error} onRetry={refetch} />
      <ActionButton look="plain" {...action} />
    </>
  );
}
