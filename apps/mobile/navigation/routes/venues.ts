import { EmergencyList } from '@/components/venues/search/EmergencyList';
import { memberScreen, venueScreen } from '@/navigation/screen-scripts';
import type { StackRoute, StackRoutes } from '@/navigation/route';

export type VenueParams = {
  /** `at` is the ISO instant of a planned outing. */
  Venue: { id: string; at?: string };
  Emergency: undefined;
  SuggestPlace: { name?: string } | undefined;
  SavedPlaces: undefined;
  PlacesYouKnow: undefined;
};

export const venueRoutes: StackRoutes<VenueParams> = {
  Venue: {
    path: 'places/:id',
    title: 'venues.page.title',
    hasOwnHeader: true,
    isOnePerId: true,
    screen: venueScreen('VenueScreen'),
  },
  // Not lazy: it must open without a connection.
  Emergency: { path: 'emergency', title: 'venues.emergency.title', screen: EmergencyList },
  SuggestPlace: {
    path: 'suggest-place',
    title: 'venues.page.suggest.title',
    screen: memberScreen('SuggestVenueScreen'),
  },
  PlacesYouKnow: {
    path: 'places-you-know',
    title: 'confirming.run.title',
    screen: venueScreen('PlacesYouKnowScreen'),
  },
  SavedPlaces: {
    path: 'saved-places',
    title: 'venues.page.saved.title',
    screen: memberScreen('SavedVenuesScreen'),
  },
};

/** In place of `Venue`, for someone who is signed out. */
export const sharedVenueRoute: StackRoute<VenueParams['Venue']> = {
  ...venueRoutes.Venue,
  screen: venueScreen('SharedVenueScreen'),
};
