import type { LikeFields } from '@pet-friends/contracts/match';
import type { Generated } from 'kysely';
import type { Flag } from '@/db/dialect';

export interface MatchTables {
  likes: LikeFields & {
    /** The friendship that this like was answered with, for a replay. */
    friendshipId: string | null;
    /** Its two owners have unfriended since, so it no longer counts toward a friendship. */
    lapsed: Generated<Flag>;
    createdAt: number;
  };
  blocks: { blockerId: string; blockedId: string; createdAt: number };
}
