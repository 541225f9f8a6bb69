import type { PhotoSize } from '@pet-friends/contracts/media';

/** What is kept of an upload: new files, which hold none of its metadata. */
export interface CleanedMedia {
  /** Width over height, as it is shown. */
  aspectRatio: number;
  files: { path: string; size?: PhotoSize }[];
}
