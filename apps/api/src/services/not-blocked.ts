import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * A query condition: neither the viewer nor the member in `memberColumn` has blocked the other.
 * For example `.where(notBlocked(caller.id, 'posts.authorId'))`.
 */
export function notBlocked(viewerId: string, memberColumn: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(memberColumn)} not in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId})`;
}
