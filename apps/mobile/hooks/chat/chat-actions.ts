import { chatClientEvents, chatEndpoints, type Friendship } from '@pet-friends/contracts/chat';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { emitEvent } from '@/lib/api/socket';
import { chatKeys, forgetChat, showAsRead } from '@/lib/chat/chat-cache';
import { memberName } from '@/lib/chat/describe-chat';
import { askToConfirm } from '@/stores/question-store';
import { showFailure } from '@/stores/toast-store';

/** A `seq` of 0 says only that the member has seen the new friendship. */
export function markChatRead(friendshipId: string, seq: number): void {
  emitEvent(chatClientEvents.markRead, { friendshipId, seq });
  if (seq > 0) showAsRead(friendshipId);
}

/** Asks first. True once the friendship has ended. */
export async function confirmUnfriend({ id, friend }: Friendship): Promise<boolean> {
  const isConfirmed = await askToConfirm({
    title: t('chat.unfriend.title', { name: memberName(friend) }),
    message: t('chat.unfriend.message'),
    confirmLabel: t('chat.unfriend.action'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await callApi(chatEndpoints.unfriend, { params: { id } });
  } catch (error) {
    showFailure(error);
    return false;
  }
  forgetChat(id);
  void refresh(chatKeys.friendships);
  return true;
}
