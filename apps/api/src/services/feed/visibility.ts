import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Trx } from '@/db/database';
import { notFound } from '@/services/app-error';
import { notBlocked } from '@/services/member-filters';

/** A query condition: published with no block between, or hidden and the viewer's to see. */
export function postVisibleTo(viewerId: string): RawBuilder<SqlBool> {
  return sql`(posts.status = 'published' and ${notBlocked(viewerId, 'posts.authorId')}
    or posts.status = 'hidden' and (posts.author_id = ${viewerId}
      or exists (select 1 from users where users.id = ${viewerId} and users.role = 'moderator')))`;
}

/** A query condition: the comment has not been removed. */
export const isStanding = sql<SqlBool>`comments.body != ''`;

/** Locks the post's row, so that its counts stay exact and it cannot vanish meanwhile. */
export function lockVisiblePost(
  trx: Trx,
  viewerId: string,
  id: string,
): Promise<{ likeCount: number }> {
  return trx
    .updateTable('posts')
    .set((eb) => ({ likeCount: eb.ref('likeCount') }))
    .where('id', '=', id)
    .where(postVisibleTo(viewerId))
    .returning('likeCount')
    .executeTakeFirstOrThrow(() => notFound('post'));
}
