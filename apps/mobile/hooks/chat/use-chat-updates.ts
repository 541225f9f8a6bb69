import { chatServerEvents } from '@pet-friends/contracts/chat';
import { matchServerEvents } from '@pet-friends/contracts/match';
import { useCatchUp, useServerEvent } from '@/hooks/use-server-event';
import { refresh } from '@/lib/api/refresh';
import { chatKeys, forgetChat, keepMessages } from '@/lib/chat/chat-cache';

function refreshFriendships(): void {
  void refresh(chatKeys.friendships);
}

function refreshEverything(): void {
  refreshFriendships();
  void refresh(chatKeys.transcripts);
}

/** Keeps the cached friendships and chats in step with the server. */
export function useChatUpdates(): void {
  useServerEvent(chatServerEvents.messageNew, (message) => {
    keepMessages(message.friendshipId, [message]);
    refreshFriendships();
  });
  useServerEvent(chatServerEvents.friendshipEnded, ({ friendshipId }) => {
    forgetChat(friendshipId);
    refreshFriendships();
  });
  useServerEvent(chatServerEvents.messageRead, refreshFriendships);
  useServerEvent(matchServerEvents.friendshipNew, refreshFriendships);
  useServerEvent(chatServerEvents.friendshipChanged, refreshEverything);
  useCatchUp(refreshEverything);
}
