import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoute, StackRoutes } from '@/navigation/route';
import type * as VenuePages from '@/screens/venues/venue-pages';
import { EmergencyList as EmergencyScreen } from '@/components/venues/search/EmergencyList';

export type VenueParams = {
  /** `at` is the ISO instant of a planned outing. */
  Venue: { id: string; at?: string };
  Emergency: undefined;
  SuggestPlace: { name?: string } | undefined;
  SavedPlaces: undefined;
  PlacesYouKnow: undefined;
};

const venuePages = (): Promise<typeof VenuePages> => import('@/screens/venues/venue-pages');

export const venueRoutes: StackRoutes<VenueParams> = {
  Venue: {
    path: 'places/:id',
    title: 'venues.page.title',
    hasOwnHeader: true,
    isOnePerId: true,
    screen: lazyScreen(async () => (await venuePages()).VenueScreen),
  },
  // Not lazy: it must open without a connection.
  Emergency: { path: 'emergency', title: 'venues.emergency.title', screen: EmergencyScreen },
  SuggestPlace: {
    path: 'suggest-place',
    title: 'venues.page.suggest.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venues/SuggestVenueScreen')).SuggestVenueScreen,
    ),
  },
  PlacesYouKnow: {
    path: 'places-you-know',
    title: 'confirming.run.title',
    screen: lazyScreen(async () => (await venuePages()).PlacesYouKnowScreen),
  },
  SavedPlaces: {
    path: 'saved-places',
    title: 'venues.page.saved.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venues/SavedVenuesScreen')).SavedPlacesScreen,
    ),
  },
};

/** In place of `Venue`, for someone who is signed out. */
export const sharedVenueRoute: StackRoute<VenueParams['Venue']> = {
  ...venueRoutes.Venue,
  screen: lazyScreen(async () => (await venuePages()).SharedVenueScreen),
};
