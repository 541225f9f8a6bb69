import type { noticeRecords } from '@pet-friends/contracts/notices';
import type { reportRecords } from '@pet-friends/contracts/reports';
import type { z } from 'zod';
import { lockNames } from '@/db/dialect';
import type { MemberData } from '@/services/account/member-data';
import { postsReportedBy, reviewPost, reviewPostsReportedBy } from './hiding';
import { REPORTS_LOCK } from './moderate';
import { toNotice } from './notices';
import { suggestionOf, toReport } from './report-rows';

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
    return { reports: rows.map((row) => ({ ...toReport(row), place: suggestionOf(row) })) };
  },
  async erase(trx, memberId, now) {
    await lockNames(trx, REPORTS_LOCK);
    const postIds = await postsReportedBy(trx, memberId);
    // A report that may still be acted on stays, without the member's name and words.
    await trx
      .updateTable('reports')
      .set({ reporterId: null, reason: '' })
      .where('reporterId', '=', memberId)
      .where((eb) => eb('status', '=', 'open').or('undo', 'is not', null))
      .execute();
    await trx.deleteFrom('reports').where('reporterId', '=', memberId).execute();
    // Of all that a member wrote, only messages outlast the account.
    await trx
      .updateTable('reports')
      .set({ authorId: null, evidence: null, undo: null })
      .where('authorId', '=', memberId)
      .where('targetType', '=', 'message')
      .execute();
    const aboutMember = await trx
      .deleteFrom('reports')
      .where('authorId', '=', memberId)
      .returning('reporterId')
      .execute();
    await trx
      .updateTable('reports')
      .set({ moderatorId: null })
      .where('moderatorId', '=', memberId)
      .execute();
    // A deletion announces itself to open feeds, and a notice is fetched on the next connection.
    const moderation = { trx, now, afterwards: () => undefined };
    for (const id of postIds) await reviewPost(moderation, id);
    await reviewPostsReportedBy(
      moderation,
      aboutMember.map((row) => row.reporterId),
    );
  },
};

export const noticeData: MemberData<z.output<typeof noticeRecords>> = {
  tables: ['notices'],
  async export({ db }, memberId) {
    const rows = await db
      .selectFrom('notices')
      .selectAll()
      .where('userId', '=', memberId)
      .execute();
    return { notices: rows.map(toNotice) };
  },
  async erase(trx, memberId) {
    await trx.deleteFrom('notices').where('userId', '=', memberId).execute();
  },
};
