import type { ListedWalk, RecordedWalk } from '@pet-friends/contracts/walks';
import { measureWalk, SHORTEST_WALK_SEC, sketchOf } from '@pet-friends/core/walk-measure';
import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import { lockNames } from '@/db/dialect';
import { AppError, fieldError, notFound } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readDogRows, requireDog } from '@/services/dogs/read-dogs';
import { memberLock, withMembersLocked } from '@/services/member-lock';
import { readWalkQuota } from './quota';
import { LISTED_COLUMNS, toListedWalk } from './walk-rows';

function toRow(id: string, userId: string, { dogIds, segments }: RecordedWalk): Tables['walks'] {
  const { route, ...totals } = measureWalk(
    segments.map(({ startedAt, endedAt, points }) => ({
      startedAt: Date.parse(startedAt),
      endedAt: Date.parse(endedAt),
      points,
    })),
  );
  return {
    ...totals,
    id,
    userId,
    dogIds: JSON.stringify([...new Set(dogIds)]),
    sketch: JSON.stringify(sketchOf(route)),
    route: JSON.stringify(route),
  };
}

async function wasDeleted(trx: Trx, userId: string, id: string): Promise<boolean> {
  const trace = trx.selectFrom('deletedWalks').select('id');
  return Boolean(await trace.where((eb) => eb.and({ userId, id })).executeTakeFirst());
}

/** The server measures the walk itself. A replay returns the first result. */
export async function saveWalk(
  context: Context,
  caller: Caller,
  id: string,
  walk: RecordedWalk,
): Promise<ListedWalk> {
  const row = toRow(id, caller.id, walk);
  const requireQuota = await readWalkQuota(context, caller.id);
  return context.db.transaction().execute(async (trx) => {
    await lockNames(trx, memberLock(caller.id), `walk:${id}`);
    const saved = await trx
      .selectFrom('walks')
      .select(['userId', ...LISTED_COLUMNS])
      .where('id', '=', id)
      .executeTakeFirst();
    if (saved?.userId === caller.id) return toListedWalk(saved);
    if (saved) throw notFound('walk');
    if (await wasDeleted(trx, caller.id, id))
      throw new AppError('conflict', 'You have deleted this walk.');

    if (row.durationSec < SHORTEST_WALK_SEC) {
      throw fieldError('segments', `A walk under ${SHORTEST_WALK_SEC} seconds is not saved.`);
    }
    requireQuota(row.route);
    const ownDogs = await readDogRows(trx, caller.id);
    for (const dogId of walk.dogIds) requireDog(ownDogs, dogId);
    await trx.insertInto('walks').values(row).execute();
    return toListedWalk(row);
  });
}

export function deleteWalk({ db }: Context, { id: userId }: Caller, id: string): Promise<void> {
  return withMembersLocked(db, [userId], async (trx) => {
    const deleted = await trx
      .deleteFrom('walks')
      .where((eb) => eb.and({ userId, id }))
      .returning('id')
      .executeTakeFirst();
    if (deleted) await trx.insertInto('deletedWalks').values({ userId, id }).execute();
    else if (!(await wasDeleted(trx, userId, id))) throw notFound('walk');
  });
}
