import type { Tier } from '@pet-friends/core/tiers';
import type { Generated } from 'kysely';
import type { Flag } from '@/db/dialect';

export interface MemberTables {
  users: {
    id: string;
    username: string | null;
    /** JSON of the city as it was picked, so that a newer city list cannot lose it. */
    city: string | null;
    /** The centre of a grid cell, never the true position. */
    lat: number | null;
    lon: number | null;
    timeZone: Generated<string>;
    matchRadius: Generated<number>;
    tier: Generated<Tier>;
    tierExpiresAt: number | null;
    tierRenews: Generated<Flag>;
    role: Generated<'member' | 'moderator'>;
    status: Generated<'active' | 'suspended' | 'deleted'>;
    createdAt: number;
  };
  /** Accounts on one address share their hashes' salt. */
  credentials: { userId: string; email: string; passwordHash: string; recoveryHash: string | null };
  sessions: {
    tokenHash: string;
    userId: string;
    browser: string | null;
    system: string | null;
    createdAt: number;
    /** True to within an hour. */
    lastUsedAt: number;
  };
}
