import AsyncStorage, { type AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'multiGet' | 'getAllKeys' | 'setItem' | 'removeItem' | 'multiRemove'
>;

/** All that the app stores by key goes through this, so that a browser's tabs can hand it over. */
export const deviceStorage: DeviceStorage = AsyncStorage;
