import { t } from 'i18next';
import { useEffect } from 'react';
import { likeLimitMet } from '@/lib/match/like-limit';
import { isMatching, navigationRef } from '@/navigation/navigation-ref';
import { showToast } from '@/stores/toast-store';

/** The Paywall does not break in on a member who has moved on to something else. */
function offerMoreLikes(): void {
  const openPaywall = (): void => navigationRef.navigate('Paywall', { reason: 'likes' });
  if (isMatching()) openPaywall();
  else if (navigationRef.getCurrentRoute()?.name !== 'Paywall')
    showToast(t('match.overLimit.message'), {
      label: t('match.overLimit.action'),
      onPress: openPaywall,
    });
}

export function useLikeLimitOffer(): void {
  useEffect(() => likeLimitMet.listen(offerMoreLikes), []);
}
