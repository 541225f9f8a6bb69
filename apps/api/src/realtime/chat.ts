import { chatClientEvents } from '@pet-friends/contracts/chat';
import { markRead } from '@/services/chat/mark-read';
import { sendMessage } from '@/services/chat/send-message';
import type { Context } from '@/services/context';
import type { BindEvent } from './bind-events';

export function bindChatEvents(bind: BindEvent, context: Context): void {
  bind(chatClientEvents.send, ({ caller, input }) => sendMessage(context, caller.id, input));
  bind(chatClientEvents.markRead, async ({ caller, input }) => {
    await markRead(context, caller.id, input);
    return {};
  });
}
