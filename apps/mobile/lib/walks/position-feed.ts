import { SECOND_MS } from '@pet-friends/core/time';
import { FIX_INTERVAL_MS } from '@pet-friends/core/walk-recording';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { hasLocationPermission, WITHOUT_DIALOG } from '@/lib/device/location';
import { toFixes, type FeedReach, type FixListener } from './fixes';

/** Registered with the phone's system, so it never changes. */
const TASK = 'walk-positions';

const PRECISION: Location.LocationOptions = {
  ...WITHOUT_DIALOG,
  accuracy: Location.Accuracy.Highest,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 5,
};

/** Expo Go runs no background location. */
export const CAN_TRACK_IN_BACKGROUND = !isRunningInExpoGo();

let watch: Location.LocationSubscription | undefined;

/** Call it as the bundle loads: the system may start the app with no screen, only for this task. */
export function listenInBackground(listener: FixListener): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    listener(toFixes(data?.locations ?? [])),
  );
}

export async function mayTrackInBackground(): Promise<boolean> {
  return CAN_TRACK_IN_BACKGROUND && (await Location.getBackgroundPermissionsAsync()).granted;
}

/** A phone stops asking after a refusal, so this then leads to its settings. */
export async function askToTrackInBackground(): Promise<void> {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  await (canAskAgain ? Location.requestBackgroundPermissionsAsync() : Linking.openSettings());
}

/** From Android 13, the notice that a walk is being recorded is hidden without this. */
export async function askToShowNotice(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= 33 && (await mayTrackInBackground()))
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

function stopWatching(): void {
  watch?.remove();
  watch = undefined;
}

export async function stopPositionFeed(): Promise<void> {
  stopWatching();
  if (CAN_TRACK_IN_BACKGROUND && (await Location.hasStartedLocationUpdatesAsync(TASK))) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}

/** Starts the widest feed that is permitted now, in place of any that runs. */
export async function startPositionFeed(listener: FixListener): Promise<FeedReach> {
  if (await mayTrackInBackground()) {
    await Location.startLocationUpdatesAsync(TASK, {
      ...PRECISION,
      activityType: Location.ActivityType.Fitness,
      deferredUpdatesInterval: 10 * SECOND_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('walks.background.serviceTitle'),
        notificationBody: t('walks.background.serviceBody'),
      },
    });
    stopWatching();
    return 'background';
  }
  await stopPositionFeed();
  if (!(await hasLocationPermission())) return 'none';
  watch = await Location.watchPositionAsync(PRECISION, (reading) => listener(toFixes([reading])));
  return 'foreground';
}
