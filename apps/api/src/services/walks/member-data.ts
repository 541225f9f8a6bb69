import { Readable } from 'node:stream';
import type { RoutedWalk, walkRecords } from '@pet-friends/contracts/walks';
import type { z } from 'zod';
import type { Db } from '@/db/database';
import { ownRows } from '@/services/account/erasure';
import type { MemberData } from '@/services/account/member-data';
import { everyPage } from '@/services/paging';
import { readGoal } from './goal';
import { writeGpx } from './gpx';
import { ROUTED_COLUMNS, toRoutedWalk } from './walk-rows';

/** One at a time, since a route can take a megabyte. */
function everyWalk(db: Db, memberId: string): AsyncIterable<RoutedWalk[]> {
  const walks = db.selectFrom('walks').select(ROUTED_COLUMNS).where('userId', '=', memberId);
  return everyPage(walks, ['startedAt', 'id'], toRoutedWalk, { limit: 1 });
}

export const walkData: MemberData<z.output<typeof walkRecords>> = {
  tables: ['walks', 'deletedWalks', 'walkGoals'],
  /** Holds the walks that the member's tier hides, too. */
  async export(context, memberId) {
    return { walkGoal: await readGoal(context, memberId), walks: everyWalk(context.db, memberId) };
  },
  async *files({ db }, memberId) {
    for await (const [walk] of everyWalk(db, memberId)) {
      if (!walk) continue;
      yield {
        name: `walks/${walk.startedAt.slice(0, 10)}-${walk.id}.gpx`,
        content: Readable.from(writeGpx(walk), { objectMode: false }),
        compress: true,
      };
    }
  },
  batches: [
    // A long walk's route fills hundreds of pages.
    ownRows(['walks', 'id'], 5),
    ownRows(['deletedWalks', 'userId', 'id']),
    ownRows(['walkGoals', 'userId']),
  ],
};
