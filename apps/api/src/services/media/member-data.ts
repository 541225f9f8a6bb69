import type { mediaRecords } from '@pet-friends/contracts/media';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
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
  async erase(trx, memberId) {
    await trx
      .updateTable('media')
      .set({ state: 'deleted' })
      .where('ownerId', '=', memberId)
      .execute();
  },
};
