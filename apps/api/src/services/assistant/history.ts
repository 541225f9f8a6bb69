import type { AssistantHistoryPage, AssistantHistoryQuery } from '@pet-friends/contracts/assistant';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { allowanceLeft } from '@/services/usage/allowance';
import { locateMember, prepareCards, toStoredMessage } from './message-rows';

export async function listAssistantMessages(
  context: Context,
  caller: Caller,
  query: AssistantHistoryQuery,
): Promise<AssistantHistoryPage> {
  const [before = Number.MAX_SAFE_INTEGER] = readCursor(query.cursor) ?? [];
  const fetched = await context.db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('userId', '=', caller.id)
    .where('ordinal', '<', before)
    .orderBy('ordinal', 'desc')
    .limit(query.limit + 1)
    .execute();
  const { rows, nextCursor } = cutPage(fetched, query.limit, (row) => [row.ordinal, row.id]);
  const messages = rows.map(toStoredMessage);
  const from = await locateMember(context, caller, query);
  return {
    messages: messages.map(await prepareCards(context, messages, from)),
    nextCursor,
    questionsLeft: await allowanceLeft(context.db, caller, 'questions', context.now()),
  };
}
