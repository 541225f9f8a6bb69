import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import type { Bind } from '@/http/bind';
import { askAssistant } from '@/services/assistant/ask';
import { listAssistantMessages } from '@/services/assistant/history';
import type { Context } from '@/services/context';

export function assistantRoutes(bind: Bind, context: Context): void {
  bind(assistantEndpoints.ask, ({ caller, body }) => askAssistant(context, caller, body));
  bind(assistantEndpoints.history, ({ caller, query }) =>
    listAssistantMessages(context, caller, query),
  );
}
