import { useEffect, type ReactNode } from 'react';
import { SocialWatcher } from '@/components/chat/SocialWatcher';
import { SavedPlacesWatcher } from '@/components/venue-details/SavedPlacesWatcher';
import { VenueWatcher } from '@/components/venues/VenueWatcher';
import { WalkWatcher } from '@/components/walks/WalkWatcher';
import { usePresence } from '@/hooks/members/use-presence';
import { useServerLink } from '@/hooks/use-server-link';
import { preloadScreens } from './lazy-screen';

// Late enough not to compete with Discover's first results.
const PRELOAD_DELAY_MS = 2000;

/** What keeps running for a signed-in member, whichever screen is open. */
export function MemberWatchers(): ReactNode {
  useServerLink();
  usePresence();
  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <VenueWatcher />
      <SavedPlacesWatcher />
      <SocialWatcher />
      <WalkWatcher />
    </>
  );
}
