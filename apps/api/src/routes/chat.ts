import { chatEndpoints } from '@pet-friends/contracts/chat';
import type { Bind } from '@/http/bind';
import { readHistory } from '@/services/chat/history';
import { markRead } from '@/services/chat/mark-read';
import { listFriendships, readFriendship } from '@/services/chat/read-friendships';
import { sendMessage } from '@/services/chat/send-message';
import { unfriend } from '@/services/chat/write-friendships';
import type { Context } from '@/services/context';

export function chatRoutes(bind: Bind, context: Context): void {
  bind(chatEndpoints.friendships, ({ caller, query }) =>
    listFriendships(context, caller.id, query),
  );
  bind(chatEndpoints.friendship, ({ caller, params }) =>
    readFriendship(context.db, caller.id, params.id),
  );
  bind(chatEndpoints.unfriend, ({ caller, params }) => unfriend(context, caller.id, params.id));
  bind(chatEndpoints.history, ({ caller, params, query }) =>
    readHistory(context, caller.id, params.id, query),
  );
  bind(chatEndpoints.send, ({ caller, params, body }) =>
    sendMessage(context, caller.id, { ...body, friendshipId: params.id }),
  );
  bind(chatEndpoints.markRead, ({ caller, params, body }) =>
    markRead(context, caller.id, { ...body, friendshipId: params.id }),
  );
}
