import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import { instantAt, localTimeAt } from '@pet-friends/core/zoned-time';
import type { Db, Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import type { Tables } from '@/db/schema';
import { AppError } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import { memberLock } from '@/services/member-lock';

const ALLOWANCES = {
  likes: { limit: 'likesPerDay', code: 'like_limit' },
  questions: { limit: 'questionsPerDay', code: 'assistant_limit' },
} as const;

/** The day after a change of zone: 24 h, and then until midnight, which summer time may put off. */
const LONGEST_DAY_MS = 2 * DAY_MS + 2 * HOUR_MS;

type Allowance = keyof typeof ALLOWANCES;

async function readToday(
  db: Db,
  { id, timeZone }: Caller,
  now: number,
): Promise<Tables['usageCounters']> {
  const stored = await db
    .selectFrom('usageCounters')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirst();
  // A day that ends further off than any can was counted by a wrong clock.
  const last = stored && stored.resetsAt - now <= LONGEST_DAY_MS ? stored : undefined;
  if (last && now < last.resetsAt) return last;
  // After a change of zone a day lasts at least 24 h, so that no change brings an extra reset.
  const endsAfter =
    last && last.timeZone !== timeZone ? Math.max(now, last.resetsAt + DAY_MS - 1) : now;
  const resetsAt = instantAt(
    { day: localTimeAt(endsAfter, timeZone).day + 1, minute: 0 },
    timeZone,
  );
  return { userId: id, resetsAt, timeZone, likes: 0, questions: 0 };
}

function leftAfter(used: number, { tier }: Caller, kind: Allowance): number | null {
  const limit = TIER_LIMITS[tier][ALLOWANCES[kind].limit];
  return limit === null ? null : Math.max(0, limit - used);
}

/** `null` means unlimited. */
export async function allowanceLeft(
  db: Db,
  caller: Caller,
  kind: Allowance,
  now: number,
): Promise<number | null> {
  return leftAfter((await readToday(db, caller, now))[kind], caller, kind);
}

/** Counts one use, or refuses it. Gives what is then left. */
export async function spendAllowance(
  trx: Trx,
  caller: Caller,
  kind: Allowance,
  now: number,
): Promise<number | null> {
  await lockNames(trx, memberLock(caller.id));
  const today = await readToday(trx, caller, now);
  if (leftAfter(today[kind], caller, kind) === 0) {
    throw new AppError(ALLOWANCES[kind].code, `You have used today’s ${kind}.`);
  }
  today[kind] += 1;
  await trx
    .insertInto('usageCounters')
    .values(today)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(today))
    .execute();
  return leftAfter(today[kind], caller, kind);
}
