import type { StackRoutes } from '@/navigation/route';

export type FeedParams = Record<never, never>;

export const feedRoutes: StackRoutes<FeedParams> = {};
