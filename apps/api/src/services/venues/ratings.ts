import { randomUUID } from 'node:crypto';
import type { PageQuery } from '@pet-friends/contracts/fields';
import type { RatingFields, Tip, FullVenue } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import type { Selectable } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';
import { notBlocked } from '@/services/member-filters';
import { readPage } from '@/services/paging';
import { requireVenue } from '@/services/venues/read-venues';
import { contribute } from './contribute';

type OwnRating = NonNullable<FullVenue['ownRating']>;
type TipPage = { tips: Tip[]; nextCursor: string | null };

export function toOwnRating(row: Selectable<Tables['venueRatings']>): OwnRating {
  return { stars: row.stars, tip: row.tip ?? '', ratedAt: toIso(row.ratedAt) };
}

export async function readOwnRating(
  db: Db,
  userId: string,
  venueId: string,
): Promise<OwnRating | null> {
  const row = await db
    .selectFrom('venueRatings')
    .selectAll()
    .where((eb) => eb.and({ userId, venueId }))
    .executeTakeFirst();
  return row ? toOwnRating(row) : null;
}

export function rateVenue(
  context: Context,
  userId: string,
  askedId: string,
  { stars, tip }: RatingFields,
): Promise<void> {
  return contribute(context, userId, askedId, async (trx, venueId) => {
    const before = await readOwnRating(trx, userId, venueId);
    // Sending the same again must not lift a tip back to the top.
    if (before?.stars === stars && before.tip === tip) return;
    const rating = { stars, tip: tip || null, ratedAt: context.now() };
    await trx
      .insertInto('venueRatings')
      .values({ id: randomUUID(), userId, venueId, ...rating })
      .onConflict((conflict) => conflict.columns(['userId', 'venueId']).doUpdateSet(rating))
      .execute();
  });
}

export async function withdrawRating(
  context: Context,
  userId: string,
  askedId: string,
): Promise<void> {
  await contribute(context, userId, askedId, (trx, venueId) =>
    trx
      .deleteFrom('venueRatings')
      .where((eb) => eb.and({ userId, venueId }))
      .execute(),
  );
}

export async function readTipPage(
  db: Db,
  viewerId: string,
  venueId: string,
  page: PageQuery,
): Promise<TipPage> {
  const query = db
    .selectFrom('venueRatings as rating')
    .innerJoin('users', 'users.id', 'rating.userId')
    .select(['rating.id', 'userId', 'username', 'stars', 'tip', 'ratedAt'])
    .where('venueId', '=', venueId)
    .where('tip', 'is not', null)
    .where('users.status', '!=', 'suspended')
    .where(notBlocked(viewerId, 'rating.userId'));
  const { rows, nextCursor } = await readPage(query, ['ratedAt', 'rating.id'], 'desc', page);
  const tips = rows.map(({ id, userId, username, stars, tip, ratedAt }) => ({
    id,
    author: { id: userId, username },
    stars,
    text: tip ?? '',
    ratedAt: toIso(ratedAt),
  }));
  return { tips, nextCursor };
}

export async function listTips(
  { db }: Context,
  viewerId: string,
  venueId: string,
  page: PageQuery,
): Promise<TipPage> {
  const { id } = await requireVenue(db, venueId);
  return readTipPage(db, viewerId, id, page);
}
