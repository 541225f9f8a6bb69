import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import type { Bind } from '@/http/bind';
import { askAssistant } from '@/services/assistant/ask';
import { builtInEngine } from '@/services/assistant/built-in/built-in-engine';
import { listAssistantMessages } from '@/services/assistant/history';
import type { Context } from '@/services/context';

export function assistantRoutes(bind: Bind, context: Context): void {
  bind(assistantEndpoints.ask, ({ caller, body }) =>
    askAssistant(context, builtInEngine, caller, body),
  );
  bind(assistantEndpoints.history, ({ caller, query }) =>
    listAssistantMessages(context, caller, query),
  );
}
