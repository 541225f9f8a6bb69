import type { AskedQuestion, AssistantReply } from '@pet-friends/contracts/assistant';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readDogRows, toPublicDog } from '@/services/dogs/read-dogs';
import { allowanceLeft } from '@/services/usage/allowance';
import { readVenues } from '@/services/venues/read-venues';
import { answerByRules } from './answers/built-in';
import { admitIgnorance } from './answers/vets';
import type { Answer, Visit } from './answers/visit';
import { keepExchange, readEarlierSearch } from './history';
import { locateMember, prepareCards } from './message-rows';
import { readQuestion } from './reading/question';
import { triage } from './reading/triage';

/** The health rules come first. A language model gets only what they leave, and cannot undo them. */
async function answer(visit: Visit): Promise<Answer> {
  const { context, caller, question } = visit;
  const verdict = triage(question);
  const byRules = await answerByRules(visit, verdict);
  const model = context.settings.assistantModel;
  if (!model || (byRules.isFree && verdict.level !== 'unknown')) return byRules;
  if ((await allowanceLeft(context.db, caller, 'questions', context.now())) === 0) return byRules;

  const { askModel } = await import('./model/ask-model');
  const byModel = await askModel(visit, model);
  if (!byModel || verdict.level !== 'unknown') return byModel ?? byRules;
  const withVet = await admitIgnorance(visit, byModel.text);
  const found = await readVenues(context.db, byModel.venueIds ?? []);
  const realIds = (byModel.venueIds ?? []).filter((id) => found.get(id)?.source !== 'sample');
  const venueIds = [...new Set([...(withVet.venueIds ?? []), ...realIds])];
  // Past the limit the model is not asked, so counting its answer keeps nobody from the vet.
  return { ...withVet, venueIds, isFree: false };
}

export async function askAssistant(
  context: Context,
  caller: Caller,
  asked: AskedQuestion,
): Promise<AssistantReply> {
  const [from, dogs, earlier] = await Promise.all([
    locateMember(context, caller, asked),
    readDogRows(context.db, caller.id),
    readEarlierSearch(context, caller),
  ]);
  const question = readQuestion(asked.text, dogs.map(toPublicDog));
  const { unit, locale } = asked;
  const said = await answer({ context, caller, question, from, unit, locale, earlier });
  // Counting comes last, so that a question which fails costs nothing.
  const { rows, questionsLeft } = await keepExchange(context, caller, asked.text, said);
  const withCards = await prepareCards(context, rows, from);
  return { ...withCards(rows[1]), question: withCards(rows[0]), questionsLeft };
}
