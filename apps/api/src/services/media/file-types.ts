import type { MediaType, PhotoSize } from '@pet-friends/contracts/media';
import { fileTypeFromFile } from 'file-type';
import { AppError } from '@/services/app-error';

const PHOTO_FORMATS = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const VIDEO_FORMATS = ['mp4', 'm4v', 'mov', '3gp', 'webm', 'mkv'];

/** What is kept of an upload: new files, which hold none of its metadata. */
export interface CleanedMedia {
  /** Width over height, as it is shown. */
  aspectRatio: number;
  files: { path: string; size?: PhotoSize }[];
}

/** Judges a file by its content alone. */
export async function mediaTypeOf(path: string): Promise<MediaType> {
  // The detector throws on some files that end within their header.
  const format = (await fileTypeFromFile(path).catch(() => undefined))?.ext ?? '';
  if (PHOTO_FORMATS.includes(format)) return 'photo';
  if (VIDEO_FORMATS.includes(format)) return 'video';
  throw new AppError(
    'unsupported_media',
    format === 'heic'
      ? 'This is a HEIC photo, which the server cannot read. Convert it to JPEG first.'
      : 'Send a JPEG, PNG, WebP, GIF or AVIF photo, or an MP4, MOV or WebM video.',
  );
}
