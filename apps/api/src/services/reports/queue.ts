import type { PublicMember } from '@pet-friends/contracts/members';
import type { QueuedReport, QueueQuery } from '@pet-friends/contracts/reports';
import { toIso } from '@pet-friends/core/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';
import { notSuspended } from '@/services/member-filters';
import { readPage } from '@/services/paging';
import { disputeMatter, isDisputing } from '@/services/venues/disputes';
import { readVenues } from '@/services/venues/read-venues';
import { votesInForce } from '@/services/venues/tallies';
import { evidenceOf, isSameContent } from './evidence';
import { fromSuggestion } from './editable-fields';
import { suggestionOf, toReport, type ReportRow } from './report-rows';
import { NO_CONTENT, readContent, type FoundContent } from './reported-content';

const VOTES_SHOWN = 10;

/** A suspended member's reports wait, unseen, in case the suspension is lifted. */
function openReports(db: Db): SelectQueryBuilder<Tables, 'reports', object> {
  return db
    .selectFrom('reports')
    .where('reports.status', '=', 'open')
    .where(notSuspended('reports.reporterId'));
}

export function countOpenReports({ db }: Context): Promise<{ total: number }> {
  return openReports(db)
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
}

/** The rows' content as it is now, by `type:id`, read with one query for each type. */
async function readPresentContent(db: Db, rows: ReportRow[]): Promise<Map<string, FoundContent>> {
  const found = new Map<string, FoundContent>();
  for (const type of new Set(rows.map((row) => row.targetType))) {
    const ids = rows.filter((row) => row.targetType === type).map((row) => row.targetId);
    for (const content of await readContent(db, type, ids)) {
      found.set(`${type}:${content.id}`, content);
    }
  }
  return found;
}

function contentOf(
  row: ReportRow,
  present: FoundContent | undefined,
): Pick<QueuedReport, 'content' | 'contentNow'> {
  const suggested = suggestionOf(row);
  if (suggested) {
    const place = fromSuggestion(suggested);
    return { content: { ...NO_CONTENT, subject: place.name, place }, contentNow: 'same' };
  }
  const reported = evidenceOf(row) ?? present;
  if (present && reported && isSameContent(reported, present)) {
    return { content: present, contentNow: 'same' };
  }
  const isFinal = row.status !== 'open' && row.undo === null;
  return {
    content: reported ? { ...reported, hidden: false, ...(isFinal && { mediaKeys: [] }) } : null,
    contentNow: present ? 'changed' : 'gone',
  };
}

function isFromVotes({ matter, targetId }: ReportRow): boolean {
  return matter === disputeMatter(targetId);
}

async function votesBehind(db: Db, row: ReportRow): Promise<QueuedReport['votes']> {
  const venue = (await readVenues(db, [row.targetId])).get(row.targetId);
  if (!venue) return [];
  const asking =
    row.decidedAt === null
      ? votesInForce(db, [venue.id]).where(isDisputing(venue))
      : db
          .selectFrom('venueVoices')
          .where((eb) => eb.and({ venueId: venue.id, dismissedAt: row.decidedAt }));
  const votes = await asking
    .innerJoin('users', 'users.id', 'venueVoices.userId')
    .select(['id', 'username', 'fact', 'value', 'saidAt'])
    .orderBy('saidAt', 'desc')
    .limit(VOTES_SHOWN)
    .execute();
  return votes.map(({ id, username, fact, value, saidAt }) => ({
    member: { id, username },
    fact,
    value,
    saidAt: toIso(saidAt),
  }));
}

function named(id: string | null, username: string | null): PublicMember | null {
  return id === null ? null : { id, username };
}

export async function listReports(
  { db }: Context,
  { status, ...page }: QueueQuery,
): Promise<{ reports: QueuedReport[]; nextCursor: string | null }> {
  const isOpen = status === 'open';
  const listed = isOpen
    ? openReports(db)
    : db.selectFrom('reports').where('decidedAt', 'is not', null);
  const query = listed
    .leftJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .leftJoin('users as author', 'author.id', 'reports.authorId')
    .leftJoin('users as moderator', 'moderator.id', 'reports.moderatorId')
    .selectAll('reports')
    .select([
      'reporter.username as reporterName',
      'author.username as authorName',
      'author.status as authorStatus',
      'moderator.username as moderatorName',
    ]);
  const { rows, nextCursor } = await readPage(
    query,
    [isOpen ? 'reports.createdAt' : 'reports.decidedAt', 'reports.id'],
    isOpen ? 'asc' : 'desc',
    page,
  );
  const present = await readPresentContent(db, rows);
  const reports = rows.map(async (row) => ({
    matter: row.matter,
    reporter: named(row.reporterId, row.reporterName),
    author: named(row.authorId, row.authorName),
    authorSuspended: row.authorStatus === 'suspended',
    isFromVotes: isFromVotes(row),
    votes: isFromVotes(row) ? await votesBehind(db, row) : [],
    decision:
      row.decidedAt === null
        ? null
        : {
            action: row.verdict,
            moderator: named(row.moderatorId, row.moderatorName),
            at: toIso(row.decidedAt),
            canUndo: row.undo !== null,
          },
    // Last, since V8 is slow to add fields to an object that starts with a spread.
    ...toReport(row),
    ...contentOf(row, present.get(`${row.targetType}:${row.targetId}`)),
  }));
  return { reports: await Promise.all(reports), nextCursor };
}
