import type { ReactNode } from 'react';
import { SocialWatcher } from '@/components/chat/SocialWatcher';
import { NoticeWatcher } from '@/components/reports/NoticeWatcher';
import { VisitQuestion } from '@/components/confirming/VisitQuestion';
import { VenueWatcher } from '@/components/venues/VenueWatcher';
import { WalkWatcher } from '@/components/walks/WalkWatcher';
import { useDueCode } from '@/hooks/account/use-unsaved-code';
import { useBlockUpdates } from '@/hooks/match/use-blocks';
import { useLikeLimitOffer } from '@/hooks/match/use-like-limit-offer';
import { usePresence } from '@/hooks/members/use-presence';
import { useReturnToLink } from '@/hooks/sharing/use-return-to-link';
import { useServerLink } from '@/hooks/use-server-link';
import { ScreenPreloader } from './ScreenPreloader';

/** What keeps running for a signed-in member, whichever screen is open. */
export function MemberWatchers(): ReactNode {
  useServerLink();
  usePresence();
  useDueCode();
  useLikeLimitOffer();
  useBlockUpdates();
  useReturnToLink();
  return (
    <>
      <VenueWatcher />
      <SocialWatcher />
      <WalkWatcher />
      <NoticeWatcher />
      <VisitQuestion />
      <ScreenPreloader />
    </>
  );
}
