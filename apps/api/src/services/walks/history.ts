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

export interface WalkSum {
  walks: number;
  metres: number;
  seconds: number;
  longestM: number;
  /** The period begins before the oldest walk that the tier shows. */
  isCutShort: boolean;
}

/** The walks that began from one instant up to another. */
export async function sumUpWalks(
  { db, now }: Context,
  caller: Caller,
  from: number,
  to: number,
): Promise<WalkSum> {
  const oldest = oldestShown(caller.tier, now());
  const sums = await db
    .selectFrom('walks')
    .select(({ fn }) => [
      fn.countAll().as('walks'),
      fn.sum('distanceM').as('metres'),
      fn.sum('durationSec').as('seconds'),
      fn.max('distanceM').as('longestM'),
    ])
    .where('userId', '=', caller.id)
    .where('startedAt', '>=', Math.max(from, oldest))
    .where('startedAt', '<', to)
    .executeTakeFirstOrThrow();
  return {
    walks: Number(sums.walks),
    metres: Number(sums.metres),
    seconds: Number(sums.seconds),
    longestM: Number(sums.longestM),
    isCutShort: from < oldest,
  };
}
