import type { Db, Trx } from '@/db/database';
import { takeTurn } from '@/db/dialect';

/** The name of a member's turn, for a transaction that takes it along with others. */
export function turnOf(memberId: string): string {
  return `member:${memberId}`;
}

/**
 * Runs a change as one transaction that holds the turn of each of these members. Their likes,
 * blocks, messages and deletions therefore happen one after another.
 */
export function inTurnOf<Result>(
  db: Db,
  memberIds: string[],
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await takeTurn(trx, ...memberIds.map(turnOf));
    return change(trx);
  });
}
