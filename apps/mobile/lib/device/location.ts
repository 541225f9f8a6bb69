import type { LatLon } from '@pet-friends/core/distance';
import { SECOND_MS } from '@pet-friends/core/time';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const FIX_TIMEOUT_MS = 12 * SECOND_MS;

export async function hasLocationPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** A phone stops asking after a refusal; `orOpenSettings` then leads to its settings. */
export async function askForLocation({
  orOpenSettings,
}: {
  orOpenSettings: boolean;
}): Promise<boolean> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (!granted && !canAskAgain && orOpenSettings && Platform.OS !== 'web')
    await Linking.openSettings();
  return granted;
}

/** `null` where the device cannot tell in time. */
export async function readPosition(): Promise<LatLon | null> {
  // Without maximumAge, the browser build returns its first fix for ever.
  const options = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, FIX_TIMEOUT_MS, null)),
  ]);
  return fix && { lat: fix.coords.latitude, lon: fix.coords.longitude };
}
