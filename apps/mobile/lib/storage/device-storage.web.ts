import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './device-storage';
import { isLiveTab, LIVE_TAB_KEY } from './live-tab';

function whileLive<Input extends unknown[]>(
  write: (...input: Input) => Promise<void>,
): (...input: Input) => Promise<void> {
  return async (...input) => (isLiveTab() ? write(...input) : undefined);
}

/** A tab that another has replaced holds old state, so its writes are dropped. */
export const deviceStorage: DeviceStorage = {
  getItem: AsyncStorage.getItem,
  multiGet: AsyncStorage.multiGet,
  getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => key !== LIVE_TAB_KEY),
  setItem: whileLive(AsyncStorage.setItem),
  removeItem: whileLive(AsyncStorage.removeItem),
  multiRemove: whileLive(AsyncStorage.multiRemove),
};
