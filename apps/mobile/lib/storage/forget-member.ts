import { dropCachedMedia } from '@/lib/media/cached-media';
import { deviceStorage } from './device-storage';

/** Keys that start so hold nothing about a member. */
export const DEVICE_KEY_PREFIX = 'device:';

const cleanUps: (() => unknown)[] = [dropCachedMedia];

/** Registers a clean-up for member data that lives in memory or in files. */
export function onForgetMember(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

/** Leaves nothing of the member on the device. */
export async function forgetMember(): Promise<void> {
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
  const keys = await deviceStorage.getAllKeys();
  await deviceStorage.multiRemove(keys.filter((key) => !key.startsWith(DEVICE_KEY_PREFIX)));
}
