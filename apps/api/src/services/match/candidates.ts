import type { MatchCard } from '@pet-friends/contracts/match';
import { TIER_LIMITS, TIERS } from '@pet-friends/core/tiers';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { toPublicDog, type DogRow } from '@/services/dogs/read-dogs';
import { notBlocked } from '@/services/member-filters';

export type CandidateRow = DogRow & { username: string | null };
type Candidates = SelectQueryBuilder<Tables, 'users' | 'dogs', CandidateRow>;

/** `dogsInMatch` under the owner's tier of the moment, as a query condition. */
function takesPartInMatch(now: number): RawBuilder<SqlBool> {
  const roomByTier = TIERS.map(
    (tier) => sql`when users.tier = ${sql.lit(tier)} then ${sql.lit(TIER_LIMITS[tier].dogs)}`,
  );
  return sql`dogs.is_match_active = 1 and (
    select count(*) from dogs as older
    where older.owner_id = dogs.owner_id and older.is_match_active = 1
      and (older.created_at, older.id) < (dogs.created_at, dogs.id)
  ) < case
    when users.tier_renews = 0 and users.tier_expires_at <= ${now} then ${sql.lit(TIER_LIMITS.free.dogs)}
    ${sql.join(roomByTier, sql` `)}
  end`;
}

function isCandidateFor(viewerId: string, now: number): RawBuilder<SqlBool> {
  return sql`users.id != ${viewerId} and users.status = 'active'
    and ${notBlocked(viewerId, 'users.id')} and ${takesPartInMatch(now)}`;
}

function dogsWithOwners(db: Db): Candidates {
  return db
    .selectFrom('users')
    .innerJoin('dogs', 'dogs.ownerId', 'users.id')
    .selectAll('dogs')
    .select('users.username');
}

/** The dogs that a member may see in Match, and like, wherever they are. */
export function candidatesFor(db: Db, viewerId: string, now: number): Candidates {
  return dogsWithOwners(db).where(isCandidateFor(viewerId, now));
}

/** A query condition. The case has both databases drop an answered dog before they look further. */
export function isUnanswered(viewerId: string, dogId: string, now: number): RawBuilder<SqlBool> {
  return sql`case
    when exists (
      select 1 from likes as answer where answer.from_dog_id = ${dogId} and answer.to_dog_id = dogs.id
    ) then false
    else ${isCandidateFor(viewerId, now)} end`;
}

/** Those that the member's dog has not answered. */
export function unansweredFor(db: Db, viewerId: string, dogId: string, now: number): Candidates {
  return dogsWithOwners(db).where(isUnanswered(viewerId, dogId, now));
}

export function toCard(row: CandidateRow, withinM: number | null): MatchCard {
  return { ...toPublicDog(row), owner: { id: row.ownerId, username: row.username }, withinM };
}
