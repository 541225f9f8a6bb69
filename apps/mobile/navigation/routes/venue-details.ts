import { lazyScreen } from '@/navigation/lazy-screen';
import type { StackRoutes } from '@/navigation/route';

export type VenueDetailParams = {
  /** `at` is the ISO instant of a planned outing. */
  VenueDetail: { id: string; at?: string };
  SuggestPlace: undefined;
  SavedPlaces: undefined;
};

export const venueDetailRoutes: StackRoutes<VenueDetailParams> = {
  VenueDetail: {
    path: 'places/:id',
    title: 'venueDetails.title',
    hasOwnHeader: true,
    screen: lazyScreen(
      async () => (await import('@/screens/venue-details/VenueDetailScreen')).VenueDetailScreen,
    ),
  },
  SuggestPlace: {
    path: 'suggest-place',
    title: 'venueDetails.suggest.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venue-details/SuggestPlaceScreen')).SuggestPlaceScreen,
    ),
  },
  SavedPlaces: {
    path: 'saved-places',
    title: 'venueDetails.saved.title',
    screen: lazyScreen(
      async () => (await import('@/screens/venue-details/SavedPlacesScreen')).SavedPlacesScreen,
    ),
  },
};
