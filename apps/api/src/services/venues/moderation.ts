import type { Db, Trx } from '@/db/database';

interface Contribution {
  id: string;
  authorId: string;
  venueId: string;
}

export async function readTips(
  db: Db,
  ids: string[],
): Promise<(Contribution & { text: string })[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('venueRatings')
    .select(['id', 'userId as authorId', 'venueId', 'tip as text'])
    .where('id', 'in', ids)
    .where('tip', 'is not', null)
    .$narrowType<{ text: string }>()
    .execute();
}

export async function readVenuePhotos(
  db: Db,
  ids: string[],
): Promise<(Contribution & { key: string })[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('venuePhotos')
    .select(['id', 'userId as authorId', 'venueId', 'key'])
    .where('id', 'in', ids)
    .execute();
}

/** The stars stay. */
export async function removeTip(trx: Trx, id: string): Promise<void> {
  await trx.updateTable('venueRatings').set({ tip: null }).where('id', '=', id).execute();
}
