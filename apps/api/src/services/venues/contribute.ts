import type { Trx } from '@/db/database';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { requireVenue } from '@/services/venues/read-venues';
import { recountVenues } from './recount';

/** Runs a change to what a member says of a venue. Search knows of it before this returns. */
export async function contribute<Result>(
  { db, venueSearch }: Context,
  memberId: string,
  askedId: string,
  change: (trx: Trx, venueId: string) => Promise<Result>,
): Promise<Result> {
  const result = await withMembersLocked(db, [memberId], async (trx) => {
    const { id: venueId } = await requireVenue(trx, askedId);
    const changed = await change(trx, venueId);
    await recountVenues(trx, [{ venueId }]);
    return changed;
  });
  await venueSearch.catchUp();
  return result;
}
