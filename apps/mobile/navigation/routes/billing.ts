import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

/** `reason` is the limit that the member has just met. */
export type BillingParams = {
  Paywall: { reason?: 'likes' | 'questions' | 'dogs' | 'history' | 'whoLiked' } | undefined;
};

export const billingRoutes: StackRoutes<BillingParams> = {
  Paywall: {
    path: 'plans',
    title: 'billing.title',
    screen: lazyScreen(async () => (await import('@/screens/billing/PaywallScreen')).PaywallScreen),
  },
};
