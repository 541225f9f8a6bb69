// A script of their own, so that a shared link and the first tap on a card load little.
export { PlacesYouKnowScreen } from './PlacesYouKnowScreen';
export { SharedVenueScreen } from './SharedVenueScreen';
export { VenueScreen } from './VenueScreen';
