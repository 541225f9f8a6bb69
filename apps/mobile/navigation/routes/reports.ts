import type { StackRoutes } from '@/navigation/route';

export type ReportParams = Record<never, never>;

export const reportRoutes: StackRoutes<ReportParams> = {};
