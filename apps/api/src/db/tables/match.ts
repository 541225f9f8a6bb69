import type { LikeFields } from '@pet-friends/contracts/match';
import type { LatLon } from '@pet-friends/core/distance';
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
  /** Kept by triggers: each grid cell with dogs, and how many arrivals it has seen. */
  deckCells: LatLon & { arrivals: number };
  /** Kept by triggers: a dog arrives anew on any change that could bring it into a deck. */
  deckEntries: LatLon & { dogId: string; arrival: number };
  /** The dog has nothing left to answer among a cell's earlier arrivals. */
  deckMarks: LatLon & { dogId: string; arrival: number };
  blocks: { blockerId: string; blockedId: string; createdAt: number };
}
