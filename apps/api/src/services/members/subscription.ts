import { subscriptionAt, type Subscription } from '@pet-friends/core/subscription';
import type { Selectable } from 'kysely';
import type { Tables } from '@/db/schema';

export const SUBSCRIPTION_COLUMNS = ['tier', 'tierExpiresAt', 'tierRenews'] as const;
type SubscriptionRow = Pick<Selectable<Tables['users']>, (typeof SUBSCRIPTION_COLUMNS)[number]>;

export function subscriptionOf(row: SubscriptionRow, now: number): Subscription {
  return subscriptionAt(
    { tier: row.tier, expiresAt: row.tierExpiresAt, renews: row.tierRenews === 1 },
    now,
  );
}
