import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';
import { EmergencyScreen } from '@/screens/venues/EmergencyScreen';

export type VenueParams = {
  /** `at` is the ISO instant of a planned outing. */
  Venue: { id: string; at?: string };
  Emergency: undefined;
  SuggestPlace: { name?: string } | undefined;
  SavedPlaces: undefined;
};

export const venueRoutes: StackRoutes<VenueParams> = {
  Venue: {
    path: 'places/:id',
    title: 'venues.page.title',
    hasOwnHeader: true,
    screen: lazyScreen(async () => (await import('@/screens/venues/VenueScreen')).VenueScreen),
  },
  // Not lazy: it must open without a connection.
  Emergency: { path: 'emergency', title: 'venues.emergency.title', screen: EmergencyScreen },
  SuggestPlace: {
    path: 'suggest-place',
    title: 'venues.page.suggest.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venues/SuggestPlaceScreen')).SuggestPlaceScreen,
    ),
  },
  SavedPlaces: {
    path: 'saved-places',
    title: 'venues.page.saved.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venues/SavedPlacesScreen')).SavedPlacesScreen,
    ),
  },
};
