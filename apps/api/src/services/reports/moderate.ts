import type { Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';
import type { Context } from '@/services/context';
import { memberLock } from '@/services/member-lock';

/** One lock serves all reports, since a verdict on one can hide or restore other posts. */
export const REPORTS_LOCK = 'reports';

/** A transaction that changes reports or what follows from them. */
export interface Moderation {
  trx: Trx;
  now: number;
  /** Runs a step after the commit, such as telling open sockets. */
  afterwards(step: (context: Context) => unknown): void;
}

/** `memberId` is the member whose content or standing may change. */
export async function moderate<Result>(
  context: Context,
  memberId: string | null,
  change: (moderation: Moderation) => Promise<Result>,
): Promise<Result> {
  const steps: ((context: Context) => unknown)[] = [];
  const result = await context.db.transaction().execute(async (trx) => {
    await lockNames(trx, REPORTS_LOCK, ...(memberId ? [memberLock(memberId)] : []));
    return change({ trx, now: context.now(), afterwards: (step) => void steps.push(step) });
  });
  for (const step of steps) await step(context);
  return result;
}
