import { useSavedPlacesSync } from '@/hooks/venues/use-saved-places';

/** Renews the saved places on the phone, so that they are there when the connection is not. */
export function SavedPlacesWatcher(): null {
  useSavedPlacesSync();
  return null;
}
