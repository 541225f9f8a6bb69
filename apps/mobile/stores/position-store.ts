import { metresBetween, type LatLon } from '@pet-friends/core/distance';
import { MINUTE_MS } from '@pet-friends/core/time';
import { askForLocation, hasLocationPermission, readPosition } from '@/lib/device/location';
import { createMemberStore } from '@/lib/storage/kept-store';
import { noteMember } from './session-store';

/** Smaller moves are GPS noise, and would only make lists jump. */
const NOTICEABLE_MOVE_M = 25;
/** How long a fix still says where the member is, when no newer one can be had. */
const FIX_LIFE_MS = 10 * MINUTE_MS;

interface DevicePosition {
  status: 'checking' | 'allowed' | 'notAllowed';
  /** The last known position, so that a cold start need not wait for a fix. */
  position: LatLon | null;
  /** When a fix last confirmed the position. */
  fixedAt: number;
  /** The position is old, and the last attempt to renew it failed. */
  isOutdated: boolean;
}

const UNKNOWN = { position: null, fixedAt: 0, isOutdated: false };

export const useDevicePosition = createMemberStore<DevicePosition>('position', {
  status: 'checking',
  ...UNKNOWN,
});

function withFix({ position, fixedAt }: DevicePosition, fix: LatLon | null): DevicePosition {
  const now = Date.now();
  if (!fix) {
    const isOutdated = position !== null && now - fixedAt > FIX_LIFE_MS;
    return { status: 'allowed', position, fixedAt, isOutdated };
  }
  const hasMoved = !position || metresBetween(position, fix) > NOTICEABLE_MOVE_M;
  return {
    status: 'allowed',
    position: hasMoved ? fix : position,
    fixedAt: now,
    isOutdated: false,
  };
}

/**
 * Renews the position, and gives it unless it is outdated. `quiet` never shows a dialog, `ask`
 * may, and `insist` also leads to the phone's settings after an earlier refusal.
 */
export async function locate(manner: 'quiet' | 'ask' | 'insist'): Promise<LatLon | null> {
  const isSameMember = noteMember();
  const permission =
    manner === 'quiet'
      ? hasLocationPermission()
      : askForLocation({ orOpenSettings: manner === 'insist' });
  const isAllowed = await permission.catch(() => false);
  const fix = isAllowed ? await readPosition() : null;
  // A fix can take seconds, and must not be stored once its member has left.
  if (!isSameMember()) return null;
  useDevicePosition.setState((known) =>
    isAllowed ? withFix(known, fix) : { status: 'notAllowed', ...UNKNOWN },
  );
  const { position, isOutdated } = useDevicePosition.getState();
  return isOutdated ? null : position;
}
