import { dropCachedMedia } from '@/lib/media/cached-media';
import { deviceStorage } from './device-storage';

const cleanUps: (() => unknown)[] = [dropCachedMedia];

/** Registers a clean-up for member data that lives in memory or in files. */
export function onForgetMember(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

/** Leaves nothing of the member on the device. */
export async function forgetMember(): Promise<void> {
  await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp()));
  await deviceStorage.multiRemove(await deviceStorage.getAllKeys());
}
