import { chatServerEvents, type Friendship, type Message } from '@pet-friends/contracts/chat';
import { matchServerEvents } from '@pet-friends/contracts/match';
import { t } from 'i18next';
import { onServerEvent } from '@/lib/api/socket';
import { fetchFriendship, listedFriendship } from '@/lib/chat/chat-cache';
import { friendshipTitle, memberName } from '@/lib/chat/describe-chat';
import type { Push, PushNotice } from './push';

const listeners = new Set<(notice: PushNotice) => void>();
let isRegistered = false;

function announce(
  { id, friendDog }: Friendship,
  words: Pick<PushNotice, 'kind' | 'title' | 'body'>,
): void {
  for (const listener of listeners)
    listener({ ...words, friendshipId: id, photoKey: friendDog?.photoKeys[0] });
}

function announceFriendship(friendship: Friendship): void {
  const body = t('match.friendship.owner', { name: memberName(friendship.friend) });
  announce(friendship, { kind: 'friendship', title: t('match.friendship.title'), body });
}

async function announceMessage({ friendshipId, senderId, body }: Message): Promise<void> {
  const friendship =
    listedFriendship(friendshipId) ?? (await fetchFriendship(friendshipId).catch(() => null));
  if (friendship?.friend.id === senderId)
    announce(friendship, { kind: 'message', title: friendshipTitle(friendship), body });
}

/** Notices from socket events, so only while the app is open. */
export const localPush: Push = {
  async register() {
    if (isRegistered) return;
    isRegistered = true;
    onServerEvent(chatServerEvents.messageNew, (message) => void announceMessage(message));
    onServerEvent(matchServerEvents.friendshipNew, announceFriendship);
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
