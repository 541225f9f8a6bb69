import type { MemberRecord } from '@pet-friends/contracts/desk';
import { toIso } from '@pet-friends/core/time';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { toReport } from '@/services/reports/report-rows';
import { readVenues } from '@/services/venues/read-venues';

const ROWS_SHOWN = 50;

export async function readMemberRecord({ db }: Context, id: string): Promise<MemberRecord> {
  const { username, status, createdAt } = await db
    .selectFrom('users')
    .select(['username', 'status', 'createdAt'])
    .where('id', '=', id)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow(() => notFound('member'));
  const votes = await db
    .selectFrom('venueVoices')
    .select(['venueId', 'fact', 'value', 'saidAt'])
    .where('userId', '=', id)
    .orderBy('saidAt', 'desc')
    .limit(ROWS_SHOWN)
    .execute();
  const reports = await db
    .selectFrom('reports')
    .selectAll()
    .where('reporterId', '=', id)
    .orderBy('createdAt', 'desc')
    .limit(ROWS_SHOWN)
    .execute();
  const venues = await readVenues(
    db,
    votes.map(({ venueId }) => venueId),
  );
  return {
    member: { id, username },
    isSuspended: status === 'suspended',
    joinedAt: toIso(createdAt),
    votes: votes.map((vote) => ({
      ...vote,
      venueName: venues.get(vote.venueId)?.name ?? '',
      saidAt: toIso(vote.saidAt),
    })),
    reports: reports.map(toReport),
  };
}
