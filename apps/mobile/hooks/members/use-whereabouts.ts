import type { City } from '@pet-friends/contracts/cities';
import type { LatLon } from '@pet-friends/core/distance';
import { useShallow } from 'zustand/react/shallow';
import { useDevicePosition } from '@/stores/position-store';
import { useOwnProfile } from './use-own-profile';

export interface Whereabouts {
  /** The device's position or else the member's city; `null` where neither is known. */
  position: LatLon | null;
  /** Set where the position is the city's centre. */
  city: City | null;
  /** No position yet, but one may be about to come. */
  isLocating: boolean;
  /** The position is where the member was a while ago, so it must not be called "here". */
  isOutdated: boolean;
  isLocationAllowed: boolean;
}

export function useWhereabouts(): Whereabouts {
  const { status, position, isOutdated } = useDevicePosition(
    useShallow(({ status, position, isOutdated }) => ({ status, position, isOutdated })),
  );
  const homeCity = useOwnProfile().data?.city ?? null;
  const city = position ? null : homeCity;
  return {
    position: position ?? (city && { lat: city.lat, lon: city.lon }),
    city,
    isLocating: !position && status === 'checking',
    isOutdated,
    isLocationAllowed: status === 'allowed',
  };
}
