import type { usageRecords } from '@pet-friends/contracts/billing';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';

export const usageData: MemberData<z.output<typeof usageRecords>> = {
  tables: ['usageCounters'],
  async export({ db }, memberId) {
    const rows = await db
      .selectFrom('usageCounters')
      .select(['resetsAt', 'likes', 'questions'])
      .where('userId', '=', memberId)
      .execute();
    return { usage: rows.map((row) => ({ ...row, resetsAt: toIso(row.resetsAt) })) };
  },
  async erase(trx, memberId) {
    await trx.deleteFrom('usageCounters').where('userId', '=', memberId).execute();
  },
};
