import { z } from 'zod';
import type { Endpoint } from './declare';
import {
  done,
  idParams,
  instant,
  instantInput,
  latitude,
  longitude,
  nextCursor,
  pageQuery,
  uuid,
} from './fields';

const MAX_SEGMENTS = 1000;
/** Room for a fix every second of the longest walk. */
const MAX_POINTS = 20_000;
const MAX_DOGS = 10;

const MINUTES_RULE = 'Use whole minutes, from 1 to 600.';
const KM_RULE = 'Use 0.1 to 100 km, or up to 62 miles.';
export const dailyGoal = z.object({
  dailyMinutes: z.int(MINUTES_RULE).min(1, MINUTES_RULE).max(600, MINUTES_RULE),
  dailyKm: z.number(KM_RULE).min(0.1, KM_RULE).max(100, KM_RULE),
});

const fix = z.object({
  lat: latitude,
  lon: longitude,
  t: z.number().describe('Epoch milliseconds'),
  accuracy: z.number().min(0).optional().describe('Metres'),
});

const segment = z.object({
  startedAt: instantInput,
  endedAt: instantInput,
  points: z.array(fix),
});

function isInOrder(segments: z.output<typeof segment>[]): boolean {
  const times = segments.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]).map(Date.parse);
  return times.every((time, index) => time >= (times[index - 1] ?? time));
}

const recordedWalk = z.object({
  dogIds: z.array(uuid).max(MAX_DOGS, `Name at most ${MAX_DOGS} dogs.`),
  segments: z
    .array(segment)
    .min(1, 'Give at least one segment.')
    .max(MAX_SEGMENTS, `Give at most ${MAX_SEGMENTS} segments.`)
    .refine(isInOrder, 'Each segment must end after it starts, and before the next one starts.')
    .refine(
      (segments) => segments.reduce((sum, { points }) => sum + points.length, 0) <= MAX_POINTS,
      `Give at most ${MAX_POINTS} points.`,
    )
    .describe('One for each unpaused stretch, in order'),
});
export type RecordedWalk = z.output<typeof recordedWalk>;

const routeLine = z.array(z.tuple([z.number(), z.number(), z.number()]));

const walkTotals = z.object({
  id: z.string(),
  dogIds: z.array(z.string()).describe('May name dogs that have since been deleted'),
  startedAt: instant,
  endedAt: instant,
  durationSec: z.number(),
  distanceM: z.number(),
});

const listedWalk = walkTotals.extend({
  sketch: routeLine.describe('The shape of the route, in at most 32 [lat, lon, t] points'),
});
export type ListedWalk = z.output<typeof listedWalk>;

const routedWalk = walkTotals.extend({
  route: z.array(routeLine).describe('Lines of [lat, lon, t], broken at pauses and rides'),
});
export type RoutedWalk = z.output<typeof routedWalk>;

const historyPage = z.object({
  walks: z.array(listedWalk),
  nextCursor,
  hasHidden: z.boolean().describe('Older walks are kept that this tier does not show'),
});
export type HistoryPage = z.output<typeof historyPage>;

export const walkRecords = z.object({ walkGoal: dailyGoal, walks: z.array(routedWalk) });

export const walkEndpoints = {
  save: {
    method: 'PUT',
    path: '/walks/:id',
    summary: 'Save a finished walk of at least 60 s; sending it again changes nothing',
    access: 'member',
    params: idParams,
    body: recordedWalk,
    output: listedWalk,
    maxBodyBytes: 2 * 1024 * 1024,
    ratePerMinute: 60,
  },
  list: {
    method: 'GET',
    path: '/walks',
    summary: 'Your walks, newest first, as far back as your tier shows',
    access: 'member',
    query: pageQuery,
    output: historyPage,
  },
  read: {
    method: 'GET',
    path: '/walks/:id',
    summary: 'One of your walks, with its route',
    access: 'member',
    params: idParams,
    output: routedWalk,
  },
  remove: {
    method: 'DELETE',
    path: '/walks/:id',
    summary: 'Delete one of your walks for good; saving it again gets 409',
    access: 'member',
    params: idParams,
    output: done,
  },
  readGoal: {
    method: 'GET',
    path: '/walk-goal',
    summary: 'Your daily goal',
    access: 'member',
    output: dailyGoal,
  },
  setGoal: {
    method: 'PUT',
    path: '/walk-goal',
    summary: 'Set your daily goal',
    access: 'member',
    body: dailyGoal,
    output: dailyGoal,
  },
} as const satisfies Record<string, Endpoint>;
