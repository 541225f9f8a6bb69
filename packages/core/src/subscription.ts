import type { Tier } from './tiers';

export interface Subscription {
  tier: Tier;
  /** The end of the period last granted. */
  expiresAt: number | null;
  renews: boolean;
}

const NO_SUBSCRIPTION: Subscription = { tier: 'free', expiresAt: null, renews: false };

/** The same day and time some months on, or that month's last day where it is shorter. */
export function addMonths(epochMs: number, months: number): number {
  const date = new Date(epochMs);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months);
  if (date.getUTCDate() !== day) date.setUTCDate(0);
  return date.getTime();
}

/** Renewal and expiry follow from the clock, so no job has to run on time for them to hold. */
export function subscriptionAt(stored: Subscription, now: number): Subscription {
  if (stored.expiresAt === null || now < stored.expiresAt) return stored;
  if (!stored.renews) return NO_SUBSCRIPTION;
  let months = 1;
  while (addMonths(stored.expiresAt, months) <= now) months += 1;
  return { ...stored, expiresAt: addMonths(stored.expiresAt, months) };
}
