import type { StackRoutes } from '@/navigation/route';
import { EmergencyScreen } from '@/screens/venues/EmergencyScreen';

export type VenueParams = { Emergency: undefined };

export const venueRoutes: StackRoutes<VenueParams> = {
  // Not lazy: it must open without a connection.
  Emergency: { path: 'emergency', title: 'venues.emergency.title', screen: EmergencyScreen },
};
