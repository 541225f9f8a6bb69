import { randomUUID } from 'node:crypto';
import { tooManyRequests } from '@/services/app-error';
import type { Context } from '@/services/context';
import { atMost, charge, chargeIfFree, delayAfter, forgive, latestAttemptId } from './attempts';
import { networkOf } from './clients';

// No count depends on whether an address has an account, so no throttle can tell.

const FAILURES_PER_CLIENT = 30;
const FAILURES_WITHOUT_DELAY = 5;
/** More than two clients can make, so that a stranger neither delays a member nor sees theirs. */
const SHARED_FAILURES_WITHOUT_DELAY = 64;
const ADDRESS_CHECKS_PER_MEMBER = 100;
const NEW_PAIRS_PER_CLIENT = 10;
/** More than one client can make, so that its own attempts never show it who joined lately. */
const NEW_PAIRS_WITHOUT_DELAY = 12;

/**
 * Runs an attempt to prove who one is. It counts as failed before it starts and is forgiven if it
 * succeeds, so simultaneous guesses gain nothing. Failures at one `target` wait longer and longer.
 */
export async function throttled<Result>(
  context: Context,
  { client, target }: { client: string; target?: string[] },
  attempt: (id: string) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const limits = [{ subject: ['failures', networkOf(client)], rule: atMost(FAILURES_PER_CLIENT) }];
  if (target) limits.push({ subject: target, rule: delayAfter(FAILURES_WITHOUT_DELAY) });
  await charge(context, id, limits);
  const result = await attempt(id);
  await forgive(
    context,
    id,
    limits.map(({ subject }) => subject),
  );
  return result;
}

/**
 * Failures at an address count for their client, and for all clients together. While the second
 * delay runs, the attempt is made all the same, and is handed the refusal that strangers get.
 */
export function throttledSignIn<Result extends { isNew: boolean }>(
  context: Context,
  { client, email }: { client: string; email: string },
  attempt: (refusalForStrangers: Error | undefined) => Promise<Result>,
): Promise<Result> {
  const shared = ['sign-in', email];
  const own = [...shared, networkOf(client)];
  return throttled(context, { client, target: own }, async (id) => {
    const limit = { subject: shared, rule: delayAfter(SHARED_FAILURES_WITHOUT_DELAY) };
    const waitMs = await chargeIfFree(context, id, [limit]);
    const result = await attempt(waitMs > 0 ? tooManyRequests(waitMs) : undefined);
    await forgive(context, id, [shared]);
    // The app first tries a newcomer's pair without `create`. That failure would show who joined.
    const firstTry = result.isNew && (await latestAttemptId(context, own, { except: id }));
    if (firstTry) await forgive(context, firstTry, [own, shared]);
    return result;
  });
}

/**
 * Giving an account an address or a password shows whether that pair is taken. So it is a guess
 * at the other accounts on the `address`, and counts even when it succeeds.
 */
export function chargeNewPair(
  context: Context,
  part: 'address' | 'password',
  { client, address }: { client: string; address: string },
): Promise<void> {
  return charge(context, randomUUID(), [
    { subject: [`new ${part} from`, networkOf(client)], rule: atMost(NEW_PAIRS_PER_CLIENT) },
    { subject: [`new ${part} at`, address], rule: delayAfter(NEW_PAIRS_WITHOUT_DELAY) },
  ]);
}

/** Being told that a text spells the member's address would let a token's thief guess at it. */
export async function chargeAddressCheck(
  context: Context,
  memberId: string,
  ...texts: (string | undefined)[]
): Promise<void> {
  const limit = { subject: ['address check', memberId], rule: atMost(ADDRESS_CHECKS_PER_MEMBER) };
  if (texts.some(Boolean)) await charge(context, randomUUID(), [limit]);
}
