import type { Db } from '@/db/database';
import { notBlocked } from '@/services/member-filters';
import { readVenues } from '@/services/venues/read-venues';

type LookUp = (
  db: Db,
  viewerId: string,
  ids: string[],
) => Promise<{ id: string; name: string | null }[]>;

const members: LookUp = (db, viewerId, ids) =>
  db
    .selectFrom('users')
    .select(['id', 'username as name'])
    .where('id', 'in', ids)
    .where(notBlocked(viewerId, 'users.id'))
    .execute();

const dogs: LookUp = (db, viewerId, ids) =>
  db
    .selectFrom('dogs')
    .select(['id', 'name'])
    .where('id', 'in', ids)
    .where(notBlocked(viewerId, 'dogs.ownerId'))
    .execute();

const venues: LookUp = async (db, _viewerId, ids) =>
  [...(await readVenues(db, ids))].map(([id, { name }]) => ({ id, name }));

const NAMED_BY: Record<string, LookUp> = {
  friendId: members,
  fromDogId: dogs,
  toDogId: dogs,
  dogIds: dogs,
  venueId: venues,
};

/**
 * Puts `venueName` beside `venueId`, and so on, since an id means nothing once the account is
 * gone. The name is null for what has been deleted, or lies across a block.
 */
export async function addNames(db: Db, viewerId: string, items: object[]): Promise<object[]> {
  const records = items as Record<string, string | null | (string | null)[]>[];
  for (const [field, lookUp] of Object.entries(NAMED_BY)) {
    if (records[0]?.[field] === undefined) continue;
    const ids = [...new Set(records.flatMap((record) => record[field] ?? []))] as string[];
    const found = ids.length > 0 ? await lookUp(db, viewerId, ids) : [];
    const names = new Map<unknown, string | null>(found.map(({ id, name }) => [id, name]));
    const nameOf = (id: unknown): string | null => names.get(id) ?? null;
    for (const record of records) {
      const id = record[field];
      record[field.replace('Id', 'Name')] = Array.isArray(id) ? id.map(nameOf) : nameOf(id);
    }
  }
  return records;
}
