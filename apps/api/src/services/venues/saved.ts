import type { PageQuery } from '@pet-friends/contracts/fields';
import { MAX_SAVED_VENUES, type VenueProfile } from '@pet-friends/contracts/venues';
import type { Db } from '@/db/database';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { readPage } from '@/services/paging';
import { readVenues, requireVenue } from '@/services/venues/read-venues';
import { toProfiles } from './profiles';

export async function isSaved(db: Db, userId: string, venueId: string): Promise<boolean> {
  const row = await db
    .selectFrom('savedVenues')
    .select('venueId')
    .where((eb) => eb.and({ userId, venueId }))
    .executeTakeFirst();
  return row !== undefined;
}

export function saveVenue({ db, now }: Context, userId: string, askedId: string): Promise<void> {
  return withMembersLocked(db, [userId], async (trx) => {
    const { id: venueId } = await requireVenue(trx, askedId);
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

export async function unsaveVenue({ db }: Context, userId: string, askedId: string): Promise<void> {
  const { id: venueId } = await requireVenue(db, askedId);
  await db
    .deleteFrom('savedVenues')
    .where((eb) => eb.and({ userId, venueId }))
    .execute();
}

export async function listSavedVenues(
  context: Context,
  userId: string,
  page: PageQuery,
): Promise<{ venues: VenueProfile[]; nextCursor: string | null }> {
  const { db, now } = context;
  const query = db.selectFrom('savedVenues').select('venueId').where('userId', '=', userId);
  const { rows, nextCursor } = await readPage(query, ['createdAt', 'venueId'], 'desc', page);
  if (rows.length === 0) return { venues: [], nextCursor };
  const ids = rows.map(({ venueId }) => venueId);
  const stored = await readVenues(db, ids);
  const venues = ids.flatMap((id) => stored.get(id) ?? []);
  return { venues: await toProfiles(context, userId, venues, now()), nextCursor };
}
