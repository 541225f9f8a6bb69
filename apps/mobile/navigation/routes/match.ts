import type { StackRoutes } from '@/navigation/route';

export type MatchParams = Record<never, never>;

export const matchRoutes: StackRoutes<MatchParams> = {};
