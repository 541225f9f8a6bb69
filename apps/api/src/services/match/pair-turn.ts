import type { Db, Trx } from '@/db/database';
import { takeTurn } from '@/db/dialect';

/**
 * Runs a change between two members as one transaction that holds the turn of both. Their likes,
 * blocks, messages and deletions therefore happen one after another.
 */
export function betweenMembers<Result>(
  db: Db,
  memberIds: [string, string],
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await takeTurn(trx, ...memberIds.map((id) => `member:${id}`));
    return change(trx);
  });
}
