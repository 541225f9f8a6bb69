import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** On Android, mounting a map without a Google Maps key crashes the app. Expo Go has its own. */
export function canDrawMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    isRunningInExpoGo() ||
    Constants.expoConfig?.extra?.hasMapsKey === true
  );
}
