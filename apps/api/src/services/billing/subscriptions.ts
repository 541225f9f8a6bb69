import type { Entitlement, PaidTier } from '@pet-friends/contracts/billing';
import { addMonths, type Subscription } from '@pet-friends/core/subscription';
import { toIsoOrNull } from '@pet-friends/core/time';
import { toFlag } from '@/db/dialect';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { SUBSCRIPTION_COLUMNS, subscriptionOf } from '@/services/members/subscription';

function changeSubscription(
  { db, now }: Context,
  { id }: Caller,
  change: (current: Subscription) => Subscription,
): Promise<Entitlement> {
  return withMembersLocked(db, [id], async (trx) => {
    const row = await trx
      .selectFrom('users')
      .select(SUBSCRIPTION_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const { tier, expiresAt, renews } = change(subscriptionOf(row, now()));
    await trx
      .updateTable('users')
      .set({ tier, tierExpiresAt: expiresAt, tierRenews: toFlag(renews) })
      .where('id', '=', id)
      .execute();
    return { tier, tierExpiresAt: toIsoOrNull(expiresAt), tierRenews: renews };
  });
}

/** Taking the tier that one has only resumes its renewal. */
export function purchaseTier(
  context: Context,
  caller: Caller,
  tier: PaidTier,
): Promise<Entitlement> {
  return changeSubscription(context, caller, (current) => ({
    tier,
    expiresAt: current.tier === tier ? current.expiresAt : addMonths(context.now(), 1),
    renews: true,
  }));
}

export function restoreTier(context: Context, caller: Caller): Promise<Entitlement> {
  return changeSubscription(context, caller, (current) => current);
}

export function cancelTier(context: Context, caller: Caller): Promise<Entitlement> {
  return changeSubscription(context, caller, (current) => ({ ...current, renews: false }));
}
