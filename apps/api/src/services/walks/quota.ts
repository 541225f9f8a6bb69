import { sql } from 'kysely';
import { requireRoom } from '@/disk-space';
import { AppError } from '@/services/app-error';
import type { Context } from '@/services/context';

/** A walk counts for this much beside its route, so that empty ones cannot pile up without end. */
const BYTES_A_WALK = 10_000;

/**
 * The returned check refuses a new walk for which the member, or the disk, has no room. The walks
 * are summed beforehand, so that other writes do not wait for that.
 */
export async function readWalkQuota(
  { db, settings }: Context,
  memberId: string,
): Promise<(route: string) => void> {
  const { bytes } = await db
    .selectFrom('walks')
    .select(({ fn }) =>
      fn.sum<number | null>(sql`octet_length(route) + ${sql.lit(BYTES_A_WALK)}`).as('bytes'),
    )
    .where('userId', '=', memberId)
    .executeTakeFirstOrThrow();
  const quota = settings.quotaBytes.walks;
  return (route) => {
    if ((bytes ?? 0) + route.length + BYTES_A_WALK > quota) {
      throw new AppError(
        'quota_exceeded',
        `You can keep ${quota / 2 ** 20} MB of walks. Delete some to make room.`,
      );
    }
    requireRoom(settings, route.length);
  };
}
