import { matchEndpoints, type LikeFields } from '@pet-friends/contracts/match';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { chatKeys } from '@/lib/chat/chat-cache';
import { failedWith } from '@/lib/failure';
import { dropCard } from '@/lib/match/card-cache';
import { likeLimitMet } from '@/lib/match/like-limit';
import type { WriteKind } from '@/lib/outbox/write-kind';
import { showFailure } from '@/stores/toast-store';

/** A card is hidden while its answer is queued, so a refusal brings it back. */
export const likeWrite: WriteKind<LikeFields> = {
  name: 'like',
  async send(body, { signal }) {
    const { friendship, likesLeft } = await callApi(matchEndpoints.like, { body, signal });
    dropCard(body, { likesLeft });
    if (friendship) void refresh(chatKeys.friendships);
  },
  onRefused(error, like) {
    if (failedWith(error, 'like_limit')) return likeLimitMet.emit();
    if (failedWith(error, 'not_found', 'conflict')) dropCard(like);
    showFailure(error);
  },
};

export const matchWrites: WriteKind[] = [likeWrite];
