import { billingEndpoints } from '@pet-friends/contracts/billing';
import type { Bind } from '@/http/bind';
import { cancelTier, purchaseTier, restoreTier } from '@/services/billing/subscriptions';
import type { Context } from '@/services/context';

export function billingRoutes(bind: Bind, context: Context): void {
  bind(billingEndpoints.purchase, ({ caller, body }) => purchaseTier(context, caller, body.tier));
  bind(billingEndpoints.restore, ({ caller }) => restoreTier(context, caller));
  bind(billingEndpoints.cancel, ({ caller }) => cancelTier(context, caller));
}
