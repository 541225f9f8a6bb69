import { memberScreen } from '@/navigation/screen-scripts';
import type { StackRoutes } from '@/navigation/route';

/** `reason` is the limit that the member has just met. */
export type BillingParams = {
  Paywall: { reason?: 'likes' | 'questions' | 'dogs' | 'history' | 'whoLiked' } | undefined;
};

export const billingRoutes: StackRoutes<BillingParams> = {
  Paywall: {
    path: 'plans',
    title: 'billing.title',
    screen: memberScreen('PaywallScreen'),
  },
};
