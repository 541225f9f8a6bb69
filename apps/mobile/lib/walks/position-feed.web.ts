import { hasLocationPermission } from '@/lib/device/location';
import { toFixes, type FeedReach, type FixListener } from './fixes';

// A hidden page gets no positions, so all that concerns the background does nothing here.

export const CAN_TRACK_IN_BACKGROUND = false;

export function listenInBackground(_listener: FixListener): void {}

export async function mayTrackInBackground(): Promise<boolean> {
  return false;
}

export async function askToTrackInBackground(): Promise<void> {}

export async function askToShowNotice(): Promise<void> {}

let watchId: number | undefined;

export async function stopPositionFeed(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

/** expo-location's browser watch mixes its own ids up with the browser's, and can fall silent. */
export async function startPositionFeed(listener: FixListener): Promise<FeedReach> {
  await stopPositionFeed();
  if (!(await hasLocationPermission())) return 'none';
  watchId = navigator.geolocation.watchPosition(
    // Readings are fresh, so they are stamped by the same clock as the walk's timer.
    ({ coords }) => void listener(toFixes([{ coords, timestamp: Date.now() }])),
    undefined,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return 'foreground';
}
