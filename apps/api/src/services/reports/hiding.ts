import { sql } from 'kysely';
import type { Trx } from '@/db/database';
import type { Context } from '@/services/context';
import { announceFeedChange } from '@/services/feed/announce';
import { changePostStatus } from '@/services/feed/write-posts';
import { moderate, type Moderation } from './moderate';
import { tellAuthor } from './notices';
import { readContent } from './reported-content';

// Whether a post is hidden follows from the open reports alone, and is worked out again whenever
// a report, a verdict, a suspension or a deleted account changes them.

const REPORTS_THAT_HIDE = 3;
const REPORTS_THAT_COUNT = 5;

/** A subquery: the oldest open reports of a member, who is given as a value or a column. */
function oldestOpenOf(reporterId: unknown): ReturnType<typeof sql<string>> {
  return sql`(select own.id from reports as own
    where own.reporter_id = ${reporterId} and own.status = 'open'
      and own.target_type != 'suggested_place'
    order by own.created_at, own.id limit ${REPORTS_THAT_COUNT})`;
}

async function hasEnoughReports(trx: Trx, postId: string): Promise<boolean> {
  const reporters = await trx
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select('reporterId')
    .distinct()
    .where('matter', '=', `post:${postId}`)
    .where('users.status', '=', 'active')
    .where('reports.id', 'in', oldestOpenOf(sql.ref('reports.reporterId')))
    .limit(REPORTS_THAT_HIDE)
    .execute();
  return reporters.length === REPORTS_THAT_HIDE;
}

export async function reviewPost(moderation: Moderation, id: string): Promise<void> {
  const { trx, afterwards } = moderation;
  const hides = await hasEnoughReports(trx, id);
  const hasChanged = hides
    ? await changePostStatus(trx, id, ['published'], 'hidden')
    : await changePostStatus(trx, id, ['hidden'], 'published');
  if (!hasChanged) return;
  for (const post of await readContent(trx, 'post', [id])) {
    await tellAuthor(moderation, 'post', post, hides ? 'hidden' : 'restored');
  }
  afterwards((context) => announceFeedChange(context, hides ? { goneId: id } : {}));
}

/** The posts that a member's reports may be hiding, or may come to hide. */
export async function postsReportedBy(trx: Trx, reporterId: string): Promise<string[]> {
  const posts = await trx
    .selectFrom('reports')
    .innerJoin('posts', 'posts.id', 'reports.targetId')
    .select('posts.id')
    .where((eb) => eb.and({ reporterId, targetType: 'post', 'reports.status': 'open' }))
    .where((eb) =>
      eb('posts.status', '=', 'hidden').or('reports.id', 'in', oldestOpenOf(reporterId)),
    )
    .execute();
  return posts.map(({ id }) => id);
}

export async function reviewPostsReportedBy(
  moderation: Moderation,
  reporterIds: (string | null)[],
): Promise<void> {
  const postIds = new Set<string>();
  for (const reporterId of new Set(reporterIds)) {
    if (!reporterId) continue;
    for (const id of await postsReportedBy(moderation.trx, reporterId)) postIds.add(id);
  }
  for (const id of postIds) await reviewPost(moderation, id);
}

/** For posts that an earlier release hid under other rules, whose reports may be out of the queue. */
export async function reviewHiddenPosts(context: Context): Promise<void> {
  const hidden = context.db.selectFrom('posts').select('id').where('status', '=', 'hidden');
  for (const { id } of await hidden.execute()) {
    await moderate(context, null, (moderation) => reviewPost(moderation, id));
  }
}
