import { join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@pet-friends/contracts/media';

export const SMALLER_SIZES = Object.keys(PHOTO_SIZES) as PhotoSize[];

export function mediaFolder(dataDir: string): string {
  return join(dataDir, 'media');
}

/** A file's path within the media folder. */
export function mediaFileName(key: string, size?: PhotoSize): string {
  return join(key.slice(0, 2), size ? `${size}-${key}` : key);
}

export function mediaPath(dataDir: string, key: string, size?: PhotoSize): string {
  return join(mediaFolder(dataDir), mediaFileName(key, size));
}

/** Holds uploads until they are checked. It is on the media's disk, so that a rename moves them. */
export function incomingFolder(dataDir: string): string {
  return join(dataDir, 'incoming');
}
