import type { Db } from '@/db/database';
import { AppError } from '@/services/app-error';
import type { Settings } from '@/settings';

/** Throws if the member's quotas leave no room for this many more bytes. */
export type QuotaCheck = (bytes: number) => void;

function megabytes(bytes: number): string {
  return `${(bytes / 2 ** 20).toLocaleString('en')} MB`;
}

export async function readQuotas(
  db: Db,
  { quotaBytes }: Settings,
  ownerId: string,
): Promise<QuotaCheck> {
  const sums = await db
    .selectFrom('media')
    .select(({ fn }) => ['state', fn.sum<number>('bytes').as('bytes')])
    .where('ownerId', '=', ownerId)
    .groupBy('state')
    .execute();
  const [unused = 0, used = 0] = ['unused', 'used'].map(
    (wanted) => sums.find(({ state }) => state === wanted)?.bytes,
  );
  return (bytes) => {
    if (used + unused + bytes > quotaBytes.media) {
      throw new AppError(
        'quota_exceeded',
        `You can keep ${megabytes(quotaBytes.media)} of photos and videos. Delete some posts to make room.`,
      );
    }
    if (unused + bytes > quotaBytes.unattached) {
      throw new AppError(
        'quota_exceeded',
        `You can have ${megabytes(quotaBytes.unattached)} of uploads that are not yet posted. Post them, or wait: they are cleared after a week.`,
      );
    }
  };
}
