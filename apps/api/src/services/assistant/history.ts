import { randomUUID } from 'node:crypto';
import type { AssistantHistoryPage, AssistantHistoryQuery } from '@pet-friends/contracts/assistant';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { cutPage, readCursor } from '@/services/cursors';
import { allowanceLeft, spendAllowance } from '@/services/usage/allowance';
import type { Answer, Visit } from './answers/visit';
import { locateMember, prepareCards, searchOf, type MessageRow } from './message-rows';

/** Free answers have no limit, so the history has one: past it, they are given but not kept. */
const MOST_MESSAGES_A_DAY = 600;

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
  const from = await locateMember(context, caller, query);
  return {
    messages: rows.map(await prepareCards(context, rows, from)),
    nextCursor,
    questionsLeft: await allowanceLeft(context.db, caller, 'questions', context.now()),
  };
}

function newestOf(
  db: Db,
  { id }: Caller,
): SelectQueryBuilder<Tables, 'assistantMessages', MessageRow> {
  return db
    .selectFrom('assistantMessages')
    .selectAll()
    .where('userId', '=', id)
    .orderBy('ordinal', 'desc')
    .limit(1);
}

export async function readEarlierSearch(
  { db, now }: Context,
  caller: Caller,
): Promise<Visit['earlier']> {
  const last = await newestOf(db, caller).executeTakeFirst();
  const search = last && now() - last.createdAt < HOUR_MS ? searchOf(last) : undefined;
  return last && search && { search, venueIds: JSON.parse(last.venueIds) as string[] };
}

/** Stores a question with its answer, and counts it unless the answer is free. */
export function keepExchange(
  context: Context,
  caller: Caller,
  asked: string,
  answer: Answer,
): Promise<{ rows: [MessageRow, MessageRow]; questionsLeft: number | null }> {
  const now = context.now();
  const rowOf = (role: MessageRow['role'], said: Answer, ordinal: number): MessageRow => ({
    id: randomUUID(),
    userId: caller.id,
    ordinal,
    role,
    text: said.text,
    venueIds: JSON.stringify(said.venueIds ?? []),
    isUrgent: Number(said.isUrgent === true),
    search: said.search ? JSON.stringify(said.search) : null,
    createdAt: now,
  });
  return withMembersLocked(context.db, [caller.id], async (trx) => {
    const questionsLeft = await (answer.isFree ? allowanceLeft : spendAllowance)(
      trx,
      caller,
      'questions',
      now,
    );
    const last = (await newestOf(trx, caller).executeTakeFirst())?.ordinal ?? 0;
    const rows: [MessageRow, MessageRow] = [
      rowOf('user', { text: asked }, last + 1),
      rowOf('assistant', answer, last + 2),
    ];
    const farBack = await newestOf(trx, caller)
      .where('ordinal', '<=', last + 1 - MOST_MESSAGES_A_DAY)
      .executeTakeFirst();
    const isFlooded = answer.isFree && farBack && now - farBack.createdAt < DAY_MS;
    if (!isFlooded) await trx.insertInto('assistantMessages').values(rows).execute();
    return { rows, questionsLeft };
  });
}
