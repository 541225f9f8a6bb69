import type { PageQuery } from '@pet-friends/contracts/fields';
import type { HistoryPage, RoutedWalk } from '@pet-friends/contracts/walks';
import { TIER_LIMITS, type Tier } from '@pet-friends/core/tiers';
import { DAY_MS } from '@pet-friends/core/time';
import { notFound } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';
import { LISTED_COLUMNS, ROUTED_COLUMNS, toListedWalk, toRoutedWalk } from './walk-rows';

/** Walks that started earlier are hidden from this tier, and never deleted. */
function oldestShown(tier: Tier, now: number): number {
  const days = TIER_LIMITS[tier].walkHistoryDays;
  return days === null ? Number.MIN_SAFE_INTEGER : now - days * DAY_MS;
}

export async function listWalks(
  { db, now }: Context,
  caller: Caller,
  page: PageQuery,
): Promise<HistoryPage> {
  const oldest = oldestShown(caller.tier, now());
  const own = db.selectFrom('walks').where('userId', '=', caller.id);
  const shown = own.select(LISTED_COLUMNS).where('startedAt', '>=', oldest);
  const { rows, nextCursor } = await readPage(shown, ['startedAt', 'id'], 'desc', page);
  const hidden = await own.select('id').where('startedAt', '<', oldest).limit(1).executeTakeFirst();
  return { walks: rows.map(toListedWalk), nextCursor, hasHidden: hidden !== undefined };
}

export async function readWalk(
  { db, now }: Context,
  caller: Caller,
  id: string,
): Promise<RoutedWalk> {
  const row = await db
    .selectFrom('walks')
    .select(ROUTED_COLUMNS)
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .where('startedAt', '>=', oldestShown(caller.tier, now()))
    .executeTakeFirst();
  if (!row) throw notFound('walk');
  return toRoutedWalk(row);
}
