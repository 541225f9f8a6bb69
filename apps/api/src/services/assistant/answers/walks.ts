import { spellDistance } from '@pet-friends/core/distance-text';
import { DAY_MS } from '@pet-friends/core/time';
import { DEFAULT_RADIUS_M } from '@pet-friends/core/venue-filters';
import { instantAt, localTimeAt } from '@pet-friends/core/zoned-time';
import { PERIODS } from '@/services/assistant/knowledge/requests';
import { mentions } from '@/services/assistant/reading/phrases';
import { radiusIn } from '@/services/assistant/reading/venue-request';
import { readTodaysProgress } from '@/services/walks/goal';
import { listWalks, sumUpWalks } from '@/services/walks/history';
import { counted, exerciseLimit } from './dogs';
import { sizeToFit } from './venues';
import type { Answer, Visit } from './visit';

/** With stops to sniff. */
const METRES_A_MINUTE = 65;
const PARKS_WEIGHED = 5;

type Period = keyof typeof PERIODS;

/** Each as its first day and the day after its last, in days since 1970. Weeks start on Monday. */
function periodsUpTo(today: number): Record<Period, [from: number, to: number]> {
  const monday = today - ((today + 3) % 7);
  const firstOf = (day: number): number => day + 1 - new Date(day * DAY_MS).getUTCDate();
  const latest = (afterMonday: number): [number, number] => {
    const day = today - ((today - monday - afterMonday + 7) % 7);
    return [day, day + 1];
  };
  return {
    yesterday: [today - 1, today],
    'last week': [monday - 7, monday],
    'last month': [firstOf(firstOf(today) - 1), firstOf(today)],
    'this month': [firstOf(today), today + 1],
    'this week': [monday, today + 1],
    'this year': [Date.UTC(new Date(today * DAY_MS).getUTCFullYear()) / DAY_MS, today + 1],
    today: [today, today + 1],
    'on Monday': latest(0),
    'on Tuesday': latest(1),
    'on Wednesday': latest(2),
    'on Thursday': latest(3),
    'on Friday': latest(4),
    'on Saturday': latest(5),
    'on Sunday': latest(6),
    'in all': [0, today + 1],
    'in the last 7 days': [today - 6, today + 1],
    'in the last 30 days': [today - 29, today + 1],
  };
}

export async function tellWalked({ context, caller, question, unit }: Visit): Promise<Answer> {
  const periods = periodsUpTo(localTimeAt(context.now(), caller.timeZone).day);
  const period =
    (Object.keys(PERIODS) as Period[]).find((one) => mentions(PERIODS[one], question.words)) ??
    'in the last 30 days';
  const isSince = mentions('since', question.words) && !period.startsWith('in ');
  const name = isSince ? `since ${period.replace('on ', '')}` : period;
  const days = [periods[period][0], periods[isSince ? 'today' : period][1]];
  const [from = 0, to = 0] = days.map((day) => instantAt({ day, minute: 0 }, caller.timeZone));
  const { walks, metres, seconds, longestM, isCutShort } = await sumUpWalks(
    context,
    caller,
    from,
    to,
  );
  const shown = isCutShort ? `${name}, as far back as your plan shows` : name;
  if (walks === 0) return { text: `You have recorded no walk ${shown}.` };
  const total = `You walked ${spellDistance(metres, unit)} ${shown}: ${Math.floor(seconds / 60)} min in ${counted(walks, 'walk')}.`;
  if (walks === 1) return { text: total };
  return {
    text: `${total} The longest was ${spellDistance(longestM, unit)}, and the average ${spellDistance(metres / walks, unit)}.`,
  };
}

export async function tellLastWalk({ context, caller, unit, locale }: Visit): Promise<Answer> {
  const [last] = (await listWalks(context, caller, { limit: 1 })).walks;
  if (!last) return { text: 'I see no walk in your history. You can record one in the Walk tab.' };
  const when = new Date(last.startedAt).toLocaleString(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: caller.timeZone,
  });
  return {
    text: `Your last walk was on ${when}: ${spellDistance(last.distanceM, unit)} in ${Math.floor(last.durationSec / 60)} min.`,
  };
}

async function readGoalLeft({
  context,
  caller,
  unit,
}: Visit): Promise<{ text: string; metres: number }> {
  const { goal, minutesLeft, metresLeft } = await readTodaysProgress(context, caller);
  const left = [
    minutesLeft > 0 && `${minutesLeft} min`,
    metresLeft > 0 && spellDistance(metresLeft, unit),
  ]
    .filter(Boolean)
    .join(' and ');
  const whole = `${goal.dailyMinutes} min and ${spellDistance(goal.dailyKm * 1000, unit)}`;
  return {
    text: left
      ? `You have ${left} left of today’s goal of ${whole}.`
      : `You have met today’s goal of ${whole}.`,
    metres: Math.max(metresLeft, minutesLeft * METRES_A_MINUTE),
  };
}

export async function tellGoal(visit: Visit): Promise<Answer> {
  return { text: (await readGoalLeft(visit)).text };
}

/** The length that the question asks for, in metres. */
function lengthAsked(text: string): number | undefined {
  const [, minutes] = /(\d+) ?-?min/i.exec(text) ?? [];
  if (minutes) return Number(minutes) * METRES_A_MINUTE;
  return /hour/i.test(text) ? (/half/i.test(text) ? 30 : 60) * METRES_A_MINUTE : radiusIn(text);
}

/** There and back must fit into the walk, and a park that leaves a third of it for sniffing is best. */
export async function planWalk(visit: Visit): Promise<Answer> {
  const { context, question, from, unit } = visit;
  const left = await readGoalLeft(visit);
  const metres = lengthAsked(question.text) ?? (left.metres || 15 * METRES_A_MINUTE);
  const query = {
    category: ['park' as const],
    openNow: true,
    dogSize: sizeToFit(question.dogs),
    at: context.now(),
  };
  const parks = from
    ? await context.venueSearch.ask.list(
        { ...from, ...query, radius: Math.min(DEFAULT_RADIUS_M, metres / 2) },
        PARKS_WEIGHED,
      )
    : [];
  const park = parks.findLast(({ distanceM }) => distanceM <= metres / 3) ?? parks[0];
  const plan = park
    ? `${park.name} is ${spellDistance(park.distanceM, unit)} away in a straight line: walk there and back, with about ${spellDistance(metres - 2 * park.distanceM, unit)} in the park.`
    : `I know of no park within reach, so take a loop of about ${spellDistance(metres, unit)}, and turn back after ${Math.round(metres / METRES_A_MINUTE / 2)} min.`;
  const limits = question.dogs.flatMap((dog) => exerciseLimit(dog, visit) ?? []);
  return { text: [left.text, plan, ...limits].join(' '), venueIds: park && [park.id] };
}
