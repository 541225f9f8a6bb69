// Loaded as one. What two lazy screens share would otherwise join the script that loads first.
export { PlacesYouKnowScreen } from './PlacesYouKnowScreen';
export { SharedVenueScreen } from './SharedVenueScreen';
export { VenueScreen } from './VenueScreen';
