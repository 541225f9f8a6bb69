export const TIERS = ['free', 'plus', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

/** `null` means unlimited. */
export interface TierLimits {
  likesPerDay: number | null;
  questionsPerDay: number;
  dogs: number;
  walkHistoryDays: number | null;
  seesWhoLiked: boolean;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { likesPerDay: 20, questionsPerDay: 5, dogs: 1, walkHistoryDays: 30, seesWhoLiked: false },
  plus: {
    likesPerDay: 100,
    questionsPerDay: 30,
    dogs: 3,
    walkHistoryDays: 30,
    seesWhoLiked: false,
  },
  premium: {
    likesPerDay: null,
    questionsPerDay: 100,
    dogs: 3,
    walkHistoryDays: null,
    seesWhoLiked: true,
  },
};
