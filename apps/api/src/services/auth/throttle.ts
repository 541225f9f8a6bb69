import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pet-friends/core/time';
import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import { tooManyRequests } from '@/services/app-error';
import type { Context } from '@/services/context';
import { keyedHash, networkOf } from './clients';

export const ATTEMPT_LIFE_MS = HOUR_MS;
const FAILURES_PER_CLIENT = 30;
const NEW_ADDRESSES_PER_CLIENT = 10;
const FAILURES_WITHOUT_DELAY = 5;
// So short that one client's 30 failures cannot keep an address waiting for the whole hour.
const LONGEST_DELAY_MS = MINUTE_MS;

/** The instant from which the next attempt is allowed, given the last hour's, newest first. */
type Rule = (earlier: number[]) => number;

function atMost(limit: number): Rule {
  return (earlier) => (earlier[limit - 1] ?? -Infinity) + ATTEMPT_LIFE_MS;
}

const growingDelay: Rule = ([latest = 0, ...others]) => {
  const doublings = others.length + 1 - FAILURES_WITHOUT_DELAY;
  return doublings < 0 ? 0 : latest + Math.min(SECOND_MS * 2 ** doublings, LONGEST_DELAY_MS);
};

/** Records an attempt against each subject, or refuses it. Subjects are locked, so counts are exact. */
async function charge(trx: Trx, rules: Map<string, Rule>, now: number): Promise<string> {
  const id = randomUUID();
  await lockNames(trx, ...rules.keys());
  for (const [subject, rule] of rules) {
    const earlier = await trx
      .selectFrom('attempts')
      .select('madeAt')
      .where('subject', '=', subject)
      .where('madeAt', '>', now - ATTEMPT_LIFE_MS)
      .orderBy('madeAt', 'desc')
      .execute();
    const allowedFrom = rule(earlier.map(({ madeAt }) => madeAt));
    if (now < allowedFrom) throw tooManyRequests(allowedFrom - now);
    await trx.insertInto('attempts').values({ subject, id, madeAt: now }).execute();
  }
  return id;
}

/**
 * Runs an attempt to prove who one is. It counts as failed before it starts and is forgiven if it
 * succeeds, so simultaneous guesses gain nothing. Failures at one `target` wait longer and longer.
 */
export async function throttled<Result>(
  { db, now, settings }: Context,
  { client, target }: { client: string; target?: string[] },
  attempt: () => Promise<Result>,
): Promise<Result> {
  if (!settings.rateLimits) return attempt();
  const clientSubject = await keyedHash(db, 'failures', networkOf(client));
  const targetSubject = target && (await keyedHash(db, ...target));
  const rules = new Map([[clientSubject, atMost(FAILURES_PER_CLIENT)]]);
  if (targetSubject) rules.set(targetSubject, growingDelay);
  const id = await db.transaction().execute((trx) => charge(trx, rules, now()));
  const result = await attempt();
  await db
    .deleteFrom('attempts')
    .where(({ and, or }) =>
      or([and({ subject: clientSubject, id }), and({ subject: targetSubject ?? '' })]),
    )
    .execute();
  return result;
}

/** Counts a new account, or a change of address, in the transaction that stores it. */
export async function chargeNewAddress(
  { now, settings }: Context,
  trx: Trx,
  client: string,
): Promise<void> {
  if (!settings.rateLimits) return;
  const subject = await keyedHash(trx, 'new addresses', networkOf(client));
  await charge(trx, new Map([[subject, atMost(NEW_ADDRESSES_PER_CLIENT)]]), now());
}
