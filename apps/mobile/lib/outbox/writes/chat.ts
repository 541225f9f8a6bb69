import { chatEndpoints, type NewMessage } from '@pet-friends/contracts/chat';
import { t } from 'i18next';
import { callApi } from '@/lib/api/call-api';
import { refresh } from '@/lib/api/refresh';
import { chatKeys, keepMessages } from '@/lib/chat/chat-cache';
import { describeFailure } from '@/lib/failure';
import type { WriteKind } from '@/lib/outbox/write-kind';
import { showToast } from '@/stores/toast-store';

export const messageWrite: WriteKind<NewMessage> = {
  name: 'message',
  keepIfRefused: true,
  async send({ friendshipId, ...body }, { signal }) {
    const { message } = await callApi(chatEndpoints.send, {
      params: { id: friendshipId },
      body,
      signal,
    });
    keepMessages(friendshipId, [message]);
  },
  onRefused(error) {
    showToast(t('chat.unsent.notice', { cause: describeFailure(error) }));
    void refresh(chatKeys.friendships);
  },
};

export const chatWrites: WriteKind[] = [messageWrite];
