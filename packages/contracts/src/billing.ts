import { z } from 'zod';
import type { Endpoint } from './declare';
import { instant } from './fields';
import { ownProfile } from './members';

export const PAID_TIERS = ['plus', 'premium'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

const entitlement = ownProfile.pick({ tier: true, tierExpiresAt: true, tierRenews: true });
export type Entitlement = z.output<typeof entitlement>;

export const usageRecords = z.object({
  usage: z.array(z.object({ resetsAt: instant, likes: z.number(), questions: z.number() })),
});

export const billingEndpoints = {
  purchase: {
    method: 'POST',
    path: '/billing/purchase',
    summary: 'Take a tier, renewing monthly; no payment is taken',
    access: 'member',
    body: z.object({ tier: z.enum(PAID_TIERS) }),
    output: entitlement,
  },
  restore: {
    method: 'POST',
    path: '/billing/restore',
    summary: 'The tier that is stored for you',
    access: 'member',
    output: entitlement,
  },
  cancel: {
    method: 'POST',
    path: '/billing/cancel',
    summary: 'Stop renewing; the tier lasts until its month is over',
    access: 'member',
    output: entitlement,
  },
} as const satisfies Record<string, Endpoint>;
