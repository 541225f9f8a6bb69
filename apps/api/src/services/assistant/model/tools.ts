import { snapToGrid } from '@pet-friends/core/grid';
import { DAY_MS } from '@pet-friends/core/time';
import { MAX_SEARCH_TEXT } from '@pet-friends/core/venue-filters';
import type { ChatCompletionFunctionTool } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { exerciseLimit, monthsOf } from '@/services/assistant/answers/dogs';
import { findVenues, locate } from '@/services/assistant/answers/venues';
import type { Answer, Visit } from '@/services/assistant/answers/visit';
import { readTodaysProgress } from '@/services/walks/goal';
import { listWalks, sumUpWalks } from '@/services/walks/history';

const RECENT_WALKS = 10;

/** What the model is told, and the cards that the member gets for it. */
interface ToolResult extends Pick<Answer, 'venueIds' | 'search'> {
  told: unknown;
}

const venueWish = z.object({
  what: z
    .string()
    .max(MAX_SEARCH_TEXT)
    .describe('As typed into a search, such as "fenced dog park" or "open cafe"'),
  near: z
    .string()
    .max(MAX_SEARCH_TEXT)
    .nullish()
    .describe('A town, street or landmark. Leave it out to search around the member'),
});

/** It searches from the member's grid cell and names no distance, so that no exact position can be worked out. */
async function searchVenues(visit: Visit, input: unknown): Promise<ToolResult> {
  const wish = venueWish.parse(input);
  const near = wish.near ? await locate(visit, wish.near) : undefined;
  const origin = wish.near ? near : visit.from && snapToGrid(visit.from);
  if (!origin) return { told: 'That location is not known.' };
  const search = { sort: wish.what, conditions: [], mustBeOpen: false, near };
  const venues = await findVenues(visit, origin, search);
  return {
    told: venues.map(({ name, kind, dogPolicy, dogFacts, open, sample }) => ({
      name,
      kind,
      dogPolicy,
      ...dogFacts,
      open: open.state,
      isInvented: sample,
    })),
    venueIds: venues.map(({ id }) => id),
    search,
  };
}

async function readDogs(visit: Visit): Promise<ToolResult> {
  return {
    told: visit.question.dogs.map((dog) => {
      const { name, breed, size, energy } = dog;
      return {
        name,
        breed,
        size,
        energy,
        monthsOld: monthsOf(dog, visit),
        exerciseLimit: exerciseLimit(dog, visit),
      };
    }),
  };
}

async function readWalks({ context, caller }: Visit): Promise<ToolResult> {
  const now = context.now();
  const { walks } = await listWalks(context, caller, { limit: RECENT_WALKS });
  return {
    told: {
      today: await readTodaysProgress(context, caller),
      last7Days: await sumUpWalks(context, caller, now - 7 * DAY_MS, now),
      latest: walks.map(({ startedAt, durationSec, distanceM }) => ({
        startedAt,
        durationSec,
        distanceM,
      })),
    },
  };
}

const TOOLS = [
  {
    name: 'search_places',
    description: 'Finds places for dogs, open ones first. The member sees them as cards.',
    input: venueWish,
    run: searchVenues,
  },
  { name: 'read_dogs', description: "The member's dogs.", input: z.object({}), run: readDogs },
  {
    name: 'read_walks',
    description: "The member's daily goal and recent walks.",
    input: z.object({}),
    run: readWalks,
  },
];

export const TOOL_DECLARATIONS: ChatCompletionFunctionTool[] = TOOLS.map(
  ({ name, description, input }) => ({
    type: 'function',
    function: { name, description, parameters: z.toJSONSchema(input) },
  }),
);

export function runTool(
  visit: Visit,
  call: { name: string; arguments: string },
): Promise<ToolResult> {
  const tool = TOOLS.find(({ name }) => name === call.name);
  if (!tool) throw new RangeError('The model called a tool that it was not given');
  return tool.run(visit, JSON.parse(call.arguments || '{}'));
}
