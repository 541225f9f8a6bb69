import type { LatLon } from '@pet-friends/core/distance';
import { SECOND_MS } from '@pet-friends/core/time';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { createDeviceStore } from '@/lib/storage/kept-store';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;

/**
 * With location switched off, Android offers to switch it on at every reading. Closing that dialog
 * makes the app active again, which starts the next reading, so only `askForLocation` may show it.
 */
export const WITHOUT_DIALOG: Location.LocationOptions = { mayShowUserSettingsDialog: false };

/** Safari says "not asked yet" even after Allow, so the last answer is kept. */
const useBrowserAnswer = createDeviceStore('location-answer', { isAllowed: false });
const BROWSER_REFUSAL = 1;

function noteBrowserAnswer(isAllowed: boolean): void {
  if (Platform.OS === 'web') useBrowserAnswer.setState({ isAllowed });
}

export async function hasLocationPermission(): Promise<boolean> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted || status !== 'undetermined') return granted;
  await useBrowserAnswer.loaded;
  return useBrowserAnswer.getState().isAllowed;
}

/** The member may grant a position that is only good to a few kilometres. A browser does not say. */
export async function isLocationApproximate(): Promise<boolean> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

export function isLocationSwitchedOn(): Promise<boolean> {
  return Location.hasServicesEnabledAsync();
}

/**
 * Asks for permission and, on Android, for location to be switched on. A phone stops asking after
 * a refusal; `orOpenSettings` then leads to its settings.
 */
export async function askForLocation({
  orOpenSettings,
}: {
  orOpenSettings: boolean;
}): Promise<boolean> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  noteBrowserAnswer(granted);
  if (!granted && !canAskAgain && orOpenSettings && Platform.OS !== 'web')
    await Linking.openSettings();
  if (granted) await Location.enableNetworkProviderAsync().catch(() => undefined);
  return granted;
}

/** `null` where the device cannot tell in time. */
export async function readPosition(): Promise<LatLon | null> {
  // Without maximumAge, the browser build returns its first fix for ever.
  const options = { ...WITHOUT_DIALOG, accuracy: Location.Accuracy.Balanced, maximumAge: 0 };
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options).catch((error: { code?: unknown }) => {
      if (error.code === BROWSER_REFUSAL) noteBrowserAnswer(false);
      return null;
    }),
    new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null)),
  ]);
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
