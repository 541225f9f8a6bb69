import type { mediaRecords } from '@pet-friends/contracts/media';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import { BATCH_ROWS } from '@/db/batches';
import type { MemberData } from '@/services/account/member-data';

export const mediaData: MemberData<z.output<typeof mediaRecords>> = {
  tables: ['media'],
  async export({ db }, memberId) {
    const rows = await db
      .selectFrom('media')
      .select(['key', 'type', 'createdAt'])
      .where('ownerId', '=', memberId)
      .where('state', '!=', 'deleted')
      .orderBy('createdAt')
      .execute();
    return { media: rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) })) };
  },
  batches: [
    async (trx, memberId) => {
      const kept = trx
        .selectFrom('media')
        .select('key')
        .where('ownerId', '=', memberId)
        .where('state', 'in', ['unused', 'used'])
        .limit(BATCH_ROWS);
      const deleting = trx.updateTable('media').set({ state: 'deleted' }).where('key', 'in', kept);
      return Number((await deleting.executeTakeFirst()).numUpdatedRows);
    },
  ],
};
