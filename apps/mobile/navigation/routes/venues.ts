import type { StackRoutes } from '@/navigation/route';

export type VenueParams = Record<never, never>;

export const venueRoutes: StackRoutes<VenueParams> = {};
