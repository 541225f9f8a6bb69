import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { askForLocation, hasLocationPermission, readPosition } from '@/lib/device/location';
import { createMemberStore } from '@/lib/storage/member-store';

/** Smaller moves are GPS noise, and would only make lists jump. */
const NOTICEABLE_MOVE_M = 25;

interface DevicePosition {
  status: 'checking' | 'allowed' | 'notAllowed';
  /** The last known position, so that a cold start need not wait for a fix. */
  position: LatLon | null;
}

export const useDevicePosition = createMemberStore<DevicePosition>('position', {
  status: 'checking',
  position: null,
});

/**
 * Refreshes the position. `quiet` never asks for permission, `ask` does, and `insist` also leads
 * to the phone's settings after an earlier refusal.
 */
export async function locate(manner: 'quiet' | 'ask' | 'insist'): Promise<LatLon | null> {
  const permission =
    manner === 'quiet'
      ? hasLocationPermission()
      : askForLocation({ orOpenSettings: manner === 'insist' });
  if (!(await permission.catch(() => false))) {
    useDevicePosition.setState({ status: 'notAllowed', position: null });
    return null;
  }
  const fix = await readPosition();
  const known = useDevicePosition.getState().position;
  const position = fix && (!known || metresBetween(known, fix) > NOTICEABLE_MOVE_M) ? fix : known;
  useDevicePosition.setState({ status: 'allowed', position });
  return position;
}
