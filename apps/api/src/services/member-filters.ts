import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A subquery: the members whom the viewer has blocked, and those who have blocked the viewer. */
export function acrossABlock(viewerId: string): RawBuilder<string> {
  return sql`(select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId})`;
}

/**
 * A query condition: neither the viewer nor the member in `memberColumn` has blocked the other.
 * For example `.where(notBlocked(caller.id, 'posts.authorId'))`.
 */
export function notBlocked(viewerId: string, memberColumn: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(memberColumn)} not in ${acrossABlock(viewerId)}`;
}

/** A query condition: `memberColumn` names nobody who is suspended. It may be null. */
export function notSuspended(memberColumn: string): RawBuilder<SqlBool> {
  return sql`not exists (select 1 from users as barred
    where barred.id = ${sql.ref(memberColumn)} and barred.status = 'suspended')`;
}
