import { randomUUID } from 'node:crypto';
import type { AskedQuestion, AssistantReply } from '@pet-friends/contracts/assistant';
import type { LatLon } from '@pet-friends/core/distance';
import { listEmergencyVets, listVenues } from '@/services/venue-search/answers';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { spendAllowance } from '@/services/usage/allowance';
import { readTodaysProgress } from '@/services/walks/goal';
import type { Answer, AssistantEngine, Surroundings } from './engine';
import { locateMember, prepareCards, toStoredMessage, type MessageRow } from './message-rows';

const PLACES_IN_AN_ANSWER = 3;

function surroundingsOf(context: Context, from: LatLon): Surroundings {
  return {
    findPlaces: (wish) =>
      listVenues(context, { ...from, ...wish, at: context.now() }, PLACES_IN_AN_ANSWER),
    findRealVets: async () => listEmergencyVets(context, from, context.now()),
  };
}

export async function askAssistant(
  context: Context,
  engine: AssistantEngine,
  caller: Caller,
  asked: AskedQuestion,
): Promise<AssistantReply> {
  const from = await locateMember(context, caller, asked);
  const answer = await engine.answer(asked.text, {
    nearby: from && surroundingsOf(context, from),
    readProgress: () => readTodaysProgress(context, caller),
  });
  const withCards = await prepareCards(context, [answer], from);

  const now = context.now();
  const rowOf = (role: MessageRow['role'], said: Answer): Omit<MessageRow, 'ordinal'> => ({
    id: randomUUID(),
    userId: caller.id,
    role,
    text: said.text,
    venueIds: JSON.stringify(said.venueIds),
    isUrgent: Number(said.isUrgent),
    createdAt: now,
  });
  const questionRow = rowOf('user', { text: asked.text, venueIds: [], isUrgent: false });
  const answerRow = rowOf('assistant', answer);

  // Counting comes last, so that a question which fails costs nothing.
  const questionsLeft = await context.db.transaction().execute(async (trx) => {
    const left = await spendAllowance(trx, caller, 'questions', now);
    const latest = await trx
      .selectFrom('assistantMessages')
      .select('ordinal')
      .where('userId', '=', caller.id)
      .orderBy('ordinal', 'desc')
      .limit(1)
      .executeTakeFirst();
    const next = (latest?.ordinal ?? 0) + 1;
    await trx
      .insertInto('assistantMessages')
      .values([questionRow, answerRow].map((row, index) => ({ ...row, ordinal: next + index })))
      .execute();
    return left;
  });
  return {
    ...withCards(toStoredMessage(answerRow)),
    question: withCards(toStoredMessage(questionRow)),
    questionsLeft,
  };
}
