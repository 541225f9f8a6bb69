import { useAreaKeeping } from '@/hooks/venues/use-area-keeping';
import { useSavedVenuesSync } from '@/hooks/venues/use-saved-venues';

/** Renews the venues on the phone, so that they are there when the connection is not. */
export function VenueWatcher(): null {
  useAreaKeeping();
  useSavedVenuesSync();
  return null;
}
