import type { Db, Trx } from '@/db/database';
import { lockNames } from '@/db/dialect';

/** The name of a member's lock, for a transaction that takes it along with others. */
export function memberLock(memberId: string): string {
  return `member:${memberId}`;
}

/**
 * Runs a change as one transaction that locks each of these members. Their likes,
 * blocks, messages and deletions therefore happen one after another.
 */
export function withMembersLocked<Result>(
  db: Db,
  memberIds: string[],
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await lockNames(trx, ...memberIds.map(memberLock));
    return change(trx);
  });
}
