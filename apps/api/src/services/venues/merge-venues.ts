import { sql } from 'kysely';
import type { Trx } from '@/db/database';
import { AppError } from '@/services/app-error';
import { removeVenuePhoto } from './photos';
import { requireVenue } from './read-venues';
import { recountVenues } from './recount';
import { editVenue, nextRevision } from './write-venues';

/** Each table of members' rows on a venue, with the columns that a venue has only once. */
const MEMBER_ROWS = [
  ['savedVenues', ['userId']],
  ['venueVoices', ['userId', 'fact']],
  ['venueRatings', ['userId']],
  ['venuePhotos', ['userId', 'key']],
] as const;

async function moveMemberRows(trx: Trx, fromId: string, intoId: string): Promise<void> {
  for (const [table, unique] of MEMBER_ROWS) {
    const columns = sql.join(unique.map((column) => sql.ref(column)));
    await sql`
      update ${sql.table(table)} set venue_id = ${intoId} where venue_id = ${fromId}
      and (${columns}) not in (select ${columns} from ${sql.table(table)} where venue_id = ${intoId})
    `.execute(trx);
  }
  // What is left, the same member has also said of the venue that stays.
  const photos = trx.selectFrom('venuePhotos').select('id').where('venueId', '=', fromId);
  for (const { id } of await photos.execute()) await removeVenuePhoto(trx, id);
  for (const [table] of MEMBER_ROWS) {
    await trx.deleteFrom(table).where('venueId', '=', fromId).execute();
  }
}

/**
 * Makes one venue of two, for good. Members' votes, ratings, photos and saves follow, the old id
 * opens the venue that stays, and what files say of the twin fills that one's gaps.
 */
export async function mergeVenues(trx: Trx, fromId: string, intoId: string): Promise<void> {
  // The store's lock first, so that two moderators cannot merge a pair both ways.
  await nextRevision(trx);
  const twin = await requireVenue(trx, fromId);
  const kept = await requireVenue(trx, intoId);
  if (twin.id === kept.id) throw new AppError('conflict', 'These are one place already.');
  if ((twin.source === 'sample') !== (kept.source === 'sample')) {
    throw new AppError('conflict', 'A sample cannot be merged with a real place.');
  }
  await moveMemberRows(trx, twin.id, kept.id);
  await editVenue(trx, twin.id, () => ({ mergedInto: kept.id }));
  await recountVenues(trx, [{ venueId: kept.id }]);
}
