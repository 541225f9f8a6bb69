import type { StackRoutes } from '@/navigation/route';

export type WalkParams = Record<never, never>;

export const walkRoutes: StackRoutes<WalkParams> = {};
