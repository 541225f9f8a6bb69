import { matchEndpoints, type LikeFields } from '@pet-friends/contracts/match';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { chatKeys } from '@/lib/chat/chat-cache';
import { failedWith } from '@/lib/failure';
import { dropCard } from '@/lib/match/card-cache';
import { isMatching } from '@/lib/match/is-matching';
import type { WriteKind } from '@/lib/outbox/write-kind';
import { navigationRef } from '@/navigation/navigation-ref';
import { showFailure, showToast } from '@/stores/toast-store';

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

/** A card is hidden while its answer is queued, so a refusal brings it back. */
export const likeWrite: WriteKind<LikeFields> = {
  name: 'like',
  async send(body, { signal }) {
    const { friendship, likesLeft } = await callApi(matchEndpoints.like, { body, signal });
    dropCard(body, { likesLeft });
    if (friendship) void refresh(chatKeys.friendships);
  },
  onRefused(error, like) {
    if (failedWith(error, 'like_limit')) return offerMoreLikes();
    if (failedWith(error, 'not_found', 'conflict')) dropCard(like);
    showFailure(error);
  },
};

export const matchWrites: WriteKind[] = [likeWrite];
