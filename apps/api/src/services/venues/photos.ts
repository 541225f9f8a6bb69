import { randomUUID } from 'node:crypto';
import type { PageQuery } from '@pet-friends/contracts/fields';
import { MAX_VENUE_PHOTOS, type VenuePhoto } from '@pet-friends/contracts/venues';
import { toIso } from '@pet-friends/core/time';
import type { Db, Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import { AppError, notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { purgeDeletedMedia } from '@/services/media/purge';
import { holdMedia, releaseMedia } from '@/services/media/uses';
import { notBlocked } from '@/services/member-filters';
import { readPage } from '@/services/paging';
import { requireVenue } from '@/services/venues/read-venues';
import { contribute } from './contribute';
import { recountVenues } from './recount';

type PhotoPage = { photos: VenuePhoto[]; nextCursor: string | null };

/** Adding the same upload again returns the first result. */
export function addPhoto(
  context: Context,
  userId: string,
  askedId: string,
  key: string,
): Promise<{ id: string }> {
  return contribute(context, userId, askedId, async (trx, venueId) => {
    const own = await trx
      .selectFrom('venuePhotos')
      .select(['id', 'key'])
      .where((eb) => eb.and({ userId, venueId }))
      .execute();
    const added = own.find((photo) => photo.key === key);
    if (added) return { id: added.id };
    if (own.length >= MAX_VENUE_PHOTOS) {
      const problem = `You can add ${MAX_VENUE_PHOTOS} photos of a place. Delete one first.`;
      throw new AppError('conflict', problem);
    }
    const id = randomUUID();
    await holdMedia(trx, {
      holderId: id,
      ownerId: userId,
      keys: [key],
      type: 'photo',
      field: 'key',
    });
    await trx
      .insertInto('venuePhotos')
      .values({ id, userId, venueId, key, createdAt: context.now() })
      .execute();
    return { id };
  });
}

/** Call `purgeDeletedMedia` and `venueSearch.catchUp` after the commit. */
export async function removeVenuePhoto(
  trx: Trx,
  id: string,
): Promise<Tables['venuePhotos'] | undefined> {
  const removed = await trx.deleteFrom('venuePhotos').where('id', '=', id).returningAll().execute();
  await releaseMedia(trx, id);
  await recountVenues(trx, removed);
  return removed[0];
}

export async function removeOwnPhoto(context: Context, userId: string, id: string): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('venuePhotos')
      .select('id')
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirstOrThrow(() => notFound('photo'));
    await removeVenuePhoto(trx, id);
  });
  await context.venueSearch.catchUp();
  await purgeDeletedMedia(context, userId);
}

export async function readPhotoPage(
  db: Db,
  viewerId: string,
  venueId: string,
  page: PageQuery,
): Promise<PhotoPage> {
  const query = db
    .selectFrom('venuePhotos as photo')
    .innerJoin('users', 'users.id', 'photo.userId')
    .select(['photo.id', 'key', 'userId', 'username', 'photo.createdAt'])
    .where('venueId', '=', venueId)
    .where(notBlocked(viewerId, 'photo.userId'));
  const { rows, nextCursor } = await readPage(query, ['photo.createdAt', 'photo.id'], 'desc', page);
  const photos = rows.map(({ id, key, userId, username, createdAt }) => ({
    id,
    key,
    author: { id: userId, username },
    createdAt: toIso(createdAt),
  }));
  return { photos, nextCursor };
}

export async function listPhotos(
  { db }: Context,
  viewerId: string,
  venueId: string,
  page: PageQuery,
): Promise<PhotoPage> {
  const { id } = await requireVenue(db, venueId);
  return readPhotoPage(db, viewerId, id, page);
}
