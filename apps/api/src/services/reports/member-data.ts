import type { reportRecords } from '@pet-friends/contracts/reports';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { suggestedPlaceOf, toReport } from './report-rows';

export const reportData: MemberData<z.output<typeof reportRecords>> = {
  tables: ['reports'],
  /** Reports about the member are left out, since their wording could give the reporter away. */
  async export({ db }, memberId) {
    const rows = await db
      .selectFrom('reports')
      .selectAll()
      .where('reporterId', '=', memberId)
      .orderBy('createdAt')
      .execute();
    return { reports: rows.map((row) => ({ ...toReport(row), place: suggestedPlaceOf(row) })) };
  },
  async erase(trx, memberId) {
    // An open report stays without the member's name and words, or a hidden post would stay hidden.
    await trx
      .updateTable('reports')
      .set({ reporterId: null, reason: '' })
      .where('reporterId', '=', memberId)
      .where('status', '=', 'open')
      .execute();
    await trx.deleteFrom('reports').where('reporterId', '=', memberId).execute();
    // Of all that a member wrote, only messages outlast the account.
    await trx
      .updateTable('reports')
      .set({ authorId: null })
      .where('authorId', '=', memberId)
      .where('targetType', '=', 'message')
      .execute();
    await trx.deleteFrom('reports').where('authorId', '=', memberId).execute();
  },
};
