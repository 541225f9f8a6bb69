import type { Trx } from '@/db/database';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { requireVenue } from '@/services/venues/read-venues';
import { recountVenues } from './recount';

/** Runs a change to what a member says of a venue. Search knows of it before this returns. */
export async function contribute<Result>(
  { db, venueSearch }: Context,
  memberId: string,
  venueId: string,
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const result = await withMembersLocked(db, [memberId], async (trx) => {
    await requireVenue(trx, venueId);
    const changed = await change(trx);
    await recountVenues(trx, [{ venueId }]);
    return changed;
  });
  await venueSearch.catchUp();
  return result;
}
