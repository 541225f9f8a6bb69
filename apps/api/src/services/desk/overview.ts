import type { Overview } from '@pet-friends/contracts/desk';
import { DAY_MS, toIsoOrNull } from '@pet-friends/core/time';
import type { Context } from '@/services/context';
import { readLastImport } from '@/services/venues/read-venues';

const WEEK_MS = 7 * DAY_MS;

export async function readOverview({ db, now, venueSearch }: Context): Promise<Overview> {
  // An account without a username has not finished signing up, or has been deleted.
  const members = db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .where('username', 'is not', null);
  const usedThisWeek = db
    .selectFrom('sessions')
    .select('userId')
    .where('lastUsedAt', '>', now() - WEEK_MS);
  const [all, active, lastImport] = await Promise.all([
    members.executeTakeFirstOrThrow(),
    members.where('id', 'in', usedThisWeek).executeTakeFirstOrThrow(),
    readLastImport(db),
  ]);
  const { venues, confirmed } = await venueSearch.ask.census();
  return {
    members: all.total,
    activeThisWeek: active.total,
    venues,
    confirmedVenues: confirmed,
    lastImportAt: toIsoOrNull(lastImport?.importedAt ?? null),
  };
}
