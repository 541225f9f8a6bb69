import type { walkRecords } from '@pet-friends/contracts/walks';
import type { z } from 'zod';
import { ownRows } from '@/services/account/erasure';
import type { MemberData } from '@/services/account/member-data';
import { readGoal } from './goal';
import { ROUTED_COLUMNS, toRoutedWalk } from './walk-rows';

export const walkData: MemberData<z.output<typeof walkRecords>> = {
  tables: ['walks', 'deletedWalks', 'walkGoals'],
  /** Holds the walks that the member's tier hides, too. */
  async export(context, memberId) {
    const rows = await context.db
      .selectFrom('walks')
      .select(ROUTED_COLUMNS)
      .where('userId', '=', memberId)
      .orderBy('startedAt')
      .execute();
    return { walkGoal: await readGoal(context, memberId), walks: rows.map(toRoutedWalk) };
  },
  batches: [
    // A long walk's route fills hundreds of pages.
    ownRows(['walks', 'id'], 5),
    ownRows(['deletedWalks', 'userId', 'id']),
    ownRows(['walkGoals', 'userId']),
  ],
};
