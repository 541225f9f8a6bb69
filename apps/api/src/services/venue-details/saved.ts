import type { PageQuery } from '@pet-friends/contracts/fields';
import { MAX_SAVED_VENUES, type VenueProfile } from '@pet-friends/contracts/venue-details';
import type { Db } from '@/db/database';
import { takeTurn } from '@/db/dialect';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { readVenues, requireVenue } from '@/services/venues/read-venues';
import { prepareProfiles } from './profiles';

export async function isSaved(db: Db, userId: string, venueId: string): Promise<boolean> {
  const row = await db
    .selectFrom('savedVenues')
    .select('venueId')
    .where((eb) => eb.and({ userId, venueId }))
    .executeTakeFirst();
  return row !== undefined;
}

export function saveVenue({ db, now }: Context, userId: string, venueId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await takeTurn(trx, `member:${userId}`);
    await requireVenue(trx, venueId);
    if (await isSaved(trx, userId, venueId)) return;
    const { count } = await trx
      .selectFrom('savedVenues')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (count >= MAX_SAVED_VENUES) {
      throw new AppError('conflict', `You can save ${MAX_SAVED_VENUES} places. Remove one first.`);
    }
    await trx.insertInto('savedVenues').values({ userId, venueId, createdAt: now() }).execute();
  });
}

export async function unsaveVenue({ db }: Context, userId: string, venueId: string): Promise<void> {
  await requireVenue(db, venueId);
  await db
    .deleteFrom('savedVenues')
    .where((eb) => eb.and({ userId, venueId }))
    .execute();
}

export async function listSavedVenues(
  { db, now }: Context,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<{ venues: VenueProfile[]; nextCursor: string | null }> {
  const from = readCursor(cursor);
  let query = db
    .selectFrom('savedVenues')
    .select(['venueId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('venueId', 'desc')
    .limit(limit + 1);
  if (from) {
    query = query.where((eb) => eb(eb.refTuple('createdAt', 'venueId'), '<', eb.tuple(...from)));
  }
  const { rows, nextCursor } = cutPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.venueId,
  ]);
  if (rows.length === 0) return { venues: [], nextCursor };
  const ids = rows.map(({ venueId }) => venueId);
  const stored = await readVenues(db, ids);
  const toProfile = await prepareProfiles(db, userId, ids, now());
  return { venues: ids.flatMap((id) => stored.get(id) ?? []).map(toProfile), nextCursor };
}
