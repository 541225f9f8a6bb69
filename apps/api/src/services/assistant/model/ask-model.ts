import { SECOND_MS } from '@pet-friends/core/time';
import { OpenAI } from 'openai';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';
import type { Answer, Visit } from '@/services/assistant/answers/visit';
import type { ModelSettings } from '@/settings';
import { isFitToShow, withoutCoordinates, withoutIdentity } from './filters';
import { runTool, TOOL_DECLARATIONS } from './tools';

const MOST_ROUNDS = 4;
const MOST_CALLS_A_ROUND = 4;
const MOST_TOKENS = 1024;

const BRIEF = `You are the assistant of Pet Friends Map, an app for dog owners. Answer in a few plain sentences, always
in English, about places, walks and everyday life with a dog. Use the tools for anything about places or the
member's dogs and walks, and name only places that search_places returned. Never give a dose, name a medicine,
diagnose, or say that a symptom is harmless: say to consult a veterinarian.`;

const reply = z.object({
  finish_reason: z.enum(['stop', 'tool_calls']),
  message: z.object({
    content: z.string().nullish(),
    tool_calls: z
      .array(
        z.object({
          id: z.string(),
          type: z.literal('function'),
          function: z.object({ name: z.string(), arguments: z.string() }),
        }),
      )
      .max(MOST_CALLS_A_ROUND)
      .nullish(),
  }),
});

async function converse(
  visit: Visit,
  { url, name, timeoutSeconds }: ModelSettings,
): Promise<Answer> {
  // These servers want a key but ignore it. Naming everything keeps the client from reading OPENAI_ variables.
  const client = new OpenAI({
    baseURL: url,
    apiKey: 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
  const signal = AbortSignal.timeout(timeoutSeconds * SECOND_MS);
  const conceal = await withoutIdentity(visit);
  const { earlier, unit, question } = visit;
  const lastSearch = earlier
    ? ` The member's last search was for "${earlier.search.sort}" near ${earlier.search.near?.name ?? 'them'}.`
    : '';
  const messages: ChatCompletionMessageParam[] = [
    { role: 'system', content: `${BRIEF} Give distances in ${unit}.${lastSearch}` },
    { role: 'user', content: conceal(withoutCoordinates(question.text)) },
  ];
  let cards: Pick<Answer, 'venueIds' | 'search'> = {};

  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const { choices } = await client.chat.completions.create(
      { model: name, messages, tools: TOOL_DECLARATIONS, max_tokens: MOST_TOKENS },
      { signal },
    );
    const { content, tool_calls: calls } = reply.parse(choices[0]).message;
    if (!calls?.length) {
      const text = content?.trim() ?? '';
      if (!isFitToShow(text)) throw new RangeError("The model's answer was not fit to show");
      return { ...cards, text };
    }
    messages.push({ role: 'assistant', content, tool_calls: calls });
    for (const call of calls) {
      const { told, ...found } = await runTool(visit, call.function);
      cards = { ...cards, ...found };
      messages.push({
        role: 'tool',
        tool_call_id: call.id,
        content: conceal(JSON.stringify(told)),
      });
    }
  }
  throw new RangeError('The model kept calling tools');
}

/** The answer of the operator's own language model, or nothing where it gives no usable one in time. */
export function askModel(visit: Visit, model: ModelSettings): Promise<Answer | undefined> {
  return converse(visit, model).catch((err: unknown) => {
    visit.context.log.warn({ err }, 'The language model gave no usable answer');
    return undefined;
  });
}
