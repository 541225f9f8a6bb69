import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pet-friends/core/time';
import type { Db } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { tooManyRequests } from '@/services/app-error';
import type { Context } from '@/services/context';
import { keyedHash } from './clients';

const ATTEMPT_LIFE_MS = HOUR_MS;
// So short that one client's 30 failures cannot keep an address waiting for the whole hour.
const LONGEST_DELAY_MS = MINUTE_MS;
/** Attempts that lie further ahead than servers' clocks differ were dated by a wrong one. */
const CLOCK_SKEW_MS = 2 * SECOND_MS;

/** The instant from which the next attempt is allowed, given the last hour's, newest first. */
type Rule = (earlier: number[]) => number;

interface Limit {
  subject: string[];
  rule: Rule;
}

export function atMost(count: number): Rule {
  return (earlier) => (earlier[count - 1] ?? -Infinity) + ATTEMPT_LIFE_MS;
}

export function delayAfter(count: number): Rule {
  return ([latest = 0, ...others]) => {
    const doublings = others.length + 1 - count;
    return doublings < 0 ? 0 : latest + Math.min(SECOND_MS * 2 ** doublings, LONGEST_DELAY_MS);
  };
}

function hashSubjects(db: Db, subjects: string[][]): Promise<string[]> {
  return Promise.all(subjects.map((subject) => keyedHash(db, ...subject)));
}

function lastHour(db: Db, subject: string, now: number): Promise<{ id: string; madeAt: number }[]> {
  return db
    .selectFrom('attempts')
    .select(['id', 'madeAt'])
    .where('subject', '=', subject)
    .where('madeAt', '>', now - ATTEMPT_LIFE_MS)
    .where('madeAt', '<=', now + CLOCK_SKEW_MS)
    .orderBy('madeAt', 'desc')
    .execute();
}

/** Records an attempt against every limit and returns 0, or records none and returns the wait. */
export async function chargeIfFree(
  { db, now, settings }: Context,
  id: string,
  limits: Limit[],
): Promise<number> {
  if (!settings.rateLimits) return 0;
  const rules = new Map<string, Rule>();
  for (const { subject, rule } of limits) rules.set(await keyedHash(db, ...subject), rule);
  return db.transaction().execute(async (trx) => {
    await lockNames(trx, ...rules.keys());
    const madeAt = now();
    for (const [subject, rule] of rules) {
      const earlier = await lastHour(trx, subject, madeAt);
      const waitMs = rule(earlier.map((attempt) => Math.min(attempt.madeAt, madeAt))) - madeAt;
      if (waitMs > 0) return waitMs;
    }
    const rows = [...rules.keys()].map((subject) => ({ subject, id, madeAt }));
    await trx.insertInto('attempts').values(rows).execute();
    return 0;
  });
}

export async function charge(context: Context, id: string, limits: Limit[]): Promise<void> {
  const waitMs = await chargeIfFree(context, id, limits);
  if (waitMs > 0) throw tooManyRequests(waitMs);
}

export async function forgive(
  { db, settings }: Context,
  id: string,
  subjects: string[][],
): Promise<void> {
  if (!settings.rateLimits) return;
  await db
    .deleteFrom('attempts')
    .where('subject', 'in', await hashSubjects(db, subjects))
    .where('id', '=', id)
    .execute();
}

export async function latestAttemptId(
  { db, now }: Context,
  subject: string[],
  { except }: { except: string },
): Promise<string | undefined> {
  const attempts = await lastHour(db, await keyedHash(db, ...subject), now());
  return attempts.find(({ id }) => id !== except)?.id;
}

export async function sweepAttempts({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('madeAt', '<=', now() - ATTEMPT_LIFE_MS)
    .execute();
}
